import { z } from 'zod';

import type { NotebookRecords } from './notebook-records';

/** The kinds of content that users count, as the nouns that they see. */
export const CONTENT_KINDS = [
  'piece',
  'photo',
  'video',
  'material',
  'recipe',
  'idea',
  'folder',
  'layer',
  'reflection',
] as const;
export type ContentKind = (typeof CONTENT_KINDS)[number];

export const contentCountsSchema = z.record(z.enum(CONTENT_KINDS), z.int());
export type ContentCounts = z.infer<typeof contentCountsSchema>;

export function countContents(records: NotebookRecords): ContentCounts {
  const photoCount = records.media.filter(({ kind }) => kind === 'photo').length;
  return {
    piece: records.pieces.length,
    photo: photoCount,
    video: records.media.length - photoCount,
    material: records.materials.length,
    recipe: records.recipes.length,
    idea: records.inspirations.length,
    folder: records.folders.length,
    layer: records.decorationLayers.length,
    reflection: records.reflections.length,
  };
}

export function sumCounts(counts: ContentCounts): number {
  return CONTENT_KINDS.reduce((sum, kind) => sum + counts[kind], 0);
}
