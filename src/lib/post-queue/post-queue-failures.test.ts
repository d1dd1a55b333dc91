import { rmSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { ApiError } from '@/lib/api/api-error';
import { listServerPosts } from '@tests/support/test-accounts';
import { PostQueueFixture } from '@tests/support/test-post-queue';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

const RATE_LIMIT_ERROR = new ApiError('rate_limited', 'limit exceeded', { retryAfterSeconds: 600 });
const INVALID_IMAGE_ERROR = new ApiError('invalid_image', 'truncated JPEG');

let fixture, network, member;

beforeEach(async () => {
  await AsyncStorage.clear();
  fixture = new PostQueueFixture();
  ({ network, member } = fixture);
  await fixture.openQueue();
});
afterEach(() => fixture.queue.close());

describe('a lost response', () => {
  beforeEach(async () => {
    network.loseNextResponse('createPost');
    await fixture.addPost();
  });

  it('ends in one post with one upload', async () => {
    await jest.runAllTimersAsync();

    expect(fixture.posts).toEqual([]);
    expect(await listServerPosts(member)).toHaveLength(1);
    expect(network.countCalls('uploadMedia')).toBe(1);
  });

  it('keeps mayBePublished set when the next attempt is refused', async () => {
    network.failNext('createPost', RATE_LIMIT_ERROR);

    await jest.advanceTimersByTimeAsync(2000);

    expect(fixture.posts).toMatchObject([{ mayBePublished: true, failure: { kind: 'throttled' } }]);
  });

  it('does not recreate a post that its author deleted meanwhile', async () => {
    const [post] = await listServerPosts(member);
    await member.api.deletePost(post.id);

    await jest.runAllTimersAsync();

    expect(fixture.posts).toEqual([]);
    expect(await listServerPosts(member)).toEqual([]);
  });
});

describe('a transient failure', () => {
  it('doubles the backoff up to 5 minutes', async () => {
    network.failAll('createPost');
    await fixture.addPost();

    const delaysS = [];
    while (delaysS.length < 10) {
      const delayMs = fixture.posts[0].failure.retryAt - Date.now();
      delaysS.push(delayMs / 1000);
      await jest.advanceTimersByTimeAsync(delayMs);
    }

    expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300, 300]);
  });

  it('is retried at once on reconnect', async () => {
    network.failNext('uploadMedia');
    await fixture.addPost();

    await fixture.setOnline(false);
    await fixture.setOnline(true);

    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('uploads the photos again if the server has deleted them', async () => {
    network.failNext('createPost');
    await fixture.addPost();

    fixture.services.feedServer.expireUnattachedUploads();
    await jest.runAllTimersAsync();

    expect(await listServerPosts(member)).toHaveLength(1);
  });
});

describe('Retry-After', () => {
  beforeEach(async () => {
    network.failNext('createPost', RATE_LIMIT_ERROR);
    await fixture.addPost();
  });

  it('holds through a reconnect and a restart', async () => {
    await fixture.setOnline(false);
    await fixture.setOnline(true);
    await fixture.openQueue();
    await jest.advanceTimersByTimeAsync(599_000);

    expect(network.countCalls('createPost')).toBe(1);
  });

  it('holds through retryPost', async () => {
    await fixture.queue.retryPost(fixture.posts[0].id);
    await jest.advanceTimersByTimeAsync(599_000);

    expect(network.countCalls('createPost')).toBe(1);
  });

  it('also delays a later post', async () => {
    await fixture.addPost({ caption: 'Second' });
    await jest.advanceTimersByTimeAsync(599_000);

    expect(network.countCalls('createPost')).toBe(1);
  });

  it('ends with a retry', async () => {
    await jest.advanceTimersByTimeAsync(600_000);

    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('leaves the post known to be unpublished', () => {
    expect(fixture.queue.mayHavePublished(fixture.posts[0].id)).toBe(false);
  });
});

describe('a permanent refusal', () => {
  beforeEach(async () => {
    network.failNext('uploadMedia', INVALID_IMAGE_ERROR);
    await fixture.addPost({ caption: 'First' });
  });

  it('is not retried by a restart or a timer', async () => {
    await fixture.openQueue();
    await jest.runAllTimersAsync();

    expect(network.countCalls('uploadMedia')).toBe(1);
  });

  it('does not block a later post', async () => {
    await fixture.addPost({ caption: 'Second' });

    expect(await listServerPosts(member)).toMatchObject([{ caption: 'Second' }]);
  });

  it('is retried by retryPost', async () => {
    await fixture.queue.retryPost(fixture.posts[0].id);
    await jest.advanceTimersByTimeAsync(0);

    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('results from a missing photo file', async () => {
    const [{ id, photos }] = fixture.posts;
    rmSync(new URL(fixture.queue.storage.getPhotoUri(photos[0])));

    await fixture.queue.retryPost(id);
    await jest.advanceTimersByTimeAsync(0);

    expect(fixture.posts[0].failure).toMatchObject({
      kind: 'permanent',
      userMessage: expect.stringContaining('missing'),
    });
  });
});
