import { saveStageFields } from '@/lib/pieces/stage-records/stage-record-repository';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestMaterial } from '@tests/support/test-library';
import { createMeasuredPiece } from '@tests/support/test-piece-detail';

import { getClayShrinkage } from './clay-shrinkage';

const TYPED_CLAY = { clayBodyId: null, clayName: 'stoneware ' };

describe('getClayShrinkage', () => {
  it.each([
    [[50, 91, 88], 0.12],
    [[90, 88, 86, 50], 0.13],
  ])('returns the median for finished heights %j', async (finishedHeightsMm, expectedFraction) => {
    const database = await createTestDatabase();
    for (const heightMm of finishedHeightsMm) await createMeasuredPiece(database, heightMm);

    expect(await getClayShrinkage(database, TYPED_CLAY)).toEqual({
      fraction: expect.closeTo(expectedFraction, 6),
      pieceCount: finishedHeightsMm.length,
    });
  });

  it('follows a correction of the formed size', async () => {
    const database = await createTestDatabase();
    const piece = await createMeasuredPiece(database, 88);

    await saveStageFields(database, piece.id, 'formed', { heightMm: 110 });

    expect((await getClayShrinkage(database, TYPED_CLAY)).fraction).toBeCloseTo(0.2);
  });

  it('counts a picked clay and its typed name as one clay', async () => {
    const database = await createTestDatabase();
    const clay = await createTestMaterial(database, { product: 'Stoneware', type: 'clay' });
    await createMeasuredPiece(database, 88, { clayBodyId: clay.id, clayBodyText: null });
    await createMeasuredPiece(database, 88, { clayBodyText: 'STONEWARE' });

    expect(await getClayShrinkage(database, TYPED_CLAY)).toMatchObject({ pieceCount: 2 });
  });

  it('counts a typed brand and product toward the picked clay', async () => {
    const database = await createTestDatabase();
    const { id } = await createTestMaterial(database, {
      brand: 'North',
      product: 'Buff',
      type: 'clay',
    });
    await createMeasuredPiece(database, 88, { clayBodyText: 'North Buff' });

    expect(await getClayShrinkage(database, { clayBodyId: id, clayName: 'Buff' })).toMatchObject({
      pieceCount: 1,
    });
  });

  it('separates two picked clays that share a name', async () => {
    const database = await createTestDatabase();
    const clay = await createTestMaterial(database, {
      brand: 'North',
      product: 'Buff',
      type: 'clay',
    });
    const otherClay = await createTestMaterial(database, {
      brand: 'South',
      product: 'Buff',
      type: 'clay',
    });
    await createMeasuredPiece(database, 88, { clayBodyId: clay.id });
    await createMeasuredPiece(database, 80, { clayBodyId: otherClay.id });

    expect(await getClayShrinkage(database, { clayBodyId: clay.id, clayName: 'Buff' })).toEqual({
      fraction: expect.closeTo(0.12, 6),
      pieceCount: 1,
    });
  });

  it.each([
    ['another clay', 88, { clayBodyText: 'Porcelain' }],
    ['an unfinished piece', 88, { stage: 'glazed' }],
    ['an abandoned piece', 88, { status: 'abandoned' }],
    ['a piece with no finished size', null, {}],
    ['a piece that grew', 120, {}],
  ])('ignores %s', async (_description, finishedHeightMm, fields) => {
    const database = await createTestDatabase();
    await createMeasuredPiece(database, finishedHeightMm, fields);

    expect(await getClayShrinkage(database, TYPED_CLAY)).toBeNull();
  });
});
