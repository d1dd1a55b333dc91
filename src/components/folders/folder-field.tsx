import { useState, type ReactNode } from 'react';

import { Field } from '@/components/ui/field';
import { FieldButton } from '@/components/ui/field-button';
import { useFolder } from '@/lib/folders/use-folders';

import { FolderPicker, NO_FOLDER_LABEL } from './folder-picker';

interface FolderFieldProps {
  folderId: string | null;
  onChange: (folderId: string | null) => void;
}

export function FolderField({ folderId, onChange }: FolderFieldProps): ReactNode {
  const { data: folder } = useFolder(folderId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <Field label="Folder">
      <FieldButton
        label="Folder"
        valueText={folder?.name ?? null}
        placeholder={NO_FOLDER_LABEL}
        icon="chevron-down"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <FolderPicker
          title="Folder"
          selectedId={folderId}
          onPick={(pickedFolder) => onChange(pickedFolder?.id ?? null)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
