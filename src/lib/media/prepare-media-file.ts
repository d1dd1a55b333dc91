import type { Media } from '@/lib/database/schema';
import { logError } from '@/lib/errors/log-error';
import { UserError } from '@/lib/errors/user-error';
import type { MediaSource, PhotoSource, VideoSource } from '@/lib/services/media-services';
import type { Services } from '@/lib/services/services';

import { formatDuration } from './format-media';
import { MAX_PHOTO_EDGE_PX, MAX_VIDEO_DURATION_S } from './media-limits';

export type MediaEncoder = Pick<Services, 'fileStore' | 'resizePhoto' | 'extractVideoFrame'>;

type Dimensions = Pick<Media, 'widthPx' | 'heightPx'>;

/** A temporary file in the format that the notebook stores. */
export interface PreparedFile extends Dimensions, Pick<Media, 'kind' | 'durationS'> {
  uri: string;
  extension: 'jpg' | 'mov' | 'mp4';
}

/** Re-encodes a photo or validates a video. Throws a `UserError` if `source` cannot be stored. */
export function prepareMediaFile(
  encoder: MediaEncoder,
  source: MediaSource,
): Promise<PreparedFile> {
  return source.kind === 'photo' ? preparePhoto(encoder, source) : prepareVideo(encoder, source);
}

async function preparePhoto(encoder: MediaEncoder, { uri }: PhotoSource): Promise<PreparedFile> {
  try {
    const jpegFile = await encoder.resizePhoto(uri, MAX_PHOTO_EDGE_PX);
    return { ...jpegFile, kind: 'photo', extension: 'jpg', durationS: null };
  } catch (cause) {
    throw new UserError(
      `resizePhoto failed for uri ${uri}`,
      'That photo couldn’t be read. Check your phone’s free space, or try another one.',
      { cause },
    );
  }
}

async function prepareVideo(encoder: MediaEncoder, source: VideoSource): Promise<PreparedFile> {
  validateDuration(source.durationS);
  return {
    ...source,
    ...(await measureVideo(encoder, source.uri)),
    extension: getVideoExtension(source.uri),
  };
}

/** The iOS player selects the container format by the extension. */
export function getVideoExtension(uri: string): 'mov' | 'mp4' {
  return /\.mov$/i.test(uri) ? 'mov' : 'mp4';
}

function validateDuration(durationS: number | null): void {
  if (durationS === null) {
    throw new UserError('durationS is null', 'That video couldn’t be read. Try another one.');
  }
  // Rounded as it is displayed: a recording that stops at the limit is a few frames longer.
  if (Math.round(durationS) > MAX_VIDEO_DURATION_S) {
    throw new UserError(
      `durationS ${durationS} exceeds MAX_VIDEO_DURATION_S ${MAX_VIDEO_DURATION_S}`,
      `Videos can be up to ${MAX_VIDEO_DURATION_S} seconds, and that one is ${formatDuration(durationS)}. Trim it in your photos app first.`,
    );
  }
}

/** Returns null dimensions if no frame can be extracted, which must not lose the video. */
async function measureVideo(encoder: MediaEncoder, uri: string): Promise<Dimensions> {
  try {
    const { uri: frameUri, ...dimensions } = await encoder.extractVideoFrame(uri, Infinity);
    await encoder.fileStore.deleteTemporaryFile(frameUri);
    return dimensions;
  } catch (error) {
    logError(`measureVideo ${uri}`, error);
    return { widthPx: null, heightPx: null };
  }
}
