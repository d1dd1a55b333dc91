import type { Photo } from '@/lib/api/api-types';

const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** Returns width / height of a post's photo frame: that of its first photo, within limits. */
export function getFrameAspectRatio([firstPhoto]: Pick<Photo, 'width' | 'height'>[]): number {
  if (!firstPhoto) return 1;
  const aspectRatio = firstPhoto.width / firstPhoto.height;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
}
