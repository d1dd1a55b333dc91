import { eq } from 'drizzle-orm';

import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { materials, pieces, STAGE_TABLES, type Material, type Piece } from '@/lib/database/schema';
import { getMaterialName } from '@/lib/domain/display-names';
import type { Stage } from '@/lib/domain/stages';

export type StageRecords = { [Key in Stage]: (typeof STAGE_TABLES)[Key]['$inferSelect'] | null };

export interface PieceRecords extends StageRecords {
  piece: Piece;
  clay: Material | null;
}

/** Returns each of `pieceIds` with its clay body and its stage records, with one statement. */
export function readPieceRecords(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<PieceRecords[]> {
  const { formed, trimmed, bisque, glazed, finished } = STAGE_TABLES;
  return executor
    .select({ piece: pieces, clay: materials, ...STAGE_TABLES })
    .from(pieces)
    .leftJoin(materials, eq(materials.id, pieces.clayBodyId))
    .leftJoin(formed, eq(formed.pieceId, pieces.id))
    .leftJoin(trimmed, eq(trimmed.pieceId, pieces.id))
    .leftJoin(bisque, eq(bisque.pieceId, pieces.id))
    .leftJoin(glazed, eq(glazed.pieceId, pieces.id))
    .leftJoin(finished, eq(finished.pieceId, pieces.id))
    .where(isOneOf(pieces.id, pieceIds));
}

/** Returns the name of the clay body, picked or typed. */
export function getClayName({ piece, clay }: PieceRecords): string | null {
  return clay ? getMaterialName(clay) : piece.clayBodyText;
}
