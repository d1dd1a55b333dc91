import { createCachedFeed } from '@tests/support/test-community-cache';

import { findCachedPost } from './post-cache';
import { setPostFlag } from './post-flags';
import { fetchPost } from './refresh-posts';

function toggleRapidly(session, postId, flag, tapCount) {
  const taps = Array.from({ length: tapCount }, (_, tapIndex) =>
    setPostFlag(session, postId, flag, tapIndex % 2 === 0),
  );
  return Promise.all(taps);
}

describe('setPostFlag', () => {
  it.each([
    ['liked', 5, true],
    ['liked', 6, false],
    ['saved', 5, true],
    ['saved', 6, false],
  ])('leaves %s after %i rapid taps as %s', async (flag, tapCount, expectedValue) => {
    const { session, queryClient, viewer, posts } = await createCachedFeed();

    await toggleRapidly(session, posts[0].id, flag, tapCount);

    expect(await viewer.api.getPost(posts[0].id)).toMatchObject({ [flag]: expectedValue });
    expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ [flag]: expectedValue });
  });

  it('sends two requests for 20 rapid taps', async () => {
    const { session, network, posts } = await createCachedFeed();

    await toggleRapidly(session, posts[0].id, 'liked', 20);

    expect(network.countCalls('likePost') + network.countCalls('unlikePost')).toBe(2);
  });

  it('sends the last value after the response for an earlier value is lost', async () => {
    const { session, network, viewer, posts } = await createCachedFeed();
    network.loseNextResponse('likePost');

    await toggleRapidly(session, posts[0].id, 'liked', 2);

    expect(await viewer.api.getPost(posts[0].id)).toMatchObject({ liked: false });
  });

  it('keeps the last confirmed value when the last request fails', async () => {
    const { session, queryClient, network, posts } = await createCachedFeed();
    network.failNext('unlikePost');

    const taps = toggleRapidly(session, posts[0].id, 'liked', 2);

    await expect(taps).rejects.toMatchObject({ code: 'internal_error' });
    expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ liked: true, likeCount: 1 });
  });

  it('keeps a save when an older copy of the post arrives after it', async () => {
    const { session, queryClient, network, posts } = await createCachedFeed();
    const releaseResponse = network.holdNextResponse('getPost');
    const olderRequest = fetchPost(session, posts[0].id);

    await setPostFlag(session, posts[0].id, 'saved', true);
    releaseResponse();
    await olderRequest;

    expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ saved: true });
  });
});
