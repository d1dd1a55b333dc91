import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { addDeviceAccount, listQueuedPhotos, storeQueuedPost } from '@tests/support/test-accounts';
import { createTestPiece } from '@tests/support/test-records';

let app, mara, theo;

beforeEach(async () => {
  app = await createTestApp();
  theo = await addDeviceAccount(app, 'Theo');
  mara = await addDeviceAccount(app, 'Mara');
});

describe('the Moderation row', () => {
  it('is absent for a member', async () => {
    await renderApp(app, '/account');

    await screen.findByText('Blocked accounts');
    expect(screen.queryByText('Moderation')).not.toBeOnTheScreen();
  });

  it('appears once the server grants the moderator flag', async () => {
    app.feedServer.updateAccount(mara.account.id, { isModerator: true });

    await renderApp(app, '/account');

    expect(await screen.findByText('Moderation')).toBeOnTheScreen();
  });
});

describe.each([
  ['Switch to Theo', 'Discard and switch', 'Theo'],
  ['Sign out', 'Discard and sign out', 'Join other potters'],
])('%s', (buttonName, confirmLabel, expectedHeading) => {
  it('acts at once when no post is unsent', async () => {
    await renderApp(app, '/account');

    await pressButton(buttonName);

    expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
  });

  describe('with an unsent post', () => {
    beforeEach(async () => {
      await storeQueuedPost(app, mara);
      app.feedServer.network.setOnline(false);
      await renderApp(app, '/account');
      await pressButton(buttonName);
      await screen.findByText('Discard 1 unsent post?');
    });

    it('keeps the account and the post on Cancel', async () => {
      await pressButton('Cancel');

      expect(await screen.findByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
      expect(await listQueuedPhotos(app, mara)).toHaveLength(1);
    });

    it('discards the post on confirmation', async () => {
      await pressButton(confirmLabel);

      expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
      expect(await listQueuedPhotos(app, mara)).toEqual([]);
    });
  });
});

describe('Delete account', () => {
  beforeEach(async () => {
    await createTestPiece(app.database, { title: 'Test mug' });
    await renderApp(app, '/account');
    await pressButton('Delete account');
  });

  it('says what is removed and that the notebook stays', async () => {
    expect(
      await screen.findByText(/posts.*comments, likes.*Your notebook and its photos stay/),
    ).toBeOnTheScreen();
  });

  it('removes the account and keeps the notebook', async () => {
    await pressButton('Delete for good');
    await pressControl('tab', 'Notebook');

    expect(app.feedServer.store.accountById.has(mara.account.id)).toBe(false);
    expect(await app.tokenStore.readToken(mara.account.id)).toBeNull();
    expect(await screen.findByText('Test mug')).toBeOnTheScreen();
  });

  it('stays signed in when the server fails', async () => {
    app.feedServer.network.failNext('deleteAccount');

    await pressButton('Delete for good');

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  async function openEditor() {
    await renderApp(app, '/account');
    await pressButton('Edit profile');
  }

  it('shows the new name after saving', async () => {
    await openEditor();

    await typeText('Display name', 'Mara Lind');
    await pressButton('Save');

    expect(await screen.findByRole('heading', { name: 'Mara Lind' })).toBeOnTheScreen();
  });

  it('uploads a resized avatar', async () => {
    await openEditor();

    await pressButton('Add a photo');
    await pressButton('Save');

    expect(app.resizePhoto).toHaveBeenCalledWith(expect.any(String), 512);
    expect(await mara.api.getAccount()).toMatchObject({ avatarKey: expect.any(String) });
  });

  it('removes the avatar', async () => {
    const { remoteKey } = await mara.api.uploadMedia('file:///avatar.jpg');
    await mara.api.updateAccount({ avatarKey: remoteKey });
    await openEditor();

    await pressButton('Remove photo');
    await pressButton('Save');

    expect(await mara.api.getAccount()).toMatchObject({ avatarKey: null });
  });

  it('keeps the typed name when saving fails', async () => {
    app.feedServer.network.failNext('updateAccount');
    await openEditor();

    await typeText('Display name', 'Mara Lind');
    await pressButton('Save');

    expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Mara Lind');
  });
});

describe('Blocked accounts', () => {
  beforeEach(async () => {
    await mara.api.blockAccount(theo.account.id);
    await renderApp(app, '/account/blocked');
    await pressButton('Unblock Theo');
  });

  it('drops an unblocked account', async () => {
    expect(await screen.findByText('No one is blocked')).toBeOnTheScreen();
  });

  it('lists the account again after Undo', async () => {
    await screen.findByText('No one is blocked');

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: 'Unblock Theo' })).toBeOnTheScreen();
  });
});

describe('a suspended account', () => {
  beforeEach(() => addDeviceAccount(app, 'Ines', { isSuspended: true }));

  it('can sign out or delete itself, but not edit its profile', async () => {
    await renderApp(app, '/account');

    expect(await screen.findByRole('button', { name: 'Sign out' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Delete account' })).toBeEnabled();
    expect(screen.queryByRole('button', { name: 'Edit profile' })).not.toBeOnTheScreen();
  });

  it('sees an explanation in place of the Feed', async () => {
    await renderApp(app, '/feed');

    expect(await screen.findByText('This account is suspended')).toBeOnTheScreen();
  });

  it('opens the Account tab from the Feed', async () => {
    await renderApp(app, '/feed');

    await pressButton('Go to Account');

    expect(screen).toHavePathname('/account');
  });

  it('closes the pushed screens to open the Account tab', async () => {
    await createTestPiece(app.database, { title: 'Test mug' });
    await renderApp(app);
    await pressButton(/^Test mug/);
    await pressButton('More actions');
    await pressButton('Share to Feed');

    await pressButton('Go to Account');

    expect(screen).toHavePathname('/account');
    expect(router.canDismiss()).toBe(false);
  });
});
