import { formedData, pieceIndex } from '@/lib/database/schema';
import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { createTestDatabase } from '@tests/support/test-database';
import { getStageFields } from '@tests/support/test-piece-detail';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

import { saveStageFields } from './stage-record-repository';

describe('saveStageFields', () => {
  let database, piece;
  beforeEach(async () => {
    database = await createTestDatabase();
    piece = await createTestPiece(database);
  });

  it('creates the record of a stage that has none', async () => {
    await saveStageFields(database, piece.id, 'bisque', { cone: '06' });

    expect(await getStageFields(database, piece.id, 'bisque')).toEqual({
      cone: '06',
      date: null,
      notes: null,
    });
  });

  it('writes only the edited field', async () => {
    await createTestStageRecord(database, piece.id, 'formed', { heightMm: 120.123, widthMm: 80 });

    await saveStageFields(database, piece.id, 'formed', { widthMm: null });

    expect(await getStageFields(database, piece.id, 'formed')).toMatchObject({
      heightMm: 120.123,
      widthMm: null,
    });
  });

  it('sets a later updatedAt even if the clock is behind the record', async () => {
    await createTestStageRecord(database, piece.id, 'formed', {
      updatedAt: '2999-01-01T00:00:00.000Z',
    });

    await saveStageFields(database, piece.id, 'formed', { method: 'coil' });

    const [record] = await database.runQuery((executor) => executor.select().from(formedData));
    expect(record.updatedAt).toBe('2999-01-01T00:00:00.001Z');
  });

  it('leaves the piece record unchanged', async () => {
    await saveStageFields(database, piece.id, 'finished', { date: '2026-03-01' });

    expect((await getPieceDetail(database, piece.id)).piece).toEqual(piece);
  });

  it('adds notes to the search index', async () => {
    await saveStageFields(database, piece.id, 'trimmed', { notes: 'Chattered foot' });

    const [row] = await database.runQuery((executor) => executor.select().from(pieceIndex));
    expect(row.searchText).toContain('chattered foot');
  });
});
