import { router } from 'expo-router';

import type { Profile } from '@/lib/api/api-types';

export function openPost(postId: string): void {
  router.navigate(`/posts/${postId}`);
}

export function openPostComments(postId: string): void {
  router.navigate({ pathname: '/posts/[id]', params: { id: postId, section: 'comments' } });
}

export function openPostPhoto(postId: string, photoIndex: number): void {
  router.navigate({ pathname: '/posts/[id]/photos', params: { id: postId, photoIndex } });
}

export function openAuthorPosts({ id, displayName }: Profile): void {
  router.navigate({ pathname: '/posts/author/[id]', params: { id, displayName } });
}

export function openPostSearch(text: string): void {
  // From search results, `navigate` would reuse the current screen instead of opening another.
  router.push({ pathname: '/posts/search', params: { text } });
}
