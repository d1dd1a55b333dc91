import { ApiError } from '@/lib/api/api-error';
import type { Account, AccountUpdate, SignInResult } from '@/lib/api/api-types';

import { claimUploads } from './fake-media';
import { deletePost } from './fake-posts';
import type { FakeStore } from './fake-store';

const MAX_CODE_ATTEMPTS = 5;

export function normalizeEmail(email: string): string {
  return email.trim().toLowerCase();
}

export function createAccount(store: FakeStore, fields: Partial<Account>): Account {
  const accountNumber = store.generateSequenceNumber();
  const account = {
    id: store.generateId(),
    email: `potter${accountNumber}@example.com`,
    displayName: `Potter ${1000 + accountNumber}`,
    avatarKey: null,
    hasAcceptedGuidelines: false,
    isModerator: false,
    isSuspended: false,
    ...fields,
  };
  store.accountById.set(account.id, account);
  return account;
}

export function createSession(store: FakeStore, account: Account): SignInResult {
  const token = `token-${store.generateId()}`;
  store.accountByToken.set(token, account);
  return { token, account: { ...account } };
}

export function revokeToken(store: FakeStore, token: string): void {
  store.accountByToken.delete(token);
  for (const socket of store.sockets) {
    if (socket.credentials.token !== token) continue;
    store.sockets.delete(socket);
    // The real client learns of the revocation when its reconnection is refused.
    setTimeout(socket.credentials.onUnauthorized, 0);
  }
}

export function revokeSessions(store: FakeStore, accountId: string): void {
  for (const [token, account] of store.accountByToken) {
    if (account.id === accountId) revokeToken(store, token);
  }
}

export function generateCode(store: FakeStore, email: string): string {
  if (!email.includes('@')) throw new ApiError('validation_failed', 'email has no @');
  const code = String(Math.floor(100_000 + Math.random() * 900_000));
  store.codeByEmail.set(normalizeEmail(email), { code, attemptCount: 0 });
  return code;
}

export function verifyCode(store: FakeStore, typedEmail: string, code: string): SignInResult {
  const email = normalizeEmail(typedEmail);
  const storedCode = store.codeByEmail.get(email);
  if (!storedCode || storedCode.attemptCount >= MAX_CODE_ATTEMPTS) {
    throw new ApiError('code_expired', `${email} has no valid code`);
  }
  if (storedCode.code !== code) {
    storedCode.attemptCount += 1;
    throw new ApiError('invalid_code', `code does not match the latest code sent to ${email}`);
  }
  store.codeByEmail.delete(email);
  const existingAccount = [...store.accountById.values()].find((other) => other.email === email);
  return createSession(store, existingAccount ?? createAccount(store, { email }));
}

export function updateAccount(store: FakeStore, account: Account, update: AccountUpdate): Account {
  const displayName = update.displayName?.trim() ?? account.displayName;
  if (displayName === '') throw new ApiError('validation_failed', 'displayName is blank');
  if (update.avatarKey && update.avatarKey !== account.avatarKey) {
    claimUploads(store, account, [update.avatarKey]);
  }
  account.displayName = displayName;
  if (update.avatarKey !== undefined) account.avatarKey = update.avatarKey;
  if (update.hasAcceptedGuidelines) account.hasAcceptedGuidelines = true;
  return { ...account };
}

export function deleteAccount(store: FakeStore, account: Account): void {
  revokeSessions(store, account.id);
  for (const post of store.postById.values()) {
    const hadLike = post.likerIds.delete(account.id);
    const hadComment = post.comments.some((comment) => comment.author === account);
    post.comments = post.comments.filter((comment) => comment.author !== account);
    if (post.author === account) deletePost(store, account, post.id);
    else if (hadLike || hadComment) store.publishEvent('post.changed', post);
  }
  store.blocks = store.blocks.filter((block) => block.blocked !== account);
  store.accountById.delete(account.id);
}
