import { getToday } from '@/lib/dates/calendar-date';
import { createTestDatabase } from '@tests/support/test-database';
import { getStoredPiece, listStageDates } from '@tests/support/test-pieces';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

import { setPieceAbandoned, setPieceStage } from './piece-stage';

describe('setPieceStage', () => {
  it.each([
    [{ stage: 'formed' }, 'finished', 'completed'],
    [{ stage: 'finished' }, 'glazed', 'in_progress'],
    [{ status: 'abandoned' }, 'finished', 'abandoned'],
  ])('moves a piece with %j to %s with status %s', async (fields, stage, status) => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database, fields);

    await setPieceStage(database, piece.id, stage);

    expect(await getStoredPiece(database, piece.id)).toMatchObject({ stage, status });
  });

  it('dates the entered stage and leaves skipped stages undated', async () => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database);

    await setPieceStage(database, piece.id, 'bisque');

    expect(await listStageDates(database, piece.id)).toEqual([null, null, getToday(), null, null]);
  });

  it('changes no date when it moves back', async () => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database, { stage: 'bisque' });
    const { date } = await createTestStageRecord(database, piece.id, 'bisque', {
      date: '2020-01-02',
    });

    await setPieceStage(database, piece.id, 'trimmed');

    expect(await listStageDates(database, piece.id)).toEqual([null, null, date, null, null]);
  });

  it('writes nothing when the piece is already at the stage', async () => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database);

    await setPieceStage(database, piece.id, 'formed');

    expect(await getStoredPiece(database, piece.id)).toEqual(piece);
  });
});

describe('setPieceAbandoned', () => {
  it.each([
    ['glazed', 'in_progress'],
    ['finished', 'completed'],
  ])('restores a piece at %s to status %s', async (stage, status) => {
    const database = await createTestDatabase();
    const piece = await createTestPiece(database, { stage, status: 'abandoned' });

    await setPieceAbandoned(database, piece.id, false);

    expect(await getStoredPiece(database, piece.id)).toMatchObject({ stage, status });
  });
});
