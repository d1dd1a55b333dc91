import { ApiError } from '@/lib/api/api-error';
import type { Account, PageQuery, ProfilePage } from '@/lib/api/api-types';

import { paginateRecords, toProfile, type FakeStore } from './fake-store';

export function listBlockedAccounts(
  store: FakeStore,
  blocker: Account,
  query: PageQuery = {},
): ProfilePage {
  const blocks = store.blocks.filter((block) => block.blocker === blocker);
  return paginateRecords(blocks, 'descending', query, (block) => toProfile(block.blocked));
}

export function blockAccount(store: FakeStore, blocker: Account, accountId: string): void {
  const blocked = store.accountById.get(accountId);
  if (!blocked) throw new ApiError('not_found', `account ${accountId} not found`);
  if (blocked === blocker) throw new ApiError('forbidden', 'an account cannot block itself');
  if (store.hasBlocked(blocker, blocked)) return;
  store.blocks.push({ blocker, blocked, sequenceNumber: store.generateSequenceNumber() });
}

export function unblockAccount(store: FakeStore, blocker: Account, accountId: string): void {
  store.blocks = store.blocks.filter(
    (block) => block.blocker !== blocker || block.blocked.id !== accountId,
  );
}
