import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';

import { hasErrorCode } from '@/lib/api/api-error';
import type { Post } from '@/lib/api/api-types';
import type { FeedApi } from '@/lib/api/feed-api';
import { logError } from '@/lib/errors/log-error';
import { UserError } from '@/lib/errors/user-error';
import type { NetworkMonitor } from '@/lib/services/community-services';

import { publishPost } from './publish-post';
import type { QueueStorage } from './queue-storage';
import { isDuplicatePost, type PostDraft, type QueuedPost } from './queued-post';
import { buildSendFailure, canRetryPost, clearBackoff, getSendTime } from './retry-policy';

interface PostQueueState {
  /** Oldest first. */
  posts: QueuedPost[];
  /** The post that is being sent. */
  progress: { postId: string; fraction: number } | null;
}

/** Sends one account's posts, one at a time, and keeps each until the server confirms it. */
export class PostQueue {
  readonly store = createStore<PostQueueState>(() => ({ posts: [], progress: null }));

  private readonly storageMutex = new Mutex();
  private readonly sendMutex = new Mutex();
  private readonly publishListeners = new Set<(post: Post) => void>();
  private attempt: { postId: string; controller: AbortController } | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private unsubscribeFromNetwork: (() => void) | undefined;
  private isClosed = false;

  constructor(
    readonly storage: QueueStorage,
    private readonly api: FeedApi,
    private readonly networkMonitor: NetworkMonitor,
  ) {}

  /** Loads the stored posts and starts to send them. */
  async open(): Promise<void> {
    this.store.setState({ posts: await this.storage.readPosts() });
    this.unsubscribeFromNetwork = this.networkMonitor.subscribe(() => this.resumeSending());
    this.resumeSending();
  }

  /** After this resolves, the queue starts no request and writes nothing. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.attempt?.controller.abort();
    this.unsubscribeFromNetwork?.();
    this.publishListeners.clear();
    clearTimeout(this.retryTimer);
    await this.storageMutex.waitForUnlock();
  }

  /** Returns false, and queues nothing, if the same photos and caption are already queued. */
  async addPost(draft: PostDraft): Promise<boolean> {
    let isAdded = false;
    await this.updatePosts(async (posts) => {
      isAdded = !posts.some((post) => isDuplicatePost(post, draft));
      return isAdded ? [...posts, await this.storage.preparePost(draft)] : posts;
    });
    this.startSending();
    return isAdded;
  }

  /** Sends a failed post again. It does not shorten a Retry-After delay. */
  async retryPost(postId: string): Promise<void> {
    await this.updatePosts((posts) =>
      posts.map((post) =>
        post.id === postId && canRetryPost(post) ? { ...post, failure: null } : post,
      ),
    );
    this.startSending();
  }

  async discardPost(postId: string): Promise<void> {
    this.abortAttempt(postId);
    await this.removePost(postId);
    // An attempt can start while the removal is being stored.
    this.abortAttempt(postId);
  }

  /** Returns false only if the post is still queued and the server is known not to have it. */
  mayHavePublished(postId: string): boolean {
    return this.store.getState().posts.find((post) => post.id === postId)?.mayBePublished ?? true;
  }

  /** Sends the posts that are in backoff now. It does not shorten a Retry-After delay. */
  resumeSending(): void {
    this.updatePosts((posts) => posts.map(clearBackoff)).then(
      () => this.startSending(),
      (error: unknown) => this.logFailure('resumeSending', error),
    );
  }

  /** Returns the function that unsubscribes. */
  subscribeToPublished(listener: (post: Post) => void): () => void {
    this.publishListeners.add(listener);
    return () => {
      this.publishListeners.delete(listener);
    };
  }

  private startSending(): void {
    this.sendMutex
      .runExclusive(() => this.sendDuePosts())
      .catch((error: unknown) => this.logFailure('sendDuePosts', error));
  }

  private async sendDuePosts(): Promise<void> {
    clearTimeout(this.retryTimer);
    while (!this.isClosed && this.networkMonitor.isOnline()) {
      const { posts } = this.store.getState();
      const duePost = posts.find((post) => getSendTime(post, posts) <= Date.now());
      if (!duePost) return this.scheduleRetry(posts);
      await this.sendPost(duePost);
    }
  }

  private scheduleRetry(posts: QueuedPost[]): void {
    const retryAt = Math.min(...posts.map((post) => getSendTime(post, posts)));
    if (retryAt === Infinity) return;
    this.retryTimer = setTimeout(() => this.startSending(), retryAt - Date.now());
  }

  private async sendPost(post: QueuedPost): Promise<void> {
    const controller = new AbortController();
    this.attempt = { postId: post.id, controller };
    try {
      const publishedPost = await publishPost(post, {
        api: this.api,
        storage: this.storage,
        signal: controller.signal,
        saveChanges: (changes) => this.updatePost(post.id, changes),
        onProgress: (fraction) => this.store.setState({ progress: { postId: post.id, fraction } }),
      });
      await this.removePost(post.id);
      for (const listener of this.publishListeners) listener(publishedPost);
    } catch (error) {
      if (!controller.signal.aborted) await this.recordFailure(post, error);
    } finally {
      this.attempt = null;
      this.store.setState({ progress: null });
    }
  }

  private abortAttempt(postId: string): void {
    if (this.attempt?.postId === postId) this.attempt.controller.abort();
  }

  private recordFailure(post: QueuedPost, error: unknown): Promise<void> {
    // An earlier attempt published the post, and its author has deleted it since.
    if (hasErrorCode(error, 'post_deleted')) return this.removePost(post.id);
    if (!(error instanceof UserError)) this.logFailure('publishPost', error);
    return this.updatePost(post.id, { failure: buildSendFailure(post, error) });
  }

  private removePost(postId: string): Promise<void> {
    return this.updatePosts((posts) => posts.filter((post) => post.id !== postId));
  }

  private updatePost(postId: string, changes: Partial<QueuedPost>): Promise<void> {
    return this.updatePosts((posts) =>
      posts.map((post) => (post.id === postId ? { ...post, ...changes } : post)),
    );
  }

  private updatePosts(
    buildPosts: (posts: QueuedPost[]) => QueuedPost[] | Promise<QueuedPost[]>,
  ): Promise<void> {
    return this.storageMutex.runExclusive(async () => {
      if (this.isClosed) {
        throw new UserError('the post queue is closed', 'That account is no longer active.');
      }
      const posts = await buildPosts(this.store.getState().posts);
      await this.storage.writePosts(posts);
      this.store.setState({ posts });
    });
  }

  private logFailure(operation: string, error: unknown): void {
    if (!this.isClosed) logError(operation, error);
  }
}
