import { getWriteErrorMessage, UserError } from '@/lib/errors/user-error';
import type { MediaSource } from '@/lib/services/media-services';

import { addMedia, type MediaWriter } from './add-media';
import type { MediaTarget } from './media-target';

export interface MediaBatch {
  target: MediaTarget;
  sources: MediaSource[];
}

/** Adds `sources` in order. A failure does not stop the others; it is thrown after the last one. */
export async function addMediaBatch(
  notebook: MediaWriter,
  { target, sources }: MediaBatch,
  onMediaAdded?: () => void,
): Promise<void> {
  const errors: unknown[] = [];
  let { owner } = target;
  for (const source of sources) {
    try {
      await addMedia(notebook, { ...target, owner }, source);
      // The row exists now. If Discard deletes it, the remaining sources must not insert it again.
      owner = { ...owner, isNew: false };
      onMediaAdded?.();
    } catch (error) {
      errors.push(error);
    }
  }
  if (errors.length === 0) return;

  const [cause] = errors;
  if (sources.length === 1) throw cause;
  throw new UserError(
    `addMedia failed for ${errors.length} of ${sources.length} sources`,
    `Added ${sources.length - errors.length} of ${sources.length}. ${getWriteErrorMessage(cause)}`,
    { cause },
  );
}
