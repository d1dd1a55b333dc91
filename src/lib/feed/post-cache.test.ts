import { InfiniteQueryObserver } from '@tanstack/react-query';

import { createCachedFeed } from '@tests/support/test-community-cache';

import {
  findCachedPost,
  listCachedFeedPosts,
  patchCachedPost,
  prependFeedPost,
  removeCachedPost,
} from './post-cache';

/** Starts to load the Feed's next page. Returns the function that completes the request. */
function startNextPageRequest({ queryClient, network, feedQuery }) {
  const releaseResponse = network.holdNextResponse('listPosts');
  const request = new InfiniteQueryObserver(queryClient, feedQuery).fetchNextPage();
  return () => {
    releaseResponse();
    return request;
  };
}

it('keeps a patch that was applied while the next page was loading', async () => {
  const feed = await createCachedFeed({ postCount: 30 });
  const completeRequest = startNextPageRequest(feed);

  patchCachedPost(feed.queryClient, feed.posts[0].id, { likeCount: 7 });
  await completeRequest();

  expect(findCachedPost(feed.queryClient, feed.posts[0].id)).toMatchObject({ likeCount: 7 });
});

it('does not restore a post that was removed while the next page was loading', async () => {
  const feed = await createCachedFeed({ postCount: 30 });
  const completeRequest = startNextPageRequest(feed);

  removeCachedPost(feed.queryClient, feed.posts[0].id);
  await completeRequest();

  expect(listCachedFeedPosts(feed.queryClient)).toEqual(feed.posts.slice(1));
});

it('removes a post from the page that was loading', async () => {
  const feed = await createCachedFeed({ postCount: 30 });
  const completeRequest = startNextPageRequest(feed);

  removeCachedPost(feed.queryClient, feed.posts[29].id);
  await completeRequest();

  expect(listCachedFeedPosts(feed.queryClient)).toEqual(feed.posts.slice(0, 29));
});

it('does not prepend a post that the Feed already has', async () => {
  const { queryClient, posts } = await createCachedFeed({ postCount: 2 });

  prependFeedPost(queryClient, posts[1]);

  expect(listCachedFeedPosts(queryClient)).toEqual(posts);
});
