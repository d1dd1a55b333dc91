import { screen, userEvent } from 'expo-router/testing-library';

import { PostActionBar } from '@/components/feed/post-action-bar';
import { REFRESH_DELAY_MS } from '@/lib/feed/live-updates';
import { advanceTime, renderApp } from '@tests/support/render-app';
import { addNumberedPosts, createFeedTestApp } from '@tests/support/test-community-feed';

// The action bar renders whenever its card does, and when its like changes.
jest.mock('@/components/feed/post-action-bar', () => ({
  PostActionBar: jest.fn(jest.requireActual('@/components/feed/post-action-bar').PostActionBar),
}));

it('re-renders only the liked card, from the press through the live update', async () => {
  const { app, server, author, post } = await createFeedTestApp();
  addNumberedPosts(server, author, 4);
  await renderApp(app, '/feed');
  const likeButtons = await screen.findAllByRole('button', { name: 'Like, 0 likes' });
  PostActionBar.mockClear();

  await userEvent.press(likeButtons[4]);
  await advanceTime(2 * REFRESH_DELAY_MS);

  const renderedPostIds = PostActionBar.mock.calls.map(([props]) => props.post.id);
  expect(new Set(renderedPostIds)).toEqual(new Set([post.id]));
});
