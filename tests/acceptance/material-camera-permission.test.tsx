import { screen } from 'expo-router/testing-library';

import { fillField, pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';

it('acceptance 7: a denied camera is explained, and the material saves without a photo', async () => {
  const app = await createTestApp();
  app.devicePermissions.deniedNames.add('camera');
  await renderApp(app, '/library');
  await pressButton('New Material');
  await fillField('Product', 'Blue Rutile');

  await pressButton('Camera');

  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeOnTheScreen();

  await pressButton('Save');
  await screen.findByRole('heading', { name: 'Blue Rutile' });
  await pressButton('Back');

  expect(await screen.findByRole('button', { name: /Blue Rutile/ })).toBeOnTheScreen();
});
