import { getStringAsync } from 'expo-clipboard';
import { screen, userEvent, within } from 'expo-router/testing-library';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';
import { countUsingPieces } from '@/lib/library/usage';
import { parseRecipeText } from '@/lib/recipes/parse-recipe-text';
import { listRecipes } from '@/lib/recipes/recipes';
import { fillField, pressButton, pressControl, typeText } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import { buildAdditive, buildBaseLine, createTestRecipe } from '@tests/support/test-library';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const LEACH_LINES = [
  buildBaseLine('Feldspar', 40),
  buildBaseLine('Silica', 30),
  buildBaseLine('Whiting', 20),
  buildBaseLine('Kaolin', 10),
  buildAdditive('Iron', 1),
];

let app;

beforeEach(async () => {
  app = await createTestApp();
});

async function openLeachRecipe(subpath = '') {
  const recipe = await createTestRecipe(app.database, { name: 'Leach', lines: LEACH_LINES });
  await renderApp(app, `/recipes/${recipe.id}${subpath}`);
  await screen.findByText('Base');
  await advanceTime(DOUBLE_TAP_INTERVAL_MS);
  return recipe;
}

async function pasteText(text) {
  getStringAsync.mockResolvedValue(text);
  await renderApp(app, '/recipes/new');
  await pressButton(/Paste a recipe/);
}

async function saveAndReadRecipe() {
  await pressButton('Save');
  const { items } = await listRecipes(app.database, '');
  return items[0];
}

describe('recipe screen', () => {
  it('shows a new test tile with its photo in Results', async () => {
    await openLeachRecipe();

    await pressButton('New test tile');
    await screen.findByText('Decoration layers');
    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Done');
    await screen.findByRole('button', { name: /^Photo 1 of 1/ });
    await pressButton('Back');

    const result = await screen.findByRole('button', { name: /Leach test/ });
    expect(await within(result).findByTestId(/^thumbnail-/)).toBeOnTheScreen();
  });

  it('creates one test tile on a double tap', async () => {
    const { id } = await openLeachRecipe();
    const button = await screen.findByRole('button', { name: 'New test tile' });

    await userEvent.press(button);
    await userEvent.press(button);

    await screen.findByText('Decoration layers');
    expect(await countUsingPieces(app.database, { kind: 'recipe', id })).toBe(1);
  });

  it('creates no test tile from the second tap of a double tap on Save', async () => {
    const { id } = await openLeachRecipe();
    await pressButton('Edit');

    await pressButton('Save');
    await pressButton('New test tile');

    expect(await countUsingPieces(app.database, { kind: 'recipe', id })).toBe(0);
  });

  it('shares text that pastes back', async () => {
    await openLeachRecipe();

    await pressButton('Share');

    expect(parseRecipeText(app.shareText.mock.lastCall[0])).toMatchObject({
      name: 'Leach',
      lines: LEACH_LINES,
    });
  });
});

describe('recipe editor', () => {
  it('saves a base in grams with a percent additive', async () => {
    await renderApp(app, '/recipes/new');

    await pressControl('radio', 'Grams');
    await fillField('Ingredient 1', 'Silica');
    await fillField('Ingredient 1 amount', '250,5');
    await pressButton('Add additive');
    await fillField('Additive 1', 'Rutile');
    await fillField('Additive 1 amount', '4');

    expect((await saveAndReadRecipe()).lines).toEqual([
      buildBaseLine('Silica', 250.5, 'g'),
      buildAdditive('Rutile', 4),
    ]);
  });

  it('removes one line and keeps the others', async () => {
    await openLeachRecipe('/edit');

    await pressButton('Remove ingredient 1');

    expect((await saveAndReadRecipe()).lines).toEqual(LEACH_LINES.slice(1));
  });

  it('restores a removed line at its index with Undo', async () => {
    await openLeachRecipe('/edit');
    await pressButton('Remove ingredient 2');

    await pressButton('Undo');

    expect(screen.getByLabelText('Ingredient 2')).toHaveDisplayValue('Silica');
  });

  it('suggests an ingredient of an earlier recipe', async () => {
    await createTestRecipe(app.database, { lines: LEACH_LINES });
    await renderApp(app, '/recipes/new');

    await typeText('Ingredient 1', 'whi');
    await pressControl('radio', 'Whiting');

    expect(screen.getByLabelText('Ingredient 1')).toHaveDisplayValue('Whiting');
  });

  it('marks a line that has no amount', async () => {
    await renderApp(app, '/recipes/new');
    await fillField('Ingredient 1', 'Silica');

    await pressButton('Save');

    expect(await screen.findByText('Enter an amount, or remove the line.')).toBeOnTheScreen();
  });
});

