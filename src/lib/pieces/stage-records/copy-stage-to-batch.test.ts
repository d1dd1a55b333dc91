import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { updatePiece } from '@/lib/pieces/update-pieces';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestMaterial } from '@tests/support/test-library';
import { createTestBatch, getStageFields } from '@tests/support/test-piece-detail';
import { createTestPiece } from '@tests/support/test-records';

import { copyStageToBatch, undoStageCopy } from './copy-stage-to-batch';
import { saveStageFields } from './stage-record-repository';

const SOURCE_FIELDS = { cone: '04', date: '2026-03-01', notes: null };
const EMPTY_FIELDS = { cone: null, date: null, notes: null };

let database, source, second, third;
const saveBisque = (piece, fields) => saveStageFields(database, piece.id, 'bisque', fields);
const getBisque = (piece) => getStageFields(database, piece.id, 'bisque');
const copyBisque = (policy) => copyStageToBatch(database, source.id, 'bisque', policy);

beforeEach(async () => {
  database = await createTestDatabase();
  [source, second, third] = await createTestBatch(database, Array(3).fill({ stage: 'bisque' }));
  await saveBisque(source, SOURCE_FIELDS);
});

describe('copyStageToBatch', () => {
  it('copies the fields to every other piece', async () => {
    await copyBisque('abort');

    expect([await getBisque(second), await getBisque(third)]).toEqual([
      SOURCE_FIELDS,
      SOURCE_FIELDS,
    ]);
  });

  it('never erases a value with a blank field', async () => {
    await saveBisque(second, { notes: 'Hairline crack' });

    await copyBisque('overwrite');

    expect(await getBisque(second)).toMatchObject({ notes: 'Hairline crack' });
  });

  it('reports the pieces and fields that differ', async () => {
    await saveBisque(second, { cone: '06' });

    expect(await copyBisque('abort')).toEqual({
      status: 'conflict',
      pieceCount: 1,
      fieldLabels: ['cone'],
    });
  });

  it('writes to no piece when it aborts', async () => {
    await saveBisque(third, { cone: '06' });

    await copyBisque('abort');

    expect(await getBisque(second)).toEqual(EMPTY_FIELDS);
  });

  it.each([
    ['skip', '06'],
    ['overwrite', '04'],
  ])('with the policy %s fills the blanks and leaves cone %s', async (policy, expectedCone) => {
    await saveBisque(second, { cone: '06' });

    await copyBisque(policy);

    expect(await getBisque(second)).toEqual({ ...SOURCE_FIELDS, cone: expectedCone });
  });

  it('does not write a piece that already has the values', async () => {
    await saveBisque(second, SOURCE_FIELDS);

    expect(await copyBisque('abort')).toMatchObject({ changes: [{ pieceId: third.id }] });
  });

  it('does not date a stage that the target has not reached', async () => {
    const piece = await createTestPiece(database, { batchId: source.batchId, stage: 'trimmed' });

    await copyBisque('abort');

    expect(await getBisque(piece)).toEqual({ ...SOURCE_FIELDS, date: null });
  });

  it('skips an abandoned piece', async () => {
    const piece = await createTestPiece(database, { batchId: source.batchId, status: 'abandoned' });

    await copyBisque('abort');

    expect(await getBisque(piece)).toEqual(EMPTY_FIELDS);
  });

  it.each([null, 'another-batch'])('skips a piece whose batchId is %s', async (batchId) => {
    const piece = await createTestPiece(database, { batchId });

    await copyBisque('abort');

    expect(await getBisque(piece)).toEqual(EMPTY_FIELDS);
  });
});

describe('undoStageCopy', () => {
  it('restores overwritten and blank fields', async () => {
    await saveBisque(second, { cone: '06' });
    const { changes } = await copyBisque('overwrite');

    await undoStageCopy(database, 'bisque', changes);

    expect(await getBisque(second)).toEqual({ ...EMPTY_FIELDS, cone: '06' });
  });

  it('keeps a field that was edited after the copy', async () => {
    const { changes } = await copyBisque('abort');
    await saveBisque(second, { cone: '08' });

    await undoStageCopy(database, 'bisque', changes);

    expect(await getBisque(second)).toEqual({ ...EMPTY_FIELDS, cone: '08' });
  });
});

describe('the clay body', () => {
  const copyFormed = (policy) => copyStageToBatch(database, source.id, 'formed', policy);
  const getClayName = async (piece) => (await getPieceDetail(database, piece.id)).clayName;
  const getTargetClayNames = () => Promise.all([second, third].map(getClayName));

  beforeEach(async () => {
    const porcelain = await createTestMaterial(database, { product: 'Porcelain', type: 'clay' });
    await updatePiece(database, source.id, { clayBodyText: 'Buff' });
    await updatePiece(database, second.id, { clayBodyId: porcelain.id });
  });

  it.each([
    ['abort', ['Porcelain', null]],
    ['skip', ['Porcelain', 'Buff']],
    ['overwrite', ['Buff', 'Buff']],
  ])('is copied with Formed under the policy %s', async (policy, expectedNames) => {
    await copyFormed(policy);

    expect(await getTargetClayNames()).toEqual(expectedNames);
  });

  it('is not copied with another stage', async () => {
    await copyBisque('overwrite');

    expect(await getTargetClayNames()).toEqual(['Porcelain', null]);
  });

  it('is restored by undoStageCopy', async () => {
    const { changes } = await copyFormed('overwrite');

    await undoStageCopy(database, 'formed', changes);

    expect(await getTargetClayNames()).toEqual(['Porcelain', null]);
  });
});
