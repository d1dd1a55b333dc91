import type { ReactNode } from 'react';

import { ReflectionsTab } from '@/components/pieces/reflections/reflections-tab';
import { BisqueTab } from '@/components/pieces/stages/bisque-tab';
import { FinishedTab } from '@/components/pieces/stages/finished-tab';
import { FormedTab } from '@/components/pieces/stages/formed-tab';
import { GlazedTab } from '@/components/pieces/stages/glazed-tab';
import { TrimmedTab } from '@/components/pieces/stages/trimmed-tab';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { PieceDetail } from '@/lib/pieces/detail/piece-detail';
import { useFlushOnLeave } from '@/lib/pieces/detail/use-flush-on-leave';

import { CollapsingPager } from './collapsing-pager';
import { DetailTabBar } from './detail-tab-bar';
import { DETAIL_TABS, useSelectedTabIndex, type DetailTab } from './detail-tabs';
import { PieceFooter } from './piece-footer';
import { PieceHeader } from './piece-header';
import { PieceMenuButton } from './piece-menu-button';
import { SummaryTab } from './summary-tab';

export function PieceDetailScreen({ detail }: { detail: PieceDetail }): ReactNode {
  const { piece, stages } = detail;
  const [selectedIndex, selectTab] = useSelectedTabIndex(piece.stage);
  useFlushOnLeave();

  // Each tab is memoized and receives only its own data, so a save renders only the tabs that show it.
  const tabProps = { pieceId: piece.id, isInBatch: detail.batch !== null };
  const contents: Record<DetailTab, ReactNode> = {
    formed: (
      <FormedTab
        {...tabProps}
        fields={stages.formed}
        clayBodyId={piece.clayBodyId}
        clayName={detail.clayName}
        isInProgress={piece.status === 'in_progress'}
      />
    ),
    trimmed: <TrimmedTab {...tabProps} fields={stages.trimmed} />,
    bisque: <BisqueTab {...tabProps} fields={stages.bisque} />,
    glazed: <GlazedTab {...tabProps} fields={stages.glazed} layers={detail.layers} />,
    finished: (
      <FinishedTab
        {...tabProps}
        fields={stages.finished}
        formedHeightMm={stages.formed.heightMm}
        formedWidthMm={stages.formed.widthMm}
      />
    ),
    summary: <SummaryTab detail={detail} onSelectStageIndex={selectTab} />,
    reflections: <ReflectionsTab pieceId={piece.id} reflections={detail.reflections} />,
  };

  return (
    <Screen
      header={
        <ScreenHeader title={`#${piece.pieceNumber}`} actions={<PieceMenuButton piece={piece} />} />
      }
      footer={<PieceFooter piece={piece} />}
    >
      <CollapsingPager
        header={<PieceHeader detail={detail} />}
        tabBar={
          <DetailTabBar stage={piece.stage} selectedIndex={selectedIndex} onSelect={selectTab} />
        }
        pages={DETAIL_TABS.map((tab) => ({ key: tab, content: contents[tab] }))}
        pageIndex={selectedIndex}
        onPageChange={selectTab}
      />
    </Screen>
  );
}
