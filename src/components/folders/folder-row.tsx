import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { showActionMenu } from '@/components/ui/action-menu';
import { confirmDestructiveAction } from '@/components/ui/choice-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list';
import { spacing } from '@/components/ui/theme';
import type { FolderSummary } from '@/lib/folders/folder-repository';
import { useDeleteFolder } from '@/lib/folders/use-folders';
import { formatCount } from '@/lib/text/format-text';

import { RenameFolderDialog } from './folder-dialogs';

export function FolderRow({ folder }: { folder: FolderSummary }): ReactNode {
  const [isRenaming, setIsRenaming] = useState(false);
  const deleteMutation = useDeleteFolder();
  const countText = formatCount(folder.pieceCount, 'piece');

  function confirmDeletion(): void {
    confirmDestructiveAction({
      title: `Delete ${folder.name}?`,
      message:
        folder.pieceCount === 0
          ? 'This folder is empty.'
          : `Only the folder is deleted. Its ${countText} will stay in your notebook.`,
      confirmLabel: 'Delete folder',
      onConfirm: () => deleteMutation.mutate(folder.id),
    });
  }

  function showFolderMenu(): void {
    showActionMenu({
      title: folder.name,
      actions: [
        { label: 'Rename', icon: 'pencil-outline', onPress: () => setIsRenaming(true) },
        { label: 'Delete', icon: 'trash-outline', isDestructive: true, onPress: confirmDeletion },
      ],
    });
  }

  return (
    <View style={styles.container}>
      <ListRow
        aria-label={`${folder.name}, ${countText}`}
        icon="folder-outline"
        title={folder.name}
        subtitle={countText}
        trailing={null}
        onPress={() => router.dismissTo({ pathname: '/', params: { folderId: folder.id } })}
        style={styles.row}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${folder.name}`}
        color="textSecondary"
        size={20}
        onPress={showFolderMenu}
      />
      {isRenaming && <RenameFolderDialog folder={folder} onClose={() => setIsRenaming(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  row: { flex: 1, paddingRight: 0 },
});
