import { memo, type ReactNode } from 'react';

import { ConeField } from '@/components/ui/cone-field';
import { FieldRow } from '@/components/ui/field';
import { BISQUE_CONES } from '@/lib/domain/cones';
import { useStageWriter } from '@/lib/pieces/stage-records/use-stage-records';

import { ConeSuggestions } from './cone-suggestions';
import {
  StageBatchButton,
  StageDateField,
  StageMediaStrip,
  StageNotesField,
  type StageTabProps,
} from './stage-controls';

export const BisqueTab = memo(function BisqueTab({
  pieceId,
  isInBatch,
  fields,
}: StageTabProps<'bisque'>): ReactNode {
  const { saveSelection, saveInput } = useStageWriter(pieceId, 'bisque');
  return (
    <>
      <StageMediaStrip pieceId={pieceId} stage="bisque" />
      <FieldRow>
        <ConeField
          label="Bisque cone"
          cones={BISQUE_CONES}
          value={fields.cone}
          onChange={(cone) => saveSelection({ cone })}
        />
        <StageDateField pieceId={pieceId} stage="bisque" isInBatch={isInBatch} date={fields.date} />
      </FieldRow>
      {fields.cone === null && (
        <ConeSuggestions stage="bisque" onSelect={(cone) => saveSelection({ cone })} />
      )}
      <StageNotesField
        notes={fields.notes}
        placeholder="Which kiln, the schedule, any cracks…"
        onSave={saveInput}
      />
      {isInBatch && <StageBatchButton pieceId={pieceId} stage="bisque" />}
    </>
  );
});
