// The controls that every stage tab has.
import type { ReactNode } from 'react';

import { MediaStrip } from '@/components/media/media-strip';
import { useBatchCopy, type BatchCopyAction } from '@/components/pieces/detail/use-batch-copy';
import { Button } from '@/components/ui/button';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Stage } from '@/lib/domain/stages';
import { showToastUnlessError } from '@/lib/feedback/toast';
import { copyStageToBatch, undoStageCopy } from '@/lib/pieces/stage-records/copy-stage-to-batch';
import type { CopyableFieldName } from '@/lib/pieces/stage-records/copyable-fields';
import type { FieldsByStage } from '@/lib/pieces/stage-records/stage-fields';
import { useAutosaveInput } from '@/lib/pieces/stage-records/use-autosave-input';
import { useSaveStageDate } from '@/lib/pieces/stage-records/use-stage-records';
import { trimToNull } from '@/lib/text/normalize-text';

export const NOTES_DEBOUNCE_MS = 1000;

export interface StageTabProps<Key extends Stage> {
  pieceId: string;
  isInBatch: boolean;
  fields: FieldsByStage[Key];
}

interface StageProps {
  pieceId: string;
  stage: Stage;
}

export function StageMediaStrip({ pieceId, stage }: StageProps): ReactNode {
  return <MediaStrip owner={{ type: 'piece', id: pieceId }} stage={stage} />;
}

interface StageDateFieldProps extends StageProps {
  isInBatch: boolean;
  date: CalendarDate | null;
}

/** In a batch, a change offers to copy only the date, so each piece keeps its own measurements. */
export function StageDateField({
  pieceId,
  stage,
  isInBatch,
  date,
}: StageDateFieldProps): ReactNode {
  const { startCopy } = useStageCopy(pieceId, stage, ['date']);
  const { mutate: saveDate } = useSaveStageDate(pieceId, stage, (savedDate) => {
    if (!isInBatch || savedDate === null) return;
    const action = { label: 'Apply to batch', onPress: startCopy };
    showToastUnlessError({ message: 'Date changed', action });
  });
  return (
    <DateField
      label="Date"
      value={date}
      onChange={(selectedDate) => saveDate(selectedDate)}
      onClear={() => saveDate(null)}
    />
  );
}

interface StageNotesFieldProps {
  notes: string | null;
  placeholder: string;
  onSave: (changes: { notes: string | null }) => Promise<void>;
}

export function StageNotesField({ notes, placeholder, onSave }: StageNotesFieldProps): ReactNode {
  const inputProps = useAutosaveInput({
    label: 'Notes',
    savedText: notes ?? '',
    parseText: (text) => ({ ok: true, value: { notes: trimToNull(text) } }),
    saveValue: onSave,
    debounceMs: NOTES_DEBOUNCE_MS,
  });
  return <TextField {...inputProps} multiline placeholder={placeholder} />;
}

export function StageBatchButton({
  pieceId,
  stage,
  label = 'Apply to the rest of this batch',
}: StageProps & { label?: string }): ReactNode {
  const { startCopy, isPending } = useStageCopy(pieceId, stage);
  return <Button variant="text" label={label} disabled={isPending} onPress={startCopy} />;
}

function useStageCopy(
  pieceId: string,
  stage: Stage,
  fieldNames?: CopyableFieldName[],
): BatchCopyAction {
  return useBatchCopy(
    ({ database }, policy) => copyStageToBatch(database, pieceId, stage, policy, fieldNames),
    ({ database }, changes) => undoStageCopy(database, stage, changes),
  );
}
