import type { Folder } from '@/lib/database/schema';
import { showToast } from '@/lib/feedback/toast';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { formatCount } from '@/lib/text/format-text';

import { filePieces, restoreFolderAssignments, type FolderAssignment } from './update-pieces';

interface FilingRequest {
  pieceIds: readonly string[];
  folder: Folder | null;
}

/** Files pieces in a folder, or in none, and offers Undo. */
export function useFilePieces(
  onFiled: () => void,
): NotebookMutation<FilingRequest, FolderAssignment[]> {
  const undoMutation = useNotebookMutation(({ database }, assignments: FolderAssignment[]) =>
    restoreFolderAssignments(database, assignments),
  );
  return useNotebookMutation(
    ({ database }, { pieceIds, folder }: FilingRequest) =>
      filePieces(database, pieceIds, folder?.id ?? null),
    (previousAssignments, { pieceIds, folder }) => {
      const countText = formatCount(pieceIds.length, 'piece');
      showToast({
        message: folder ? `Filed ${countText} in ${folder.name}` : `Unfiled ${countText}`,
        action: { label: 'Undo', onPress: () => undoMutation.mutate(previousAssignments) },
      });
      onFiled();
    },
  );
}
