import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FolderPicker } from '@/components/folders/folder-picker';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { radii, spacing } from '@/components/ui/theme';
import { useAdvancePieces } from '@/lib/pieces/use-advance-pieces';
import { useFilePieces } from '@/lib/pieces/use-file-pieces';

import { useDeletePieces } from './use-delete-pieces';

interface SelectionActionsProps {
  pieceIds: readonly string[];
  /** Called after filing or deleting. Advance keeps the selection, so that it can be repeated. */
  onDone: () => void;
}

export function SelectionActions({ pieceIds, onDone }: SelectionActionsProps): ReactNode {
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { startAdvance, isDisabled: isAdvanceDisabled } = useAdvancePieces();
  const fileMutation = useFilePieces(onDone);
  const requestDeletion = useDeletePieces(onDone);
  const isEmpty = pieceIds.length === 0;
  return (
    <View style={styles.row}>
      <IconButton
        icon="trash-outline"
        label="Delete selected pieces"
        variant="destructive"
        size={20}
        disabled={isEmpty}
        onPress={() => requestDeletion(pieceIds)}
        style={styles.deleteButton}
      />
      <Button
        variant="tonal"
        icon="folder-outline"
        label="File"
        disabled={isEmpty}
        onPress={() => setIsPickerOpen(true)}
      />
      <Button
        label="Advance"
        trailingIcon="arrow-forward"
        disabled={isEmpty || isAdvanceDisabled}
        onPress={() => startAdvance(pieceIds)}
        style={styles.advanceButton}
      />
      {isPickerOpen && (
        <FolderPicker
          title="File in a folder"
          onPick={(folder) => fileMutation.mutate({ pieceIds, folder })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  deleteButton: { width: 52, height: 52, borderRadius: radii.input },
  advanceButton: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
