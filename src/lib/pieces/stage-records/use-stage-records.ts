import { useQueryClient } from '@tanstack/react-query';

import type { CalendarDate } from '@/lib/dates/calendar-date';
import type { Cone } from '@/lib/domain/cones';
import type { Stage } from '@/lib/domain/stages';
import { useNotebook } from '@/lib/notebook/notebook-context';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { invalidateNotebookQueries, useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import type { FieldsByStage } from './stage-fields';
import { saveStageFields } from './stage-record-repository';
import { getSuggestedCones, type FiringStage } from './suggested-cones';

export interface StageWriter<Fields> {
  /** Saves a picker's value as a user action. */
  saveSelection: (changes: Partial<Fields>) => void;
  /**
   * Saves a text input's value, and rejects on failure. It flushes no pending edit, because that
   * would save a measurement that is half typed.
   */
  saveInput: (changes: Partial<Fields>) => Promise<void>;
}

export function useStageWriter<Key extends Stage>(
  pieceId: string,
  stage: Key,
): StageWriter<FieldsByStage[Key]> {
  type Changes = Partial<FieldsByStage[Key]>;
  const { database } = useNotebook();
  const queryClient = useQueryClient();
  const { mutate: saveSelection } = useNotebookMutation((notebook, changes: Changes) =>
    saveStageFields(notebook.database, pieceId, stage, changes),
  );

  async function saveInput(changes: Changes): Promise<void> {
    await saveStageFields(database, pieceId, stage, changes);
    await invalidateNotebookQueries(queryClient);
  }

  return { saveSelection, saveInput };
}

export function useSaveStageDate(
  pieceId: string,
  stage: Stage,
  onSaved: (date: CalendarDate | null) => void,
): NotebookMutation<CalendarDate | null> {
  return useNotebookMutation(
    ({ database }, date: CalendarDate | null) =>
      saveStageFields(database, pieceId, stage, { date }),
    (_result, date) => onSaved(date),
  );
}

export function useSuggestedCones(stage: FiringStage): Cone[] {
  const { data } = useNotebookQuery(['suggested-cones', stage], (database) =>
    getSuggestedCones(database, stage),
  );
  return data ?? [];
}
