import { act, screen, userEvent, waitFor } from 'expo-router/testing-library';
import { BackHandler } from 'react-native';

import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';
import { createPieces } from '@/lib/pieces/create-pieces';
import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { getCardTitles } from '@tests/support/notebook-screen';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';
import { createTestMedia } from '@tests/support/test-media';
import { listStoredPieces } from '@tests/support/test-pieces';
import { createTestFolder, createTestPiece } from '@tests/support/test-records';

async function createAppWithMugs(quantity) {
  const app = await createTestApp();
  return { app, pieceIds: await createPieces(app, { form: 'Mug' }, quantity) };
}

async function selectFirstMug(app) {
  await renderApp(app);
  await pressButton('Select');
  await pressControl('checkbox', /^Mug #1, /);
}

describe('a batch', () => {
  it('takes twelve mugs from a fresh install to Finished in at most 15 taps', async () => {
    const app = await createTestApp({ settings: { hasCompletedOnboarding: false } });
    await renderApp(app);
    const taps = [
      ['button', 'Continue without an account'],
      ['button', 'New Piece'],
      ['radio', 'Mug'],
      ['radio', '12'],
      ['button', 'Save 12 pieces'],
      ['button', 'Back'],
      ['button', 'Select'],
      ['button', 'Select batch of Mug #12'],
      ['button', 'Advance'],
      ['button', 'Advance'],
      ['button', 'Advance'],
      ['button', 'Advance'],
    ];

    for (const [role, name] of taps) {
      await pressControl(role, name);
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    }

    expect(taps.length).toBeLessThanOrEqual(15);
    expect(await listStoredPieces(app.database)).toMatchObject(
      Array(12).fill({ form: 'Mug', stage: 'finished', status: 'completed' }),
    );
  });

  it('is selected whole in one tap, including pages that are not loaded', async () => {
    const { app } = await createAppWithMugs(50);
    await createTestPiece(app.database);
    await renderApp(app);
    await pressButton('Select');

    await pressButton('Select batch of Mug #50');

    expect(await screen.findByRole('heading', { name: '50 selected' })).toBeOnTheScreen();
  });
});

describe('selection mode', () => {
  it('starts with a long press on a card', async () => {
    const { app } = await createAppWithMugs(2);
    await renderApp(app);

    await userEvent.longPress(await screen.findByRole('button', { name: /^Mug #1, / }));

    expect(screen.getByRole('checkbox', { name: /^Mug #1, / })).toBeChecked();
  });

  it("ends on Android's back button", async () => {
    const { app } = await createAppWithMugs(1);
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectFirstMug(app);
    const [, handleBackPress] = addListener.mock.lastCall;

    act(() => void handleBackPress());

    expect(screen.getByRole('heading', { name: 'Notebook' })).toBeOnTheScreen();
  });

  it('selects only the filtered pieces with Select all', async () => {
    const { app } = await createAppWithMugs(2);
    await createTestPiece(app.database, { stage: 'glazed' });
    await renderApp(app);
    await pressControl('checkbox', 'Formed 2');

    await pressButton('Select');
    await pressButton('Select all');

    expect(await screen.findByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  it('deselects the pieces when the filters change', async () => {
    const { app } = await createAppWithMugs(1);
    await selectFirstMug(app);

    await pressControl('checkbox', 'Glazed 0');

    expect(screen.getByRole('heading', { name: '0 selected' })).toBeOnTheScreen();
  });

  it('keeps the selection during a search, so that pieces can be picked by number', async () => {
    const { app } = await createAppWithMugs(2);
    await selectFirstMug(app);

    await fillField('Search pieces', '#2');
    await pressControl('checkbox', /^Mug #2, /);

    expect(screen.getByRole('heading', { name: '2 selected' })).toBeOnTheScreen();
  });

  it('advances only the selected pieces', async () => {
    const { app } = await createAppWithMugs(2);
    await selectFirstMug(app);

    await pressButton('Advance');

    expect(await listStoredPieces(app.database)).toMatchObject([
      { stage: 'trimmed' },
      { stage: 'formed' },
    ]);
  });

  it('files the selected pieces in a new folder', async () => {
    const { app } = await createAppWithMugs(2);
    await selectFirstMug(app);

    await pressButton('File');
    await pressButton('New folder');
    await fillField('Folder name', 'Market');
    await pressButton('Create');

    expect(await screen.findByRole('button', { name: /^Mug #1, .*Market/ })).toBeOnTheScreen();
  });

  it('reverts filing on Undo', async () => {
    const { app } = await createAppWithMugs(1);
    await createTestFolder(app.database, { name: 'Market' });
    await selectFirstMug(app);
    await pressButton('File');
    await pressControl('radio', 'Market');

    await pressButton('Undo');

    expect(await listStoredPieces(app.database)).toMatchObject([{ folderId: null }]);
  });

  it('counts the photos before it deletes anything', async () => {
    const { app, pieceIds } = await createAppWithMugs(1);
    await createTestMedia(app, pieceIds[0]);
    await selectFirstMug(app);

    await pressButton('Delete selected pieces');

    expect(await screen.findByText(/its notes and 1 photo/)).toBeOnTheScreen();
    expect(await listStoredPieces(app.database)).toHaveLength(1);
  });

  it('deletes only the selected pieces', async () => {
    const { app } = await createAppWithMugs(2);
    await selectFirstMug(app);

    await pressButton('Delete selected pieces');
    await pressButton('Delete');

    await waitFor(() => expect(getCardTitles()).toEqual(['Mug #2']));
  });
});
