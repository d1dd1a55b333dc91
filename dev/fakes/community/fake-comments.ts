import { ApiError } from '@/lib/api/api-error';
import type { Account, Comment, CommentPage, PageQuery } from '@/lib/api/api-types';

import type { CommentRecord } from './fake-records';
import { paginateRecords, toProfile, type FakeStore } from './fake-store';

const MAX_BODY_LENGTH = 1000;

export function toComment({ id, post, author, body, hidden, createdAt }: CommentRecord): Comment {
  return { id, postId: post.id, author: toProfile(author), body, hidden, createdAt };
}

export function listComments(
  store: FakeStore,
  viewer: Account,
  postId: string,
  query: PageQuery = {},
): CommentPage {
  const { comments } = store.getVisiblePost(viewer, postId);
  const visibleComments = comments.filter((comment) => store.isVisible(viewer, comment));
  return paginateRecords(visibleComments, 'ascending', query, toComment);
}

export function createComment(
  store: FakeStore,
  author: Account,
  postId: string,
  body: string,
  idempotencyKey?: string,
): Comment {
  const post = store.getVisiblePost(author, postId);
  const bodyLength = [...body.trim()].length;
  if (bodyLength === 0 || bodyLength > MAX_BODY_LENGTH) {
    throw new ApiError('validation_failed', `body has ${bodyLength} characters`);
  }
  const originalComment = post.comments.find(
    (comment) => comment.author === author && comment.idempotencyKey === idempotencyKey,
  );
  if (idempotencyKey && originalComment) return toComment(originalComment);

  const comment = { ...store.createContentFields(author), post, body: body.trim(), idempotencyKey };
  post.comments.push(comment);
  store.publishEvent('post.changed', post);
  return toComment(comment);
}

export function deleteComment(store: FakeStore, caller: Account, commentId: string): void {
  const { post, author } = store.getVisibleComment(caller, commentId);
  if (author !== caller) throw new ApiError('forbidden', `comment ${commentId} has another author`);
  post.comments = post.comments.filter((comment) => comment.id !== commentId);
  store.publishEvent('post.changed', post);
}
