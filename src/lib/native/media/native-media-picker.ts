import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerAsset,
} from 'expo-image-picker';

import type { MediaPicker, MediaSource } from '@/lib/services/media-services';

/** `duration` is in milliseconds. */
function convertAsset({ type, uri, duration }: ImagePickerAsset): MediaSource {
  if (type !== 'video') return { kind: 'photo', uri };
  return { kind: 'video', uri, durationS: duration ? duration / 1000 : null };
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
