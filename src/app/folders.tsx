import { useState, type ReactNode } from 'react';

import { NewFolderDialog } from '@/components/folders/folder-dialogs';
import { FolderRow } from '@/components/folders/folder-row';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ListGroup } from '@/components/ui/list';
import { QueryView } from '@/components/ui/query-states';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFolders } from '@/lib/folders/use-folders';

export default function FoldersRoute(): ReactNode {
  const foldersQuery = useFolders();
  const [isCreating, setIsCreating] = useState(false);
  const closeDialog = (): void => setIsCreating(false);
  return (
    <Screen
      header={<ScreenHeader title="Folders" />}
      footer={<Button icon="add" label="New folder" onPress={() => setIsCreating(true)} />}
    >
      <QueryView query={foldersQuery}>
        {(folders) =>
          folders.length === 0 ? (
            <EmptyState
              icon="folder-open-outline"
              title="No folders yet"
              message="Group your pieces by collection, class or technique."
            />
          ) : (
            <ScreenScrollView>
              <ListGroup>
                {folders.map((folder) => (
                  <FolderRow key={folder.id} folder={folder} />
                ))}
              </ListGroup>
            </ScreenScrollView>
          )
        }
      </QueryView>
      {isCreating && <NewFolderDialog onCreated={closeDialog} onClose={closeDialog} />}
    </Screen>
  );
}
