import { layerIndex } from '@/lib/database/schema';
import { createTestDatabase } from '@tests/support/test-database';
import { BLANK_RECIPE, buildAdditive, createTestRecipe } from '@tests/support/test-library';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

import { listRecipes, saveRecipe } from './recipes';

let database;

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('saveRecipe', () => {
  it('refuses an entirely empty recipe', async () => {
    await expect(saveRecipe(database, 'id', BLANK_RECIPE)).rejects.toThrow('no field values');
  });

  it('renames the layers that use the recipe', async () => {
    const recipe = await createTestRecipe(database);
    const piece = await createTestPiece(database);
    await createTestLayer(database, piece.id, { recipeId: recipe.id });

    await saveRecipe(database, recipe.id, { ...BLANK_RECIPE, name: 'Studio Clear' });

    expect(await database.runQuery((executor) => executor.select().from(layerIndex))).toMatchObject(
      [{ materialName: 'Studio Clear' }],
    );
  });
});

describe('listRecipes', () => {
  it('finds a recipe by an ingredient', async () => {
    await createTestRecipe(database);
    await createTestRecipe(database, { name: 'Blue', lines: [buildAdditive('Rutile', 4)] });

    expect((await listRecipes(database, 'rutile')).items).toMatchObject([{ name: 'Blue' }]);
  });
});
