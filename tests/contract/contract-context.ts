// Each contract test runs against both implementations of FeedApi. HttpFeedApi needs PostgreSQL.
import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { HttpFeedApi } from '@/lib/api/http-feed-api';
import { FakeFeedServer } from '@dev/fakes/community/fake-feed-server';
import { createFetchUpload } from '@dev/fakes/fetch-upload';
import { MODERATOR_EMAIL, startTestServer } from '@dev/server/test-server';

export const IMAGE = {
  uri: pathToFileURL('assets/images/icon.png').href,
  width: 1024,
  height: 1024,
};

async function startFakeBackend() {
  const server = new FakeFeedServer({ readImage: async () => IMAGE });
  server.addMember({ email: MODERATOR_EMAIL, isModerator: true });
  return {
    createFeedApi: server.createFeedApi,
    readCode: async (email) => server.readCode(email),
    stop: async () => undefined,
  };
}

async function startHttpBackend() {
  const { url, readCode, stop } = await startTestServer();
  const uploadFile = createFetchUpload((fileUri) => openAsBlob(fileURLToPath(fileUri)));
  return {
    createFeedApi: (credentials) => new HttpFeedApi({ baseUrl: url, credentials, uploadFile }),
    readCode,
    stop,
  };
}

export const BACKENDS = [
  ['FakeFeedApi', startFakeBackend],
  ['HttpFeedApi', startHttpBackend],
];

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

export function getItemIds(page) {
  return page.items.map((item) => item.id);
}

/** Uploads one photo as `member`, and returns the request body of a post with it. */
export async function buildNewPost(member, fields = {}) {
  const { remoteKey } = await member.api.uploadMedia(IMAGE.uri);
  return {
    idempotencyKey: randomUUID(),
    pieceTitle: 'Serving bowl',
    stage: 'finished',
    caption: '',
    mediaKeys: [remoteKey],
    ...fields,
  };
}

export async function publishPost(member, fields = {}) {
  return member.api.createPost(await buildNewPost(member, fields));
}

/** Tests share one backend, so each one signs in its own new members. */
class ContractContext {
  backend;
  moderator;

  async requestCode(email) {
    await this.backend.createFeedApi(null).requestCode(email);
    return this.backend.readCode(email);
  }

  verifyCode(email, code) {
    return this.backend.createFeedApi(null).verifyCode(email, code);
  }

  async signIn(email = generateEmail()) {
    const { token, account } = await this.verifyCode(email, await this.requestCode(email));
    const onUnauthorized = jest.fn();
    return { account, onUnauthorized, api: this.backend.createFeedApi({ token, onUnauthorized }) };
  }

  getModerator() {
    this.moderator ??= this.signIn(MODERATOR_EMAIL);
    return this.moderator;
  }

  /** Returns a new post, its author and another member. */
  async arrangePost(fields = {}) {
    const [author, reader] = await Promise.all([this.signIn(), this.signIn()]);
    return { author, reader, post: await publishPost(author, fields) };
  }
}

/** Runs one backend for the enclosing `describe` block. */
export function setUpContractContext(startBackend) {
  const context = new ContractContext();
  beforeAll(async () => {
    context.backend = await startBackend();
  });
  afterAll(() => context.backend?.stop());
  return context;
}
