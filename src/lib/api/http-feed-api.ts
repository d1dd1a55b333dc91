import createClient, { type Client } from 'openapi-fetch';

import { ApiError } from './api-error';
import type * as Api from './api-types';
import type { Credentials, FeedApi, MediaSource, PostListener, UploadOptions } from './feed-api';
import {
  buildResponseError,
  parseUploadResponse,
  type HttpResult,
  type UploadFile,
} from './http-transport';
import { openPostSocket } from './post-socket';
import type { paths } from './schema.generated';

/** Applies to every request except uploads, which `uploadFile` times out. */
const REQUEST_TIMEOUT_MS = 20_000;

interface HttpFeedApiOptions {
  /** The server's origin, without a trailing slash. */
  baseUrl: string;
  credentials: Credentials | null;
  uploadFile: UploadFile;
}

export class HttpFeedApi implements FeedApi {
  private readonly headers: Record<string, string>;
  private readonly client: Client<paths>;

  constructor(private readonly options: HttpFeedApiOptions) {
    const { baseUrl, credentials } = options;
    this.headers = credentials ? { Authorization: `Bearer ${credentials.token}` } : {};
    this.client = createClient<paths>({
      baseUrl,
      headers: this.headers,
      fetch: (request) => fetch(request, { signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS) }),
    });
  }

  requestCode(email: string): Promise<void> {
    return this.checkStatus(this.client.POST('/auth/request-code', { body: { email } }));
  }

  verifyCode(email: string, code: string): Promise<Api.SignInResult> {
    return this.readData(this.client.POST('/auth/verify', { body: { email, code } }));
  }

  logOut(): Promise<void> {
    return this.checkStatus(this.client.POST('/auth/logout'));
  }

  getAccount(): Promise<Api.Account> {
    return this.readData(this.client.GET('/account'));
  }

  updateAccount(update: Api.AccountUpdate): Promise<Api.Account> {
    return this.readData(this.client.PATCH('/account', { body: update }));
  }

  deleteAccount(): Promise<void> {
    return this.checkStatus(this.client.DELETE('/account'));
  }

  uploadMedia(fileUri: string, uploadOptions?: UploadOptions): Promise<Api.UploadedMedia> {
    const upload = this.options.uploadFile({
      ...uploadOptions,
      url: `${this.options.baseUrl}/media`,
      fileUri,
      fieldName: 'file',
      mimeType: 'image/jpeg',
      headers: this.headers,
    });
    return this.readData(
      upload.then((response) => parseUploadResponse<Api.UploadedMedia>(response)),
    );
  }

  getMediaSource(key: string, size: Api.MediaSize): MediaSource {
    return { uri: `${this.options.baseUrl}/media/${key}?size=${size}`, headers: this.headers };
  }

  listPosts(query?: Api.PostQuery): Promise<Api.PostPage> {
    return this.readData(this.client.GET('/posts', { params: { query } }));
  }

  getPost(postId: string): Promise<Api.Post> {
    return this.readData(this.client.GET('/posts/{postId}', { params: { path: { postId } } }));
  }

  createPost(post: Api.NewPost): Promise<Api.Post> {
    return this.readData(this.client.POST('/posts', { body: post }));
  }

  deletePost(postId: string): Promise<void> {
    const params = { path: { postId } };
    return this.checkStatus(this.client.DELETE('/posts/{postId}', { params }));
  }

  likePost(postId: string): Promise<Api.LikeState> {
    const params = { path: { postId } };
    return this.readData(this.client.PUT('/posts/{postId}/like', { params }));
  }

  unlikePost(postId: string): Promise<Api.LikeState> {
    const params = { path: { postId } };
    return this.readData(this.client.DELETE('/posts/{postId}/like', { params }));
  }

  savePost(postId: string): Promise<void> {
    const params = { path: { postId } };
    return this.checkStatus(this.client.PUT('/posts/{postId}/save', { params }));
  }

  unsavePost(postId: string): Promise<void> {
    const params = { path: { postId } };
    return this.checkStatus(this.client.DELETE('/posts/{postId}/save', { params }));
  }

  reportPost(postId: string, reason: string): Promise<void> {
    const request = { params: { path: { postId } }, body: { reason } };
    return this.checkStatus(this.client.POST('/posts/{postId}/report', request));
  }

  listComments(postId: string, query?: Api.PageQuery): Promise<Api.CommentPage> {
    const params = { path: { postId }, query };
    return this.readData(this.client.GET('/posts/{postId}/comments', { params }));
  }

  createComment(postId: string, body: string, idempotencyKey?: string): Promise<Api.Comment> {
    const request = { params: { path: { postId } }, body: { body, idempotencyKey } };
    return this.readData(this.client.POST('/posts/{postId}/comments', request));
  }

  deleteComment(commentId: string): Promise<void> {
    const params = { path: { commentId } };
    return this.checkStatus(this.client.DELETE('/comments/{commentId}', { params }));
  }

  reportComment(commentId: string, reason: string): Promise<void> {
    const request = { params: { path: { commentId } }, body: { reason } };
    return this.checkStatus(this.client.POST('/comments/{commentId}/report', request));
  }

  listBlockedAccounts(query?: Api.PageQuery): Promise<Api.ProfilePage> {
    return this.readData(this.client.GET('/blocks', { params: { query } }));
  }

  blockAccount(accountId: string): Promise<void> {
    const params = { path: { accountId } };
    return this.checkStatus(this.client.PUT('/blocks/{accountId}', { params }));
  }

  unblockAccount(accountId: string): Promise<void> {
    const params = { path: { accountId } };
    return this.checkStatus(this.client.DELETE('/blocks/{accountId}', { params }));
  }

  listReportedItems(query?: Api.PageQuery): Promise<Api.ModerationPage> {
    return this.readData(this.client.GET('/moderation/reports', { params: { query } }));
  }

  hideReportedItem(reportId: string): Promise<void> {
    const params = { path: { reportId } };
    return this.checkStatus(this.client.POST('/moderation/{reportId}/hide', { params }));
  }

  dismissReportedItem(reportId: string): Promise<void> {
    const params = { path: { reportId } };
    return this.checkStatus(this.client.POST('/moderation/{reportId}/dismiss', { params }));
  }

  suspendReportedAuthor(reportId: string): Promise<void> {
    const params = { path: { reportId } };
    return this.checkStatus(this.client.POST('/moderation/{reportId}/suspend', { params }));
  }

  subscribeToPosts(listener: PostListener): () => void {
    const { baseUrl, credentials } = this.options;
    if (!credentials) throw new ApiError('unauthorized', 'subscribeToPosts requires credentials');
    return openPostSocket(baseUrl, credentials, listener);
  }

  private async checkStatus(request: Promise<HttpResult<unknown>>): Promise<void> {
    const result = await request.catch((cause: unknown) => {
      throw new ApiError('no_response', 'the request failed or timed out', { cause });
    });
    if (result.response.ok) return;
    const error = buildResponseError(result);
    if (error.code === 'unauthorized') this.options.credentials?.onUnauthorized();
    throw error;
  }

  private async readData<Data>(request: Promise<HttpResult<Data>>): Promise<Data> {
    await this.checkStatus(request);
    const { data } = await request;
    if (data === undefined) throw new ApiError('no_response', 'the response has no body');
    return data;
  }
}
