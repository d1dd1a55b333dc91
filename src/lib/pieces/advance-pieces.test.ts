import { getToday } from '@/lib/dates/calendar-date';
import { createTestDatabase } from '@tests/support/test-database';
import { getStoredPiece, getStoredStageRecord, listStoredPieces } from '@tests/support/test-pieces';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

import { advancePieces, describeAdvance, undoAdvance } from './advance-pieces';
import { setPieceAbandoned, setPieceStage } from './piece-stage';
import { writeStageFields } from './stage-records/stage-record-repository';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

const getTrimmedRecord = (piece) => getStoredStageRecord(database, piece.id, 'trimmed');

const editTrimmedRecord = (piece, fields) =>
  database.runTransaction((transaction) =>
    writeStageFields(transaction, piece.id, 'trimmed', fields),
  );

async function createPiecesAtStages(stages) {
  const pieceIds = [];
  for (const stage of stages) pieceIds.push((await createTestPiece(database, { stage })).id);
  return pieceIds;
}

describe('advancePieces', () => {
  it.each([
    ['formed', 'trimmed', 'in_progress'],
    ['trimmed', 'bisque', 'in_progress'],
    ['bisque', 'glazed', 'in_progress'],
    ['glazed', 'finished', 'completed'],
  ])('moves %s to %s with status %s', async (previousStage, stage, status) => {
    const piece = await createTestPiece(database, { stage: previousStage });

    await advancePieces(database, [piece.id]);

    expect(await getStoredPiece(database, piece.id)).toMatchObject({ stage, status });
  });

  it('dates the entered stage today and keeps its other fields', async () => {
    const piece = await createTestPiece(database);
    await createTestStageRecord(database, piece.id, 'trimmed', { weightG: 400 });

    await advancePieces(database, [piece.id]);

    expect(await getTrimmedRecord(piece)).toMatchObject({ date: getToday(), weightG: 400 });
  });

  it('does not write a stage record that has a date', async () => {
    const piece = await createTestPiece(database);
    const record = await createTestStageRecord(database, piece.id, 'trimmed', {
      date: '2020-01-02',
    });

    await advancePieces(database, [piece.id]);

    expect(await getTrimmedRecord(piece)).toEqual(record);
  });

  it.each([{ status: 'abandoned' }, { stage: 'finished' }])(
    'skips a piece with %j',
    async (fields) => {
      const piece = await createTestPiece(database, fields);

      await advancePieces(database, [piece.id]);

      expect(await getStoredPiece(database, piece.id)).toEqual(piece);
    },
  );

  it('moves pieces at adjacent stages by one stage each', async () => {
    const pieceIds = await createPiecesAtStages(['formed', 'trimmed']);

    await advancePieces(database, pieceIds);

    expect(await listStoredPieces(database)).toMatchObject([
      { stage: 'trimmed' },
      { stage: 'bisque' },
    ]);
  });
});

describe('undoAdvance', () => {
  it('restores the stage and status of each piece', async () => {
    const result = await advancePieces(database, await createPiecesAtStages(['bisque', 'glazed']));

    await undoAdvance(database, result);

    expect(await listStoredPieces(database)).toMatchObject([
      { stage: 'bisque', status: 'in_progress' },
      { stage: 'glazed', status: 'in_progress' },
    ]);
  });

  it('deletes the stage record that Advance created', async () => {
    const piece = await createTestPiece(database);
    const result = await advancePieces(database, [piece.id]);

    await undoAdvance(database, result);

    expect(await getTrimmedRecord(piece)).toBeUndefined();
  });

  it.each([
    [{ notes: 'Thin foot' }, { notes: 'Thin foot', date: null }],
    [{ date: getToday() }, { date: getToday() }],
  ])('keeps %j entered before Advance', async (fields, expected) => {
    const piece = await createTestPiece(database);
    await editTrimmedRecord(piece, fields);
    const result = await advancePieces(database, [piece.id]);

    await undoAdvance(database, result);

    expect(await getTrimmedRecord(piece)).toMatchObject(expected);
  });

  it.each([
    [{ notes: 'Thin foot' }, { notes: 'Thin foot', date: null }],
    [{ date: '2020-01-02' }, { date: '2020-01-02' }],
  ])('keeps %j entered after Advance', async (fields, expected) => {
    const piece = await createTestPiece(database);
    const result = await advancePieces(database, [piece.id]);
    await editTrimmedRecord(piece, fields);

    await undoAdvance(database, result);

    expect(await getTrimmedRecord(piece)).toMatchObject(expected);
  });

  it('skips a piece that moved again', async () => {
    const piece = await createTestPiece(database);
    const result = await advancePieces(database, [piece.id]);
    await setPieceStage(database, piece.id, 'glazed');

    await undoAdvance(database, result);

    expect(await getStoredPiece(database, piece.id)).toMatchObject({ stage: 'glazed' });
    expect(await getTrimmedRecord(piece)).toMatchObject({ date: getToday() });
  });

  it('keeps the status of a piece that was abandoned since', async () => {
    const piece = await createTestPiece(database);
    const result = await advancePieces(database, [piece.id]);
    await setPieceAbandoned(database, piece.id, true);

    await undoAdvance(database, result);

    expect(await getStoredPiece(database, piece.id)).toMatchObject({
      stage: 'formed',
      status: 'abandoned',
    });
  });
});

describe('describeAdvance', () => {
  it.each([
    [['trimmed'], 'Piece #1 is now Bisque Fired'],
    [['formed', 'formed'], '2 pieces are now Trimmed'],
    [['formed', 'glazed'], '2 pieces moved to their next stage'],
    [['formed', 'finished'], 'Piece #1 is now Trimmed. Skipped 1 finished or abandoned piece.'],
    [['finished'], 'Finished and abandoned pieces don’t advance'],
  ])('describes advancing %j', async (stages, expected) => {
    const result = await advancePieces(database, await createPiecesAtStages(stages));

    expect(describeAdvance(result)).toBe(expected);
  });

  it('names a piece with a long title by its form and number', async () => {
    const piece = await createTestPiece(database, { title: 'x'.repeat(120), form: 'Mug' });

    const result = await advancePieces(database, [piece.id]);

    expect(describeAdvance(result)).toBe('Mug #1 is now Trimmed');
  });
});
