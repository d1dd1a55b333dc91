import { useMutation, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';

import { useSession } from '@/lib/accounts/session-context';
import { showToast, showWriteError } from '@/lib/feedback/toast';
import { getMediaPath } from '@/lib/media/media-paths';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';
import { useServices } from '@/lib/services/services-context';

import { buildPostContent, type ShareForm } from './post-content';
import { getShareablePiece, selectPhotos, type ShareablePiece } from './shareable-piece';

export function useShareablePiece(pieceId: string): UseQueryResult<ShareablePiece | null> {
  return useNotebookQuery(['shareable-piece', pieceId], (database) =>
    getShareablePiece(database, pieceId),
  );
}

/** Queues a post about `piece`. It succeeds without a connection. */
export function useSharePiece(piece: ShareablePiece): UseMutationResult<boolean, Error, ShareForm> {
  const { fileStore } = useServices();
  const { postQueue, queryClient } = useSession();
  return useMutation(
    {
      mutationFn: (form: ShareForm) =>
        postQueue.addPost({
          content: buildPostContent(piece, form),
          photos: selectPhotos(piece, form.photoIds).map(({ id, fileName }) => ({
            sourceId: id,
            uri: fileStore.resolveUri(getMediaPath(fileName)),
          })),
        }),
      onSuccess: (isAdded) => {
        if (!isAdded) showToast({ message: 'That post is already queued' });
      },
      onError: showWriteError,
    },
    queryClient,
  );
}
