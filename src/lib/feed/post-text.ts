import type { Post, ProcessDetails } from '@/lib/api/api-types';
import { groupByKey } from '@/lib/collections/arrays';
import { normalizeText } from '@/lib/text/normalize-text';

const MAX_MATERIAL_TAG_COUNT = 3;

export function getPostTitle({ pieceTitle }: Pick<Post, 'pieceTitle'>): string {
  return pieceTitle || 'Untitled piece';
}

export function formatCone(cone: string | null): string | null {
  return cone && `Cone ${cone}`;
}

/** Groups the non-empty `tags` that differ only in case, accents or spacing. */
function groupEqualTags(tags: (string | null)[]): string[][] {
  const presentTags = tags.flatMap((tag) => (tag ? [tag] : []));
  return [...groupByKey(presentTags, normalizeText).values()];
}

function removeDuplicateTags(tags: (string | null)[]): string[] {
  return groupEqualTags(tags).flatMap((group) => group.slice(0, 1));
}

/** Returns the search terms that summarize `process`: its first materials, its clay and its cone. */
export function listProcessTags(process: ProcessDetails | null): string[] {
  if (!process) return [];
  const materials = removeDuplicateTags(process.layers.map((layer) => layer.material));
  return removeDuplicateTags([
    ...materials.slice(0, MAX_MATERIAL_TAG_COUNT),
    process.clayBody,
    formatCone(process.cone),
  ]);
}

/** Returns the distinct process tags of `posts`, most frequent first. */
export function rankProcessTags(posts: Pick<Post, 'process'>[]): string[] {
  return groupEqualTags(posts.flatMap((post) => listProcessTags(post.process)))
    .sort((first, second) => second.length - first.length)
    .flatMap((group) => group.slice(0, 1));
}
