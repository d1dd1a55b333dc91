import { BACKENDS, setUpContractContext } from './contract-context';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const context = setUpContractContext(startBackend);

  describe('moderation', () => {
    let moderator, author, reader, post;

    beforeEach(async () => {
      moderator = await context.getModerator();
      ({ author, reader, post } = await context.arrangePost());
    });

    async function findReportedItem() {
      const { items } = await moderator.api.listReportedItems({ limit: 50 });
      return items.find((item) => item.post.id === post.id);
    }

    async function reportPost() {
      await reader.api.reportPost(post.id, 'Spam');
      return findReportedItem();
    }

    it('rejects a member with forbidden', async () => {
      await expect(reader.api.listReportedItems()).rejects.toMatchObject({ code: 'forbidden' });
    });

    it('counts a repeated report once', async () => {
      await reportPost();

      expect(await reportPost()).toMatchObject({
        comment: null,
        reasons: [{ reason: 'Spam', count: 1 }],
      });
    });

    it('hides a post from everyone but its author', async () => {
      await moderator.api.hideReportedItem((await reportPost()).id);

      await expect(reader.api.getPost(post.id)).rejects.toMatchObject({ code: 'not_found' });
      expect(await author.api.getPost(post.id)).toMatchObject({ hidden: true });
    });

    it('hides a reported comment', async () => {
      const comment = await reader.api.createComment(post.id, 'Buy my kiln');
      await author.api.reportComment(comment.id, 'Spam');

      await moderator.api.hideReportedItem((await findReportedItem()).id);

      expect((await author.api.listComments(post.id)).items).toEqual([]);
    });

    it('resolves a dismissed report and keeps the post', async () => {
      await moderator.api.dismissReportedItem((await reportPost()).id);

      expect(await findReportedItem()).toBeUndefined();
      expect(await reader.api.getPost(post.id)).toEqual(post);
    });

    it('revokes the token of a suspended author', async () => {
      await moderator.api.suspendReportedAuthor((await reportPost()).id);

      await expect(author.api.getAccount()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it('lets a suspended author sign in but not browse', async () => {
      await moderator.api.suspendReportedAuthor((await reportPost()).id);

      const { account, api } = await context.signIn(author.account.email);

      expect(account.isSuspended).toBe(true);
      await expect(api.listPosts()).rejects.toMatchObject({ code: 'account_suspended' });
    });
  });
});
