import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { UserError } from '@/lib/errors/user-error';
import type { StoragePath } from '@/lib/services/file-store';
import type { Services } from '@/lib/services/services';
import { readStoredValue, writeStoredValue } from '@/lib/settings/stored-value';

import type { PostDraft, QueuedPhoto, QueuedPost } from './queued-post';

const POST_PHOTO_MAX_EDGE_PX = 2048;

const queuedPostsSchema = z.array(z.custom<QueuedPost>());

export type QueueStorageServices = Pick<Services, 'fileStore' | 'generateId' | 'resizePhoto'>;

/** One account's queued posts and their photos. The system backup excludes both locations. */
export class QueueStorage {
  private readonly storageKey: string;
  private readonly directory: StoragePath;

  constructor(
    private readonly services: QueueStorageServices,
    accountId: string,
  ) {
    this.storageKey = `post-queue.${accountId}`;
    this.directory = `documents/post-queue/${accountId}`;
  }

  async readPosts(): Promise<QueuedPost[]> {
    return (await readStoredValue(this.storageKey, queuedPostsSchema)) ?? [];
  }

  /** Stores `posts`, then deletes the photos that they do not name. */
  async writePosts(posts: QueuedPost[]): Promise<void> {
    await writeStoredValue(this.storageKey, posts);
    const usedNames = new Set(posts.flatMap((post) => post.photos.map((photo) => photo.fileName)));
    for (const { name } of await this.services.fileStore.listFiles(this.directory)) {
      if (!usedNames.has(name)) await this.services.fileStore.deleteFile(this.getPath(name));
    }
  }

  /** Returns a post with resized copies of the photos of `draft`. Resizing removes their location. */
  async preparePost(draft: PostDraft): Promise<QueuedPost> {
    const { fileStore, generateId } = this.services;
    const photos: QueuedPhoto[] = [];
    for (const [index, { sourceId, uri }] of draft.photos.entries()) {
      const fileName = `${generateId()}.jpg`;
      await fileStore.moveFile(await this.resizePhoto(uri, index), this.getPath(fileName));
      photos.push({ sourceId, fileName, remoteKey: null });
    }
    return {
      id: generateId(),
      content: draft.content,
      photos,
      mayBePublished: false,
      failure: null,
    };
  }

  getPhotoUri(photo: QueuedPhoto): string {
    return this.services.fileStore.resolveUri(this.getPath(photo.fileName));
  }

  async hasPhoto(photo: QueuedPhoto): Promise<boolean> {
    return (await this.services.fileStore.getFileSize(this.getPath(photo.fileName))) !== null;
  }

  async deleteQueue(): Promise<void> {
    await AsyncStorage.removeItem(this.storageKey);
    await this.services.fileStore.deleteDirectory(this.directory);
  }

  private getPath(fileName: string): StoragePath {
    return `${this.directory}/${fileName}`;
  }

  private async resizePhoto(uri: string, index: number): Promise<string> {
    try {
      return (await this.services.resizePhoto(uri, POST_PHOTO_MAX_EDGE_PX)).uri;
    } catch (cause) {
      throw new UserError(
        `resizePhoto failed for ${uri}`,
        `Photo ${index + 1} couldn’t be prepared. Leave it out, or check your phone’s free space.`,
        { cause },
      );
    }
  }
}
