import { getStringAsync } from 'expo-clipboard';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { setAppState } from '@tests/support/app-state';
import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { advanceTime, createTestApp, renderApp, restartApp } from '@tests/support/render-app';
import { addDeviceAccount, listServerPosts, storeQueuedPost } from '@tests/support/test-accounts';
import { createTestMedia } from '@tests/support/test-media';
import { createTestPiece } from '@tests/support/test-records';

jest.mock('expo-clipboard', () => ({ getStringAsync: jest.fn() }));

const EMAIL = 'ines@example.com';

let app;

async function requestCode(email = EMAIL) {
  await typeText('Email', email);
  await pressButton('Send code');
}

async function completeSignIn(email = EMAIL) {
  await requestCode(email);
  await typeText('Code', app.feedServer.readCode(email));
}

beforeEach(async () => {
  app = await createTestApp();
  app.feedServer.addMember({ email: EMAIL, displayName: 'Ines' });
});

describe('while signed out', () => {
  it('makes no network request on any tab', async () => {
    const fetchSpy = jest
      .spyOn(globalThis, 'fetch')
      .mockRejectedValue(new Error('unexpected fetch'));
    const createFeedApiSpy = jest.spyOn(app, 'createFeedApi');
    await createTestPiece(app.database, { title: 'Test mug' });
    await renderApp(app);

    for (const tabName of ['Library', 'Feed', 'Account', 'Notebook'])
      await pressControl('tab', tabName);
    await pressButton(/^Test mug/);
    await advanceTime(60_000);

    expect(createFeedApiSpy).not.toHaveBeenCalled();
    expect(fetchSpy).not.toHaveBeenCalled();
  });
});

describe('from Onboarding', () => {
  it('ends on the Account tab', async () => {
    app = await createTestApp({ settings: { hasCompletedOnboarding: false } });
    app.feedServer.addMember({ email: EMAIL, displayName: 'Ines' });
    await renderApp(app);
    await pressButton('Sign in');

    await completeSignIn();

    expect(await screen.findByRole('heading', { name: 'Ines' })).toBeOnTheScreen();
    expect(screen).toHavePathname('/account');
  });
});