describe('pasting', () => {
  it('fills the editor for review', async () => {
    await pasteText('Blue ^6\nFrit 3134 60\nEPK 40\n+ Rutile 4%\nApply thickly.');

    await fillField('Ingredient 2 amount', '41');

    expect(await saveAndReadRecipe()).toMatchObject({
      name: 'Blue',
      minCone: '6',
      lines: [buildBaseLine('Frit 3134', 60), buildBaseLine('EPK', 41), buildAdditive('Rutile', 4)],
      notes: 'Apply thickly.',
    });
  });

  it('names a line that was not clear', async () => {
    await pasteText('Blue\nSilica 100\nRutile 2-4%');

    expect(await screen.findByText(/what wasn’t clear: “Rutile 2-4%”/)).toBeOnTheScreen();
  });

  it('states a base total that is not 100', async () => {
    await pasteText('Blue\nSilica 70\nEPK 44');

    expect(await screen.findByText(/base totals 114%, not 100%/)).toBeOnTheScreen();
  });

  it('explains an additive in grams on a base in percent', async () => {
    await pasteText('Blue\nSilica 100\nAdd 50 g bentonite');

    expect(await screen.findByText(/each gram here is weighed out as 1%/)).toBeOnTheScreen();
  });

  it('replaces an unedited paste entirely', async () => {
    await pasteText('Blue ^6\nSilica 100\n+ Rutile 4\nApply thickly.');
    getStringAsync.mockResolvedValue('Green ^10\nEPK 100');

    await pressButton(/Paste a recipe/);

    expect(await saveAndReadRecipe()).toMatchObject({
      name: 'Green',
      maxCone: '10',
      lines: [buildBaseLine('EPK', 100)],
      notes: null,
    });
  });

  it('replaces the ingredients of a saved recipe', async () => {
    getStringAsync.mockResolvedValue('EPK 100');
    await openLeachRecipe('/edit');

    await pressButton(/Paste a recipe/);

    expect(await saveAndReadRecipe()).toMatchObject({
      name: 'Leach',
      lines: [buildBaseLine('EPK', 100)],
    });
  });

  it('takes the recipe in a text field when the clipboard is empty or denied', async () => {
    await pasteText('');
    await fillField('Recipe text', 'Blue\nSilica 60\nEPK 40\nApply thickly.');

    await pressButton('Use this recipe');

    expect(await saveAndReadRecipe()).toMatchObject({
      name: 'Blue',
      lines: [buildBaseLine('Silica', 60), buildBaseLine('EPK', 40)],
      notes: 'Apply thickly.',
    });
  });

  it('can be undone', async () => {
    await pasteText('Blue\nSilica 100');

    await pressButton('Undo');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  });

  it('asks before Back discards a pasted recipe', async () => {
    getStringAsync.mockResolvedValue('Blue\nSilica 100');
    await renderApp(app, '/library');
    await pressControl('radio', 'Recipes');
    await pressButton('New Recipe');
    await pressButton(/Paste a recipe/);

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('offers the text field when reading the clipboard fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    getStringAsync.mockRejectedValue(new Error('clipboard unavailable'));
    await renderApp(app, '/recipes/new');

    await pressButton(/Paste a recipe/);

    expect(await screen.findByLabelText('Recipe text')).toBeOnTheScreen();
  });

  it('refuses 20,001 characters with a message', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

    await pasteText('x'.repeat(20_001));

    expect(await screen.findByText(/more than 20,000 characters/)).toBeOnTheScreen();
  });
});

describe('batch calculator', () => {
  it('lists the grams of each line', async () => {
    await openLeachRecipe();
    await pressButton('Mix a batch');

    await fillField('Batch weight', '5,000');

    expect(screen.getAllByRole('checkbox').map((row) => row.props.accessibilityLabel)).toEqual([
      'Feldspar, 2,000 g',
      'Silica, 1,500 g',
      'Whiting, 1,000 g',
      'Kaolin, 500 g',
      'Iron, 50 g',
    ]);
  });

  it('keeps the checklist after a restart', async () => {
    const recipe = await openLeachRecipe('/batch');
    await pressControl('radio', '500 g');
    await pressControl('checkbox', 'Silica, 150 g');

    await restartApp(app, `/recipes/${recipe.id}/batch`);

    expect(await screen.findByRole('checkbox', { name: 'Silica, 150 g' })).toBeChecked();
  });

  it('unchecks a line when its weight changes', async () => {
    await openLeachRecipe('/batch');
    await pressControl('checkbox', 'Silica, 300 g');

    await pressControl('radio', '500 g');

    expect(screen.getByRole('checkbox', { name: 'Silica, 150 g' })).not.toBeChecked();
  });

  it('shows no weights for an ambiguous batch weight', async () => {
    await openLeachRecipe('/batch');

    await fillField('Batch weight', '5.000');

    expect(screen.getByText('Did you mean 5000 or 5?')).toBeOnTheScreen();
    expect(screen.queryByRole('checkbox')).toBeNull();
  });
});
