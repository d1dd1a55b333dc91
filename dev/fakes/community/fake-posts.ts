import { ApiError } from '@/lib/api/api-error';
import type { Account, LikeState, NewPost, Post, PostPage, PostQuery } from '@/lib/api/api-types';

import { claimUploads } from './fake-media';
import type { PostRecord } from './fake-records';
import { matchesSearch } from './fake-search';
import { paginateRecords, toProfile, type FakeStore } from './fake-store';

const MAX_PHOTO_COUNT = 10;
const MAX_CAPTION_LENGTH = 2000;

export function toPost(store: FakeStore, viewer: Account, post: PostRecord): Post {
  const { author, likerIds, saveSequenceNumberByAccountId, comments, sequenceNumber, ...fields } =
    post;
  return {
    ...fields,
    author: toProfile(author),
    likeCount: likerIds.size,
    commentCount: comments.filter((comment) => store.isVisible(viewer, comment)).length,
    liked: likerIds.has(viewer.id),
    saved: saveSequenceNumberByAccountId.has(viewer.id),
  };
}

function matchesFilters(post: PostRecord, { authorId, stage, search }: PostQuery): boolean {
  if (authorId && post.author.id !== authorId) return false;
  if (search?.trim() && !matchesSearch(post, search)) return false;
  if (stage === 'in_progress') return post.stage !== 'finished';
  return !stage || post.stage === stage;
}

export function listPosts(store: FakeStore, viewer: Account, query: PostQuery = {}): PostPage {
  const rows = [...store.postById.values()]
    .filter((post) => store.isVisible(viewer, post) && matchesFilters(post, query))
    .flatMap((post) => {
      const sequenceNumber = query.saved
        ? post.saveSequenceNumberByAccountId.get(viewer.id)
        : post.sequenceNumber;
      return sequenceNumber === undefined ? [] : [{ post, sequenceNumber }];
    });
  return paginateRecords(rows, 'descending', query, (row) => toPost(store, viewer, row.post));
}

export function getPost(store: FakeStore, viewer: Account, postId: string): Post {
  return toPost(store, viewer, store.getVisiblePost(viewer, postId));
}

export function createPost(store: FakeStore, author: Account, newPost: NewPost): Post {
  const idempotencyKey = `${author.id}/${newPost.idempotencyKey}`;
  const postId =
    store.postIdByIdempotencyKey.get(idempotencyKey) ?? insertPost(store, author, newPost).id;
  store.postIdByIdempotencyKey.set(idempotencyKey, postId);
  if (!store.postById.has(postId)) throw new ApiError('post_deleted', `post ${postId} was deleted`);
  return getPost(store, author, postId);
}

export function insertPost(
  store: FakeStore,
  author: Account,
  { pieceTitle, stage, caption, mediaKeys, process = null }: Omit<NewPost, 'idempotencyKey'>,
): PostRecord {
  if (mediaKeys.length === 0 || mediaKeys.length > MAX_PHOTO_COUNT) {
    throw new ApiError('validation_failed', `mediaKeys has ${mediaKeys.length} items`);
  }
  if ([...caption].length > MAX_CAPTION_LENGTH) {
    throw new ApiError('validation_failed', `caption exceeds ${MAX_CAPTION_LENGTH} characters`);
  }
  const post: PostRecord = {
    ...store.createContentFields(author),
    pieceTitle: pieceTitle.trim(),
    stage,
    caption: caption.trim(),
    process,
    photos: claimUploads(store, author, mediaKeys),
    likerIds: new Set(),
    saveSequenceNumberByAccountId: new Map(),
    comments: [],
  };
  store.postById.set(post.id, post);
  store.publishEvent('post.created', post);
  return post;
}

export function deletePost(store: FakeStore, caller: Account, postId: string): void {
  const post = store.getVisiblePost(caller, postId);
  if (post.author !== caller) throw new ApiError('forbidden', `post ${postId} has another author`);
  store.publishEvent('post.removed', post);
  for (const { key } of post.photos) store.mediaByKey.delete(key);
  store.postById.delete(postId);
}

export function likePost(store: FakeStore, caller: Account, postId: string): LikeState {
  const post = store.getVisiblePost(caller, postId);
  if (!post.likerIds.has(caller.id)) store.publishEvent('post.changed', post);
  post.likerIds.add(caller.id);
  return { liked: true, likeCount: post.likerIds.size };
}

export function unlikePost(store: FakeStore, caller: Account, postId: string): LikeState {
  const post = store.getVisiblePost(caller, postId);
  if (post.likerIds.delete(caller.id)) store.publishEvent('post.changed', post);
  return { liked: false, likeCount: post.likerIds.size };
}

export function savePost(store: FakeStore, caller: Account, postId: string): void {
  const saves = store.getVisiblePost(caller, postId).saveSequenceNumberByAccountId;
  if (!saves.has(caller.id)) saves.set(caller.id, store.generateSequenceNumber());
}

export function unsavePost(store: FakeStore, caller: Account, postId: string): void {
  store.getVisiblePost(caller, postId).saveSequenceNumberByAccountId.delete(caller.id);
}
