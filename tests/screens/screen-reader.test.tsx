import { screen } from 'expo-router/testing-library';
import { AccessibilityInfo } from 'react-native';

import { fillField, pressButton, selectOption } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestPiece } from '@tests/support/test-records';

const { announceForAccessibility, isScreenReaderEnabled } = AccessibilityInfo;

describe('with VoiceOver on', () => {
  beforeEach(async () => {
    isScreenReaderEnabled.mockResolvedValue(true);
    const app = await createTestApp();
    const piece = await createTestPiece(app.database);
    await renderApp(app, `/pieces/${piece.id}`);
    announceForAccessibility.mockClear();
  });

  it('announces the error of a field once', async () => {
    await fillField('Height', '900');

    expect(announceForAccessibility.mock.calls).toEqual([[expect.stringContaining('200 cm')]]);
  });

  it('announces the title of a sheet', async () => {
    await pressButton(/^Date:/);

    expect(announceForAccessibility).toHaveBeenCalledWith('Date');
  });

  it('lists the options of a SelectField in a sheet', async () => {
    await pressButton(/^Method:/);

    expect(screen.getByRole('button', { name: 'Close' })).toBeVisible();
  });

  it('applies the selected option of a SelectField', async () => {
    await selectOption('Method', 'Slab');

    expect(await screen.findByRole('button', { name: 'Method: Slab' })).toBeVisible();
  });
});
