import { screen, waitFor } from 'expo-router/testing-library';

import { setAppState } from '@tests/support/app-state';
import { pressButton, pressControl } from '@tests/support/interactions';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { addDeviceAccount } from '@tests/support/test-accounts';
import { createFeedTestApp } from '@tests/support/test-community-feed';

async function renderFeed() {
  const context = await createFeedTestApp();
  await renderApp(context.app, '/feed');
  await screen.findByText('Serving bowl');
  return context;
}

async function hidePost(server, post) {
  const { api } = server.addMember({ isModerator: true });
  await api.reportPost(post.id, 'Spam or advertising');
  const { items } = await api.listReportedItems();
  await api.hideReportedItem(items[0].id);
}

it('updates a like count in place', async () => {
  const { author, post } = await renderFeed();

  await author.api.likePost(post.id);

  expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
});

it('removes a post that a moderator hides', async () => {
  const { server, post } = await renderFeed();

  await hidePost(server, post);

  await waitFor(() => expect(screen.queryAllByTestId('post-card').length).toBe(0));
});

it('shows "Hidden after review" to the author of a hidden post', async () => {
  const { app, server, viewer } = await createFeedTestApp();
  const ownPost = server.addPost(viewer, { pieceTitle: 'Moon jar' });
  await renderApp(app, '/feed');
  await screen.findByText('Moon jar');

  await hidePost(server, ownPost);

  expect(await screen.findByText(/^Hidden after review/)).toBeOnTheScreen();
});

it('announces a new post without inserting it', async () => {
  const { server, author } = await renderFeed();

  server.addPost(author, { pieceTitle: 'Moon jar' });

  expect(await screen.findByRole('button', { name: 'New posts' })).toBeOnTheScreen();
  expect(screen.queryByText('Moon jar')).toBeNull();
});

it('shows the new post when "New posts" is pressed', async () => {
  const { server, author } = await renderFeed();
  server.addPost(author, { pieceTitle: 'Moon jar' });

  await pressButton('New posts');

  expect(await screen.findByText('Moon jar')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New posts' })).toBeNull();
});

it('uses one socket for the Feed and Post Detail', async () => {
  const { server } = await renderFeed();

  await pressControl('link', 'Serving bowl');
  await screen.findByText(/No comments yet/);

  expect(server.store.sockets.size).toBe(1);
});

it('replaces the socket on an account switch', async () => {
  const { app, server, viewer } = await createFeedTestApp();
  await addDeviceAccount(app, 'Ines');
  await renderApp(app, '/feed');
  await pressControl('tab', 'Account');

  await pressButton('Switch to Mara');
  await advanceTime(100);

  expect([...server.store.sockets]).toMatchObject([{ credentials: { token: viewer.token } }]);
});

it('closes the socket in the background', async () => {
  const { server } = await renderFeed();

  await setAppState('background');

  expect(server.store.sockets.size).toBe(0);
});

it('applies the changes made while the app was in the background', async () => {
  const { server, author, post } = await renderFeed();
  await setAppState('background');
  await author.api.likePost(post.id);
  server.addPost(author, { pieceTitle: 'Moon jar' });

  await setAppState('active');

  expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'New posts' })).toBeOnTheScreen();
});
