import { z } from 'zod';

import { MEDIA_OWNER_TYPES } from '@/lib/database/schema';
import { STAGES } from '@/lib/domain/stages';

const mediaOwnerSchema = z.object({
  type: z.enum(MEDIA_OWNER_TYPES),
  id: z.string(),
  /** True in the editor of a new library record, whose row may not exist yet. */
  isNew: z.boolean().optional(),
});

/** The record that media belongs to. */
export type MediaOwner = z.infer<typeof mediaOwnerSchema>;

export const mediaTargetSchema = z.object({
  owner: mediaOwnerSchema,
  stage: z.enum(STAGES).optional(),
});

/** An owner and, for a piece, one of its stages. */
export type MediaTarget = z.infer<typeof mediaTargetSchema>;
