import { screen } from 'expo-router/testing-library';

import { pressControl } from '@tests/support/interactions';
import { createTestApp, renderApp, restartApp } from '@tests/support/render-app';

describe('Settings', () => {
  it.each(['Inches', 'Pounds', 'Fahrenheit'])('keeps %s after a restart', async (name) => {
    const app = await createTestApp();
    await renderApp(app, '/settings');
    await pressControl('radio', name);

    await restartApp(app, '/settings');

    expect(await screen.findByRole('radio', { name })).toBeChecked();
  });
});
