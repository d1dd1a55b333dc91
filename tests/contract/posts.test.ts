import { randomUUID } from 'node:crypto';

import {
  BACKENDS,
  buildNewPost,
  getItemIds,
  IMAGE,
  publishPost,
  setUpContractContext,
} from './contract-context';

const PROCESS = {
  clayBody: 'Speckled buff',
  cone: '6',
  atmosphere: 'oxidation',
  layers: [
    { material: 'Floating Blue', type: 'glaze', method: 'dipped', coats: 2, location: null },
  ],
};

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const context = setUpContractContext(startBackend);

  describe('createPost', () => {
    it('shows other members the content and the public profile', async () => {
      const { author, reader, post } = await context.arrangePost({
        caption: 'Thin rim',
        process: PROCESS,
      });

      expect(await reader.api.getPost(post.id)).toEqual({
        id: post.id,
        author: { id: author.account.id, displayName: author.account.displayName, avatarKey: null },
        pieceTitle: 'Serving bowl',
        stage: 'finished',
        caption: 'Thin rim',
        photos: [{ key: expect.any(String), width: IMAGE.width, height: IMAGE.height }],
        process: PROCESS,
        likeCount: 0,
        commentCount: 0,
        liked: false,
        saved: false,
        hidden: false,
        createdAt: expect.any(String),
      });
    });

    it('returns the original post for a repeated idempotencyKey', async () => {
      const author = await context.signIn();
      const newPost = await buildNewPost(author);
      const originalPost = await author.api.createPost(newPost);

      expect(await author.api.createPost(newPost)).toEqual(originalPost);
    });

    it('rejects the idempotencyKey of a deleted post with post_deleted', async () => {
      const author = await context.signIn();
      const newPost = await buildNewPost(author);
      await author.api.deletePost((await author.api.createPost(newPost)).id);

      await expect(author.api.createPost(newPost)).rejects.toMatchObject({ code: 'post_deleted' });
    });

    it.each([
      ['an unknown media key', { mediaKeys: [randomUUID()] }, 'media_expired'],
      ['no photos', { mediaKeys: [] }, 'validation_failed'],
      ['a caption of 2,001 characters', { caption: 'a'.repeat(2001) }, 'validation_failed'],
    ])('rejects %s', async (_description, fields, code) => {
      const author = await context.signIn();

      await expect(publishPost(author, fields)).rejects.toMatchObject({ code });
    });
  });

  describe('deletePost', () => {
    it('rejects another member with forbidden', async () => {
      const { reader, post } = await context.arrangePost();

      await expect(reader.api.deletePost(post.id)).rejects.toMatchObject({ code: 'forbidden' });
    });
  });

  describe('listPosts', () => {
    let author;

    beforeAll(async () => {
      author = await context.signIn();
      await publishPost(author, { pieceTitle: 'Bowl', process: PROCESS });
      await publishPost(author, { pieceTitle: 'Jar', stage: 'trimmed', caption: 'Salt & pepper' });
      await publishPost(author, { pieceTitle: 'Mug', stage: 'bisque' });
    });

    it.each([
      [{}, ['Mug', 'Jar', 'Bowl']],
      [{ stage: 'finished' }, ['Bowl']],
      [{ stage: 'in_progress' }, ['Mug', 'Jar']],
      [{ search: 'mug' }, ['Mug']],
      [{ search: 'salt & pepper' }, ['Jar']],
      [{ search: 'floating bl' }, ['Bowl']],
      [{ search: 'cone 6' }, ['Bowl']],
      [{ search: 'tenmoku' }, []],
    ])('selects the posts for %j', async (query, expectedTitles) => {
      const { items } = await author.api.listPosts({ authorId: author.account.id, ...query });

      expect(items.map((post) => post.pieceTitle)).toEqual(expectedTitles);
    });

    it('continues from a cursor without a repeat when a post arrives', async () => {
      const { author: otherAuthor, reader, post: oldestPost } = await context.arrangePost();
      await publishPost(otherAuthor);
      const query = { authorId: otherAuthor.account.id, limit: 1 };
      const { nextCursor } = await reader.api.listPosts({ ...query, cursor: null });
      await publishPost(otherAuthor);

      const lastPage = await reader.api.listPosts({ ...query, cursor: nextCursor });

      expect(getItemIds(lastPage)).toEqual([oldestPost.id]);
      expect(lastPage.nextCursor).toBeNull();
    });
  });
});
