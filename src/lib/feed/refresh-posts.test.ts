import { createCachedFeed } from '@tests/support/test-community-cache';

import { findCachedPost } from './post-cache';
import { setPostFlag } from './post-flags';
import { fetchPost } from './refresh-posts';
import { synchronizeFeed } from './synchronize-feed';

const { signal } = new AbortController();

describe.each([
  ['fetchPost', 'getPost', fetchPost],
  ['synchronizeFeed', 'listPosts', (session) => synchronizeFeed(session, signal)],
])('%s and the flags of a post', (_name, method, refreshCache) => {
  it.each(['liked', 'saved'])(
    'keeps "%s" if it is set before the response arrives',
    async (flag) => {
      const { network, session, queryClient, posts } = await createCachedFeed();
      const releaseResponse = network.holdNextResponse(method);
      const refresh = refreshCache(session, posts[0].id);
      await setPostFlag(session, posts[0].id, flag, true);

      releaseResponse();
      await refresh;

      expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ [flag]: true });
    },
  );

  it('applies a save from another device', async () => {
    const { session, queryClient, viewer, posts } = await createCachedFeed();
    await viewer.api.savePost(posts[0].id);

    await refreshCache(session, posts[0].id);

    expect(findCachedPost(queryClient, posts[0].id)).toMatchObject({ saved: true });
  });
});
