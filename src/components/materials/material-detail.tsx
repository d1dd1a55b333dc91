import type { ReactNode } from 'react';

import { NotesCard } from '@/components/library/notes-card';
import { RecordActions } from '@/components/library/record-actions';
import { RecordHeading } from '@/components/library/record-heading';
import { ResultsList } from '@/components/library/results-list';
import { MediaStrip } from '@/components/media/media-strip';
import { Banner } from '@/components/ui/banner';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import type { Material } from '@/lib/database/schema';
import { getMaterialName } from '@/lib/domain/display-names';
import { MATERIAL_TYPE_LABELS } from '@/lib/domain/material-types';
import type { LibraryReference } from '@/lib/library/choices';
import { formatShrinkage } from '@/lib/shrinkage/shrinkage';
import { useClayShrinkage } from '@/lib/shrinkage/use-clay-shrinkage';
import { formatCount, joinDetails } from '@/lib/text/format-text';

export function MaterialDetail({ material }: { material: Material }): ReactNode {
  const { id, brand, type, notes } = material;
  const reference: LibraryReference = { kind: 'material', id };
  const name = getMaterialName(material);
  const usage = type === 'clay' ? 'as the clay body' : 'in a layer';
  return (
    <Screen
      header={
        <ScreenHeader title="Material" actions={<RecordActions {...reference} name={name} />} />
      }
    >
      <ResultsList
        reference={reference}
        emptyMessage={`No results yet. Use this ${usage} of a piece, and the piece shows up here.`}
      >
        <RecordHeading
          reference={reference}
          name={name}
          subtitle={joinDetails([brand !== name && brand, type && MATERIAL_TYPE_LABELS[type]])}
          type={type}
          coneRange={material}
        />
        <MediaStrip owner={{ type: 'material', id }} isPhotosOnly />
        <NotesCard title="Color notes" notes={notes} />
        {(type === 'clay' || type === null) && <MeasuredShrinkage material={material} />}
      </ResultsList>
    </Screen>
  );
}

function MeasuredShrinkage({ material }: { material: Material }): ReactNode {
  const { data: shrinkage } = useClayShrinkage({
    clayBodyId: material.id,
    clayName: getMaterialName(material),
  });
  if (shrinkage) {
    const { fraction, pieceCount } = shrinkage;
    const message = `Shrinks ${formatShrinkage(fraction)} from wet to finished, measured on ${formatCount(pieceCount, 'piece')}.`;
    return <Banner icon="resize-outline" message={message} />;
  }
  if (shrinkage === undefined || material.type !== 'clay') return null;
  return (
    <Banner
      tone="neutral"
      icon="resize-outline"
      message="Measure a piece at Formed and at Finished to see how much this clay shrinks."
    />
  );
}
