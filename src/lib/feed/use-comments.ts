import { useRef, useState } from 'react';

import { useSession } from '@/lib/accounts/session-context';
import { logUnlessApiError } from '@/lib/api/api-error';
import type { Comment } from '@/lib/api/api-types';
import { useServices } from '@/lib/services/services-context';

import { buildPagedQuery, updatePagedItems } from './paged-queries';
import { COMMENTS_KEY } from './query-keys';
import { fetchPost, refreshPost } from './refresh-posts';
import { usePagedList, type PagedList } from './use-paged-list';

const COMMENT_PAGE_SIZE = 50;

export interface CommentThread extends PagedList<Comment> {
  /** Oldest first. */
  comments: Comment[];
  sendComment: (body: string) => Promise<void>;
  deleteComment: (commentId: string) => Promise<void>;
}

export function useComments(postId: string): CommentThread {
  const session = useSession();
  const { api, queryClient } = session;
  const { generateId } = useServices();
  const queryKey = [...COMMENTS_KEY, postId];
  const list = usePagedList(
    buildPagedQuery(queryKey, (cursor) =>
      api.listComments(postId, { cursor, limit: COMMENT_PAGE_SIZE }),
    ),
  );
  // A new comment belongs to the last page, which may not be loaded.
  const [sentComments, setSentComments] = useState<Comment[]>([]);
  // A failed request may have reached the server, so sending the same text again reuses its key.
  const idempotencyKeyByBodyRef = useRef(new Map<string, string>());

  function refreshInBackground(): void {
    refreshPost(session, postId).catch((error) => logUnlessApiError('refreshPost', error));
  }

  async function refreshPostAndComments(): Promise<void> {
    // `list.query.error` reports a failure.
    await Promise.allSettled([fetchPost(session, postId), list.refreshList()]);
  }

  async function sendComment(body: string): Promise<void> {
    const idempotencyKeyByBody = idempotencyKeyByBodyRef.current;
    const idempotencyKey = idempotencyKeyByBody.get(body) ?? generateId();
    idempotencyKeyByBody.set(body, idempotencyKey);
    const comment = await api.createComment(postId, body, idempotencyKey);
    idempotencyKeyByBody.delete(body);
    setSentComments((comments) => [...comments, comment]);
    refreshInBackground();
  }

  async function deleteComment(commentId: string): Promise<void> {
    await api.deleteComment(commentId);
    setSentComments((comments) => comments.filter((comment) => comment.id !== commentId));
    updatePagedItems<Comment>(queryClient, queryKey, (comment) =>
      comment.id === commentId ? null : comment,
    );
    refreshInBackground();
  }

  const loadedComments = list.query.data ?? [];
  const loadedIds = new Set(loadedComments.map((comment) => comment.id));
  const appendedComments = sentComments.filter((comment) => !loadedIds.has(comment.id));
  // Otherwise a loaded comment would be appended again after its deletion on another device.
  if (appendedComments.length < sentComments.length) setSentComments(appendedComments);

  function loadNextPage(): void {
    // Another page would push the comment that was just sent off the screen.
    if (appendedComments.length === 0) list.loadNextPage();
  }

  const comments = [...loadedComments, ...appendedComments];
  return {
    ...list,
    refreshList: refreshPostAndComments,
    comments,
    loadNextPage,
    sendComment,
    deleteComment,
  };
}
