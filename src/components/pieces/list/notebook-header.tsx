import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { TabHeader } from '@/components/ui/screen-header';
import { spacing } from '@/components/ui/theme';
import type { PieceSelection } from '@/lib/pieces/list/use-piece-selection';

import { openNewPiece } from './notebook-routes';

interface NotebookHeaderProps {
  folderId: string | null;
  selection: PieceSelection;
}

export function NotebookHeader({ folderId, selection }: NotebookHeaderProps): ReactNode {
  if (selection.selectedIds) {
    return (
      <TabHeader
        title={`${selection.selectedIds.size} selected`}
        actions={<Button variant="text" label="Done" onPress={selection.endSelection} />}
      />
    );
  }
  return (
    <TabHeader
      title="Notebook"
      actions={
        <>
          <FoldersButton />
          <IconButton
            icon="add"
            label="New Piece"
            variant="primary"
            onPress={() => openNewPiece(folderId)}
          />
        </>
      }
    />
  );
}

export function FoldersButton({ isLastAction }: { isLastAction?: boolean }): ReactNode {
  return (
    <IconButton
      icon="folder-outline"
      label="Folders"
      onPress={() => router.navigate('/folders')}
      style={isLastAction && styles.edgeAligned}
    />
  );
}

const styles = StyleSheet.create({
  edgeAligned: { marginRight: -spacing.md },
});
