import { screen, waitFor } from 'expo-router/testing-library';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { getCardTitles } from '@tests/support/notebook-screen';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestPiece } from '@tests/support/test-records';

beforeEach(async () => {
  const app = await createTestApp();
  await createTestPiece(app.database, { form: 'Mug' });
  await createTestPiece(app.database, { form: 'Mug', stage: 'glazed' });
  await createTestPiece(app.database, { form: 'Vase', stage: 'glazed' });
  await renderApp(app);
});

describe('Notebook search', () => {
  it('narrows the cards and the stage counts', async () => {
    await typeText('Search pieces', 'vase');

    await waitFor(() => expect(getCardTitles()).toEqual(['Vase #3']));
    expect(screen.getByRole('checkbox', { name: 'All 1' })).toBeChecked();
  });

  it('returns to all pieces from the no-match state', async () => {
    await typeText('Search pieces', 'teapot');

    await pressButton('Show all pieces');

    await waitFor(() => expect(getCardTitles()).toHaveLength(3));
  });

  it('keeps the search and the filters after Back', async () => {
    await typeText('Search pieces', 'mug');
    await pressControl('checkbox', 'Glazed 1');

    await pressButton(/^Mug #2, /);
    await pressButton('Back');

    expect(await screen.findByDisplayValue('mug')).toBeOnTheScreen();
    expect(getCardTitles()).toEqual(['Mug #2']);
  });
});

describe('Filters sheet', () => {
  it('counts the matches before Apply', async () => {
    await pressButton('Filters');

    await pressControl('checkbox', 'Mug');

    expect(await screen.findByText('2 pieces match')).toBeOnTheScreen();
  });

  it('discards its changes when it is closed without Apply', async () => {
    await pressButton('Filters');
    await pressControl('checkbox', 'Mug');

    await pressButton('Close');

    expect(getCardTitles()).toHaveLength(3);
  });

  it('removes every filter with Clear and Apply', async () => {
    await pressControl('checkbox', 'Formed 1');
    await pressButton('Filters, 1 selected');

    await pressButton('Clear');
    await pressButton('Apply');

    await waitFor(() => expect(getCardTitles()).toHaveLength(3));
  });
});
