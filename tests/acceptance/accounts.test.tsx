import { act, screen } from 'expo-router/testing-library';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp } from '@tests/support/render-app';
import { addDeviceAccount, listServerPosts } from '@tests/support/test-accounts';
import { createTestMedia } from '@tests/support/test-media';
import { createTestPiece } from '@tests/support/test-records';

it('acceptance 8: a post shared in airplane mode is queued, and appears once after reconnecting', async () => {
  const app = await createTestApp();
  const member = await addDeviceAccount(app, 'Mara');
  const piece = await createTestPiece(app.database, { title: 'Test mug' });
  await createTestMedia(app, piece.id);
  app.feedServer.network.setOnline(false);
  await renderApp(app, `/pieces/${piece.id}/share`);

  await typeText('Caption', 'Fresh off the wheel');
  await pressButton('Post');

  expect(
    await screen.findByText('Queued. It will post when you’re back online.'),
  ).toBeOnTheScreen();
  expect(screen).toHavePathname('/feed');
  expect(await listServerPosts(member)).toEqual([]);

  await act(async () => app.feedServer.network.setOnline(true));
  await advanceTime(60_000);

  expect(screen.getAllByText('Fresh off the wheel')).toHaveLength(1);
  expect(screen.queryByText(/^Queued/)).not.toBeOnTheScreen();
  expect(await listServerPosts(member)).toHaveLength(1);
});

it('acceptance 11: after a switch, Saved omits the posts that the previous account saved', async () => {
  const app = await createTestApp();
  app.feedServer.addPost(app.feedServer.addMember(), { pieceTitle: 'Serving bowl' });
  await addDeviceAccount(app, 'Theo');
  await addDeviceAccount(app, 'Mara');
  await renderApp(app, '/feed');
  await pressButton('Save post');
  await pressButton('Saved posts');
  expect(await screen.findByText('Serving bowl')).toBeOnTheScreen();
  await pressButton('Back');

  await pressControl('tab', 'Account');
  await pressButton('Switch to Theo');
  await pressControl('tab', 'Feed');
  await pressButton('Saved posts');

  expect(await screen.findByText('No saved posts yet')).toBeOnTheScreen();
  expect(screen.queryByText('Serving bowl')).not.toBeOnTheScreen();
});
