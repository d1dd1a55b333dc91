import { PostQueue } from '@/lib/post-queue/post-queue';
import { QueueStorage } from '@/lib/post-queue/queue-storage';

import { createTestAccountServices, createTestDraft } from './test-accounts';

/** An open `PostQueue` with a fake server. It requires fake timers. */
export class PostQueueFixture {
  services = createTestAccountServices();
  network = this.services.feedServer.network;
  member = this.services.feedServer.addMember();
  queue;

  get posts() {
    return this.queue.store.getState().posts;
  }

  /** Opens the queue on the stored data. A second call simulates a restart. */
  async openQueue() {
    const { account, token } = this.member;
    const api = this.services.createFeedApi({ token, onUnauthorized: jest.fn() });
    await this.queue?.close();
    this.queue = new PostQueue(new QueueStorage(this.services, account.id), api, this.network);
    await this.queue.open();
    await jest.advanceTimersByTimeAsync(0);
  }

  async addPost(draftFields = {}) {
    const isAdded = await this.queue.addPost(await createTestDraft(this.services, draftFields));
    await jest.advanceTimersByTimeAsync(0);
    return isAdded;
  }

  async setOnline(isOnline) {
    this.network.setOnline(isOnline);
    await jest.advanceTimersByTimeAsync(0);
  }
}
