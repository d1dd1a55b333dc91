import type { Media, MediaKind } from '@/lib/database/schema';

export const MEDIA_KIND_LABELS: Record<MediaKind, string> = { photo: 'Photo', video: 'Video' };

/** Returns `durationS` in minutes and whole seconds, such as "1:05". */
export function formatDuration(durationS: number): string {
  const totalSeconds = Math.round(durationS);
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}

/** Returns the accessibility label of the item at `index`, such as "Photo 2 of 5". */
export function formatMediaLabel(
  { kind }: Pick<Media, 'kind'>,
  index: number,
  itemCount: number,
): string {
  return `${MEDIA_KIND_LABELS[kind]} ${index + 1} of ${itemCount}`;
}
