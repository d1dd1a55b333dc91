import { eq } from 'drizzle-orm';

import { pieces, STAGE_TABLES } from '@/lib/database/schema';
import { getPieceTitle } from '@/lib/domain/display-names';
import { STAGES } from '@/lib/domain/stages';
import { listPieceCards } from '@/lib/pieces/list/list-pieces';
import { EMPTY_FILTERS } from '@/lib/pieces/list/piece-criteria';

export function listStoredPieces(database) {
  return database.runQuery((executor) =>
    executor.select().from(pieces).orderBy(pieces.pieceNumber),
  );
}

export async function getStoredPiece(database, pieceId) {
  return (await listStoredPieces(database)).find((piece) => piece.id === pieceId);
}

export function getStoredStageRecord(database, pieceId, stage) {
  const table = STAGE_TABLES[stage];
  return database.runQuery((executor) =>
    executor.select().from(table).where(eq(table.pieceId, pieceId)).get(),
  );
}

/** Returns the date of each stage, in stage order. */
export async function listStageDates(database, pieceId) {
  const records = await Promise.all(
    STAGES.map((stage) => getStoredStageRecord(database, pieceId, stage)),
  );
  return records.map((record) => record?.date ?? null);
}

/** Returns the cards of every page. The remaining `options` are filter groups. */
export async function listAllCards(database, options = {}) {
  const { searchQuery = '', folderId = null, sortOrder = 'newest', ...filters } = options;
  const criteria = { searchQuery, folderId, filters: { ...EMPTY_FILTERS, ...filters } };
  const cards = [];
  let cursor = null;
  do {
    const page = await listPieceCards(database, criteria, sortOrder, cursor);
    cards.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return cards;
}

export async function listCardTitles(database, options = {}) {
  return (await listAllCards(database, options)).map(getPieceTitle);
}
