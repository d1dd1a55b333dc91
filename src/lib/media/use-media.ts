import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Media } from '@/lib/database/schema';
import type { Stage } from '@/lib/domain/stages';
import { NOTEBOOK_QUERY_KEY } from '@/lib/notebook/notebook-query-key';
import { useNotebookMutation, type NotebookMutation } from '@/lib/notebook/use-notebook-mutation';
import { useNotebookQuery } from '@/lib/notebook/use-notebook-query';
import { useServices } from '@/lib/services/services-context';

import type { MediaBatch } from './add-media-batch';
import { deleteMedia } from './delete-media';
import { addMediaDurably } from './incoming-media';
import { listOwnerMedia } from './list-media';
import { getMediaPath } from './media-paths';
import { findFileUri, getThumbnailUri, type MediaFile } from './thumbnails';

/** Returns the media of `ownerId`, or of its `stage` only, in stage order and then oldest first. */
export function useOwnerMedia(ownerId: string, stage?: Stage): UseQueryResult<Media[]> {
  return useNotebookQuery(['media', ownerId, stage], (database) =>
    listOwnerMedia(database, ownerId, stage),
  );
}

/** Returns undefined while loading, and null if the media file is missing or unreadable. */
export function useThumbnailUri(file: MediaFile): string | null | undefined {
  const services = useServices();
  const query = useQuery({
    queryKey: [NOTEBOOK_QUERY_KEY, 'thumbnail', file.fileName],
    queryFn: ({ signal }) => getThumbnailUri(services, file, signal),
    // Files are immutable, so a write rechecks only a missing one, which an import can restore.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
    // A URI is not kept while unobserved, because a deletion can remove its file.
    gcTime: 0,
  });
  return query.isError ? null : query.data;
}

/** Returns undefined while loading, and null if the media file is missing. */
export function useMediaFileUri(fileName: string): string | null | undefined {
  const { fileStore } = useServices();
  const query = useNotebookQuery(['media-file', fileName], () =>
    findFileUri(fileStore, getMediaPath(fileName)),
  );
  return query.isError ? null : query.data;
}

export function useAddMedia(): NotebookMutation<MediaBatch> {
  return useNotebookMutation(addMediaDurably);
}

export function useDeleteMedia(onDeleted: () => void): NotebookMutation<string> {
  return useNotebookMutation(deleteMedia, onDeleted);
}
