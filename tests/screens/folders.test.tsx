import { screen, waitFor } from 'expo-router/testing-library';

import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { getCardTitles } from '@tests/support/notebook-screen';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestFolder, createTestPiece } from '@tests/support/test-records';

describe('Folders', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    const folder = await createTestFolder(app.database, { name: 'Market' });
    await createTestPiece(app.database, { form: 'Mug', folderId: folder.id });
    await createTestPiece(app.database, { form: 'Vase' });
    await renderApp(app);
    await screen.findByTestId('piece-list');
    await pressButton('Folders');
  });

  it('creates a folder', async () => {
    await pressButton('New folder');
    await fillField('Folder name', ' Raku ');
    await pressButton('Create');

    expect(await screen.findByRole('button', { name: 'Raku, 0 pieces' })).toBeOnTheScreen();
  });

  it('rejects the name of another folder', async () => {
    await pressButton('New folder');
    await fillField('Folder name', 'market');
    await pressButton('Create');

    expect(await screen.findByText('You already have a folder with this name.')).toBeOnTheScreen();
  });

  it('renames a folder to another spelling of its own name', async () => {
    await pressButton('Options for Market');
    await pressButton('Rename');
    await fillField('Folder name', 'MARKET');
    await pressButton('Rename');

    expect(await screen.findByRole('button', { name: 'MARKET, 1 piece' })).toBeOnTheScreen();
  });

  it('opens the Notebook filtered to a folder', async () => {
    await pressButton('Market, 1 piece');

    await waitFor(() => expect(getCardTitles()).toEqual(['Mug #1']));
  });

  it('removes the folder filter with its chip', async () => {
    await pressButton('Market, 1 piece');

    await pressControl('checkbox', 'Folder: Market');

    await waitFor(() => expect(getCardTitles()).toHaveLength(2));
  });

  it('keeps the search when the folder filter is removed', async () => {
    await pressButton('Market, 1 piece');
    await fillField('Search pieces', 'vase');

    await pressControl('checkbox', 'Folder: Market');

    await waitFor(() => expect(getCardTitles()).toEqual(['Vase #2']));
  });

  it('clears the search when a folder opens', async () => {
    await pressButton('Back');
    await fillField('Search pieces', 'vase');

    await pressButton('Folders');
    await pressButton('Market, 1 piece');

    await waitFor(() => expect(getCardTitles()).toEqual(['Mug #1']));
  });

  it('preselects the open folder in New Piece', async () => {
    await pressButton('Market, 1 piece');

    await pressButton('New Piece');

    expect(await screen.findByRole('button', { name: 'Folder: Market' })).toBeOnTheScreen();
  });

  it('shows every piece after the open folder is deleted', async () => {
    await pressButton('Market, 1 piece');
    await pressButton('Folders');

    await pressButton('Options for Market');
    await pressButton('Delete');
    await pressButton('Delete folder');
    await pressButton('Back');

    await waitFor(() => expect(getCardTitles()).toHaveLength(2));
  });
});
