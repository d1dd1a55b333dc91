import { and, desc, eq, sql } from 'drizzle-orm';
import { alias, QueryBuilder } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/lib/database/database';
import { media, pieces } from '@/lib/database/schema';
import { getNextUpdatedAt } from '@/lib/database/timestamps';
import { UserError } from '@/lib/errors/user-error';

const photos = alias(media, 'photos');
const newestPhotoId = new QueryBuilder()
  .select({ id: photos.id })
  .from(photos)
  .where(and(eq(photos.ownerId, pieces.id), eq(photos.kind, 'photo')))
  .orderBy(desc(photos.createdAt), desc(photos.id))
  .limit(1)
  .getSQL();

/**
 * The media id of a piece's cover: the chosen photo, else the newest photo, else null.
 * In a query on `pieces`, use `.leftJoin(media, eq(media.id, effectiveCoverId))`.
 */
export const effectiveCoverId = sql<
  string | null
>`coalesce(${pieces.coverMediaId}, (${newestPhotoId}))`;

export function setPieceCover(database: Database, pieceId: string, mediaId: string): Promise<void> {
  return database.runTransaction(async (transaction) => {
    const photoCount = await transaction.$count(
      media,
      and(eq(media.id, mediaId), eq(media.ownerId, pieceId), eq(media.kind, 'photo')),
    );
    if (photoCount === 0) {
      throw new UserError(
        `media ${mediaId} is not a photo of piece ${pieceId}`,
        'Only a photo of this piece can be its cover.',
      );
    }
    await transaction
      .update(pieces)
      .set({ coverMediaId: mediaId, updatedAt: getNextUpdatedAt(pieces) })
      .where(eq(pieces.id, pieceId));
  });
}
