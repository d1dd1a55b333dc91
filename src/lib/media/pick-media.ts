import type { MediaPicker } from '@/lib/services/media-services';
import { readStoredValue, writeStoredValue } from '@/lib/settings/stored-value';

import type { MediaBatch } from './add-media-batch';
import { MAX_ITEMS_PER_PICK } from './media-limits';
import { mediaTargetSchema, type MediaTarget } from './media-target';

const PICK_TARGET_STORAGE_KEY = 'media-pick-target';

/** Opens the photo picker. `target` is stored meanwhile, because Android can destroy the activity. */
export async function pickMediaBatch(
  mediaPicker: MediaPicker,
  target: MediaTarget,
  allowsVideos: boolean,
): Promise<MediaBatch> {
  await writeStoredValue(PICK_TARGET_STORAGE_KEY, target);
  try {
    const options = { allowsVideos, selectionLimit: MAX_ITEMS_PER_PICK };
    return { target, sources: await mediaPicker.pickMedia(options) };
  } finally {
    await writeStoredValue(PICK_TARGET_STORAGE_KEY, null);
  }
}

/** Returns the result of a `pickMediaBatch` call that never returned, or null if there was none. */
export async function recoverMediaBatch(mediaPicker: MediaPicker): Promise<MediaBatch | null> {
  const target = await readStoredValue(PICK_TARGET_STORAGE_KEY, mediaTargetSchema);
  if (!target) return null;
  await writeStoredValue(PICK_TARGET_STORAGE_KEY, null);
  const sources = await mediaPicker.getPendingMedia();
  return sources.length > 0 ? { target, sources } : null;
}
