import { ApiError } from '@/lib/api/api-error';
import type { Account, ModerationItem, ModerationPage, PageQuery } from '@/lib/api/api-types';
import { groupByKey } from '@/lib/collections/arrays';

import { revokeSessions } from './fake-accounts';
import { toComment } from './fake-comments';
import { toPost } from './fake-posts';
import type { ReportedItemRecord } from './fake-records';
import { paginateRecords, type FakeStore } from './fake-store';

export function reportPost(
  store: FakeStore,
  reporter: Account,
  postId: string,
  reason: string,
): void {
  const post = store.getVisiblePost(reporter, postId);
  storeReport(store, reporter, { post, comment: null }, reason);
}

export function reportComment(
  store: FakeStore,
  reporter: Account,
  commentId: string,
  reason: string,
): void {
  const comment = store.getVisibleComment(reporter, commentId);
  storeReport(store, reporter, { post: comment.post, comment }, reason);
}

function storeReport(
  store: FakeStore,
  reporter: Account,
  { post, comment }: Pick<ReportedItemRecord, 'post' | 'comment'>,
  reason: string,
): void {
  if ((comment ?? post).author === reporter) {
    throw new ApiError('forbidden', 'an account cannot report its own content');
  }
  const items = store.reportedItems.filter(
    (item) => item.post === post && item.comment === comment,
  );
  if (items.some((item) => item.reasonByReporterId.has(reporter.id))) return;

  const openItem = items.find((item) => item.isOpen);
  if (openItem) {
    openItem.reasonByReporterId.set(reporter.id, reason);
    return;
  }
  store.reportedItems.push({
    id: store.generateId(),
    sequenceNumber: store.generateSequenceNumber(),
    post,
    comment,
    reasonByReporterId: new Map([[reporter.id, reason]]),
    reportedAt: new Date().toISOString(),
    isOpen: true,
  });
}

function listExistingItems(store: FakeStore, caller: Account): ReportedItemRecord[] {
  if (!caller.isModerator) throw new ApiError('forbidden', `${caller.id} is not a moderator`);
  return store.reportedItems.filter(
    ({ post, comment }) =>
      store.postById.has(post.id) && (comment === null || post.comments.includes(comment)),
  );
}

function getReportedItem(store: FakeStore, caller: Account, reportId: string): ReportedItemRecord {
  const item = listExistingItems(store, caller).find(({ id }) => id === reportId);
  if (!item) throw new ApiError('not_found', `report ${reportId} not found`);
  return item;
}

function toModerationItem(
  store: FakeStore,
  viewer: Account,
  item: ReportedItemRecord,
): ModerationItem {
  const reportsByReason = groupByKey([...item.reasonByReporterId.values()], (reason) => reason);
  const reasons = [...reportsByReason]
    .map(([reason, reports]) => ({ reason, count: reports.length }))
    .sort((first, second) => second.count - first.count || (first.reason < second.reason ? -1 : 1));
  return {
    id: item.id,
    post: toPost(store, viewer, item.post),
    comment: item.comment && toComment(item.comment),
    reasons,
    reportedAt: item.reportedAt,
  };
}

export function listReportedItems(
  store: FakeStore,
  caller: Account,
  query: PageQuery = {},
): ModerationPage {
  const openItems = listExistingItems(store, caller).filter((item) => item.isOpen);
  return paginateRecords(openItems, 'ascending', query, (item) =>
    toModerationItem(store, caller, item),
  );
}

export function dismissReportedItem(store: FakeStore, caller: Account, reportId: string): void {
  getReportedItem(store, caller, reportId).isOpen = false;
}

export function hideReportedItem(store: FakeStore, caller: Account, reportId: string): void {
  const item = getReportedItem(store, caller, reportId);
  const content = item.comment ?? item.post;
  if (!item.comment) store.publishEvent('post.removed', item.post, { skipAuthor: true });
  content.hidden = true;
  item.isOpen = false;
  store.publishEvent('post.changed', item.post);
}

export function suspendReportedAuthor(store: FakeStore, caller: Account, reportId: string): void {
  const item = getReportedItem(store, caller, reportId);
  const { author } = item.comment ?? item.post;
  if (author.isModerator) throw new ApiError('author_is_moderator', `${author.id} is a moderator`);
  hideReportedItem(store, caller, reportId);
  revokeSessions(store, author.id);
  for (const post of store.postById.values()) {
    const hasCommented = post.comments.some((comment) => comment.author === author);
    if (post.author === author) store.publishEvent('post.removed', post);
    else if (hasCommented) store.publishEvent('post.changed', post);
  }
  author.isSuspended = true;
}
