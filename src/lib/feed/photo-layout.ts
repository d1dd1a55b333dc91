const MIN_ASPECT_RATIO = 4 / 5;
const MAX_ASPECT_RATIO = 16 / 9;

/** In pixels. A notebook photo's dimensions can be unknown. */
export interface PhotoSize {
  width: number | null;
  height: number | null;
}

/** Returns width / height of a post's photo frame: that of its first photo, within limits. */
export function getFrameAspectRatio([firstPhoto]: PhotoSize[]): number {
  if (!firstPhoto?.width || !firstPhoto.height) return 1;
  const aspectRatio = firstPhoto.width / firstPhoto.height;
  return Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, aspectRatio));
}
