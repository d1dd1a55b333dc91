import type { UseQueryResult } from '@tanstack/react-query';

import type { LibraryKind } from '@/lib/database/schema';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import type { LibraryReference } from './choices';
import { deleteLibraryRecord } from './delete-library-record';
import { countUsingPieces } from './usage';

export function useUsingPieceCount(reference: LibraryReference): UseQueryResult<number> {
  return useNotebookQuery(['using-piece-count', reference], (database) =>
    countUsingPieces(database, reference),
  );
}

export function useDeleteLibraryRecord(
  kind: LibraryKind,
  id: string,
  onDeleted?: () => void,
): NotebookMutation {
  return useNotebookMutation((notebook) => deleteLibraryRecord(notebook, kind, id), onDeleted);
}