describe('from the Feed', () => {
  beforeEach(async () => {
    await renderApp(app, '/feed');
    await pressButton('Sign in');
  });

  it('returns to the Feed', async () => {
    await completeSignIn(' Ines@Example.com ');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('rejects an invalid address without a request', async () => {
    await requestCode('ines');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter an email address/);
    expect(app.feedServer.network.calls).toEqual([]);
  });

  it('shows an inline error and keeps the address when the server is unreachable', async () => {
    app.feedServer.network.setOnline(false);

    await requestCode();

    expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  it('requests one code after a double tap', async () => {
    await typeText('Email', EMAIL);
    const sendButton = screen.getByRole('button', { name: 'Send code' });

    fireEvent.press(sendButton);
    fireEvent.press(sendButton);
    await screen.findByText('Check your email');

    expect(app.feedServer.network.countCalls('requestCode')).toBe(1);
  });

  it('clears a wrong code and says so', async () => {
    await requestCode();

    await typeText('Code', app.feedServer.readCode(EMAIL) === '000000' ? '000001' : '000000');

    expect(await screen.findByRole('alert')).toHaveTextContent(/That code isn’t right/);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('');
  });

  it('keeps the code for another attempt after a server failure', async () => {
    app.feedServer.network.failNext('verifyCode');
    await completeSignIn();
    await screen.findByText(/having trouble/);

    await pressButton('Continue');

    expect(await screen.findByText('Signed in as Ines')).toBeOnTheScreen();
  });

  it('offers one-time-code autofill', async () => {
    await requestCode();

    expect(await screen.findByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
  });

  it('pastes the code out of a copied sentence', async () => {
    await requestCode();
    getStringAsync.mockResolvedValue(`Your code is ${app.feedServer.readCode(EMAIL)}.`);

    await pressButton('Paste code');

    expect(await screen.findByText('Signed in as Ines')).toBeOnTheScreen();
  });

  it('resends the code after a countdown, which then restarts', async () => {
    await requestCode();
    await screen.findByText('Resend in 30 s');
    await advanceTime(30_000);

    await pressButton('Resend code');

    expect(app.feedServer.network.countCalls('requestCode')).toBe(2);
    expect(await screen.findByText('Resend in 30 s')).toBeOnTheScreen();
  });

  it('has a new member pick a name and accept the guidelines', async () => {
    await completeSignIn('new@example.com');
    await screen.findByText('Community guidelines');

    await typeText('Display name', 'River Kiln');
    await pressButton('Agree and join');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
    await pressControl('tab', 'Account');
    expect(await screen.findByRole('heading', { name: 'River Kiln' })).toBeOnTheScreen();
  });

  it('withholds the Feed from a new member who has not accepted the guidelines', async () => {
    await completeSignIn('new@example.com');
    await screen.findByText('Community guidelines');

    await restartApp(app, '/feed');

    expect(await screen.findByRole('button', { name: 'Finish your profile' })).toBeOnTheScreen();
  });
});

describe('after a 401 with an unsent post', () => {
  let otherMember;

  beforeEach(async () => {
    otherMember = app.feedServer.addMember();
    const mara = await addDeviceAccount(app, 'Mara');
    await storeQueuedPost(app, mara);
    app.feedServer.revokeSessions(mara.account.id);
    await renderApp(app, '/feed');
  });

  it('says that the post is waiting', async () => {
    expect(await screen.findByText(/as mara@example.com to send 1 waiting post/)).toBeOnTheScreen();
  });

  it('sends the post when the same account signs in', async () => {
    await pressButton('Sign in');
    await pressButton('Send code');

    await typeText('Code', app.feedServer.readCode('mara@example.com'));

    expect(await screen.findByTestId('post-card')).toHaveTextContent(/Test mug/);
  });

  it('offers Switch if the user left the sign-in screen during verification', async () => {
    const releaseResponse = app.feedServer.network.holdNextResponse('verifyCode');
    await pressButton('Sign in');
    await completeSignIn('mara@example.com');
    await pressButton('Back');
    await act(async () => releaseResponse());

    await pressButton('Switch account');

    expect(await screen.findByRole('button', { name: 'Switch to Mara' })).toBeOnTheScreen();
  });

  it('asks before another account discards the post', async () => {
    await pressButton('Sign in');
    await completeSignIn();

    await pressButton('Discard and switch');

    expect(await screen.findByText('Signed in as Ines')).toBeOnTheScreen();
    expect(await listServerPosts(otherMember)).toEqual([]);
  });
});

describe('after a 401 with typed text', () => {
  let mara;

  beforeEach(async () => {
    mara = await addDeviceAccount(app, 'Mara');
  });

  async function revokeSessionAndSignIn() {
    app.feedServer.revokeSessions(mara.account.id);
    await setAppState('active');
    await pressButton('Sign in');
    await completeSignIn(mara.account.email);
  }

  it('keeps a caption', async () => {
    const piece = await createTestPiece(app.database);
    await createTestMedia(app, piece.id);
    await renderApp(app, `/pieces/${piece.id}/share`);
    await typeText('Caption', 'Thin rim');

    await revokeSessionAndSignIn();

    expect(await screen.findByLabelText('Caption')).toHaveDisplayValue('Thin rim');
  });

  it('keeps a comment', async () => {
    const post = app.feedServer.addPost(mara);
    await renderApp(app, `/posts/${post.id}`);
    await typeText('Add a comment', 'Lovely rim');

    await revokeSessionAndSignIn();

    expect(await screen.findByLabelText('Add a comment')).toHaveDisplayValue('Lovely rim');
  });
});
