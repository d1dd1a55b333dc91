import { decorationLayers, pieces } from '@/lib/database/schema';
import { saveMaterial } from '@/lib/materials/materials';
import { saveRecipe } from '@/lib/recipes/recipes';
import { listResults } from '@/lib/results/list-results';
import { createTestDatabase } from '@tests/support/test-database';
import {
  BLANK_MATERIAL,
  BLANK_RECIPE,
  createTestMaterial,
  createTestRecipe,
} from '@tests/support/test-library';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

let database;
let piece;
let layer;

beforeEach(async () => {
  database = await createTestDatabase();
  piece = await createTestPiece(database, { clayBodyText: 'buff' });
  layer = await createTestLayer(database, piece.id, { materialText: 'celadon' });
});

function readRows(table) {
  return database.runQuery((executor) => executor.select().from(table));
}

describe('renaming a record whose name was typed on a piece', () => {
  it('keeps the piece in the Results of a glaze, under the new name', async () => {
    const { id } = await createTestMaterial(database, { product: 'Celadon' });

    await saveMaterial(database, id, { ...BLANK_MATERIAL, product: 'Jade' });

    expect((await listResults(database, { kind: 'material', id })).items).toMatchObject([
      { id: piece.id, layers: [{ materialName: 'Jade' }] },
    ]);
  });

  it('links the layer to a recipe, and changes nothing else', async () => {
    const { id } = await createTestRecipe(database, { name: 'Celadon' });

    await saveRecipe(database, id, { ...BLANK_RECIPE, name: 'Jade' });

    expect(await readRows(decorationLayers)).toEqual([
      { ...layer, recipeId: id, materialText: null },
    ]);
  });

  it('links only that piece to a clay', async () => {
    const otherPiece = await createTestPiece(database, { clayBodyText: 'Porcelain' });
    const { id } = await createTestMaterial(database, { product: 'Buff', type: 'clay' });

    await saveMaterial(database, id, { ...BLANK_MATERIAL, product: 'Toast', type: 'clay' });

    expect(await readRows(pieces)).toEqual([
      { ...piece, clayBodyId: id, clayBodyText: null },
      otherPiece,
    ]);
  });

  it('keeps the text if another record has the previous name', async () => {
    const { id } = await createTestMaterial(database, { product: 'Celadon' });
    await createTestRecipe(database, { name: 'Celadon' });

    await saveMaterial(database, id, { ...BLANK_MATERIAL, product: 'Jade' });

    expect(await readRows(decorationLayers)).toEqual([layer]);
  });

  it.each([
    ['loses its name', { notes: 'Green' }],
    ['becomes a clay', { product: 'Jade', type: 'clay' }],
  ])('keeps the text if the glaze %s', async (_change, fields) => {
    const { id } = await createTestMaterial(database, { product: 'Celadon' });

    await saveMaterial(database, id, { ...BLANK_MATERIAL, ...fields });

    expect(await readRows(decorationLayers)).toEqual([layer]);
  });
});
