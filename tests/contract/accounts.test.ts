import { BACKENDS, generateEmail, IMAGE, setUpContractContext } from './contract-context';

describe.each(BACKENDS)('%s', (_name, startBackend) => {
  const context = setUpContractContext(startBackend);

  describe('sign-in', () => {
    it('creates a member who has not accepted the guidelines', async () => {
      const email = generateEmail();

      const { account } = await context.signIn(email);

      expect(account).toEqual({
        id: expect.any(String),
        email,
        displayName: expect.stringMatching(/^Potter /),
        avatarKey: null,
        hasAcceptedGuidelines: false,
        isModerator: false,
        isSuspended: false,
      });
    });

    it('ignores the case of the address', async () => {
      const { account } = await context.signIn();

      const secondSession = await context.signIn(account.email.toUpperCase());

      expect(secondSession.account.id).toBe(account.id);
    });

    it('rejects a wrong code with invalid_code', async () => {
      const email = generateEmail();
      const wrongCode = (await context.requestCode(email)) === '000000' ? '000001' : '000000';

      await expect(context.verifyCode(email, wrongCode)).rejects.toMatchObject({
        code: 'invalid_code',
      });
    });

    it('rejects a used code with code_expired', async () => {
      const email = generateEmail();
      const code = await context.requestCode(email);
      await context.verifyCode(email, code);

      await expect(context.verifyCode(email, code)).rejects.toMatchObject({ code: 'code_expired' });
    });

    it('rejects a call without credentials with unauthorized', async () => {
      const api = context.backend.createFeedApi(null);

      await expect(api.listPosts()).rejects.toMatchObject({ code: 'unauthorized' });
    });

    it.each([
      ['getAccount', (api) => api.getAccount()],
      ['uploadMedia', (api) => api.uploadMedia(IMAGE.uri)],
    ])('calls onUnauthorized when %s uses a logged-out token', async (_method, sendRequest) => {
      const { api, onUnauthorized } = await context.signIn();
      await api.logOut();

      await expect(sendRequest(api)).rejects.toMatchObject({ code: 'unauthorized' });

      expect(onUnauthorized).toHaveBeenCalledTimes(1);
    });
  });

  describe('account', () => {
    it('stores a profile update', async () => {
      const { api } = await context.signIn();
      const { remoteKey } = await api.uploadMedia(IMAGE.uri);
      const update = {
        displayName: 'Zoë’s Kiln',
        avatarKey: remoteKey,
        hasAcceptedGuidelines: true,
      };

      await api.updateAccount(update);

      expect(await api.getAccount()).toMatchObject(update);
    });

    it.each([
      ['keeps', undefined, expect.any(String)],
      ['removes', null, null],
    ])('%s the avatar when avatarKey is %s', async (_effect, avatarKey, expectedKey) => {
      const { api } = await context.signIn();
      await api.updateAccount({ avatarKey: (await api.uploadMedia(IMAGE.uri)).remoteKey });

      const account = await api.updateAccount({ displayName: 'Mara', avatarKey });

      expect(account.avatarKey).toEqual(expectedKey);
    });

    it('deletes the posts of a deleted account', async () => {
      const { author, reader, post } = await context.arrangePost();

      await author.api.deleteAccount();

      await expect(reader.api.getPost(post.id)).rejects.toMatchObject({ code: 'not_found' });
    });

    it('deletes the likes and comments of a deleted account', async () => {
      const { author, reader, post } = await context.arrangePost();
      await reader.api.likePost(post.id);
      await reader.api.createComment(post.id, 'Lovely rim');

      await reader.api.deleteAccount();

      expect(await author.api.getPost(post.id)).toMatchObject({ likeCount: 0, commentCount: 0 });
    });
  });
});
