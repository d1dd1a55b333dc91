import { screen } from 'expo-router/testing-library';

import { decorationLayers, materials, pieces } from '@/lib/database/schema';
import { pressButton, pressControl, selectOption, typeText } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestMaterial, createTestRecipe } from '@tests/support/test-library';
import { createTestPiece } from '@tests/support/test-records';

let app;

beforeEach(async () => {
  app = await createTestApp();
});

function readRows(table) {
  return app.database.runQuery((executor) => executor.select().from(table));
}

describe('clay body field', () => {
  it('links a suggested clay', async () => {
    const clay = await createTestMaterial(app.database, { product: 'Buff', type: 'clay' });
    await renderApp(app, '/pieces/new');

    await pressControl('radio', 'Buff');
    await pressButton('Save');

    expect(await readRows(pieces)).toMatchObject([{ clayBodyId: clay.id, clayBodyText: null }]);
  });

  it('shows the brands of two suggested clays with the same name', async () => {
    await createTestMaterial(app.database, { brand: 'Laguna', product: 'Buff', type: 'clay' });
    await createTestMaterial(app.database, { brand: 'Standard', product: 'Buff', type: 'clay' });

    await renderApp(app, '/pieces/new');

    expect(await screen.findByRole('radio', { name: 'Laguna Buff' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Standard Buff' })).toBeOnTheScreen();
  });

  it('turns a picked clay into typed text when its name is edited', async () => {
    await createTestMaterial(app.database, { product: 'Buff', type: 'clay' });
    await renderApp(app, '/pieces/new');
    await pressControl('radio', 'Buff');

    await typeText('Clay body', 'Buff reclaim');
    await pressButton('Save');

    expect(await readRows(pieces)).toMatchObject([
      { clayBodyId: null, clayBodyText: 'Buff reclaim' },
    ]);
  });

  it('saves a typed name to the library in one tap', async () => {
    await renderApp(app, '/pieces/new');
    await typeText('Clay body', 'Buff ');

    await pressButton('Save to library');

    expect(await screen.findByText('In your library · Clay')).toBeOnTheScreen();
    expect(await readRows(materials)).toMatchObject([{ product: 'Buff', type: 'clay' }]);
  });
});

describe('layer material field', () => {
  it('links a recipe that is found in the library sheet', async () => {
    const recipe = await createTestRecipe(app.database, { name: 'Leach' });
    const piece = await createTestPiece(app.database);
    await renderApp(app, `/pieces/${piece.id}/layers/new`);

    await pressButton('Choose from library');
    await typeText('Search your library', 'lea');
    await pressControl('radio', /Leach/);
    await pressButton('Save');

    expect(await readRows(decorationLayers)).toMatchObject([
      { recipeId: recipe.id, type: 'glaze' },
    ]);
  });

  it('gives a saved name the type that is chosen afterward', async () => {
    const piece = await createTestPiece(app.database);
    await renderApp(app, `/pieces/${piece.id}/layers/new`);
    await typeText('Material', 'White');
    await pressButton('Save to library');
    await screen.findByText('In your library');

    await pressControl('radio', 'Slip');
    await pressButton('Save');

    expect(await readRows(materials)).toMatchObject([{ product: 'White', type: 'slip' }]);
  });
});

describe('Glazed tab', () => {
  it('suggests 06 when cone 6 is chosen for a low-fire clay', async () => {
    const clay = await createTestMaterial(app.database, {
      product: 'Red earthenware',
      type: 'clay',
      maxCone: '04',
    });
    const piece = await createTestPiece(app.database, { stage: 'glazed', clayBodyId: clay.id });
    await renderApp(app, `/pieces/${piece.id}`);

    await selectOption('Firing cone', /^6 ·/);

    expect(
      await screen.findByText(
        'Red earthenware is rated to cone 04. Cone 6 is much hotter. Did you mean 06?',
      ),
    ).toBeOnTheScreen();
  });
});
