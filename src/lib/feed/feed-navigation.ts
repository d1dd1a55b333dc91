import { router } from 'expo-router';

import type { Profile } from '@/lib/api/api-types';

export function openPost(postId: string): void {
  router.push(`/posts/${postId}`);
}

export function openPostComments(postId: string): void {
  router.push({ pathname: '/posts/[id]', params: { id: postId, section: 'comments' } });
}

export function openPostPhoto(postId: string, photoIndex: number): void {
  router.push({ pathname: '/posts/[id]/photos', params: { id: postId, photoIndex } });
}

export function openAuthorPosts({ id, displayName }: Profile): void {
  router.push({ pathname: '/posts/author/[id]', params: { id, displayName } });
}

export function openPostSearch(text: string): void {
  router.push({ pathname: '/posts/search', params: { text } });
}
