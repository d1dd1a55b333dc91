import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';

describe('a double tap on a link', () => {
  it('opens one screen', async () => {
    await renderApp(await createTestApp(), '/account');
    const link = await screen.findByRole('button', { name: /^Settings/ });

    fireEvent.press(link);
    fireEvent.press(link);
    await pressButton('Back');

    expect(screen).toHavePathname('/account');
  });

  it('opens one screen if the second tap hits the next link', async () => {
    await renderApp(await createTestApp(), '/account');
    const links = await screen.findAllByRole('button', { name: /^(Settings|About)/ });

    links.forEach((link) => fireEvent.press(link));

    expect(screen).toHavePathname('/settings');
  });
});
