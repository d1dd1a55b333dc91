import { act, screen } from 'expo-router/testing-library';

import { listOwnerMedia } from '@/lib/media/list-media';
import { openCamera } from '@/lib/media/media-routes';
import { setAppState } from '@tests/support/app-state';
import { pressButton, pressControl } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';
import { createTestPiece } from '@tests/support/test-records';

let app, piece;
const listMedia = () => listOwnerMedia(app.database, piece.id);
const getCameraProps = () => app.CameraView.mock.lastCall[0];

async function renderCamera({ allowsVideos = true } = {}) {
  await renderApp(app);
  await screen.findByRole('heading', { name: 'Notebook' });
  const target = { owner: { type: 'piece', id: piece.id }, stage: 'glazed' };
  await act(async () => openCamera({ target, allowsVideos }));
}

async function startRecording() {
  await renderCamera();
  await pressControl('radio', 'Video');
  await pressButton('Start recording');
}

beforeEach(async () => {
  app = await createTestApp();
  piece = await createTestPiece(app.database);
});

describe('Camera photos', () => {
  it('saves several photos in a row to the stage', async () => {
    await renderCamera();

    await pressButton('Take photo');
    await pressButton('Take photo');

    expect(await listMedia()).toMatchObject([{ stage: 'glazed' }, { stage: 'glazed' }]);
  });

  it('opens the latest photo for review', async () => {
    await renderCamera();
    await pressButton('Take photo');

    await pressButton('Review, 1 saved');

    expect(await screen.findByRole('button', { name: 'Delete photo' })).toBeOnTheScreen();
  });

  it.each([
    ['Flash off', { flashMode: 'auto' }],
    ['Switch to front camera', { facing: 'front' }],
  ])('applies the control "%s"', async (name, expected) => {
    await renderCamera();

    await pressButton(name);

    expect(getCameraProps()).toMatchObject(expected);
  });

  it.each([
    [2, 0],
    [3, 1],
  ])('%d s into a 3 s timer, has taken %d photos', async (elapsedS, expectedCount) => {
    await renderCamera();
    await pressButton('Timer off');

    await pressButton('Take photo');
    for (let second = 0; second < elapsedS; second++) await advanceTime(1000);

    expect(await listMedia()).toHaveLength(expectedCount);
  });

  it('takes no photo after the timer is canceled', async () => {
    await renderCamera();
    await pressButton('Timer off');
    await pressButton('Take photo');

    await pressButton('Cancel timer');
    for (let second = 0; second < 4; second++) await advanceTime(1000);

    expect(await listMedia()).toEqual([]);
  });

  it('reports a failed capture', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    app.cameraHandle.takePhoto.mockRejectedValue(new Error('capture failed'));
    await renderCamera();

    await pressButton('Take photo');

    expect(await screen.findByText(/That photo wasn’t taken/)).toBeOnTheScreen();
  });

  it('restarts a camera that failed to start', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await renderCamera();
    act(() => getCameraProps().onError(new Error('camera in use')));

    await pressButton('Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});

describe('Camera videos', () => {
  it('offers no video mode unless allowsVideos is set', async () => {
    await renderCamera({ allowsVideos: false });
    await screen.findByRole('button', { name: 'Take photo' });

    expect(screen.queryByRole('radio', { name: 'Video' })).toBeNull();
  });

  it.each([
    ['Stop is pressed', () => pressButton('Stop recording')],
    ['Done is pressed', () => pressButton('Done')],
    ['the app enters the background', () => setAppState('background')],
  ])('saves the recording when %s', async (_description, endRecording) => {
    await startRecording();
    await advanceTime(8000);

    await endRecording();
    await advanceTime(0);

    expect(await listMedia()).toMatchObject([{ kind: 'video', durationS: expect.closeTo(8, 0) }]);
  });

  it('closes after Done ends a recording', async () => {
    await startRecording();

    await pressButton('Done');

    expect(screen).toHavePathname('/');
  });

  it('saves the recording at the 60 s limit', async () => {
    await startRecording();

    await advanceTime(61_000);

    expect(await listMedia()).toMatchObject([{ kind: 'video', durationS: 60 }]);
  });

  it('shows the elapsed time', async () => {
    await startRecording();

    await advanceTime(12_000);

    expect(screen.getByText('0:12 / 1:00')).toBeOnTheScreen();
  });
});

describe('Camera permissions', () => {
  it('explains a denied microphone', async () => {
    app.devicePermissions.deniedNames.add('microphone');
    await renderCamera();

    await pressControl('radio', 'Video');

    expect(screen.getByText('Microphone access is off')).toBeOnTheScreen();
  });

  it.each([
    [[], false],
    [['microphone'], true],
  ])('with %j denied, records with isMuted %s', async (deniedNames, isMuted) => {
    deniedNames.forEach((name) => app.devicePermissions.deniedNames.add(name));

    await startRecording();

    expect(getCameraProps()).toMatchObject({ mode: 'video', isMuted });
  });

  it('starts after the camera is allowed in Settings', async () => {
    app.devicePermissions.deniedNames.add('camera');
    await renderCamera();

    await pressButton('Open settings');
    await setAppState('active');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeEnabled();
  });
});
