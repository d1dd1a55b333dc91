import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import { UserError } from '@/lib/errors/user-error';
import type { MediaPicker, MediaSource } from '@/lib/services/media-services';

/** `duration` is in milliseconds. */
function convertAsset({ type, uri, duration }: ImagePickerAsset): MediaSource {
  if (type === 'image') return { kind: 'photo', uri };
  if (type === 'video') return { kind: 'video', uri, durationS: duration ? duration / 1000 : null };
  // For an unknown type, Android returns the user's original file, which a caller would delete.
  throw new UserError(
    `asset ${uri} has type ${type}`,
    'Nothing was added, because one of those files isn’t a photo or a video.',
  );
}

export const nativeMediaPicker: MediaPicker = {
  pickMedia: async ({ allowsVideos, selectionLimit }) => {
    const result = await launchImageLibraryAsync({
      mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
      allowsMultipleSelection: selectionLimit > 1,
      selectionLimit,
      orderedSelection: true,
      // Without this option, picking a video that is only in iCloud fails.
      shouldDownloadFromNetwork: true,
    }).catch((cause: unknown) => {
      throw new UserError(
        'launchImageLibraryAsync failed',
        'What you chose couldn’t be opened. Check your free space and, if it’s stored in the cloud, your connection.',
        { cause },
      );
    });
    return result.assets?.map(convertAsset) ?? [];
  },
  getPendingMedia: async () => {
    const result = await getPendingResultAsync();
    if (result && 'code' in result) {
      throw new Error(`getPendingResultAsync returned code ${result.code}: ${result.message}`);
    }
    return result?.assets?.map(convertAsset) ?? [];
  },
};
