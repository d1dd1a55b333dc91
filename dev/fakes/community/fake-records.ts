import type { Account, NewPost, Photo } from '@/lib/api/api-types';
import type { Credentials, PostListener } from '@/lib/api/feed-api';

export interface Sequenced {
  /** Increases with every insertion. It is the pagination cursor. */
  sequenceNumber: number;
}

export interface ContentRecord extends Sequenced {
  id: string;
  author: Account;
  hidden: boolean;
  createdAt: string;
}

export interface PostRecord
  extends ContentRecord, Required<Pick<NewPost, 'pieceTitle' | 'stage' | 'caption' | 'process'>> {
  photos: Photo[];
  likerIds: Set<string>;
  saveSequenceNumberByAccountId: Map<string, number>;
  comments: CommentRecord[];
}

export interface CommentRecord extends ContentRecord {
  post: PostRecord;
  body: string;
  idempotencyKey: string | undefined;
}

export interface ReportedItemRecord extends Sequenced {
  id: string;
  post: PostRecord;
  comment: CommentRecord | null;
  reasonByReporterId: Map<string, string>;
  reportedAt: string;
  isOpen: boolean;
}

export interface BlockRecord extends Sequenced {
  blocker: Account;
  blocked: Account;
}

export interface StoredImage {
  uri: string;
  width: number;
  height: number;
}

export interface MediaRecord extends StoredImage {
  owner: Account;
  isAttached: boolean;
}

export interface SignInCodeRecord {
  code: string;
  attemptCount: number;
}

export interface SocketRecord {
  credentials: Credentials;
  listener: PostListener;
}
