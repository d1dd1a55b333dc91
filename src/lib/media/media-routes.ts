import { router } from 'expo-router';
import { z } from 'zod';

import { MEDIA_OWNER_TYPES, type Media } from '@/lib/database/schema';
import { STAGES, type Stage } from '@/lib/domain/stages';

import type { MediaTarget } from './media-target';

export interface CameraRequest {
  target: MediaTarget;
  allowsVideos: boolean;
}

export const cameraParamsSchema = z
  .object({
    ownerType: z.enum(MEDIA_OWNER_TYPES),
    ownerId: z.guid(),
    isNew: z.stringbool().default(false),
    stage: z.enum(STAGES).optional(),
    allowsVideos: z.stringbool().default(true),
  })
  .transform(({ ownerType, ownerId, isNew, stage, allowsVideos }): CameraRequest => ({
    target: { owner: { type: ownerType, id: ownerId, isNew }, stage },
    allowsVideos,
  }));

export function openCamera({ target: { owner, stage }, allowsVideos }: CameraRequest): void {
  router.navigate({
    pathname: '/camera',
    params: {
      ownerType: owner.type,
      ownerId: owner.id,
      isNew: String(owner.isNew ?? false),
      allowsVideos: String(allowsVideos),
      ...(stage && { stage }),
    },
  });
}

export const viewerParamsSchema = z.object({
  id: z.string(),
  ownerId: z.string().catch(''),
  stage: z.enum(STAGES).optional().catch(undefined),
  isNewestFirst: z.stringbool().catch(false),
});

interface ViewerOptions {
  /** Limits the pages to one stage. */
  stage?: Stage;
  isNewestFirst?: boolean;
}

/** Opens the viewer at `id`. It pages through the media of `ownerId`. */
export function openMediaViewer(
  { id, ownerId }: Pick<Media, 'id' | 'ownerId'>,
  { stage, isNewestFirst = false }: ViewerOptions = {},
): void {
  router.navigate({
    pathname: '/media/[id]',
    params: { id, ownerId, isNewestFirst: String(isNewestFirst), ...(stage && { stage }) },
  });
}
