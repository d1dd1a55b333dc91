import { useState } from 'react';

import { useSession } from '@/lib/accounts/session-context';
import type { Comment } from '@/lib/api/api-types';
import { logError } from '@/lib/errors/log-error';

import { buildPagedQuery, updatePagedItems } from './paged-queries';
import { COMMENTS_KEY } from './query-keys';
import { refreshPost } from './refresh-posts';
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
  const queryKey = [...COMMENTS_KEY, postId];
  const list = usePagedList(
    buildPagedQuery(queryKey, (cursor) =>
      api.listComments(postId, { cursor, limit: COMMENT_PAGE_SIZE }),
    ),
  );
  // A new comment belongs to the last page, which may not be loaded.
  const [sentComments, setSentComments] = useState<Comment[]>([]);

  function refreshThread(): void {
    refreshPost(session, postId).catch((error) => logError('refreshPost', error));
  }

  async function sendComment(body: string): Promise<void> {
    const comment = await api.createComment(postId, body);
    setSentComments((comments) => [...comments, comment]);
    refreshThread();
  }

  async function deleteComment(commentId: string): Promise<void> {
    await api.deleteComment(commentId);
    setSentComments((comments) => comments.filter((comment) => comment.id !== commentId));
    updatePagedItems<Comment>(queryClient, queryKey, (comment) =>
      comment.id === commentId ? null : comment,
    );
    refreshThread();
  }

  const loadedComments = list.query.data ?? [];
  const loadedIds = new Set(loadedComments.map((comment) => comment.id));
  const appendedComments = sentComments.filter((comment) => !loadedIds.has(comment.id));

  function loadNextPage(): void {
    // Another page would push the comment that was just sent off the screen.
    if (appendedComments.length === 0) list.loadNextPage();
  }

  const comments = [...loadedComments, ...appendedComments];
  return { ...list, comments, loadNextPage, sendComment, deleteComment };
}
