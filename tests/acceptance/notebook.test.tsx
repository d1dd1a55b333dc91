import { screen, waitFor } from 'expo-router/testing-library';

import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { getCardTitles } from '@tests/support/notebook-screen';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { listStoredPieces } from '@tests/support/test-pieces';
import { createTestPiece } from '@tests/support/test-records';

describe('Notebook', () => {
  it('acceptance 1: a fresh install shows "No pieces yet" and New Piece', async () => {
    await renderApp(await createTestApp({ settings: { hasCompletedOnboarding: false } }));

    await pressButton('Continue without an account');

    expect(await screen.findByRole('heading', { name: 'No pieces yet' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'New Piece' })).toBeEnabled();
  });

  it('acceptance 2: saving "Test mug" opens Piece Detail at Formed, in progress', async () => {
    const app = await createTestApp();
    await renderApp(app);

    await pressButton('New Piece');
    await fillField('Title', 'Test mug');
    await pressButton('Save');

    expect(await screen.findByRole('tab', { name: 'Formed' })).toBeSelected();
    expect(screen.getByText('Test mug')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Stage: Formed · In progress' })).toBeOnTheScreen();
    expect(await listStoredPieces(app.database)).toMatchObject([
      { title: 'Test mug', stage: 'formed', status: 'in_progress' },
    ]);
  });

  it('acceptance 6: Clay Body stoneware and Stage Glazed show only the matching piece', async () => {
    const app = await createTestApp();
    await createTestPiece(app.database, {
      form: 'Mug',
      clayBodyText: 'stoneware',
      stage: 'glazed',
    });
    await createTestPiece(app.database, { form: 'Bowl', clayBodyText: 'stoneware' });
    await createTestPiece(app.database, { form: 'Vase', clayBodyText: 'porcelain' });
    await renderApp(app);

    await pressButton('Filters');
    await pressControl('checkbox', 'stoneware');
    await pressControl('checkbox', 'Glazed');
    await pressButton('Apply');

    await waitFor(() => expect(getCardTitles()).toEqual(['Mug #1']));
  });
});
