import { getToday } from '@/lib/dates/calendar-date';
import { listResults } from '@/lib/results/list-results';
import { createTestNotebook } from '@tests/support/test-database';
import { createTestRecipe } from '@tests/support/test-library';

import { createTestTile } from './create-test-tile';

describe('createTestTile', () => {
  it('creates a tile that is glazed today with the recipe', async () => {
    const notebook = await createTestNotebook();
    const recipe = await createTestRecipe(notebook.database, { name: 'Leach' });

    const id = await createTestTile(notebook, recipe.id);

    const page = await listResults(notebook.database, { kind: 'recipe', id: recipe.id });
    expect(page.items).toMatchObject([
      {
        id,
        title: 'Leach test',
        form: 'Test tile',
        stage: 'glazed',
        stageDate: getToday(),
        layers: [{ recipeId: recipe.id, type: 'glaze' }],
      },
    ]);
  });

  it('refuses a deleted recipe', async () => {
    await expect(createTestTile(await createTestNotebook(), 'missing')).rejects.toThrow(
      'does not exist',
    );
  });
});
