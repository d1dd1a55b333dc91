import { Mutex } from 'async-mutex';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

import type { JpegFile } from '@/lib/services/media-services';

const JPEG_QUALITY = 0.85;

// A decoded 48-megapixel photo takes about 190 MB, so only one is decoded at a time.
const encoderMutex = new Mutex();

type ImageSource = Parameters<typeof ImageManipulator.manipulate>[0];

/** Encodes `source` upright, with no EXIF data and a long edge of at most `maxEdgePx`. */
export function encodeJpeg(source: ImageSource, maxEdgePx: number): Promise<JpegFile> {
  return encoderMutex.runExclusive(async () => {
    const context = ImageManipulator.manipulate(source);
    let original: ImageRef | undefined;
    let resized: ImageRef | undefined;
    try {
      original = await context.renderAsync();
      // `resize` also upscales, and it stretches the image if it gets both dimensions.
      if (Math.max(original.width, original.height) > maxEdgePx) {
        const isLandscape = original.width >= original.height;
        context.resize(isLandscape ? { width: maxEdgePx } : { height: maxEdgePx });
        resized = await context.renderAsync();
      }
      const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
      const { uri, width, height } = await (resized ?? original).saveAsync(options);
      return { uri, widthPx: width, heightPx: height };
    } finally {
      resized?.release();
      original?.release();
      context.release();
    }
  });
}
