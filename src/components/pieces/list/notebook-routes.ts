import { router } from 'expo-router';

/** Opens New Piece with `folderId` preselected. */
export function openNewPiece(folderId: string | null): void {
  router.navigate({ pathname: '/pieces/new', params: folderId ? { folderId } : {} });
}

/** Returns to the Notebook. A new `resetKey` discards its search and its filters. */
export function openUnfilteredNotebook(): void {
  router.dismissTo({ pathname: '/', params: { resetKey: Date.now() } });
}

export function clearFolderFilter(): void {
  router.setParams({ folderId: undefined });
}
