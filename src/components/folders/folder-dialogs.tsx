import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { Dialog } from '@/components/ui/dialog';
import { FieldRow } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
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
      <FolderNameForm submitLabel="Create" mutation={createMutation} onCancel={onClose} />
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
        mutation={renameMutation}
        onCancel={onClose}
      />
    </Dialog>
  );
}

interface FolderNameFormProps {
  folder?: Folder;
  submitLabel: string;
  mutation: { mutate: (name: string) => void; isPending: boolean };
  onCancel: () => void;
}

function FolderNameForm({
  folder,
  submitLabel,
  mutation,
  onCancel,
}: FolderNameFormProps): ReactNode {
  const { data: folders = [] } = useFolders();
  const otherNames = folders.filter(({ id }) => id !== folder?.id).map(({ name }) => name);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildFolderNameSchema(otherNames)),
    defaultValues: { name: folder?.name ?? '' },
  });

  function submitName(): void {
    if (!mutation.isPending) void handleSubmit(({ name }) => mutation.mutate(name))();
  }

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Folder name"
        placeholder="A collection, class or technique"
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={submitName}
      />
      <FieldRow>
        <Button variant="neutral" label="Cancel" onPress={onCancel} />
        <Button label={submitLabel} disabled={mutation.isPending} onPress={submitName} />
      </FieldRow>
    </>
  );
}
