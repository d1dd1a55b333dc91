import { BACKENDS, getItemIds, publishPost, setUpContractContext } from './contract-context';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const context = setUpContractContext(startBackend);

  describe('interactions', () => {
    let author, reader, post;

    beforeEach(async () => {
      ({ author, reader, post } = await context.arrangePost());
    });

    it('counts a repeated like once', async () => {
      await reader.api.likePost(post.id);

      expect(await reader.api.likePost(post.id)).toEqual({ liked: true, likeCount: 1 });
    });

    it('removes a like', async () => {
      await reader.api.likePost(post.id);

      expect(await reader.api.unlikePost(post.id)).toEqual({ liked: false, likeCount: 0 });
    });

    it('lists a saved post only for the member who saved it', async () => {
      await reader.api.savePost(post.id);

      expect(getItemIds(await reader.api.listPosts({ saved: true }))).toEqual([post.id]);
      expect(getItemIds(await author.api.listPosts({ saved: true }))).toEqual([]);
    });

    it('removes a save', async () => {
      await reader.api.savePost(post.id);

      await reader.api.unsavePost(post.id);

      expect(await reader.api.getPost(post.id)).toMatchObject({ saved: false });
    });

    it('pages comments oldest first', async () => {
      const question = await reader.api.createComment(post.id, 'How many coats?');
      const answer = await author.api.createComment(post.id, 'Two');

      const firstPage = await reader.api.listComments(post.id, { limit: 1 });
      const lastPage = await reader.api.listComments(post.id, { cursor: firstPage.nextCursor });

      expect([firstPage.items, lastPage.items]).toEqual([[question], [answer]]);
    });

    it('returns the original comment for a repeated idempotencyKey', async () => {
      const comment = await reader.api.createComment(post.id, 'Lovely rim', 'comment-key');

      expect(await reader.api.createComment(post.id, 'Lovely rim', 'comment-key')).toEqual(comment);
    });

    it('deletes a comment for its author', async () => {
      const comment = await reader.api.createComment(post.id, 'Lovely rim');

      await reader.api.deleteComment(comment.id);

      expect(await author.api.getPost(post.id)).toMatchObject({ commentCount: 0 });
    });

    it('rejects the deletion of a comment by another member with forbidden', async () => {
      const comment = await author.api.createComment(post.id, 'Cone 6');

      await expect(reader.api.deleteComment(comment.id)).rejects.toMatchObject({
        code: 'forbidden',
      });
    });

    it('hides posts in both directions after a block', async () => {
      const readerPost = await publishPost(reader);

      await reader.api.blockAccount(author.account.id);

      await expect(reader.api.getPost(post.id)).rejects.toMatchObject({ code: 'not_found' });
      await expect(author.api.getPost(readerPost.id)).rejects.toMatchObject({ code: 'not_found' });
    });

    it('lists blocked accounts', async () => {
      await reader.api.blockAccount(author.account.id);

      expect(await reader.api.listBlockedAccounts()).toEqual({
        items: [post.author],
        nextCursor: null,
      });
    });

    it('shows posts again after an unblock', async () => {
      await reader.api.blockAccount(author.account.id);

      await reader.api.unblockAccount(author.account.id);

      expect(await reader.api.getPost(post.id)).toEqual(post);
    });
  });
});
