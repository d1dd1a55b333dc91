import type { StoragePath } from '@/lib/services/file-store';

export const MEDIA_DIRECTORY = 'documents/media';
export const THUMBNAIL_DIRECTORY = 'cache/thumbnails';

export function getMediaPath(fileName: string): StoragePath {
  return `${MEDIA_DIRECTORY}/${fileName}`;
}

/** Returns the path of the thumbnail of the media file `fileName`. */
export function getThumbnailPath(fileName: string): StoragePath {
  return `${THUMBNAIL_DIRECTORY}/${fileName}.jpg`;
}
