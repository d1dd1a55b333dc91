import { showToast } from '@/lib/feedback/toast';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import { createPieces } from './create-pieces';
import { COMMON_FORMS, listFormSuggestions } from './form-suggestions';
import type { PieceEditorOutput } from './piece-editor-schema';
import { updatePiece } from './update-pieces';

export function useFormSuggestions(): readonly string[] {
  return useNotebookQuery(['form-suggestions'], listFormSuggestions).data ?? COMMON_FORMS;
}

/** The mutation's result is the ids of the new pieces. */
export function useCreatePieces(): NotebookMutation<PieceEditorOutput, string[]> {
  return useNotebookMutation(
    (notebook, { fields, quantity }: PieceEditorOutput) => createPieces(notebook, fields, quantity),
    ({ length }) => {
      if (length > 1)
        showToast({ message: `Added a batch of ${length}. This is the first piece.` });
    },
  );
}

export function useUpdatePiece(pieceId: string): NotebookMutation<PieceEditorOutput> {
  return useNotebookMutation(({ database }, { fields }: PieceEditorOutput) =>
    updatePiece(database, pieceId, fields),
  );
}
