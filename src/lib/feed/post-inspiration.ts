import type { Post } from '@/lib/api/api-types';
import { createInspiration, findInspirationIdByPost } from '@/lib/inspirations/inspirations';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { joinDetails } from '@/lib/text/format-text';

import { getPostTitle } from './post-text';
import { listProcessSteps } from './process-steps';

/** Returns a copy of what `post` says, which remains useful after the post is deleted. */
function buildInspirationText(post: Post): string {
  const heading = `${getPostTitle(post)} by ${post.author.displayName}`;
  const stepLines = listProcessSteps(post.process).map(
    ({ label, title, details }) => `${label}: ${joinDetails([title, details])}`,
  );
  return [heading, post.caption, stepLines.join('\n')].filter(Boolean).join('\n\n');
}

/** Creates an inspiration from `post`, unless the notebook already has one. */
export async function addPostToIdeas(
  notebook: Pick<Notebook, 'database' | 'generateId'>,
  post: Post,
): Promise<{ inspirationId: string; isNew: boolean }> {
  const existingId = await findInspirationIdByPost(notebook.database, post.id);
  if (existingId) return { inspirationId: existingId, isNew: false };
  const inspirationId = await createInspiration(notebook, {
    text: buildInspirationText(post),
    tags: [],
    savedPostId: post.id,
  });
  return { inspirationId, isNew: true };
}
