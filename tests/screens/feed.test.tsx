import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setAppState } from '@tests/support/app-state';
import { pressButton } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import { signInTestMember } from '@tests/support/test-community';
import {
  addNumberedPosts,
  createFeedTestApp,
  pullToRefresh,
  scrollList,
} from '@tests/support/test-community-feed';

const IMAGE = { uri: 'file:///photo.jpg', width: 1200, height: 900 };
const PERSISTENCE_DELAY_MS = 2000;

describe('the Feed', () => {
  it('asks a signed-out potter to sign in, and sends no request', async () => {
    const app = await createTestApp();

    await renderApp(app, '/feed');

    expect(await screen.findByText('Sign in to join the community')).toBeOnTheScreen();
    expect(app.feedServer.network.calls).toEqual([]);
  });

  it('explains how to post when there are no posts', async () => {
    const app = await createTestApp();
    await signInTestMember(app);

    await renderApp(app, '/feed');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('lists posts newest first', async () => {
    const { app, server, author } = await createFeedTestApp();
    server.addPost(author, { pieceTitle: 'Moon jar', stage: 'bisque' });

    await renderApp(app, '/feed');

    const [firstCard, secondCard] = await screen.findAllByTestId('post-card');
    expect(firstCard).toHaveTextContent(/Theo.*Bisque Fired · just now.*Moon jar/);
    expect(secondCard).toHaveTextContent(/Serving bowl/);
  });

  it('shows new posts after a pull to refresh', async () => {
    const { app, server, author } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await screen.findByText('Serving bowl');
    server.addPost(author, { pieceTitle: 'Moon jar' });

    await pullToRefresh();

    expect(await screen.findByText('Moon jar')).toBeOnTheScreen();
  });

  it('loads the next page on retry after it failed', async () => {
    const { app, server, network, author } = await createFeedTestApp();
    addNumberedPosts(server, author, 60);
    await renderApp(app, '/feed');
    await screen.findByText('Pot 1');
    await advanceTime(100);
    const stopFailing = network.failAll('listPosts');
    await scrollList('card-list', 3000);
    await screen.findByText('The rest didn’t load.');
    stopFailing();

    await pressButton('Try again');
    await scrollList('card-list', 4000);

    expect(await screen.findByText('Pot 42')).toBeOnTheScreen();
  });
});

describe('the photo carousel', () => {
  async function failPhotoDownload() {
    fireEvent(await screen.findByTestId('remote-photo'), 'error', {
      nativeEvent: { error: 'timeout' },
    });
  }

  it('shows the number of the visible photo', async () => {
    const { app } = await createFeedTestApp({ postFields: { images: [IMAGE, IMAGE, IMAGE] } });
    await renderApp(app, '/feed');
    const carousel = await screen.findByTestId('photo-carousel');
    fireEvent(carousel, 'layout', { nativeEvent: { layout: { width: 332 } } });

    fireEvent.scroll(carousel, { nativeEvent: { contentOffset: { x: 332, y: 0 } } });

    expect(screen.getByText('2/3', { includeHiddenElements: true })).toBeOnTheScreen();
  });

  it('downloads a photo again after a failure', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await failPhotoDownload();
    expect(screen.queryByTestId('remote-photo')).toBeNull();

    await advanceTime(1000);

    expect(screen.getByTestId('remote-photo')).toBeOnTheScreen();
  });

  it('shows the thumbnail when the full photo fails to download', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');

    await failPhotoDownload();

    expect(screen.getByTestId('remote-thumbnail')).toBeOnTheScreen();
  });

  it('opens the viewer at the pressed photo', async () => {
    const { app } = await createFeedTestApp({ postFields: { images: [IMAGE, IMAGE, IMAGE] } });
    await renderApp(app, '/feed');

    await pressButton('Photo 2 of 3');

    expect(await screen.findByText('2 of 3')).toBeOnTheScreen();
  });
});

describe('without the server', () => {
  it('shows the cached page and a banner after an offline restart', async () => {
    const { app, network } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await screen.findByText('Serving bowl');
    await advanceTime(PERSISTENCE_DELAY_MS);
    act(() => network.setOnline(false));

    await restartApp(app, '/feed');

    expect(await screen.findByText('Serving bowl')).toBeOnTheScreen();
    expect(screen.getByRole('alert')).toHaveTextContent(/You’re offline/);
  });

  it('keeps the posts and shows a banner when a refresh fails', async () => {
    const { app, network } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await screen.findByText('Serving bowl');
    network.failNext('listPosts');

    await pullToRefresh();

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
    expect(screen.getByText('Serving bowl')).toBeOnTheScreen();
  });

  it('shows a banner when the server fails on return from the background', async () => {
    const { app, network } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await screen.findByText('Serving bowl');
    await setAppState('background');
    network.isFailing = true;

    await setAppState('active');

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
  });

  it('removes the banner when the connection returns', async () => {
    const { app, network } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await screen.findByText('Serving bowl');
    act(() => network.setOnline(false));
    await pullToRefresh();

    act(() => network.setOnline(true));
    await advanceTime(100);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('loads the first page when the connection returns', async () => {
    const { app, network } = await createFeedTestApp();
    network.setOnline(false);
    await renderApp(app, '/feed');
    await screen.findByText('You’re offline');

    act(() => network.setOnline(true));

    expect(await screen.findByText('Serving bowl')).toBeOnTheScreen();
  });
});
