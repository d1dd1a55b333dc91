import { screen } from 'expo-router/testing-library';

import { pressButton } from '@tests/support/interactions';
import { advanceTime, renderApp, restartApp } from '@tests/support/render-app';
import { storeSignIn } from '@tests/support/test-community';
import { createFeedTestApp } from '@tests/support/test-community-feed';

it('acceptance 9: a like that the server fails restores the count and shows an error', async () => {
  const { app, network, author, post } = await createFeedTestApp();
  await author.api.likePost(post.id);
  await renderApp(app, '/feed');
  await screen.findByText('Serving bowl');
  network.latencyMs = 1000;
  network.failNext('likePost');

  await pressButton('Like, 1 like');
  expect(await screen.findByRole('button', { name: 'Unlike, 2 likes' })).toBeOnTheScreen();
  await advanceTime(1000);

  expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/having trouble right now/);
});

it('acceptance 12: a reported post that a moderator hides leaves other members’ Feeds', async () => {
  const { app, server, author, post } = await createFeedTestApp({
    viewerFields: { isModerator: true },
    postFields: { pieceTitle: 'Cheap watches' },
  });
  server.addPost(author, { pieceTitle: 'Moon jar' });
  const reporter = server.addMember();
  await reporter.api.reportPost(post.id, 'Spam or advertising');
  await renderApp(app, '/moderation');

  await pressButton('Hide');
  await pressButton('Hide post');
  await storeSignIn(app, reporter);
  await restartApp(app, '/feed');

  expect(await screen.findByText('Moon jar')).toBeOnTheScreen();
  expect(screen.queryByText('Cheap watches')).toBeNull();
});
