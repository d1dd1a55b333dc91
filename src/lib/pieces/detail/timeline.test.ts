import { createTestDatabase } from '@tests/support/test-database';
import { createMeasuredPiece, createTestLayers } from '@tests/support/test-piece-detail';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

import { getPieceDetail } from './piece-detail';
import { buildTimeline } from './timeline';

describe('buildTimeline', () => {
  let database;
  beforeEach(async () => {
    database = await createTestDatabase();
  });

  async function getTimeline(piece) {
    return buildTimeline(await getPieceDetail(database, piece.id), {
      lengthUnit: 'cm',
      weightUnit: 'g',
    });
  }

  it('marks the stages up to the current one as reached', async () => {
    const timeline = await getTimeline(await createTestPiece(database, { stage: 'bisque' }));

    expect(timeline.map((entry) => entry.isReached)).toEqual([true, true, true, false, false]);
  });

  it.each([
    [{ stage: 'finished' }, 'No date'],
    [{ stage: 'bisque' }, 'Not yet'],
    [{ stage: 'bisque', status: 'abandoned' }, 'Not reached'],
  ])('describes the undated Finished stage of %j as %j', async (fields, expectedText) => {
    const timeline = await getTimeline(await createTestPiece(database, fields));

    expect(timeline.at(-1).dateText).toBe(expectedText);
  });

  it('lists the key facts of each stage', async () => {
    const piece = await createMeasuredPiece(database, 88);
    await createTestStageRecord(database, piece.id, 'trimmed', { weightG: 380 });
    await createTestStageRecord(database, piece.id, 'bisque', { cone: '04' });
    await createTestStageRecord(database, piece.id, 'glazed', {
      cone: '10',
      atmosphere: 'reduction',
    });
    await createTestLayers(database, piece.id, ['White slip', 'Celadon']);

    expect((await getTimeline(piece)).map((entry) => entry.facts)).toEqual([
      'Stoneware · 10 cm tall',
      '380 g',
      'Cone 04',
      'White slip, then Celadon · Cone 10 · Reduction',
      '8.8 cm tall · Shrank 12%',
    ]);
  });
});
