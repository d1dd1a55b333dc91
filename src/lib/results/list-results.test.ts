import { createTestDatabase } from '@tests/support/test-database';
import { createTestMaterial } from '@tests/support/test-library';
import { createTestMedia } from '@tests/support/test-media';
import {
  createTestLayer,
  createTestPiece,
  createTestStageRecord,
} from '@tests/support/test-records';

import { describeFiring, describeLayering } from './describe-result';
import { listResults } from './list-results';

let database;
let glaze;

beforeEach(async () => {
  database = await createTestDatabase();
  glaze = await createTestMaterial(database, { brand: 'Amaco', product: 'Celadon', type: 'glaze' });
});

async function createLayeredPiece(fields, layers) {
  const piece = await createTestPiece(database, fields);
  for (const [order, layer] of layers.entries())
    await createTestLayer(database, piece.id, { order, ...layer });
  return piece;
}

async function getResults({ id }) {
  return (await listResults(database, { kind: 'material', id })).items;
}

describe('listResults', () => {
  it.each(['céladon', 'AMACO  Celadon'])(
    'includes a piece on which %j was typed',
    async (materialText) => {
      const piece = await createLayeredPiece({}, [{ materialText }]);

      expect(await getResults(glaze)).toMatchObject([
        { id: piece.id, layers: [{ isSubject: true }] },
      ]);
    },
  );

  it('omits a piece that uses another material of the same name', async () => {
    const otherGlaze = await createTestMaterial(database, { brand: 'Mayco', product: 'Celadon' });
    await createLayeredPiece({}, [{ materialId: otherGlaze.id }]);

    expect(await getResults(glaze)).toEqual([]);
  });

  it('omits a piece whose typed clay has the name of a glaze', async () => {
    await createTestPiece(database, { clayBodyText: 'Celadon' });

    expect(await getResults(glaze)).toEqual([]);
  });

  it('lists the picked and typed uses of a clay, but not those of another clay of that name', async () => {
    const clay = await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    const otherClay = await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    await createTestPiece(database, { title: 'Picked', clayBodyId: clay.id });
    await createTestPiece(database, { title: 'Typed', clayBodyText: 'buff' });
    await createTestPiece(database, { title: 'Other', clayBodyId: otherClay.id });

    expect((await getResults(clay)).map(({ title }) => title).sort()).toEqual(['Picked', 'Typed']);
  });

  it('lists the picked uses of a clay that has no name', async () => {
    const clay = await createTestMaterial(database, { product: null, type: 'clay' });
    const piece = await createTestPiece(database, { clayBodyId: clay.id });

    expect(await getResults(clay)).toMatchObject([{ id: piece.id }]);
  });

  it('lists a piece once if two of its layers use the material', async () => {
    await createLayeredPiece({}, [{ materialId: glaze.id }, { materialText: 'Celadon' }]);

    expect(await getResults(glaze)).toHaveLength(1);
  });

  it('lists finished pieces first, then the most recent', async () => {
    for (const [stage, date] of [
      ['finished', '2025-03-01'],
      ['glazed', '2025-06-01'],
      ['finished', '2025-01-01'],
    ]) {
      const piece = await createLayeredPiece({ stage }, [{ materialId: glaze.id }]);
      await createTestStageRecord(database, piece.id, stage, { date });
    }

    expect((await getResults(glaze)).map(({ stageDate }) => stageDate)).toEqual([
      '2025-03-01',
      '2025-01-01',
      '2025-06-01',
    ]);
  });

  it('lists the pieces of one date by descending number', async () => {
    for (const pieceNumber of [1, 2, 3, 4, 5])
      await createLayeredPiece({ pieceNumber }, [{ materialId: glaze.id }]);

    const results = await getResults(glaze);

    expect(results.map(({ pieceNumber }) => pieceNumber)).toEqual([5, 4, 3, 2, 1]);
  });

  it('returns the cover photo', async () => {
    const piece = await createLayeredPiece({}, [{ materialId: glaze.id }]);
    const photo = await createTestMedia({ database }, piece.id);

    expect(await getResults(glaze)).toMatchObject([{ coverFileName: photo.fileName }]);
  });
});

describe('describeFiring', () => {
  it('names the cone, the atmosphere and the clay', async () => {
    const piece = await createLayeredPiece({ clayBodyText: 'Buff' }, [{ materialId: glaze.id }]);
    await createTestStageRecord(database, piece.id, 'glazed', {
      cone: '6',
      atmosphere: 'oxidation',
    });

    const [result] = await getResults(glaze);

    expect(describeFiring(result)).toBe('Cone 6 · Oxidation · Buff');
  });
});

describe('describeLayering', () => {
  it('names the coats and the layers below and above', async () => {
    await createLayeredPiece({}, [
      { materialText: 'White slip' },
      { materialId: glaze.id, method: 'dipped', coats: 2 },
      { materialText: 'Tenmoku' },
      { type: 'oxide' },
    ]);

    const [{ layers }] = await getResults(glaze);

    expect(describeLayering(layers)).toEqual([
      'Dipped · 2 coats',
      'Over White slip',
      'Under Tenmoku, Oxide',
    ]);
  });

  it('does not put an outside glaze over a liner', async () => {
    await createLayeredPiece({}, [
      { materialText: 'Clear', location: 'Inside' },
      { materialId: glaze.id, location: 'Outside' },
    ]);

    const [{ layers }] = await getResults(glaze);

    expect(describeLayering(layers)).toEqual(['Outside']);
  });

  it('names every layer for a clay', async () => {
    const clay = await createTestMaterial(database, { product: 'Buff', type: 'clay' });
    await createLayeredPiece({ clayBodyId: clay.id }, [
      { materialText: 'White slip' },
      { materialId: glaze.id },
    ]);

    const [{ layers }] = await getResults(clay);

    expect(describeLayering(layers)).toEqual(['With White slip, Celadon']);
  });
});
