import { screen, userEvent } from 'expo-router/testing-library';

import { getToday } from '@/lib/dates/calendar-date';
import { DOUBLE_TAP_INTERVAL_MS } from '@/lib/feedback/double-tap';
import { listOwnerMedia } from '@/lib/media/list-media';
import { createPieces } from '@/lib/pieces/create-pieces';
import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { findStageChip, openNewPiece, openPiece } from '@tests/support/open-piece-detail';
import { advanceTime, createTestApp } from '@tests/support/render-app';

describe('Piece Detail', () => {
  it('acceptance 3: four presses of Advance complete the piece and date every stage today', async () => {
    const app = await createTestApp();
    const [id] = await createPieces(app, { title: 'Test mug' });
    await openPiece(app, { id });

    for (let pressCount = 0; pressCount < 4; pressCount++) {
      await pressButton('Advance to next stage');
      await advanceTime(DOUBLE_TAP_INTERVAL_MS);
    }

    expect(await findStageChip('Finished · Completed')).toBeVisible();
    const { stages } = await getPieceDetail(app.database, id);
    expect(Object.values(stages).map(({ date }) => date)).toEqual(Array(5).fill(getToday()));
  });

  it('acceptance 4: a layer with 0 coats is refused, and with 2 coats is listed', async () => {
    await openNewPiece({ stage: 'glazed' });
    await pressButton('Add layer');
    await fillField('Material', 'Floating Blue');

    await fillField('Coats', '0');
    await pressButton('Save');
    expect(await screen.findByText('Enter a whole number from 1 to 20.')).toBeVisible();

    await fillField('Coats', '2');
    await pressButton('Save');
    expect(
      await screen.findByRole('button', { name: 'Layer 1: Floating Blue · 2 coats' }),
    ).toBeVisible();
  });

  it.each([
    ['second', 1],
    ['older', 0],
  ])(
    'acceptance 5: a long press on the %s photo makes it the cover of the Notebook card',
    async (_description, index) => {
      const { database, piece } = await openNewPiece();
      for (const photoCount of [1, 2]) {
        await pressButton('Photos');
        await screen.findByRole('button', { name: `Photo ${photoCount} of ${photoCount}` });
      }
      await pressControl('tab', 'Summary');

      await userEvent.longPress(
        await screen.findByRole('button', { name: new RegExp(`^Photo ${index + 1} of 2`) }),
      );
      await screen.findByText('Cover photo set');
      await pressButton('Back');

      await screen.findByRole('heading', { name: 'Notebook' });
      const photos = await listOwnerMedia(database, piece.id);
      expect(await screen.findByTestId(`thumbnail-${photos[index].fileName}`)).toBeOnTheScreen();
    },
  );
});
