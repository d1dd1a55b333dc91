import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { pieces, type Piece } from '@/lib/database/schema';

/** Returns the pieces among `pieceIds` that exist, in no defined order. */
export function readPieces(executor: Executor, pieceIds: readonly string[]): Promise<Piece[]> {
  return executor.select().from(pieces).where(isOneOf(pieces.id, pieceIds));
}

export function getPieceIds(group: readonly Pick<Piece, 'id'>[]): string[] {
  return group.map((piece) => piece.id);
}
