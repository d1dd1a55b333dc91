import { z } from 'zod';

import type { ProcessDetails } from '@/lib/api/api-types';
import { getMaterialName, getRecipeName } from '@/lib/domain/display-names';
import type { PieceDetail } from '@/lib/pieces/detail/piece-detail';
import type { PostContent } from '@/lib/post-queue/queued-post';

// The server's limits.
export const MAX_POST_PHOTO_COUNT = 10;
const MAX_CAPTION_LENGTH = 2000;
const MAX_DETAIL_LENGTH = 300;
const MAX_LAYER_COUNT = 50;

/** What the notebook displays for a material or a recipe that has no name. */
const PLACEHOLDER_NAMES = [
  getMaterialName({ brand: null, product: null }),
  getRecipeName({ name: null }),
];

export const shareFormSchema = z.object({
  /** In the order in which the post shows them. */
  photoIds: z.array(z.string()).min(1, 'Choose at least one photo.').max(MAX_POST_PHOTO_COUNT),
  caption: z
    .string()
    .trim()
    .max(
      MAX_CAPTION_LENGTH,
      `Use ${MAX_CAPTION_LENGTH.toLocaleString('en-US')} characters or fewer.`,
    ),
  includesProcess: z.boolean(),
});
export type ShareForm = z.infer<typeof shareFormSchema>;

/** Returns `photoIds` with `photoId` removed or appended, or null if the post is full. */
export function togglePhotoId(photoIds: string[], photoId: string): string[] | null {
  if (photoIds.includes(photoId)) return photoIds.filter((id) => id !== photoId);
  return photoIds.length < MAX_POST_PHOTO_COUNT ? [...photoIds, photoId] : null;
}

function truncateDetail(text: string | null): string | null {
  return text && [...text].slice(0, MAX_DETAIL_LENGTH).join('');
}

function getPublicName(name: string | null): string | null {
  return name && PLACEHOLDER_NAMES.includes(name) ? null : truncateDetail(name);
}

/**
 * Returns the public record of how a piece was made, or null if nothing is recorded. It copies each
 * field by name, so notes and any field that the notebook gains later stay private.
 */
export function buildProcessDetails({
  clayName,
  stages,
  layers,
}: PieceDetail): ProcessDetails | null {
  const clayBody = getPublicName(clayName);
  const { cone, atmosphere } = stages.glazed;
  const publicLayers = layers
    .map(({ materialName, type, method, coats, location }) => ({
      material: getPublicName(materialName),
      type,
      method,
      coats,
      location: truncateDetail(location),
    }))
    .filter((layer) => Object.values(layer).some((value) => value !== null))
    .slice(0, MAX_LAYER_COUNT);
  if (!clayBody && !cone && !atmosphere && publicLayers.length === 0) return null;
  return { clayBody, cone, atmosphere, layers: publicLayers };
}

/** Returns all the text that sharing makes public. The preview and the request both use it. */
export function buildPostContent(
  detail: PieceDetail,
  form: Omit<ShareForm, 'photoIds'>,
): PostContent {
  return {
    pieceTitle: truncateDetail(detail.piece.title ?? detail.piece.form) ?? '',
    stage: detail.piece.stage,
    caption: form.caption.trim(),
    process: form.includesProcess ? buildProcessDetails(detail) : null,
  };
}
