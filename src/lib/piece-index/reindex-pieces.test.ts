import { layerIndex, pieceIndex } from '@/lib/database/schema';
import { deleteFolder } from '@/lib/folders/folder-repository';
import { advancePieces, undoAdvance } from '@/lib/pieces/advance-pieces';
import { setPieceAbandoned, setPieceStage } from '@/lib/pieces/piece-stage';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestMaterial } from '@tests/support/test-library';
import { listCardTitles } from '@tests/support/test-pieces';
import {
  createTestFolder,
  createTestLayer,
  createTestPiece,
  createTestReflection,
  createTestStageRecord,
} from '@tests/support/test-records';

import { reindexAllPieces } from './reindex-pieces';

let database;
let piece;

beforeEach(async () => {
  database = await createTestDatabase();
  const folder = await createTestFolder(database);
  const clay = await createTestMaterial(database, { brand: 'Laguna', product: 'B-Mix' });
  const glaze = await createTestMaterial(database, { brand: 'Amaco', product: 'Céladon' });
  await createTestPiece(database, { title: 'Unrelated' });
  piece = await createTestPiece(database, {
    title: 'Salt cellar',
    form: 'Jar',
    pieceNumber: 47,
    clayBodyId: clay.id,
    folderId: folder.id,
  });
  await createTestStageRecord(database, piece.id, 'bisque', { notes: 'Bottom shelf' });
  await createTestLayer(database, piece.id, { materialId: glaze.id, notes: 'Thinned' });
  await createTestLayer(database, piece.id, { materialText: '天目釉' });
  await createTestReflection(database, piece.id, { worked: 'Snug lid', improve: 'Pinholes' });
});

function readIndexRows() {
  return database.runQuery(async (executor) => [
    await executor.select().from(pieceIndex).orderBy(pieceIndex.pieceId),
    await executor.select().from(layerIndex).orderBy(layerIndex.layerId),
  ]);
}

describe('reindexPieces', () => {
  it.each([
    ['number', '#47'],
    ['title', 'CELLAR'],
    ['form', 'jar'],
    ['clay body', 'laguna b-mix'],
    ['picked material', 'celadon amaco'],
    ['typed material', '天目'],
    ['stage notes', 'shelf'],
    ['layer notes', 'thinned'],
    ['reflections', 'snug pinholes'],
  ])('makes the %s searchable', async (_field, searchQuery) => {
    expect(await listCardTitles(database, { searchQuery })).toEqual(['Salt cellar']);
  });

  it.each([
    ['advancePieces', () => advancePieces(database, [piece.id])],
    ['undoAdvance', async () => undoAdvance(database, await advancePieces(database, [piece.id]))],
    ['setPieceStage', () => setPieceStage(database, piece.id, 'finished')],
    ['setPieceAbandoned', () => setPieceAbandoned(database, piece.id, true)],
    ['deleteFolder', () => deleteFolder(database, piece.folderId)],
  ])('equals a full rebuild after %s', async (_name, writeData) => {
    await writeData();
    const incrementalRows = await readIndexRows();

    await database.runTransaction(reindexAllPieces);

    expect(incrementalRows).toEqual(await readIndexRows());
  });
});
