import { memo, type ReactNode } from 'react';

import { WeightField } from '@/components/measurements/measurement-fields';
import { SizeFields } from '@/components/measurements/size-fields';
import { FieldRow } from '@/components/ui/field';
import { useStageWriter } from '@/lib/pieces/stage-records/use-stage-records';

import {
  StageBatchButton,
  StageDateField,
  StageMediaStrip,
  StageNotesField,
  type StageTabProps,
} from './stage-controls';

export const TrimmedTab = memo(function TrimmedTab({
  pieceId,
  isInBatch,
  fields,
}: StageTabProps<'trimmed'>): ReactNode {
  const { saveInput } = useStageWriter(pieceId, 'trimmed');
  return (
    <>
      <StageMediaStrip pieceId={pieceId} stage="trimmed" />
      <FieldRow>
        <WeightField
          label="Weight"
          value={fields.weightG}
          onSave={(weightG) => saveInput({ weightG })}
        />
        <StageDateField
          pieceId={pieceId}
          stage="trimmed"
          isInBatch={isInBatch}
          date={fields.date}
        />
      </FieldRow>
      <SizeFields size={fields} onSave={saveInput} />
      <StageNotesField
        notes={fields.notes}
        placeholder="The foot, carving, how it’s drying…"
        onSave={saveInput}
      />
      {isInBatch && <StageBatchButton pieceId={pieceId} stage="trimmed" />}
    </>
  );
});
