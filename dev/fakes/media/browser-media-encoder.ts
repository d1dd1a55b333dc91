import type { JpegFile } from '@/lib/services/media-services';

export async function loadImage(uri: string): Promise<ImageBitmap> {
  return createImageBitmap(await (await fetch(uri)).blob());
}

/** Resolves when the first frame of the video at `uri` can be drawn. */
export function loadVideo(uri: string): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    // Chromium draws a blank frame until the first seek.
    video.onloadeddata = () => (video.currentTime = 0.001);
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new Error(`video ${uri} did not load: ${video.error?.message}`));
    video.src = uri;
  });
}

export async function resizePhoto(uri: string, maxEdgePx: number): Promise<JpegFile> {
  return encodeJpeg(await loadImage(uri), maxEdgePx);
}

export async function extractVideoFrame(uri: string, maxEdgePx: number): Promise<JpegFile> {
  return encodeJpeg(await createImageBitmap(await loadVideo(uri)), maxEdgePx);
}

async function encodeJpeg(image: ImageBitmap, maxEdgePx: number): Promise<JpegFile> {
  const scale = Math.min(1, maxEdgePx / Math.max(image.width, image.height));
  const widthPx = Math.round(image.width * scale);
  const heightPx = Math.round(image.height * scale);
  const canvas = new OffscreenCanvas(widthPx, heightPx);
  canvas.getContext('2d')?.drawImage(image, 0, 0, widthPx, heightPx);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return { uri: URL.createObjectURL(blob), widthPx, heightPx };
}
