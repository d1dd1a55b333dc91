import { createTestDatabase } from '@tests/support/test-database';
import { createTestPiece, createTestStageRecord } from '@tests/support/test-records';

import { getSuggestedCones } from './suggested-cones';

describe('getSuggestedCones', () => {
  it.each([
    ['bisque', [], ['08', '06', '05', '04']],
    ['glazed', ['9', '9', '6'], ['5', '6', '9', '10']],
    ['glazed', ['1', '12', '3', '04', '7'], ['04', '3', '7', '12']],
  ])('at %s after the cones %j returns %j', async (stage, usedCones, expectedCones) => {
    const database = await createTestDatabase();
    for (const cone of usedCones) {
      const piece = await createTestPiece(database);
      await createTestStageRecord(database, piece.id, stage, { cone });
    }

    expect(await getSuggestedCones(database, stage)).toEqual(expectedCones);
  });
});
