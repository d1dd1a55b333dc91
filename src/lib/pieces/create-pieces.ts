import { eq, max } from 'drizzle-orm';

import type { Executor } from '@/lib/database/database';
import { formedData, pieces, type FormedData, type Piece } from '@/lib/database/schema';
import { createTimestamps } from '@/lib/database/timestamps';
import { getToday } from '@/lib/dates/calendar-date';
import { UserError } from '@/lib/errors/user-error';
import type { Notebook } from '@/lib/notebook/notebook-context';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

export const MAX_BATCH_SIZE = 50;

export type PieceFields = Pick<
  Piece,
  'title' | 'form' | 'folderId' | 'clayBodyId' | 'clayBodyText'
>;

type FormingDetails = Pick<FormedData, 'method' | 'heightMm' | 'widthMm' | 'wetWeightG'>;

/** Creates `quantity` numbered pieces and returns their ids. More than one piece is a batch. */
export async function createPieces(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  fields: Partial<PieceFields>,
  quantity = 1,
): Promise<string[]> {
  if (!Number.isInteger(quantity) || quantity < 1 || quantity > MAX_BATCH_SIZE) {
    throw new RangeError(`quantity ${quantity} is not an integer from 1 to ${MAX_BATCH_SIZE}`);
  }
  const pieceIds = Array.from({ length: quantity }, () => generateId());
  const batchId = quantity > 1 ? generateId() : null;
  await database.runTransaction((transaction) =>
    insertPieces(transaction, pieceIds, { ...fields, batchId }),
  );
  return pieceIds;
}

/** Creates a piece with the fields and forming details of `sourceId`, and returns its id. */
export function duplicatePiece(
  { database, generateId }: Pick<Notebook, 'database' | 'generateId'>,
  sourceId: string,
): Promise<string> {
  return database.runTransaction(async (transaction) => {
    const { title, form, folderId, clayBodyId, clayBodyText } = pieces;
    const [fields] = await transaction
      .select({ title, form, folderId, clayBodyId, clayBodyText })
      .from(pieces)
      .where(eq(pieces.id, sourceId));
    if (!fields) throw new UserError(`piece ${sourceId} does not exist`, 'That piece was deleted.');

    const { method, heightMm, widthMm, wetWeightG } = formedData;
    const [formingDetails] = await transaction
      .select({ method, heightMm, widthMm, wetWeightG })
      .from(formedData)
      .where(eq(formedData.pieceId, sourceId));

    const pieceId = generateId();
    await insertPieces(transaction, [pieceId], fields, formingDetails);
    return pieceId;
  });
}

/** Inserts and indexes one piece for each of `pieceIds`, numbered in order and Formed today. */
export async function insertPieces(
  transaction: Executor,
  pieceIds: readonly string[],
  fields: Partial<PieceFields & Pick<Piece, 'batchId'>>,
  formingDetails?: Partial<FormingDetails>,
): Promise<void> {
  const [highest] = await transaction.select({ number: max(pieces.pieceNumber) }).from(pieces);
  const firstNumber = (highest?.number ?? 0) + 1;
  const timestamps = createTimestamps();
  const date = getToday();

  await transaction.insert(pieces).values(
    pieceIds.map((id, index): typeof pieces.$inferInsert => ({
      ...fields,
      ...timestamps,
      id,
      pieceNumber: firstNumber + index,
      stage: 'formed',
      status: 'in_progress',
    })),
  );
  await transaction
    .insert(formedData)
    .values(pieceIds.map((pieceId) => ({ ...formingDetails, ...timestamps, pieceId, date })));
  await reindexPieces(transaction, pieceIds);
}
