// The controls that every stage tab has.
import type { ReactNode } from 'react';

import { MediaStrip } from '@/components/media/media-strip';
import { BatchCopyButton } from '@/components/pieces/detail/batch-copy-button';
import { DateField } from '@/components/ui/date-field';
import { TextField } from '@/components/ui/text-field';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Stage } from '@/lib/domain/stages';
import { copyStageToBatch, undoStageCopy } from '@/lib/pieces/stage-records/copy-stage-to-batch';
import type { FieldsByStage } from '@/lib/pieces/stage-records/stage-fields';
import { useAutosaveInput } from '@/lib/pieces/stage-records/use-autosave-input';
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

interface StageDateFieldProps {
  date: CalendarDate | null;
  onSave: (changes: { date: CalendarDate | null }) => void;
}

export function StageDateField({ date, onSave }: StageDateFieldProps): ReactNode {
  return (
    <DateField
      label="Date"
      value={date}
      onChange={(selectedDate) => onSave({ date: selectedDate })}
      onClear={() => onSave({ date: null })}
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
  return (
    <BatchCopyButton
      label={label}
      copyValues={({ database }, policy) => copyStageToBatch(database, pieceId, stage, policy)}
      undoCopy={({ database }, changes) => undoStageCopy(database, stage, changes)}
    />
  );
}
