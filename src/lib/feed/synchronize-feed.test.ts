import { createCachedFeed } from '@tests/support/test-community-cache';

import { addNewPostIds, findCachedPost, listCachedFeedPosts } from './post-cache';
import { NEW_POST_IDS_KEY } from './query-keys';
import { synchronizeFeed } from './synchronize-feed';

const { signal } = new AbortController();

describe('synchronizeFeed', () => {
  it('updates a post on a later page', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed({
      postCount: 50,
      pageCount: 2,
    });
    await author.api.likePost(posts[30].id);

    await synchronizeFeed(session, signal);

    expect(findCachedPost(queryClient, posts[30].id)).toMatchObject({ likeCount: 1 });
  });

  it('removes a deleted post', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed({ postCount: 3 });
    await author.api.deletePost(posts[1].id);

    await synchronizeFeed(session, signal);

    expect(listCachedFeedPosts(queryClient)).toEqual([posts[0], posts[2]]);
  });

  it('keeps the loaded posts when more than a page of new posts has arrived', async () => {
    const { server, session, queryClient, author, posts } = await createCachedFeed({
      postCount: 20,
    });
    Array.from({ length: 25 }).forEach(() => server.addPost(author));

    await synchronizeFeed(session, signal);

    expect(listCachedFeedPosts(queryClient)).toEqual(posts);
  });

  it('records a post that was created above the Feed as new', async () => {
    const { server, session, queryClient, author } = await createCachedFeed();
    const newPost = server.addPost(author);

    await synchronizeFeed(session, signal);

    expect(queryClient.getQueryData(NEW_POST_IDS_KEY)).toEqual([newPost.id]);
  });

  it('does not record an older post as new when a deletion moves it to the first page', async () => {
    const { session, queryClient, author, posts } = await createCachedFeed({ postCount: 21 });
    await author.api.deletePost(posts[0].id);

    await synchronizeFeed(session, signal);

    expect(queryClient.getQueryData(NEW_POST_IDS_KEY)).toEqual([]);
  });

  it('removes 150 deleted posts without a request for each', async () => {
    const { network, session, queryClient, author } = await createCachedFeed({
      postCount: 150,
      pageCount: 8,
    });
    await author.api.deleteAccount();

    await synchronizeFeed(session, signal);

    expect(listCachedFeedPosts(queryClient)).toEqual([]);
    expect(network.countCalls('getPost')).toBe(0);
  });

  it('removes a deleted post from a full page without a request for it', async () => {
    const { network, session, queryClient, author, posts } = await createCachedFeed({
      postCount: 30,
    });
    await author.api.deletePost(posts[19].id);

    await synchronizeFeed(session, signal);

    expect(listCachedFeedPosts(queryClient)).toEqual(posts.slice(0, 19));
    expect(network.countCalls('getPost')).toBe(0);
  });

  it('drops an announced post that has been deleted since', async () => {
    const { server, session, queryClient, author } = await createCachedFeed();
    const newPost = server.addPost(author);
    addNewPostIds(queryClient, [newPost.id]);
    await author.api.deletePost(newPost.id);

    await synchronizeFeed(session, signal);

    expect(queryClient.getQueryData(NEW_POST_IDS_KEY)).toEqual([]);
  });
});
