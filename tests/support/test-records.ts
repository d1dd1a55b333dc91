// Each function inserts one record with defaults for the omitted `fields`, and returns it.
import { randomUUID } from 'node:crypto';

import {
  decorationLayers,
  folders,
  pieces,
  reflections,
  STAGE_TABLES,
} from '@/lib/database/schema';
import { createTimestamps } from '@/lib/database/timestamps';
import { getToday } from '@/lib/dates/calendar-date';
import { getImpliedStatus } from '@/lib/domain/stages';
import { reindexPieces } from '@/lib/piece-index/reindex-pieces';

function insertRecord(database, table, fields, pieceId = null) {
  return database.runTransaction(async (transaction) => {
    const values = { id: randomUUID(), ...createTimestamps(), ...fields };
    const [record] = await transaction.insert(table).values(values).returning();
    if (pieceId) await reindexPieces(transaction, [pieceId]);
    return record;
  });
}

export function createTestFolder(database, fields = {}) {
  return insertRecord(database, folders, { name: 'Tuesday class', ...fields });
}

export async function createTestPiece(
  database,
  { id = randomUUID(), stage = 'formed', ...fields } = {},
) {
  const pieceNumber = 1 + (await database.runQuery((executor) => executor.$count(pieces)));
  return insertRecord(
    database,
    pieces,
    { id, pieceNumber, stage, status: getImpliedStatus(stage), ...fields },
    id,
  );
}

export function createTestStageRecord(database, pieceId, stage, fields = {}) {
  return insertRecord(database, STAGE_TABLES[stage], { pieceId, ...fields }, pieceId);
}

export function createTestLayer(database, pieceId, fields = {}) {
  return insertRecord(database, decorationLayers, { pieceId, order: 0, ...fields }, pieceId);
}

export function createTestReflection(database, pieceId, fields = {}) {
  return insertRecord(database, reflections, { pieceId, date: getToday(), ...fields }, pieceId);
}
