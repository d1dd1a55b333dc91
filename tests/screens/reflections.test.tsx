import { screen } from 'expo-router/testing-library';

import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { openPiece } from '@tests/support/open-piece-detail';
import { createTestApp } from '@tests/support/render-app';
import { createTestPiece, createTestReflection } from '@tests/support/test-records';

describe('Reflections', () => {
  beforeEach(async () => {
    const app = await createTestApp();
    const piece = await createTestPiece(app.database);
    await createTestReflection(app.database, piece.id, {
      date: '2020-03-01',
      worked: 'Even walls',
    });
    await openPiece(app, piece);
    await pressControl('tab', 'Reflections');
  });

  it('dates a new reflection today', async () => {
    await pressButton('Add reflection');
    await fillField('What to improve', 'Thinner foot');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Thinner foot' })).toHaveTextContent(/^Today/);
  });

  it('refuses a reflection with no text', async () => {
    await pressButton('Add reflection');

    await pressButton('Save');

    expect(await screen.findByText('Write what worked, what to improve, or both.')).toBeVisible();
  });

  it('keeps the date of an edited reflection', async () => {
    await pressButton('Even walls');
    await fillField('What worked', 'The handle');

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'The handle' })).toHaveTextContent(
      /^1 Mar 2020/,
    );
  });

  it('deletes a reflection after a confirmation', async () => {
    await pressButton('Even walls');

    await pressButton('Delete reflection');
    await pressButton('Delete');

    expect(await screen.findByText('No reflections yet')).toBeVisible();
  });
});
