import type {
  Account,
  AccountUpdate,
  Comment,
  CommentPage,
  LikeState,
  MediaSize,
  ModerationPage,
  NewPost,
  PageQuery,
  Post,
  PostEvent,
  PostEventName,
  PostPage,
  PostQuery,
  ProfilePage,
  SignInResult,
  UploadedMedia,
} from './api-types';

export interface Credentials {
  token: string;
  /** Called whenever the server rejects `token`, on a request or on the socket. */
  onUnauthorized: () => void;
}

export interface UploadOptions {
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

/** An image source for expo-image. */
export interface MediaSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface PostListener {
  onEvent: (name: PostEventName, event: PostEvent) => void;
  /** Called on every connection. Events that occur while disconnected are not replayed. */
  onConnect: () => void;
}

/**
 * The community server, as one account. An instance keeps its credentials for life, so no request
 * can be sent as another account. Every failure rejects with an `ApiError`.
 */
export interface FeedApi {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<SignInResult>;
  logOut(): Promise<void>;

  getAccount(): Promise<Account>;
  updateAccount(update: AccountUpdate): Promise<Account>;
  deleteAccount(): Promise<void>;

  /** Uploads the JPEG file at `fileUri`. */
  uploadMedia(fileUri: string, options?: UploadOptions): Promise<UploadedMedia>;
  getMediaSource(key: string, size: MediaSize): MediaSource;

  listPosts(query?: PostQuery): Promise<PostPage>;
  getPost(postId: string): Promise<Post>;
  createPost(post: NewPost): Promise<Post>;
  deletePost(postId: string): Promise<void>;
  likePost(postId: string): Promise<LikeState>;
  unlikePost(postId: string): Promise<LikeState>;
  savePost(postId: string): Promise<void>;
  unsavePost(postId: string): Promise<void>;
  reportPost(postId: string, reason: string): Promise<void>;

  listComments(postId: string, query?: PageQuery): Promise<CommentPage>;
  /** A repeated `idempotencyKey` returns the comment that its first use created. */
  createComment(postId: string, body: string, idempotencyKey?: string): Promise<Comment>;
  deleteComment(commentId: string): Promise<void>;
  reportComment(commentId: string, reason: string): Promise<void>;

  listBlockedAccounts(query?: PageQuery): Promise<ProfilePage>;
  blockAccount(accountId: string): Promise<void>;
  unblockAccount(accountId: string): Promise<void>;

  listReportedItems(query?: PageQuery): Promise<ModerationPage>;
  hideReportedItem(reportId: string): Promise<void>;
  dismissReportedItem(reportId: string): Promise<void>;
  suspendReportedAuthor(reportId: string): Promise<void>;

  /** Opens a connection for live updates that reconnects by itself. Returns the function that closes it. */
  subscribeToPosts(listener: PostListener): () => void;
}
