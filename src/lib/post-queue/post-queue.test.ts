import { readFileSync, rmSync } from 'node:fs';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { createTestDraft, listQueuedPhotos, listServerPosts } from '@tests/support/test-accounts';
import { PostQueueFixture } from '@tests/support/test-post-queue';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.useFakeTimers();

let fixture, network, member, services;

beforeEach(async () => {
  await AsyncStorage.clear();
  fixture = new PostQueueFixture();
  ({ network, member, services } = fixture);
  await fixture.openQueue();
});
afterEach(() => fixture.queue.close());

describe('addPost', () => {
  it('publishes copies resized to 2,048 px, in the order of the draft', async () => {
    network.holdNextResponse('createPost');

    await fixture.addPost({ sourceIds: ['front', 'foot'] });

    const [{ photos }] = await listServerPosts(member);
    const uris = photos.map(({ key }) => member.api.getMediaSource(key, 'full').uri);
    expect(uris.map((uri) => readFileSync(new URL(uri), 'utf8'))).toEqual([
      '2048px front',
      '2048px foot',
    ]);
  });

  it('deletes a published post and its photos from the queue', async () => {
    await fixture.addPost();

    expect(fixture.posts).toEqual([]);
    expect(await listQueuedPhotos(services, member)).toEqual([]);
  });

  it('reports progress across the photos', async () => {
    network.holdNextResponse('uploadMedia');

    await fixture.addPost({ sourceIds: ['front', 'foot'] });

    expect(fixture.queue.store.getState().progress).toMatchObject({ fraction: 0.5 });
  });

  it('publishes one post for two concurrent calls', async () => {
    const draft = await createTestDraft(services);

    await Promise.all([fixture.queue.addPost(draft), fixture.queue.addPost(draft)]);
    await jest.runAllTimersAsync();

    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it.each([
    [{ caption: 'Rim', sourceIds: ['front', 'foot'] }, false],
    [{ caption: 'Rim', sourceIds: ['foot', 'front'] }, false],
    [{ caption: 'Rim', sourceIds: ['front'] }, true],
    [{ caption: 'Foot', sourceIds: ['front', 'foot'] }, true],
  ])('given %j beside a queued post, returns %s', async (draftFields, expectedResult) => {
    await fixture.setOnline(false);
    await fixture.addPost({ caption: 'Rim', sourceIds: ['front', 'foot'] });

    expect(await fixture.addPost(draftFields)).toBe(expectedResult);
    expect(fixture.posts).toHaveLength(expectedResult ? 2 : 1);
  });

  it('names an unreadable photo and queues nothing', async () => {
    const draft = await createTestDraft(services, { sourceIds: ['front', 'foot'] });
    rmSync(new URL(draft.photos[1].uri));

    await expect(fixture.queue.addPost(draft)).rejects.toMatchObject({
      userMessage: expect.stringContaining('Photo 2'),
    });

    expect(fixture.posts).toEqual([]);
  });
});

describe('after a restart', () => {
  it('publishes a post whose source photos were deleted', async () => {
    await fixture.setOnline(false);
    const draft = await createTestDraft(services);
    await fixture.queue.addPost(draft);
    rmSync(new URL(draft.photos[0].uri));

    await fixture.openQueue();
    await fixture.setOnline(true);

    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('in mid-upload, publishes one post and repeats only the interrupted upload', async () => {
    const finishFirstUpload = network.holdNextResponse('uploadMedia');
    network.holdNextResponse('uploadMedia');
    finishFirstUpload();
    await fixture.addPost({ sourceIds: ['front', 'foot', 'inside'] });

    await fixture.openQueue();

    expect(await listServerPosts(member)).toMatchObject([{ photos: [{}, {}, {}] }]);
    expect(network.countCalls('uploadMedia')).toBe(4);
  });

  it('during createPost, publishes one post', async () => {
    network.holdNextResponse('createPost');
    await fixture.addPost();

    await fixture.openQueue();

    expect(fixture.posts).toEqual([]);
    expect(await listServerPosts(member)).toHaveLength(1);
  });

  it('deletes the photos of a post that was never stored', async () => {
    await fixture.queue.storage.preparePost(await createTestDraft(services));

    await fixture.openQueue();

    expect(await listQueuedPhotos(services, member)).toEqual([]);
  });
});

describe('discardPost', () => {
  it('deletes the post and its photos', async () => {
    await fixture.setOnline(false);
    await fixture.addPost();

    await fixture.queue.discardPost(fixture.posts[0].id);

    expect(await fixture.queue.storage.readPosts()).toEqual([]);
    expect(await listQueuedPhotos(services, member)).toEqual([]);
  });

  it('stops a post whose upload is in flight', async () => {
    const finishUpload = network.holdNextResponse('uploadMedia');
    await fixture.addPost();

    await fixture.queue.discardPost(fixture.posts[0].id);
    finishUpload();
    await jest.runAllTimersAsync();

    expect(network.countCalls('createPost')).toBe(0);
  });
});
