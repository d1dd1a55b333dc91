import { randomUUID } from 'node:crypto';

import { QueueStorage } from '@/lib/post-queue/queue-storage';
import { createNodeFileStore } from '@dev/fakes/node-file-store';

import { createTemporaryDirectory } from './temporary-directory';
import { signInTestMember } from './test-community';
import { createTestCommunityServices } from './test-community-services';
import { createTemporaryFile } from './test-media';
import { createTestMediaServices } from './test-media-services';

/** Returns the services that accounts and the post queue need, for tests that render nothing. */
export function createTestAccountServices() {
  const fileStore = createNodeFileStore(createTemporaryDirectory());
  return {
    fileStore,
    generateId: () => randomUUID(),
    ...createTestMediaServices(fileStore),
    ...createTestCommunityServices(),
  };
}

/** Signs in a member whose address derives from `displayName`, as the current account. */
export function addDeviceAccount(services, displayName, fields = {}) {
  const email = `${displayName.toLowerCase()}@example.com`;
  return signInTestMember(services, { displayName, email, ...fields });
}

export async function createTestDraft({ fileStore }, { caption = '', sourceIds = ['front'] } = {}) {
  const photos = await Promise.all(
    sourceIds.map(async (sourceId) => ({
      sourceId,
      uri: await createTemporaryFile(fileStore, 'jpg', sourceId),
    })),
  );
  return { content: { pieceTitle: 'Test mug', stage: 'finished', caption, process: null }, photos };
}

/** Stores one unsent post for `member`, as an earlier run of the app would have left it. */
export async function storeQueuedPost(services, member) {
  const storage = new QueueStorage(services, member.account.id);
  await storage.writePosts([await storage.preparePost(await createTestDraft(services))]);
}

export function listQueuedPhotos({ fileStore }, member) {
  return fileStore.listFiles(`documents/post-queue/${member.account.id}`);
}

export async function listServerPosts(member) {
  return (await member.api.listPosts()).items;
}
