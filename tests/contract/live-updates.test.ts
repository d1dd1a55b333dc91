import { EventEmitter, once } from 'node:events';

import { BACKENDS, publishPost, setUpContractContext } from './contract-context';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const context = setUpContractContext(startBackend);

  describe('subscribeToPosts', () => {
    let author, reader, emitter, unsubscribe;

    beforeEach(async () => {
      [author, reader] = await Promise.all([context.signIn(), context.signIn()]);
      emitter = new EventEmitter();
      const connection = once(emitter, 'connect');
      unsubscribe = reader.api.subscribeToPosts({
        onConnect: () => emitter.emit('connect'),
        onEvent: (name, event) => emitter.emit(name, event),
      });
      await connection;
    });

    afterEach(() => unsubscribe());

    it.each([
      ['post.created', async () => undefined],
      ['post.changed', (api, postId) => api.likePost(postId)],
      ['post.removed', (api, postId) => api.deletePost(postId)],
    ])('delivers %s to a second client', async (eventName, changePost) => {
      const delivery = once(emitter, eventName);

      const post = await publishPost(author);
      await changePost(author.api, post.id);

      expect([...(await delivery)]).toEqual([{ postId: post.id, authorId: author.account.id }]);
    });

    it('calls onUnauthorized and delivers no event after its token is revoked', async () => {
      const handleEvent = jest.fn();
      emitter.on('post.created', handleEvent);
      const rejection = new Promise((resolve) => reader.onUnauthorized.mockImplementation(resolve));

      await reader.api.logOut();
      await publishPost(author);
      await rejection;

      expect(handleEvent).not.toHaveBeenCalled();
    });
  });
});
