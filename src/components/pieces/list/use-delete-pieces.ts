import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { showToast, showWriteError } from '@/lib/feedback/toast';
import { useNotebook } from '@/lib/notebook/notebook-context';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { deletePieces, describeDeletion } from '@/lib/pieces/delete-pieces';
import { formatCount } from '@/lib/text/format-text';

/** Returns a function that deletes pieces after a confirmation that counts their photos. */
export function useDeletePieces(onDeleted: () => void): (pieceIds: readonly string[]) => void {
  const { database } = useNotebook();
  const deleteMutation = useNotebookMutation(deletePieces, (_result, pieceIds) => {
    showToast({ message: `Deleted ${formatCount(pieceIds.length, 'piece')}` });
    onDeleted();
  });

  return (pieceIds) => {
    describeDeletion(database, pieceIds)
      .then((text) =>
        confirmDestructiveAction({
          ...text,
          confirmLabel: 'Delete',
          onConfirm: () => deleteMutation.mutate(pieceIds),
        }),
      )
      .catch(showWriteError);
  };
}
