import { fireEvent, screen } from 'expo-router/testing-library';

import { listFolders } from '@/lib/folders/folder-repository';
import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { openNewPiece } from '@tests/support/open-piece-detail';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';
import { getLayerNames } from '@tests/support/test-piece-detail';
import { listStoredPieces } from '@tests/support/test-pieces';

async function doubleTapButton(name) {
  const button = await screen.findByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime(0);
}

describe('a double tap on a submit button', () => {
  it('creates one piece', async () => {
    const app = await createTestApp();
    await renderApp(app, '/pieces/new');

    await doubleTapButton('Save');

    expect(await listStoredPieces(app.database)).toHaveLength(1);
  });

  it('creates one folder', async () => {
    const app = await createTestApp();
    await renderApp(app, '/folders');
    await pressButton('New folder');
    await fillField('Folder name', 'Raku');

    await doubleTapButton('Create');

    expect(await listFolders(app.database)).toHaveLength(1);
  });

  it('creates one layer', async () => {
    const { database, piece } = await openNewPiece({ stage: 'glazed' });
    await pressButton('Add layer');
    await fillField('Material', 'Shino');

    await doubleTapButton('Save');

    expect(await getLayerNames(database, piece.id)).toEqual(['Shino']);
  });

  it('creates one reflection', async () => {
    const { database, piece } = await openNewPiece();
    await pressControl('tab', 'Reflections');
    await pressButton('Add reflection');
    await fillField('What worked', 'Even walls');

    await doubleTapButton('Save');

    expect((await getPieceDetail(database, piece.id)).reflections).toHaveLength(1);
  });
});

describe('the second tap of a double tap on a footer button that is replaced', () => {
  it('does not advance a piece that Save created', async () => {
    const app = await createTestApp();
    await renderApp(app, '/pieces/new');

    await pressButton('Save');
    await pressButton('Advance to next stage');

    expect(await listStoredPieces(app.database)).toMatchObject([{ stage: 'formed' }]);
  });

  it('does not advance after Save closes the layer editor', async () => {
    const { database } = await openNewPiece({ stage: 'glazed' });
    await pressButton('Add layer');

    await pressButton('Save');
    await pressButton('Advance to next stage');

    expect(await listStoredPieces(database)).toMatchObject([{ stage: 'glazed' }]);
  });

  it('does not advance a resumed piece', async () => {
    const { database } = await openNewPiece({ status: 'abandoned' });

    await pressButton('Resume this piece');
    await pressButton('Advance to next stage');

    expect(await listStoredPieces(database)).toMatchObject([{ stage: 'formed' }]);
  });

  it('does not share a piece that Advance finished', async () => {
    await openNewPiece({ stage: 'glazed' });

    await pressButton('Advance to next stage');
    await pressButton('Share to Feed');

    expect(screen.getByRole('tab', { name: 'Finished' })).toBeSelected();
  });
});
