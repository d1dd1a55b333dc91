import { and, eq } from 'drizzle-orm';

import { isOneOf } from '@/lib/database/conditions';
import type { Database } from '@/lib/database/database';
import { media, pieces, type MediaKind } from '@/lib/database/schema';
import { deleteOwnerMedia } from '@/lib/media/delete-media';
import { deletePendingFiles } from '@/lib/media/pending-file-deletions';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { formatCount } from '@/lib/text/format-text';

import { readPieces } from './read-pieces';
import { getShortTitle } from './short-title';

/** Deletes pieces with their stage records, layers, reflections, media records and media files. */
export async function deletePieces(
  notebook: Pick<Notebook, 'database' | 'fileStore'>,
  pieceIds: readonly string[],
): Promise<void> {
  await notebook.database.runTransaction(async (transaction) => {
    await transaction.delete(pieces).where(isOneOf(pieces.id, pieceIds));
    await deleteOwnerMedia(transaction, pieceIds);
  });
  await deletePendingFiles(notebook);
}

/** Returns the text of the confirmation that precedes `deletePieces`. */
export function describeDeletion(
  database: Database,
  pieceIds: readonly string[],
): Promise<{ title: string; message: string }> {
  return database.runQuery(async (executor) => {
    const countMedia = (kind: MediaKind): PromiseLike<number> =>
      executor.$count(media, and(isOneOf(media.ownerId, pieceIds), eq(media.kind, kind)));
    const contents = describeContents(await countMedia('photo'), await countMedia('video'));
    const [piece] = await readPieces(executor, pieceIds.slice(0, 1));

    const isSinglePiece = piece !== undefined && pieceIds.length === 1;
    const subject = isSinglePiece ? getShortTitle(piece) : formatCount(pieceIds.length, 'piece');
    return {
      title: `Delete ${subject}?`,
      message: `This also deletes ${isSinglePiece ? 'its' : 'their'} ${contents}. It can’t be undone.`,
    };
  });
}

function describeContents(photoCount: number, videoCount: number): string {
  const photos = formatCount(photoCount, 'photo');
  const videos = formatCount(videoCount, 'video');
  if (photoCount > 0 && videoCount > 0) return `notes, ${photos} and ${videos}`;
  if (photoCount > 0) return `notes and ${photos}`;
  if (videoCount > 0) return `notes and ${videos}`;
  return 'notes and measurements';
}
