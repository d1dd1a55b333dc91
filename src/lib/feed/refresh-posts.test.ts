import { createCachedFeed } from '@tests/support/test-community-cache';

import { findCachedPost, listCachedFeedPosts } from './post-cache';
import { setPostFlag } from './post-flags';
import { NEW_POST_IDS_KEY } from './query-keys';
import { fetchPost, synchronizeFeed } from './refresh-posts';

describe('synchronizeFeed', () => {
  it('updates a post on a later page', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed({
      postCount: 50,
      pageCount: 2,
    });
    await author.api.likePost(posts[30].id);

    await synchronizeFeed(session);

    expect(findCachedPost(queryClient, posts[30].id)).toMatchObject({ likeCount: 1 });
  });

  it('removes a deleted post', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed({ postCount: 3 });
    await author.api.deletePost(posts[1].id);

    await synchronizeFeed(session);

    expect(listCachedFeedPosts(queryClient)).toEqual([posts[0], posts[2]]);
  });

  it('keeps the loaded posts when more than a page of new posts has arrived', async () => {
    const { server, session, queryClient, author, posts } = await createCachedFeed({
      postCount: 20,
    });
    Array.from({ length: 25 }).forEach(() => server.addPost(author));

    await synchronizeFeed(session);

    expect(listCachedFeedPosts(queryClient)).toEqual(posts);
  });

  it('records a post that was created above the Feed as new', async () => {
    const { server, session, queryClient, author } = await createCachedFeed();
    const newPost = server.addPost(author);

    await synchronizeFeed(session);

    expect(queryClient.getQueryData(NEW_POST_IDS_KEY)).toEqual([newPost.id]);
  });

  it('does not record an older post as new when a deletion moves it to the first page', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed({ postCount: 21 });
    await author.api.deletePost(posts[0].id);

    await synchronizeFeed(session);

    expect(queryClient.getQueryData(NEW_POST_IDS_KEY)).toEqual([]);
  });
});

describe.each([
  ['fetchPost', 'getPost', fetchPost],
  ['synchronizeFeed', 'listPosts', synchronizeFeed],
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
