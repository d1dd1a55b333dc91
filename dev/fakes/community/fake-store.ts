import { ApiError } from '@/lib/api/api-error';
import type { Account, PageQuery, PostEventName, Profile } from '@/lib/api/api-types';
import type { Page } from '@/lib/database/page';

import type {
  BlockRecord,
  CommentRecord,
  ContentRecord,
  MediaRecord,
  PostRecord,
  ReportedItemRecord,
  Sequenced,
  SignInCodeRecord,
  SocketRecord,
} from './fake-records';

const DEFAULT_PAGE_SIZE = 20;

/** The fake server's records, and the visibility rule that all of its resources share. */
export class FakeStore {
  readonly accountById = new Map<string, Account>();
  readonly accountByToken = new Map<string, Account>();
  readonly codeByEmail = new Map<string, SignInCodeRecord>();
  readonly mediaByKey = new Map<string, MediaRecord>();
  readonly postById = new Map<string, PostRecord>();
  readonly postIdByIdempotencyKey = new Map<string, string>();
  readonly sockets = new Set<SocketRecord>();
  readonly reportedItems: ReportedItemRecord[] = [];
  blocks: BlockRecord[] = [];
  private lastSequenceNumber = 0;

  generateSequenceNumber(): number {
    this.lastSequenceNumber += 1;
    return this.lastSequenceNumber;
  }

  generateId(): string {
    return `00000000-0000-4000-8000-${String(this.generateSequenceNumber()).padStart(12, '0')}`;
  }

  createContentFields(author: Account): ContentRecord {
    return {
      id: this.generateId(),
      sequenceNumber: this.generateSequenceNumber(),
      author,
      hidden: false,
      createdAt: new Date().toISOString(),
    };
  }

  hasBlocked(blocker: Account, blocked: Account): boolean {
    return this.blocks.some((block) => block.blocker === blocker && block.blocked === blocked);
  }

  isVisible(viewer: Account, { author, hidden }: ContentRecord): boolean {
    const isBlocked = this.hasBlocked(viewer, author) || this.hasBlocked(author, viewer);
    return author === viewer || !(hidden || author.isSuspended || isBlocked);
  }

  getVisiblePost(viewer: Account, postId: string): PostRecord {
    const post = this.postById.get(postId);
    if (post && this.isVisible(viewer, post)) return post;
    throw new ApiError('not_found', `post ${postId} not found`);
  }

  getVisibleComment(viewer: Account, commentId: string): CommentRecord {
    const comment = [...this.postById.values()]
      .flatMap((post) => (this.isVisible(viewer, post) ? post.comments : []))
      .find(({ id }) => id === commentId);
    if (comment && this.isVisible(viewer, comment)) return comment;
    throw new ApiError('not_found', `comment ${commentId} not found`);
  }

  /** Notifies the accounts that can see `post` now. Delivery follows the current operation. */
  publishEvent(name: PostEventName, post: PostRecord, { skipAuthor = false } = {}): void {
    for (const { credentials, listener } of this.sockets) {
      const viewer = this.accountByToken.get(credentials.token);
      if (!viewer || !this.isVisible(viewer, post)) continue;
      if (skipAuthor && viewer === post.author) continue;
      const event = { postId: post.id, authorId: post.author.id };
      void Promise.resolve().then(() => listener.onEvent(name, event));
    }
  }
}

export function toProfile({ id, displayName, avatarKey }: Account): Profile {
  return { id, displayName, avatarKey };
}

export function paginateRecords<Row extends Sequenced, Item>(
  records: Row[],
  order: 'ascending' | 'descending',
  { cursor, limit = DEFAULT_PAGE_SIZE }: PageQuery,
  toItem: (record: Row) => Item,
): Page<Item, string> {
  const sign = order === 'ascending' ? 1 : -1;
  const remainingRecords = records
    .filter((record) => !cursor || sign * (record.sequenceNumber - Number(cursor)) > 0)
    .sort((first, second) => sign * (first.sequenceNumber - second.sequenceNumber));
  const lastRecord = remainingRecords.length > limit ? remainingRecords[limit - 1] : undefined;
  return {
    items: remainingRecords.slice(0, limit).map(toItem),
    nextCursor: lastRecord ? String(lastRecord.sequenceNumber) : null,
  };
}
