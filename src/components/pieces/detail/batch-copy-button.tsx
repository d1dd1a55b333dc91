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
    if (result.status === 'conflict') requestConflictPolicy(result);
    else reportChanges(result.changes);
  });

  function requestConflictPolicy(conflict: BatchConflict): void {
    showChoiceDialog({
      title: 'Replace what’s already there?',
      message: describeConflict(conflict),
      choices: [
        {
          label: 'Fill in blanks only',
          variant: 'tonal',
          onPress: () => copyMutation.mutate('skip'),
        },
        {
          label: 'Replace',
          variant: 'destructive',
          onPress: () => copyMutation.mutate('overwrite'),
        },
      ],
    });
  }

  function reportChanges(changes: Change[]): void {
    if (changes.length === 0)
      return showToast({ message: 'Nothing to change in the rest of this batch' });
    showToast({
      message: `Applied to ${formatCount(changes.length, 'other piece')}`,
      action: { label: 'Undo', onPress: () => undoMutation.mutate(changes) },
    });
  }

  return (
    <Button
      variant="text"
      icon="copy-outline"
      label={label}
      disabled={copyMutation.isPending}
      onPress={() => copyMutation.mutate('abort')}
    />
  );
}
