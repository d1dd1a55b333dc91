import { ApiError } from '@/lib/api/api-error';
import { createCachedFeed } from '@tests/support/test-community-cache';

import { CONNECTION_TIMEOUT_MS, REFRESH_DELAY_MS, retainLiveUpdates } from './live-updates';
import { findCachedPost } from './post-cache';
import { FEED_KEY } from './query-keys';

beforeEach(() => jest.useFakeTimers());

async function createLiveFeed(options) {
  const feed = await createCachedFeed(options);
  const release = retainLiveUpdates(feed.session);
  await jest.advanceTimersByTimeAsync(0);
  return { ...feed, release };
}

describe('retainLiveUpdates', () => {
  it('fetches a post once for a burst of changes', async () => {
    const { server, network, queryClient, posts } = await createLiveFeed();

    await Promise.all(
      Array.from({ length: 30 }, () => server.addMember().api.likePost(posts[0].id)),
    );
    await jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

    expect(network.countCalls('getPost')).toBe(1);
    expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ likeCount: 30 });
  });

  it('ignores a change to a post that is not cached', async () => {
    const { network, author, posts } = await createLiveFeed({ postCount: 21 });

    await author.api.likePost(posts[20].id);
    await jest.advanceTimersByTimeAsync(REFRESH_DELAY_MS);

    expect(network.countCalls('getPost')).toBe(0);
  });

  it('fetches missed changes when the socket does not connect', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed();
    jest.spyOn(session.api, 'subscribeToPosts').mockReturnValue(jest.fn());
    await author.api.likePost(posts[0].id);

    retainLiveUpdates(session);
    await jest.advanceTimersByTimeAsync(CONNECTION_TIMEOUT_MS);

    expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ likeCount: 1 });
  });

  it('requests no further page after it is released', async () => {
    const { network, session } = await createCachedFeed({ postCount: 60, pageCount: 3 });
    const releaseResponse = network.holdNextResponse('listPosts');
    const release = retainLiveUpdates(session);
    await jest.advanceTimersByTimeAsync(0);
    const callCount = network.calls.length;

    release();
    releaseResponse();
    await jest.advanceTimersByTimeAsync(0);

    expect(network.calls).toHaveLength(callCount);
  });

  it('ignores the failure of a request from an earlier connection', async () => {
    const { network, session, queryClient } = await createCachedFeed();
    const releaseResponse = network.holdNextResponse('listPosts');
    retainLiveUpdates(session);
    await jest.advanceTimersByTimeAsync(0);
    network.setOnline(false);
    network.setOnline(true);
    await jest.advanceTimersByTimeAsync(0);

    releaseResponse(new ApiError('no_response', 'the request timed out'));
    await jest.advanceTimersByTimeAsync(0);

    expect(queryClient.getQueryState(FEED_KEY)).toMatchObject({ status: 'success' });
  });

  it('keeps the socket open while another screen retains it', async () => {
    const { server, session, release } = await createLiveFeed();
    retainLiveUpdates(session);

    release();

    expect(server.store.sockets.size).toBe(1);
  });
});
