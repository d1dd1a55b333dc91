import { ApiError } from '@/lib/api/api-error';
import type { Account, SignInResult } from '@/lib/api/api-types';
import type {
  Credentials,
  FeedApi,
  MediaSource,
  PostListener,
  UploadOptions,
} from '@/lib/api/feed-api';

import * as accounts from './fake-accounts';
import * as blocks from './fake-blocks';
import * as comments from './fake-comments';
import { storeUpload } from './fake-media';
import * as moderation from './fake-moderation';
import type { FakeNetwork, RequestMethod } from './fake-network';
import * as posts from './fake-posts';
import type { StoredImage } from './fake-records';
import type { FakeStore } from './fake-store';

const METHODS_ALLOWED_WHEN_SUSPENDED: RequestMethod[] = ['getAccount', 'deleteAccount', 'logOut'];

export interface FakeBackend {
  store: FakeStore;
  network: FakeNetwork;
  readImage: (fileUri: string) => Promise<StoredImage>;
  onCodeSent?: (email: string, code: string) => void;
}

/** An in-memory `FeedApi`. Create instances with `FakeFeedServer.createFeedApi`. */
export class FakeFeedApi implements FeedApi {
  constructor(
    private readonly backend: FakeBackend,
    private readonly credentials: Credentials | null,
  ) {}

  requestCode(email: string): Promise<void> {
    const { store, network, onCodeSent } = this.backend;
    return network.sendRequest({ method: 'requestCode', accountId: null }, () => {
      const code = accounts.generateCode(store, email);
      onCodeSent?.(email, code);
    });
  }

  verifyCode(email: string, code: string): Promise<SignInResult> {
    const { store, network } = this.backend;
    return network.sendRequest({ method: 'verifyCode', accountId: null }, () =>
      accounts.verifyCode(store, email, code),
    );
  }

  logOut = this.bindHandler('logOut', (store) => {
    if (this.credentials) accounts.revokeToken(store, this.credentials.token);
  });
  getAccount = this.bindHandler('getAccount', (_store, caller) => ({ ...caller }));
  updateAccount = this.bindHandler('updateAccount', accounts.updateAccount);
  deleteAccount = this.bindHandler('deleteAccount', accounts.deleteAccount);

  uploadMedia = this.bindHandler(
    'uploadMedia',
    async (store, caller, fileUri: string, options?: UploadOptions) => {
      const image = await this.backend.readImage(fileUri);
      if (options?.signal?.aborted) throw new ApiError('no_response', 'the upload was aborted');
      options?.onProgress?.(1);
      return storeUpload(store, caller, image);
    },
  );

  getMediaSource(key: string): MediaSource {
    return { uri: this.backend.store.mediaByKey.get(key)?.uri ?? '' };
  }

  listPosts = this.bindHandler('listPosts', posts.listPosts);
  getPost = this.bindHandler('getPost', posts.getPost);
  createPost = this.bindHandler('createPost', posts.createPost);
  deletePost = this.bindHandler('deletePost', posts.deletePost);
  likePost = this.bindHandler('likePost', posts.likePost);
  unlikePost = this.bindHandler('unlikePost', posts.unlikePost);
  savePost = this.bindHandler('savePost', posts.savePost);
  unsavePost = this.bindHandler('unsavePost', posts.unsavePost);
  reportPost = this.bindHandler('reportPost', moderation.reportPost);

  listComments = this.bindHandler('listComments', comments.listComments);
  createComment = this.bindHandler('createComment', comments.createComment);
  deleteComment = this.bindHandler('deleteComment', comments.deleteComment);
  reportComment = this.bindHandler('reportComment', moderation.reportComment);

  listBlockedAccounts = this.bindHandler('listBlockedAccounts', blocks.listBlockedAccounts);
  blockAccount = this.bindHandler('blockAccount', blocks.blockAccount);
  unblockAccount = this.bindHandler('unblockAccount', blocks.unblockAccount);

  listReportedItems = this.bindHandler('listReportedItems', moderation.listReportedItems);
  hideReportedItem = this.bindHandler('hideReportedItem', moderation.hideReportedItem);
  dismissReportedItem = this.bindHandler('dismissReportedItem', moderation.dismissReportedItem);
  suspendReportedAuthor = this.bindHandler(
    'suspendReportedAuthor',
    moderation.suspendReportedAuthor,
  );

  subscribeToPosts(listener: PostListener): () => void {
    const { store, network } = this.backend;
    if (!this.credentials) throw new Error('subscribeToPosts requires credentials');
    const socket = { credentials: this.credentials, listener };

    const updateConnection = (): void => {
      store.sockets.delete(socket);
      if (!network.isOnline()) return;
      if (!this.findCaller()) return socket.credentials.onUnauthorized();
      store.sockets.add(socket);
      listener.onConnect();
    };
    const connectionTimeout = setTimeout(updateConnection, network.latencyMs);
    const unsubscribeFromNetwork = network.subscribe(updateConnection);

    return () => {
      clearTimeout(connectionTimeout);
      unsubscribeFromNetwork();
      store.sockets.delete(socket);
    };
  }

  /** Returns an API method that crosses the network, authenticates and calls `handleRequest`. */
  private bindHandler<Arguments extends unknown[], Result>(
    method: RequestMethod,
    handleRequest: (
      store: FakeStore,
      caller: Account,
      ...methodArguments: Arguments
    ) => Result | Promise<Result>,
  ): (...methodArguments: Arguments) => Promise<Result> {
    return (...methodArguments) => {
      const { store, network } = this.backend;
      return network.sendRequest({ method, accountId: this.findCaller()?.id ?? null }, () =>
        handleRequest(store, this.authenticateCaller(method), ...methodArguments),
      );
    };
  }

  private findCaller(): Account | undefined {
    if (!this.credentials) return undefined;
    return this.backend.store.accountByToken.get(this.credentials.token);
  }

  private authenticateCaller(method: RequestMethod): Account {
    const caller = this.findCaller();
    if (!caller) {
      this.credentials?.onUnauthorized();
      throw new ApiError('unauthorized', `${method} has no valid token`);
    }
    if (caller.isSuspended && !METHODS_ALLOWED_WHEN_SUSPENDED.includes(method)) {
      throw new ApiError('account_suspended', `account ${caller.id} is suspended`);
    }
    return caller;
  }
}
