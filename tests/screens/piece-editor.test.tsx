import { screen } from 'expo-router/testing-library';

import { fillField, pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { listAllCards, listStoredPieces } from '@tests/support/test-pieces';
import { createTestPiece } from '@tests/support/test-records';

async function openNewPiece() {
  const app = await createTestApp();
  await renderApp(app);
  await pressButton('New Piece');
  return app;
}

describe('New Piece', () => {
  it('saves with no field filled in', async () => {
    await openNewPiece();

    await pressButton('Save');

    expect(await screen.findByText('Piece #1')).toBeOnTheScreen();
  });

  it('increases the quantity with the stepper', async () => {
    await openNewPiece();

    await pressButton('Increase quantity');

    expect(screen.getByRole('button', { name: 'Save 2 pieces' })).toBeOnTheScreen();
  });

  it('rejects a quantity above 50', async () => {
    const app = await openNewPiece();

    await fillField('Quantity', '51');
    await pressButton('Save');

    expect(await screen.findByText('Enter a whole number from 1 to 50.')).toBeOnTheScreen();
    expect(await listStoredPieces(app.database)).toEqual([]);
  });

  it('files the piece in a folder that is created inline', async () => {
    const app = await openNewPiece();

    await pressButton('Folder: No folder');
    await pressButton('New folder');
    await fillField('Folder name', 'Raku');
    await pressButton('Create');
    await pressButton('Save');

    expect(await listAllCards(app.database)).toMatchObject([{ folderName: 'Raku' }]);
  });

  it('asks before Back discards typed text', async () => {
    await openNewPiece();
    await fillField('Title', 'Salt jar');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('keeps the input for a retry when the write fails', async () => {
    const app = await openNewPiece();
    await fillField('Title', 'Salt jar');
    await app.connection.executeScript('PRAGMA query_only = ON');
    jest.spyOn(console, 'warn').mockImplementationOnce(jest.fn());
    await pressButton('Save');
    await screen.findByText(/^That change wasn’t saved/);
    await app.connection.executeScript('PRAGMA query_only = OFF');

    await pressButton('Save');

    expect(await listStoredPieces(app.database)).toMatchObject([{ title: 'Salt jar' }]);
  });
});

describe('Edit Piece', () => {
  it('changes the title and keeps the other fields', async () => {
    const app = await createTestApp();
    const fields = { form: 'Jar', clayBodyText: 'B-Mix', stage: 'glazed' };
    const piece = await createTestPiece(app.database, { ...fields, title: 'Salt jar' });
    await renderApp(app, `/pieces/${piece.id}`);

    await pressButton('More actions');
    await pressButton(/^Edit piece/);
    await fillField('Title', 'Honey pot');
    await pressButton('Save');

    expect(await screen.findByText('Honey pot')).toBeOnTheScreen();
    expect(await listStoredPieces(app.database)).toMatchObject([fields]);
  });
});
