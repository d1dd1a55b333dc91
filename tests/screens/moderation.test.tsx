import { screen } from 'expo-router/testing-library';

import { pressButton } from '@tests/support/interactions';
import { renderApp } from '@tests/support/render-app';
import { createFeedTestApp } from '@tests/support/test-community-feed';

async function createAppWithReport() {
  const context = await createFeedTestApp({ viewerFields: { isModerator: true } });
  const reporter = context.server.addMember();
  await reporter.api.reportPost(context.post.id, 'Spam or advertising');
  return { ...context, reporter };
}

it('shows a reported post once, with the count of each reason', async () => {
  const { app, server, post } = await createAppWithReport();
  await server.addMember().api.reportPost(post.id, 'Spam or advertising');
  await server.addMember().api.reportPost(post.id, 'Unsafe advice');

  await renderApp(app, '/moderation');

  expect(await screen.findByTestId('reported-item')).toHaveTextContent(
    /Spam or advertising2 reports.*Unsafe advice1 report.*Serving bowl/,
  );
});

it('hides a reported comment and keeps its post', async () => {
  const { app, viewer, author, post } = await createFeedTestApp({
    viewerFields: { isModerator: true },
  });
  const comment = await author.api.createComment(post.id, 'Buy my watches');
  await viewer.api.reportComment(comment.id, 'Spam or advertising');
  await renderApp(app, '/moderation');
  await screen.findByText('Buy my watches');

  await pressButton('Hide');
  await pressButton('Hide comment');

  expect(await viewer.api.getPost(post.id)).toMatchObject({ commentCount: 0 });
});

it('keeps a dismissed post visible and removes it from the queue', async () => {
  const { app, reporter, post } = await createAppWithReport();
  await renderApp(app, '/moderation');

  await pressButton('Dismiss');

  expect(await screen.findByText('Nothing to review')).toBeOnTheScreen();
  expect(await reporter.api.getPost(post.id)).toMatchObject({ hidden: false });
});

it('suspends the author after confirmation', async () => {
  const { app, author } = await createAppWithReport();
  await renderApp(app, '/moderation');

  await pressButton('Suspend author');
  await pressButton('Suspend');

  await expect(author.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
});

it('keeps an item in the queue when its action fails', async () => {
  const { app, network } = await createAppWithReport();
  await renderApp(app, '/moderation');
  network.failNext('dismissReportedItem');

  await pressButton('Dismiss');

  expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/);
  expect(screen.getByTestId('reported-item')).toBeOnTheScreen();
});

it('hides Moderation when loading the queue is forbidden', async () => {
  const { app, server, viewer } = await createAppWithReport();
  await renderApp(app, '/account');
  await screen.findByRole('button', { name: /^Moderation/ });
  server.updateAccount(viewer.account.id, { isModerator: false });

  await pressButton(/^Moderation/);

  expect(await screen.findByText('Moderation is only for moderators.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/account');
  expect(screen.queryByRole('button', { name: /^Moderation/ })).toBeNull();
});

it('closes Moderation when an action is forbidden', async () => {
  const { app, server, viewer } = await createAppWithReport();
  await renderApp(app, '/moderation');
  await screen.findByTestId('reported-item');
  server.updateAccount(viewer.account.id, { isModerator: false });

  await pressButton('Dismiss');

  expect(await screen.findByText('Moderation is only for moderators.')).toBeOnTheScreen();
  expect(screen).toHavePathname('/account');
});
