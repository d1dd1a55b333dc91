import { Mutex } from 'async-mutex';

import type { Media } from '@/lib/database/schema';
import { logError } from '@/lib/errors/log-error';
import type { FileStore, StoragePath } from '@/lib/services/file-store';

import { THUMBNAIL_EDGE_PX } from './media-limits';
import { getMediaPath, getThumbnailPath } from './media-paths';
import type { MediaEncoder } from './prepare-media-file';

export type MediaFile = Pick<Media, 'fileName' | 'kind'>;

const generationMutex = new Mutex();

/** Returns the URI of `path`, or null if the file does not exist. */
export async function findFileUri(fileStore: FileStore, path: StoragePath): Promise<string | null> {
  return (await fileStore.getFileSize(path)) === null ? null : fileStore.resolveUri(path);
}

/**
 * Returns the URI of the thumbnail of `file`, generating it if it is missing. Returns null if the
 * media file is missing or unreadable, or if `signal` aborts while the request is queued.
 */
export async function getThumbnailUri(
  encoder: MediaEncoder,
  file: MediaFile,
  signal?: AbortSignal,
): Promise<string | null> {
  const existingUri = await findFileUri(encoder.fileStore, getThumbnailPath(file.fileName));
  if (existingUri) return existingUri;
  return generationMutex.runExclusive(() =>
    signal?.aborted ? null : generateThumbnail(encoder, file),
  );
}

async function generateThumbnail(
  { fileStore, resizePhoto, extractVideoFrame }: MediaEncoder,
  { fileName, kind }: MediaFile,
): Promise<string | null> {
  const sourceUri = await findFileUri(fileStore, getMediaPath(fileName));
  if (!sourceUri) return null;
  try {
    const encodeJpeg = kind === 'photo' ? resizePhoto : extractVideoFrame;
    const thumbnail = await encodeJpeg(sourceUri, THUMBNAIL_EDGE_PX);
    await fileStore.moveFile(thumbnail.uri, getThumbnailPath(fileName));
    return fileStore.resolveUri(getThumbnailPath(fileName));
  } catch (error) {
    logError(`generateThumbnail ${fileName}`, error);
    return null;
  }
}
