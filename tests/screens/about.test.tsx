import { screen } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '1.2.3', extra: { contactEmail: 'help@example.com' } } },
}));

describe('About', () => {
  it('shows the version of the build', async () => {
    await renderApp(await createTestApp(), '/about');

    expect(await screen.findByText('Version 1.2.3')).toBeVisible();
  });

  it('opens an email to the configured contact address', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await renderApp(await createTestApp(), '/about');

    await pressButton(/Email us/);

    expect(openUrl).toHaveBeenCalledWith('mailto:help@example.com');
  });
});
