import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';

import { createTestTile } from './create-test-tile';

/** The mutation's variable is the id of a recipe. */
export function useCreateTestTile(
  onCreated: (pieceId: string) => void,
): NotebookMutation<string, string> {
  return useNotebookMutation(createTestTile, onCreated);
}
