import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FormTextField } from '@/components/ui/form-text-field';
import { spacing } from '@/components/ui/theme';
import { useFormSubmission } from '@/components/ui/use-form-submission';
import type { Folder } from '@/lib/database/schema';
import { buildFolderNameSchema } from '@/lib/folders/folder-name';
import { useCreateFolder, useFolders, useRenameFolder } from '@/lib/folders/use-folders';

interface NewFolderDialogProps {
  onCreated: (folder: Folder) => void;
  onClose: () => void;
}

export function NewFolderDialog({ onCreated, onClose }: NewFolderDialogProps): ReactNode {
  const createMutation = useCreateFolder(onCreated);
  return (
    <Dialog title="New folder" onClose={onClose}>
      <FolderNameForm
        submitLabel="Create"
        saveName={createMutation.mutateAsync}
        onCancel={onClose}
      />
    </Dialog>
  );
}

interface RenameFolderDialogProps {
  folder: Folder;
  onClose: () => void;
}

export function RenameFolderDialog({ folder, onClose }: RenameFolderDialogProps): ReactNode {
  const renameMutation = useRenameFolder(folder.id, onClose);
  return (
    <Dialog title="Rename folder" onClose={onClose}>
      <FolderNameForm
        folder={folder}
        submitLabel="Rename"
        saveName={renameMutation.mutateAsync}
        onCancel={onClose}
      />
    </Dialog>
  );
}

interface FolderNameFormProps {
  folder?: Folder;
  submitLabel: string;
  saveName: (name: string) => Promise<unknown>;
  onCancel: () => void;
}

function FolderNameForm({
  folder,
  submitLabel,
  saveName,
  onCancel,
}: FolderNameFormProps): ReactNode {
  const { data: folders = [] } = useFolders();
  const otherNames = folders.filter(({ id }) => id !== folder?.id).map(({ name }) => name);
  const form = useForm({
    resolver: zodResolver(buildFolderNameSchema(otherNames)),
    defaultValues: { name: folder?.name ?? '' },
  });
  const { submitForm, isSubmitDisabled } = useFormSubmission(form, ({ name }) => saveName(name));

  return (
    <>
      <FormTextField
        control={form.control}
        name="name"
        label="Folder name"
        placeholder="Such as Spring market"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitForm}
      />
      <View style={styles.buttons}>
        <Button variant="neutral" label="Cancel" onPress={onCancel} style={styles.button} />
        <Button
          label={submitLabel}
          disabled={isSubmitDisabled}
          onPress={submitForm}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
});
