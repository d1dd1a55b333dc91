import { router } from 'expo-router';

/** Opens New Piece with `folderId` preselected. */
export function openNewPiece(folderId: string | null): void {
  router.navigate({ pathname: '/pieces/new', params: folderId ? { folderId } : {} });
}

export function clearFolderFilter(): void {
  router.setParams({ folderId: undefined });
}
