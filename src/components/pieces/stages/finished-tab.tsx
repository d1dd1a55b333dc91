import { memo, type ReactNode } from 'react';

import { WeightField } from '@/components/measurements/measurement-fields';
import { SizeFields } from '@/components/measurements/size-fields';
import { Banner } from '@/components/ui/banner';
import { FieldRow } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { useStageWriter } from '@/lib/pieces/stage-records/use-stage-records';
import { describeMeasuredShrinkage } from '@/lib/shrinkage/describe-shrinkage';

import {
  StageBatchButton,
  StageDateField,
  StageMediaStrip,
  StageNotesField,
  type StageTabProps,
} from './stage-controls';

interface FinishedTabProps extends StageTabProps<'finished'> {
  formedHeightMm: number | null;
  formedWidthMm: number | null;
}

export const FinishedTab = memo(function FinishedTab({
  pieceId,
  isInBatch,
  fields,
  formedHeightMm,
  formedWidthMm,
}: FinishedTabProps): ReactNode {
  const { saveInput } = useStageWriter(pieceId, 'finished');
  const formedSize = { heightMm: formedHeightMm, widthMm: formedWidthMm };
  const shrinkageText = describeMeasuredShrinkage(formedSize, fields);
  return (
    <>
      <StageMediaStrip pieceId={pieceId} stage="finished" />
      <FieldRow>
        <WeightField
          label="Final weight"
          value={fields.weightG}
          onSave={(weightG) => saveInput({ weightG })}
        />
        <StageDateField
          pieceId={pieceId}
          stage="finished"
          isInBatch={isInBatch}
          date={fields.date}
        />
      </FieldRow>
      <SizeFields size={fields} onSave={saveInput} />
      {shrinkageText === null ? (
        <Text variant="caption" color="textSecondary">
          Measure a piece here and at Formed to see how much it shrank.
        </Text>
      ) : (
        <Banner icon="resize-outline" message={shrinkageText} />
      )}
      <StageNotesField
        notes={fields.notes}
        placeholder="Color, surface, flaws, where it went…"
        onSave={saveInput}
      />
      {isInBatch && <StageBatchButton pieceId={pieceId} stage="finished" />}
    </>
  );
});
