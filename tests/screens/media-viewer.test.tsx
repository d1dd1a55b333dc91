import { act, screen } from 'expo-router/testing-library';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { openMediaViewer } from '@/lib/media/media-routes';
import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestMedia, listMediaFileNames } from '@tests/support/test-media';
import { createTestPiece } from '@tests/support/test-records';

let app, piece;
const createMedia = (fields) => createTestMedia(app, piece.id, fields);

async function renderViewer(media) {
  await renderApp(app);
  await screen.findByRole('heading', { name: 'Notebook' });
  await act(async () => openMediaViewer(media));
  await screen.findByRole('button', { name: 'Close' });
}

async function deleteCurrentPhoto() {
  await pressButton('Delete photo');
  await pressButton('Delete');
}

beforeEach(async () => {
  app = await createTestApp();
  piece = await createTestPiece(app.database);
});

describe('Media viewer', () => {
  it('opens at the requested item', async () => {
    await createMedia();

    await renderViewer(await createMedia());

    expect(screen.getByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
  });

  it('shows the stage of the next item', async () => {
    await createMedia({ stage: 'bisque' });
    await renderViewer(await createMedia());

    await pressButton('Next');

    expect(screen.getByText('Bisque Fired')).toBeOnTheScreen();
  });

  it('sets an older photo as the cover', async () => {
    const olderPhoto = await createMedia();
    await createMedia();
    await renderViewer(olderPhoto);

    await pressButton('Set as cover');

    expect((await getPieceDetail(app.database, piece.id)).piece.coverMediaId).toBe(olderPhoto.id);
  });

  it.each([{ kind: 'video' }, { ownerType: 'material' }])(
    'offers no cover for %j',
    async (fields) => {
      await renderViewer(await createMedia(fields));

      expect(screen.queryByRole('button', { name: 'Set as cover' })).toBeNull();
    },
  );

  it('pauses a playing video', async () => {
    await renderViewer(await createMedia({ kind: 'video' }));

    await pressButton('Pause');

    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('pauses a video that is tapped', async () => {
    await renderViewer(await createMedia({ kind: 'video' }));
    await screen.findByRole('button', { name: 'Pause' });

    await act(async () => fireGestureHandler(getByGestureTestId('tap')));

    expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  it('deletes the current photo after a confirmation', async () => {
    const firstPhoto = await createMedia();
    await renderViewer(await createMedia());

    await deleteCurrentPhoto();

    expect(await screen.findByRole('heading', { name: '1 of 1' })).toBeOnTheScreen();
    expect(await listMediaFileNames(app.fileStore)).toEqual([firstPhoto.fileName]);
  });

  it('shows the following item after a deletion', async () => {
    await createMedia();
    await createMedia({ stage: 'glazed' });
    await renderViewer(await createMedia({ stage: 'bisque' }));

    await deleteCurrentPhoto();

    expect(await screen.findByRole('heading', { name: '2 of 2' })).toBeOnTheScreen();
  });

  it('keeps the photo if the confirmation is canceled', async () => {
    await renderViewer(await createMedia());

    await pressButton('Delete photo');
    await pressButton('Cancel');

    expect(await listMediaFileNames(app.fileStore)).toHaveLength(1);
  });

  it('closes after the only photo is deleted', async () => {
    await renderViewer(await createMedia());

    await deleteCurrentPhoto();

    expect(screen).toHavePathname('/');
  });

  it.each(['photo', 'video'])('explains a %s whose file is missing', async (kind) => {
    await renderViewer(await createTestMedia({ database: app.database }, piece.id, { kind }));

    expect(await screen.findByText(`This ${kind} can’t be shown`)).toBeOnTheScreen();
  });
});
