import { act, screen } from 'expo-router/testing-library';

import { ApiError } from '@/lib/api/api-error';
import { setAppState } from '@tests/support/app-state';
import { pressButton } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import {
  addDeviceAccount,
  listQueuedPhotos,
  listServerPosts,
  storeQueuedPost,
} from '@tests/support/test-accounts';

let app, network, member;

beforeEach(async () => {
  app = await createTestApp();
  network = app.feedServer.network;
  member = await addDeviceAccount(app, 'Mara');
  await storeQueuedPost(app, member);
});

describe('a queued post', () => {
  it('shows its upload progress', async () => {
    network.holdNextResponse('uploadMedia');

    await renderApp(app, '/feed');

    expect(await screen.findByText('Uploading photo 1 of 1')).toBeOnTheScreen();
    expect(screen.getByRole('progressbar', { name: 'Upload progress' })).toBeOnTheScreen();
  });

  it('appears once after a restart in mid-upload', async () => {
    network.holdNextResponse('uploadMedia');
    await renderApp(app, '/feed');
    await screen.findByText('Uploading photo 1 of 1');

    await restartApp(app, '/feed');

    expect(await screen.findAllByTestId('post-card')).toHaveLength(1);
    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('shows the reason for a refusal, and is sent by Retry', async () => {
    network.failNext('uploadMedia', new ApiError('invalid_image', 'truncated JPEG'));
    await renderApp(app, '/feed');
    await screen.findByText(/^Not posted. A photo couldn’t be read/);

    await pressButton('Retry');

    expect(await screen.findByTestId('post-card')).toHaveTextContent(/Test mug/);
  });

  it('shows when a Retry-After delay ends, with Retry disabled', async () => {
    const error = new ApiError('rate_limited', 'limit exceeded', { retryAfterSeconds: 600 });
    network.failNext('uploadMedia', error);

    await renderApp(app, '/feed');

    expect(await screen.findByText(/will post after \d+:\d\d/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });

  it('is retried without its backoff when the app returns to the foreground', async () => {
    network.failNext('uploadMedia');
    await renderApp(app, '/feed');
    await screen.findByText(/tried again shortly/);

    await setAppState('active');

    expect(await listServerPosts(member)).toHaveLength(1);
  });
});

describe('Discard', () => {
  it('removes a post that was never sent', async () => {
    network.setOnline(false);
    await renderApp(app, '/feed');

    await pressButton('Discard');
    await screen.findByText(/It hasn’t been posted/);
    await pressButton('Discard post');

    expect(screen.queryByText('Test mug')).not.toBeOnTheScreen();
    expect(await listQueuedPhotos(app, member)).toEqual([]);
  });

  it('warns that a post whose response was lost may be posted', async () => {
    network.loseNextResponse('createPost');
    await renderApp(app, '/feed');
    await advanceTime(1000);

    await pressButton('Discard');

    expect(await screen.findByText(/may already be posted/)).toBeOnTheScreen();
  });

  it('warns afterwards if the post was sent while the dialog was open', async () => {
    const finishUpload = network.holdNextResponse('uploadMedia');
    await renderApp(app, '/feed');
    await pressButton('Discard');
    await act(async () => finishUpload());

    await pressButton('Discard post');

    expect(await screen.findByText(/may already be posted/)).toBeOnTheScreen();
  });
});
