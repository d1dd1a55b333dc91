import { screen, waitFor } from 'expo-router/testing-library';

import { deleteOwnerMedia } from '@/lib/media/delete-media';
import { listOwnerMedia } from '@/lib/media/list-media';
import { getMediaPath } from '@/lib/media/media-paths';
import { pressButton } from '@tests/support/interactions';
import { createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import {
  createPhotoSource,
  createTestMedia,
  createVideoSource,
  listMediaFileNames,
} from '@tests/support/test-media';
import { createTestPiece } from '@tests/support/test-records';

let app, piece;
const renderPiece = () => renderApp(app, `/pieces/${piece.id}`);

beforeEach(async () => {
  app = await createTestApp();
  piece = await createTestPiece(app.database);
});

describe('Media strip', () => {
  it('shows several picked items, the last one first', async () => {
    app.mediaPicker.pickMedia.mockResolvedValue([
      await createPhotoSource(app.fileStore),
      await createVideoSource(app.fileStore),
    ]);
    await renderPiece();

    await pressButton('Photos');

    expect(await screen.findByRole('button', { name: 'Video 1 of 2' })).toBeOnTheScreen();
  });

  it('shows the first picked item while the second is being encoded', async () => {
    app.mediaPicker.pickMedia.mockResolvedValue([
      await createVideoSource(app.fileStore),
      await createPhotoSource(app.fileStore),
    ]);
    app.resizePhoto.mockReturnValueOnce(new Promise(() => {}));
    await renderPiece();

    await pressButton('Photos');

    expect(await screen.findByRole('button', { name: 'Video 1 of 1' })).toBeOnTheScreen();
  });

  it('opens the viewer in the order of the strip', async () => {
    await createTestMedia(app, piece.id, { kind: 'video' });
    await createTestMedia(app, piece.id);
    await renderPiece();

    await pressButton('Photo 1 of 2');
    await pressButton('Next');

    expect(screen.getByRole('button', { name: 'Delete video' })).toBeOnTheScreen();
  });

  it('explains why a long video was refused', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    app.mediaPicker.pickMedia.mockResolvedValue([await createVideoSource(app.fileStore, 95)]);
    await renderPiece();

    await pressButton('Photos');

    expect(await screen.findByText(/up to 60 seconds, and that one is 1:35/)).toBeOnTheScreen();
  });

  it('shows a photo from the camera', async () => {
    await renderPiece();

    await pressButton('Camera');
    await pressButton('Take photo');
    await pressButton('Done');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('offers Settings if the camera is denied', async () => {
    app.devicePermissions.deniedNames.add('camera');
    const openSettings = jest.spyOn(app.devicePermissions, 'openSettings');
    await renderPiece();

    await pressButton('Camera');
    await pressButton('Open settings');

    expect(openSettings).toHaveBeenCalled();
  });

  it('adds a library photo while the camera is denied', async () => {
    app.devicePermissions.deniedNames.add('camera');
    await renderPiece();
    await pressButton('Camera');

    await pressButton('Photos');

    expect(await screen.findByRole('button', { name: 'Photo 1 of 1' })).toBeOnTheScreen();
  });

  it('replaces the placeholder of a restored file after the next write', async () => {
    const { fileName } = await createTestMedia({ database: app.database }, piece.id);
    await renderPiece();
    await screen.findAllByTestId('missing-media');

    await app.fileStore.writeText(getMediaPath(fileName), 'photo');
    await pressButton('Photos');

    await waitFor(() => expect(screen.queryAllByTestId('missing-media')).toHaveLength(0));
  });
});

describe('Media at startup', () => {
  it('adds the result of a pick that Android interrupted', async () => {
    app.mediaPicker.pickMedia.mockReturnValue(new Promise(() => {}));
    await renderPiece();
    await pressButton('Photos');
    app.mediaPicker.getPendingMedia.mockResolvedValue([await createPhotoSource(app.fileStore)]);

    await restartApp(app);

    await screen.findByText(/^Finished adding/);
    expect(await listOwnerMedia(app.database, piece.id, 'formed')).toHaveLength(1);
  });

  it('adds a camera photo that was being encoded when the process ended', async () => {
    app.resizePhoto.mockReturnValueOnce(new Promise(() => {}));
    await renderPiece();
    await pressButton('Camera');
    await pressButton('Take photo');

    await restartApp({ ...app, fileStore: { ...app.fileStore } });

    await screen.findByText(/^Finished adding/);
    expect(await listOwnerMedia(app.database, piece.id, 'formed')).toHaveLength(1);
  });

  it('completes an interrupted deletion', async () => {
    await createTestMedia(app, piece.id);
    await app.database.runTransaction((transaction) => deleteOwnerMedia(transaction, [piece.id]));

    await renderApp(app);

    await screen.findByRole('heading', { name: 'Notebook' });
    expect(await listMediaFileNames(app.fileStore)).toEqual([]);
  });
});
