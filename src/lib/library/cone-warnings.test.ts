import { createTestDatabase } from '@tests/support/test-database';
import { createTestMaterial, createTestRecipe } from '@tests/support/test-library';
import {
  createTestLayer,
  createTestPiece,
  createTestStageRecord,
} from '@tests/support/test-records';

import { getClayWarning, getGlazeWarning } from './cone-warnings';
import { listConeWarnings } from './piece-cone-warnings';

describe('getClayWarning', () => {
  it.each([
    ['04', '6', 'Red clay is rated to cone 04. Cone 6 is much hotter. Did you mean 06?'],
    ['04', '4', 'Red clay is rated to cone 04. Cone 4 is much hotter. Did you mean 04?'],
    ['02', '6', 'Red clay is rated to cone 02. Cone 6 is much hotter. Did you mean 06?'],
    ['06', '5', 'Red clay is rated to cone 06. Cone 5 is much hotter.'],
    ['04', '10', 'Red clay is rated to cone 04. Cone 10 is much hotter.'],
    ['6', '10', 'Red clay is rated to cone 6. Cone 10 is much hotter.'],
    ['5', '6', 'Red clay is rated to cone 5. Cone 6 is hotter.'],
    ['6', '6', null],
    ['6', '06', null],
    [null, '14', null],
  ])('for a rating of %s and cone %s returns %j', (maxCone, cone, expected) => {
    expect(getClayWarning({ name: 'Red clay', minCone: maxCone, maxCone }, cone)).toBe(expected);
  });
});

describe('getGlazeWarning', () => {
  it.each([
    ['5', '6', '5½', null],
    ['5', '6', '7', 'Blue is rated for cone 5 to 6. Cone 7 is hotter.'],
    ['5', '6', '4', 'Blue is rated for cone 5 to 6. Cone 4 is cooler.'],
    ['6', '6', '06', 'Blue is rated for cone 6. Cone 06 is much cooler.'],
    ['06', '04', '6', 'Blue is rated for cone 06 to 04. Cone 6 is much hotter. Did you mean 06?'],
    ['6', null, '10', null],
    [null, '6', '04', null],
  ])('for the range %s to %s and cone %s returns %j', (minCone, maxCone, cone, expected) => {
    expect(getGlazeWarning({ name: 'Blue', minCone, maxCone }, cone)).toBe(expected);
  });
});

describe('listConeWarnings', () => {
  let database;

  beforeEach(async () => {
    database = await createTestDatabase();
  });

  async function createFiredPiece(fields, cone = '7') {
    const piece = await createTestPiece(database, fields);
    await createTestStageRecord(database, piece.id, 'glazed', { cone });
    return piece;
  }

  it('warns about the clay, then each material and recipe once', async () => {
    const clay = await createTestMaterial(database, {
      product: 'Buff',
      type: 'clay',
      maxCone: '6',
    });
    const glaze = await createTestMaterial(database, { product: 'Blue', maxCone: '6' });
    const recipe = await createTestRecipe(database, { name: 'Leach', minCone: '9' });
    const piece = await createFiredPiece({ clayBodyId: clay.id });
    await createTestLayer(database, piece.id, { order: 0, materialId: glaze.id });
    await createTestLayer(database, piece.id, { order: 1, recipeId: recipe.id });
    await createTestLayer(database, piece.id, { order: 2, materialId: glaze.id });

    const warnings = await listConeWarnings(database, piece.id);

    expect(warnings.map((warning) => warning.split(' ')[0])).toEqual(['Buff', 'Blue', 'Leach']);
  });

  it('uses the rating of the library record that a typed name matches', async () => {
    await createTestMaterial(database, { product: 'Grès', type: 'clay', maxCone: '6' });
    const piece = await createFiredPiece({ clayBodyText: 'gres' });

    expect(await listConeWarnings(database, piece.id)).toEqual([
      'Grès is rated to cone 6. Cone 7 is hotter.',
    ]);
  });

  it('does not warn if the cone suits one of the records with the typed name', async () => {
    await createTestMaterial(database, { product: 'B-Mix', type: 'clay', maxCone: '5' });
    await createTestMaterial(database, { product: 'B-Mix', type: 'clay', maxCone: '10' });
    const piece = await createFiredPiece({ clayBodyText: 'B-Mix' });

    expect(await listConeWarnings(database, piece.id)).toEqual([]);
  });

  it('does not warn without a firing cone', async () => {
    const clay = await createTestMaterial(database, { type: 'clay', maxCone: '04' });
    const piece = await createFiredPiece({ clayBodyId: clay.id }, null);

    expect(await listConeWarnings(database, piece.id)).toEqual([]);
  });
});
