import { createCachedFeed } from '@tests/support/test-community-cache';

import { findCachedPost, listCachedFeedPosts } from './post-cache';
import { NEW_POST_IDS_KEY } from './query-keys';
import { synchronizeFeed } from './refresh-posts';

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
