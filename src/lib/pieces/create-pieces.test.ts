import { getToday } from '@/lib/dates/calendar-date';
import { UserError } from '@/lib/errors/user-error';
import { createTestNotebook } from '@tests/support/test-database';
import {
  getStoredPiece,
  getStoredStageRecord,
  listStageDates,
  listStoredPieces,
} from '@tests/support/test-pieces';
import {
  createTestFolder,
  createTestPiece,
  createTestStageRecord,
} from '@tests/support/test-records';

import { createPieces, duplicatePiece } from './create-pieces';

describe('createPieces', () => {
  it('creates a formed piece in progress from no fields', async () => {
    const notebook = await createTestNotebook();

    await createPieces(notebook, {});

    expect(await listStoredPieces(notebook.database)).toMatchObject([
      { pieceNumber: 1, stage: 'formed', status: 'in_progress', title: null, batchId: null },
    ]);
  });

  it('dates only Formed', async () => {
    const notebook = await createTestNotebook();

    const [pieceId] = await createPieces(notebook, {});

    const dates = await listStageDates(notebook.database, pieceId);
    expect(dates).toEqual([getToday(), null, null, null, null]);
  });

  it('numbers a batch from the highest existing number', async () => {
    const notebook = await createTestNotebook();
    await createTestPiece(notebook.database, { pieceNumber: 40 });

    await createPieces(notebook, {}, 2);

    const storedPieces = await listStoredPieces(notebook.database);
    expect(storedPieces.map((piece) => piece.pieceNumber)).toEqual([40, 41, 42]);
  });

  it('gives the 50 pieces of the largest batch one batchId', async () => {
    const notebook = await createTestNotebook();

    await createPieces(notebook, {}, 50);

    const batchIds = (await listStoredPieces(notebook.database)).map((piece) => piece.batchId);
    expect(batchIds).toHaveLength(50);
    expect([...new Set(batchIds)]).toEqual([expect.any(String)]);
  });

  it.each([0, 51, 1.5, NaN])('rejects the quantity %d', async (quantity) => {
    const notebook = await createTestNotebook();

    await expect(createPieces(notebook, {}, quantity)).rejects.toThrow(RangeError);
  });
});

describe('duplicatePiece', () => {
  it('copies the fields to a new formed piece outside the batch', async () => {
    const notebook = await createTestNotebook();
    const folder = await createTestFolder(notebook.database);
    const fields = { title: 'Salt jar', form: 'Jar', clayBodyText: 'B-Mix', folderId: folder.id };
    const source = await createTestPiece(notebook.database, {
      ...fields,
      stage: 'finished',
      batchId: 'batch',
    });

    const pieceId = await duplicatePiece(notebook, source.id);

    expect(await getStoredPiece(notebook.database, pieceId)).toMatchObject({
      ...fields,
      pieceNumber: 2,
      stage: 'formed',
      status: 'in_progress',
      batchId: null,
    });
  });

  it('copies the method and measurements, but not the date or notes', async () => {
    const notebook = await createTestNotebook();
    const source = await createTestPiece(notebook.database);
    const details = { method: 'wheel', heightMm: 110, widthMm: 90, wetWeightG: 450 };
    await createTestStageRecord(notebook.database, source.id, 'formed', {
      ...details,
      date: '2020-01-01',
      notes: 'Cracked',
    });

    const pieceId = await duplicatePiece(notebook, source.id);

    const record = await getStoredStageRecord(notebook.database, pieceId, 'formed');
    expect(record).toMatchObject({ ...details, date: getToday(), notes: null });
  });

  it('rejects a source that does not exist', async () => {
    await expect(duplicatePiece(await createTestNotebook(), 'unknown')).rejects.toThrow(UserError);
  });
});
