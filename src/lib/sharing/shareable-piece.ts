import { and, desc, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '@/lib/database/database';
import { media, pieces, type Media } from '@/lib/database/schema';
import { getPieceDetail, type PieceDetail } from '@/lib/pieces/detail/piece-detail';
import { effectiveCoverId } from '@/lib/pieces/piece-cover';

export interface ShareablePiece extends PieceDetail {
  /** The cover, then the other photos from newest to oldest. Videos cannot be shared. */
  photos: Media[];
}

export async function getShareablePiece(
  database: Database,
  pieceId: string,
): Promise<ShareablePiece | null> {
  const detail = await getPieceDetail(database, pieceId);
  if (!detail) return null;
  const photos = await database.runQuery((executor) =>
    executor
      .select(getTableColumns(media))
      .from(media)
      .innerJoin(pieces, eq(pieces.id, media.ownerId))
      .where(and(eq(media.ownerId, pieceId), eq(media.kind, 'photo')))
      .orderBy(desc(eq(media.id, effectiveCoverId)), desc(media.createdAt)),
  );
  return { ...detail, photos };
}

/** Returns the photos of `piece` that `photoIds` names, in the order of `photoIds`. */
export function selectPhotos(piece: ShareablePiece, photoIds: string[]): Media[] {
  return photoIds.flatMap((photoId) => piece.photos.find(({ id }) => id === photoId) ?? []);
}
