import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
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

interface BatchCopyButtonProps<Change> {
  label: string;
  copyValues: (notebook: Notebook, policy: ConflictPolicy) => Promise<BatchCopyResult<Change>>;
  undoCopy: (notebook: Notebook, changes: Change[]) => Promise<void>;
}

/** Copies values to the rest of a batch. It asks before an overwrite, and offers Undo afterward. */
export function BatchCopyButton<Change>({
  label,
  copyValues,
  undoCopy,
}: BatchCopyButtonProps<Change>): ReactNode {
  const undoMutation = useNotebookMutation(undoCopy);
  const copyMutation = useNotebookMutation(copyValues, (result) => {
    if (result.status === 'copied')
      showCopyToast(result.changes.length, () => undoMutation.mutate(result.changes));
  });

  function startCopy(): void {
    copyMutation.mutate('abort', {
      onSuccess: (result) => {
        if (result.status === 'conflict') showConflictDialog(result, copyMutation.mutate);
      },
    });
  }

  return (
    <Button variant="text" label={label} disabled={copyMutation.isPending} onPress={startCopy} />
  );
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

function showCopyToast(pieceCount: number, onUndo: () => void): void {
  if (pieceCount === 0) return showToast({ message: 'Nothing to change in this batch' });
  showToast({
    message: `Applied to ${formatCount(pieceCount, 'other piece')}`,
    action: { label: 'Undo', onPress: onUndo },
  });
}
