import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MediaGrid } from '@/components/media/media-grid';
import { QueryView } from '@/components/ui/query-states';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { spacing } from '@/components/ui/theme';
import { groupByKey } from '@/lib/collections/arrays';
import { STAGE_LABELS } from '@/lib/domain/stages';
import { useOwnerMedia } from '@/lib/media/use-media';
import type { PieceDetail } from '@/lib/pieces/detail/piece-detail';
import { useSetPieceCover } from '@/lib/pieces/use-piece-actions';

import { PieceTimeline } from './piece-timeline';

interface SummaryTabProps {
  detail: PieceDetail;
  onSelectStageIndex: (stageIndex: number) => void;
}

export const SummaryTab = memo(function SummaryTab({
  detail,
  onSelectStageIndex,
}: SummaryTabProps): ReactNode {
  return (
    <>
      <PieceTimeline detail={detail} onSelectStageIndex={onSelectStageIndex} />
      <PieceMedia pieceId={detail.piece.id} coverMediaId={detail.cover?.id} />
    </>
  );
});

interface PieceMediaProps {
  pieceId: string;
  coverMediaId: string | undefined;
}

const PieceMedia = memo(function PieceMedia({ pieceId, coverMediaId }: PieceMediaProps): ReactNode {
  const mediaQuery = useOwnerMedia(pieceId);
  const coverMutation = useSetPieceCover(pieceId);
  return (
    <QueryView query={mediaQuery}>
      {(items) => (
        <>
          <View style={styles.heading}>
            <SectionHeader title="Photos and videos" />
            <Text variant="caption" color="textSecondary">
              {items.length === 0
                ? 'None yet. Tap a stage above to add some, and they’ll all show here.'
                : 'Touch and hold a photo to make it the cover.'}
            </Text>
          </View>
          {[...groupByKey(items, (item) => item.stage)].map(([stage, stageItems]) => (
            <View key={stage} style={styles.group}>
              <Text role="heading" variant="label" color="textSecondary">
                {stage ? STAGE_LABELS[stage] : 'Other'}
              </Text>
              <MediaGrid
                items={stageItems}
                coverMediaId={coverMediaId}
                onLongPressPhoto={(photo) => coverMutation.mutate(photo.id)}
              />
            </View>
          ))}
        </>
      )}
    </QueryView>
  );
});

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, marginTop: spacing.md },
  group: { gap: spacing.sm },
});
