import { screen } from 'expo-router/testing-library';

import { pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import { createTestPiece } from '@tests/support/test-records';

describe('startup', () => {
  afterEach(() => jest.mocked(console.warn).mockRestore());
  beforeEach(() => jest.spyOn(console, 'warn').mockImplementation());

  it('shows onboarding only on the first launch', async () => {
    const app = await createTestApp({ settings: { hasCompletedOnboarding: false } });
    await renderApp(app);
    await pressButton('Continue without an account');

    await restartApp(app);

    expect(await screen.findByText('No pieces yet')).toBeVisible();
  });

  it('reuses the open database when the root remounts', async () => {
    const app = await createTestApp();
    jest.spyOn(app, 'openNotebookConnection');
    await renderApp(app);
    await screen.findByText('No pieces yet');

    await restartApp(app);

    expect(app.openNotebookConnection).toHaveBeenCalledTimes(1);
  });

  it('asks for an update when the database is from a newer app', async () => {
    const app = await createTestApp();
    await app.connection.executeScript('PRAGMA user_version = 999');

    await renderApp(app);

    expect(await screen.findByText('Update Wareboard')).toBeVisible();
  });

  it('opens the notebook on retry after the database fails to open', async () => {
    const app = await createTestApp();
    jest.spyOn(app, 'openNotebookConnection').mockRejectedValueOnce(new Error('disk I/O error'));
    await renderApp(app);

    await pressButton('Try again');

    expect(await screen.findByText('No pieces yet')).toBeVisible();
  });

  it('recovers on retry after a screen throws', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const app = await createTestApp();
    const piece = await createTestPiece(app.database, { title: 'Test mug' });
    const pager = jest.spyOn(app, 'Pager').mockImplementation(() => {
      throw new Error('render failed');
    });
    await renderApp(app, `/pieces/${piece.id}`);
    await screen.findByText('Something went wrong');
    pager.mockRestore();
    consoleError.mockRestore();

    await pressButton('Try again');

    expect(await screen.findByText('Test mug')).toBeVisible();
  });

  it('leads from an unknown route to the Notebook', async () => {
    await renderApp(await createTestApp(), '/unknown/route');

    await pressButton('Open my notebook');

    expect(await screen.findByText('No pieces yet')).toBeVisible();
  });
});
