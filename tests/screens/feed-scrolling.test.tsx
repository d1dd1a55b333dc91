import { screen } from 'expo-router/testing-library';
import { Text } from 'react-native';

import { PostCard } from '@/components/feed/post-card';
import { renderApp } from '@tests/support/render-app';
import {
  addNumberedPosts,
  CARD_HEIGHT,
  createFeedTestApp,
  scrollList,
} from '@tests/support/test-community-feed';

// The list decides how many cards are mounted. Rendering their content would only add time.
jest.mock('@/components/feed/post-card', () => ({ PostCard: jest.fn() }));
beforeEach(() => {
  PostCard.mockImplementation(({ post }) => <Text testID="post-card">{post.pieceTitle}</Text>);
});

it('keeps at most 20 cards mounted while scrolling through 1,000 posts', async () => {
  const { app, server, author } = await createFeedTestApp();
  addNumberedPosts(server, author, 999);
  await renderApp(app, '/feed');
  await screen.findByText('Pot 1');
  const mountedCounts = [];

  for (let cardIndex = 11; cardIndex < 1000; cardIndex += 20) {
    await scrollList('card-list', cardIndex * CARD_HEIGHT);
    mountedCounts.push(screen.getAllByTestId('post-card').length);
  }

  expect(screen.getByText('Serving bowl')).toBeOnTheScreen();
  expect(Math.max(...mountedCounts)).toBeLessThanOrEqual(20);
});
