import type { Account, NewPost, Post, SignInResult } from '@/lib/api/api-types';
import type { Credentials, FeedApi } from '@/lib/api/feed-api';

import { createAccount, createSession, normalizeEmail, revokeSessions } from './fake-accounts';
import { FakeFeedApi, type FakeBackend } from './fake-feed-api';
import { storeUpload } from './fake-media';
import { FakeNetwork } from './fake-network';
import { insertPost, toPost } from './fake-posts';
import type { StoredImage } from './fake-records';
import { FakeStore } from './fake-store';

const DEFAULT_IMAGE: StoredImage = { uri: 'file:///photo.jpg', width: 1200, height: 1200 };

type FakeFeedServerOptions = Partial<Pick<FakeBackend, 'readImage' | 'onCodeSent'>>;

interface FakeMember extends SignInResult {
  /** The member's client on another device: the switches of `network` do not affect it. */
  api: FeedApi;
}

interface FakePostFields extends Partial<Omit<NewPost, 'idempotencyKey' | 'mediaKeys'>> {
  images?: StoredImage[];
  createdAt?: string;
}

/** The state that `FakeFeedApi` instances share, with the operations that arrange it. */
export class FakeFeedServer {
  readonly store = new FakeStore();
  readonly network = new FakeNetwork();
  private readonly backend: FakeBackend;

  constructor(options: FakeFeedServerOptions = {}) {
    this.backend = {
      store: this.store,
      network: this.network,
      readImage: async (uri) => ({ ...DEFAULT_IMAGE, uri }),
      ...options,
    };
  }

  createFeedApi = (credentials: Credentials | null): FeedApi =>
    new FakeFeedApi(this.backend, credentials);

  /** Adds an account that has accepted the guidelines, and opens a session for it. */
  addMember(fields: Partial<Account> = {}): FakeMember {
    const account = createAccount(this.store, { hasAcceptedGuidelines: true, ...fields });
    const session = createSession(this.store, account);
    const api = new FakeFeedApi(
      { ...this.backend, network: new FakeNetwork() },
      { token: session.token, onUnauthorized: () => undefined },
    );
    return { ...session, api };
  }

  addPost(author: SignInResult, fields: FakePostFields = {}): Post {
    const { images = [DEFAULT_IMAGE], createdAt, ...postFields } = fields;
    const account = this.getAccount(author.account.id);
    const post = insertPost(this.store, account, {
      pieceTitle: 'Serving bowl',
      stage: 'finished',
      caption: '',
      mediaKeys: images.map((image) => storeUpload(this.store, account, image).remoteKey),
      ...postFields,
    });
    if (createdAt) post.createdAt = createdAt;
    return toPost(this.store, account, post);
  }

  /** Returns the latest sign-in code sent to `email`. */
  readCode(email: string): string {
    const storedCode = this.store.codeByEmail.get(normalizeEmail(email));
    if (!storedCode) throw new Error(`no sign-in code was sent to ${email}`);
    return storedCode.code;
  }

  /** Changes an account as an administrator would, for example its moderator flag. */
  updateAccount(accountId: string, fields: Partial<Account>): void {
    Object.assign(this.getAccount(accountId), fields);
  }

  revokeSessions(accountId: string): void {
    revokeSessions(this.store, accountId);
  }

  expireUnattachedUploads(): void {
    for (const [key, media] of this.store.mediaByKey) {
      if (!media.isAttached) this.store.mediaByKey.delete(key);
    }
  }

  private getAccount(accountId: string): Account {
    const account = this.store.accountById.get(accountId);
    if (!account) throw new Error(`account ${accountId} does not exist`);
    return account;
  }
}
