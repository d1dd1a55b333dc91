import { useState, type ReactNode } from 'react';

import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-states';
import { Sheet } from '@/components/ui/sheet';
import type { Folder } from '@/lib/database/schema';
import { useFolders } from '@/lib/folders/use-folders';

import { NewFolderDialog } from './folder-dialogs';

export const NO_FOLDER_LABEL = 'No folder';

interface FolderPickerProps {
  title: string;
  /** Null selects "No folder". If it is omitted, no row is selected. */
  selectedId?: string | null;
  onPick: (folder: Folder | null) => void;
  onClose: () => void;
}

/** A sheet that picks an existing folder, a new one or none, and then closes. */
export function FolderPicker({ title, selectedId, onPick, onClose }: FolderPickerProps): ReactNode {
  const foldersQuery = useFolders();
  const [isCreating, setIsCreating] = useState(false);

  function pickFolder(folder: Folder | null): void {
    onClose();
    onPick(folder);
  }

  function renderOption(folder: Folder | null): ReactNode {
    const isSelected = (folder?.id ?? null) === selectedId;
    return (
      <ListRow
        key={folder?.id ?? 'none'}
        role="radio"
        aria-checked={isSelected}
        icon={folder ? 'folder-outline' : 'remove-circle-outline'}
        title={folder?.name ?? NO_FOLDER_LABEL}
        trailing={isSelected ? <Icon name="checkmark" color="primary" /> : null}
        onPress={() => pickFolder(folder)}
      />
    );
  }

  if (isCreating) {
    return <NewFolderDialog onCreated={pickFolder} onClose={() => setIsCreating(false)} />;
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <ListRow icon="add" title="New folder" onPress={() => setIsCreating(true)} />
      <QueryView query={foldersQuery}>
        {(folders) => [...folders, null].map(renderOption)}
      </QueryView>
    </Sheet>
  );
}
