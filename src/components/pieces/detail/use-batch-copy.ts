import { showChoiceDialog } from '@/components/ui/choice-dialog';
import { showToast } from '@/lib/feedback/toast';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { useNotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import {
  describeConflict,
  type BatchConflict,
  type BatchCopyResult,
  type ConflictPolicy,
} from '@/lib/pieces/detail/batch-copy';
import { formatCount } from '@/lib/text/format-text';

export interface BatchCopyAction {
  startCopy: () => void;
  isPending: boolean;
}

/** Copies values to the rest of a batch. It asks before an overwrite, and offers Undo afterward. */
export function useBatchCopy<Change>(
  copyValues: (notebook: Notebook, policy: ConflictPolicy) => Promise<BatchCopyResult<Change>>,
  undoCopy: (notebook: Notebook, changes: Change[]) => Promise<void>,
): BatchCopyAction {
  const undoMutation = useNotebookMutation(undoCopy);
  const resolutionMutation = useNotebookMutation(copyValues, (result) =>
    showCopyToast(result, undoMutation.mutate),
  );
  const copyMutation = useNotebookMutation(copyValues, (result) => {
    if (result.status === 'conflict') showConflictDialog(result, resolutionMutation.mutate);
    else showCopyToast(result, undoMutation.mutate);
  });

  return {
    startCopy: () => copyMutation.mutate('abort'),
    isPending: copyMutation.isPending || resolutionMutation.isPending,
  };
}

function showConflictDialog(
  conflict: BatchConflict,
  onChoose: (policy: ConflictPolicy) => void,
): void {
  showChoiceDialog({
    title: 'Replace what’s already there?',
    message: describeConflict(conflict),
    choices: [
      { label: 'Fill in blanks only', variant: 'tonal', onPress: () => onChoose('skip') },
      { label: 'Replace', variant: 'destructive', onPress: () => onChoose('overwrite') },
    ],
  });
}

function showCopyToast<Change>(
  result: BatchCopyResult<Change>,
  onUndo: (changes: Change[]) => void,
): void {
  if (result.status !== 'copied') return;
  const { changes } = result;
  if (changes.length === 0) return showToast({ message: 'Nothing to change in this batch' });
  showToast({
    message: `Applied to ${formatCount(changes.length, 'other piece')}`,
    action: { label: 'Undo', onPress: () => onUndo(changes) },
  });
}
