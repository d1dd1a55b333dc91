import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { showActionMenu } from '@/components/ui/action-menu';
import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { IconButton } from '@/components/ui/icon-button';
import type { LibraryKind } from '@/lib/database/schema';
import { showToast, showWriteError } from '@/lib/feedback/toast';
import { describeDeletion } from '@/lib/library/describe-deletion';
import { useDeleteLibraryRecord } from '@/lib/library/use-library-record';
import { navigateBack } from '@/lib/navigation/navigate-back';
import { useNotebook } from '@/lib/notebook/notebook-context';

const NOUNS: Record<LibraryKind, string> = {
  material: 'material',
  recipe: 'recipe',
  inspiration: 'idea',
};

interface RecordActionsProps {
  kind: LibraryKind;
  id: string;
  name?: string;
}

/** The Edit and More buttons in the header of a material, a recipe or an inspiration. */
export function RecordActions({ kind, id, name }: RecordActionsProps): ReactNode {
  const { database } = useNotebook();
  const noun = NOUNS[kind];
  const deleteMutation = useDeleteLibraryRecord(kind, id, () => {
    navigateBack();
    showToast({ message: `Deleted ${name ?? `the ${noun}`}` });
  });

  function openEditor(): void {
    router.navigate(`/${kind}s/${id}/edit`);
  }

  async function confirmDeletion(): Promise<void> {
    confirmDestructiveAction({
      title: `Delete ${name ?? `this ${noun}`}?`,
      message: await describeDeletion(database, kind, id),
      confirmLabel: 'Delete',
      onConfirm: () => deleteMutation.mutate(),
    });
  }

  function openMenu(): void {
    showActionMenu({
      title: name ?? `This ${noun}`,
      actions: [
        { label: `Edit ${noun}`, icon: 'create-outline', onPress: openEditor },
        {
          label: `Delete ${noun}`,
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => void confirmDeletion().catch(showWriteError),
        },
      ],
    });
  }

  return (
    <>
      <IconButton icon="create-outline" label="Edit" onPress={openEditor} />
      <IconButton icon="ellipsis-horizontal" label="More actions" onPress={openMenu} />
    </>
  );
}
