import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';
import { addDeviceAccount, listServerPosts } from '@tests/support/test-accounts';
import { createTestMedia } from '@tests/support/test-media';
import { createTestLayer, createTestPiece } from '@tests/support/test-records';

let app, member, piece;

async function openShareScreen(photoCount = 1) {
  const photos = [];
  while (photos.length < photoCount) photos.push(await createTestMedia(app, piece.id));
  await renderApp(app, `/pieces/${piece.id}/share`);
  return photos;
}

beforeEach(async () => {
  app = await createTestApp();
  member = await addDeviceAccount(app, 'Mara');
  piece = await createTestPiece(app.database, {
    title: 'Test mug',
    stage: 'glazed',
    clayBodyText: 'Speckled buff',
  });
  await createTestLayer(app.database, piece.id, { materialText: 'Floating Blue' });
});

describe('Share to Feed', () => {
  it('previews the author, stage, title, caption and process', async () => {
    await openShareScreen();

    await typeText('Caption', 'Thin rim');

    expect(screen.getByTestId('share-preview')).toHaveTextContent(
      /Mara.*Glazed.*Test mug.*Thin rim.*Speckled buff.*Floating Blue/,
    );
  });

  it('posts the previewed content', async () => {
    await openShareScreen();

    await typeText('Caption', ' Thin rim ');
    await pressButton('Post');

    expect(await listServerPosts(member)).toMatchObject([
      {
        pieceTitle: 'Test mug',
        stage: 'glazed',
        caption: 'Thin rim',
        process: { clayBody: 'Speckled buff', layers: [{ material: 'Floating Blue' }] },
      },
    ]);
  });

  it('omits the process from the preview and the post when its switch is off', async () => {
    await openShareScreen();

    fireEvent(await screen.findByLabelText('Show how it was made'), 'valueChange', false);
    await advanceTime(0);
    expect(screen.getByTestId('share-preview')).not.toHaveTextContent(
      /Speckled buff|Floating Blue/,
    );
    await pressButton('Post');

    expect(await listServerPosts(member)).toMatchObject([{ process: null }]);
  });

  it('queues the photos in the order of selection', async () => {
    const [oldest, middle, newest] = await openShareScreen(3);

    await pressControl('checkbox', 'Photo 3 of 3');
    await pressControl('checkbox', 'Photo 2 of 3');
    app.resizePhoto.mockClear();
    await pressButton('Post');

    expect(app.resizePhoto.mock.calls).toEqual(
      [newest, oldest, middle].map((photo) => [expect.stringContaining(photo.fileName), 2048]),
    );
  });

  it('disables Post when no photo is selected', async () => {
    await openShareScreen();

    await pressControl('checkbox', 'Photo 1 of 1');

    expect(await screen.findByText('Choose at least one photo.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Post' })).toBeDisabled();
  });

  it('refuses a caption of 2,001 characters', async () => {
    await openShareScreen();

    await typeText('Caption', 'a'.repeat(2001));
    await pressButton('Post');

    expect(await screen.findByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
    expect(await listServerPosts(member)).toEqual([]);
  });

  it('posts once after a double tap', async () => {
    await openShareScreen();
    const postButton = await screen.findByRole('button', { name: 'Post' });

    fireEvent.press(postButton);
    fireEvent.press(postButton);
    await advanceTime(5000);

    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('opens the camera for a piece that has no photo', async () => {
    await openShareScreen(0);

    await pressButton('Take a photo');

    expect(screen).toHavePathname('/camera');
    expect(screen.getSearchParams()).toMatchObject({ ownerId: piece.id, allowsVideos: 'false' });
  });

  it('offers to add a photo to a piece that has none', async () => {
    await openShareScreen(0);

    await pressButton('Choose photos');

    expect(await screen.findByRole('checkbox', { name: 'Photo 1 of 1' })).toBeChecked();
  });
});
