import { eq } from 'drizzle-orm';

import { isOneOf } from '@/lib/database/conditions';
import type { Executor } from '@/lib/database/database';
import { folders, media, pieceIndex, pieces, type Piece } from '@/lib/database/schema';
import type { CalendarDate } from '@/lib/dates/calendar-date';
import { effectiveCoverId } from '@/lib/pieces/piece-cover';

type CardPieceColumn = 'id' | 'pieceNumber' | 'batchId' | 'title' | 'form' | 'stage' | 'status';

export interface PieceCardData extends Pick<Piece, CardPieceColumn> {
  stageDate: CalendarDate | null;
  folderName: string | null;
  coverFileName: string | null;
}

/** Returns the cards of `pieceIds`, in that order, with one statement. */
export async function readPieceCards(
  executor: Executor,
  pieceIds: readonly string[],
): Promise<PieceCardData[]> {
  const cards = await executor
    .select({
      id: pieces.id,
      pieceNumber: pieces.pieceNumber,
      batchId: pieces.batchId,
      title: pieces.title,
      form: pieces.form,
      stage: pieces.stage,
      status: pieces.status,
      stageDate: pieceIndex.stageDate,
      folderName: folders.name,
      coverFileName: media.fileName,
    })
    .from(pieces)
    .leftJoin(pieceIndex, eq(pieceIndex.pieceId, pieces.id))
    .leftJoin(folders, eq(folders.id, pieces.folderId))
    .leftJoin(media, eq(media.id, effectiveCoverId))
    .where(isOneOf(pieces.id, pieceIds));

  const cardsById = indexCardsById(cards);
  return pieceIds.flatMap((pieceId) => cardsById.get(pieceId) ?? []);
}

export function indexCardsById(cards: readonly PieceCardData[]): Map<string, PieceCardData> {
  return new Map(cards.map((card) => [card.id, card]));
}
