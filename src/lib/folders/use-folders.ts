import type { UseQueryResult } from '@tanstack/react-query';

import type { Folder } from '@/lib/database/schema';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';

import {
  createFolder,
  deleteFolder,
  getFolder,
  listFolders,
  renameFolder,
  type FolderSummary,
} from './folder-repository';

export function useFolders(): UseQueryResult<FolderSummary[]> {
  return useNotebookQuery(['folders'], listFolders);
}

/** The data is null if `folderId` is absent or its folder does not exist. */
export function useFolder(folderId: string | null | undefined): UseQueryResult<Folder | null> {
  return useNotebookQuery(['folder', folderId], async (database) =>
    folderId ? getFolder(database, folderId) : null,
  );
}

/** The mutation's variable is the name. */
export function useCreateFolder(
  onCreated: (folder: Folder) => void,
): NotebookMutation<string, Folder> {
  return useNotebookMutation(createFolder, onCreated);
}

/** The mutation's variable is the new name. */
export function useRenameFolder(folderId: string, onRenamed: () => void): NotebookMutation<string> {
  return useNotebookMutation(
    ({ database }, name: string) => renameFolder(database, folderId, name),
    onRenamed,
  );
}

/** The mutation's variable is the folder's id. */
export function useDeleteFolder(): NotebookMutation<string> {
  return useNotebookMutation(({ database }, folderId: string) => deleteFolder(database, folderId));
}
