import { expect } from '@playwright/test';

import { MODERATOR_EMAIL } from '@dev/server/test-server';

import { clickButton, clickControl, fillInput, loadSampleNotebook } from './support/app';
import {
  createApiMember,
  locatePostCards,
  MARA_EMAIL,
  publishPost,
  signInToFeed,
  submitSignIn,
  THEO_EMAIL,
  waitForLiveConnection,
} from './support/community';
import { test } from './support/fixtures';

/** Requires the sample notebook. */
async function shareSamplePiece(page, caption) {
  await clickControl(page, 'tab', 'Notebook');
  await clickButton(page, /^Tall bottle, /);
  await clickButton(page, 'More actions');
  await clickButton(page, 'Share to Feed');
  await fillInput(page, 'Caption', caption);
  await clickButton(page, 'Post');
}

test('acceptance 8: a post shared offline is queued, then appears once', async ({
  apiServer,
  launchDevice,
}) => {
  const otherMember = await createApiMember(apiServer);
  const page = await launchDevice();
  await loadSampleNotebook(page);
  await signInToFeed(page, apiServer, MARA_EMAIL);
  await page.context().setOffline(true);

  await shareSamplePiece(page, 'Thrown in a basement studio');
  await expect(page.getByText('Queued. It will post when you’re back online.')).toBeVisible();
  await page.context().setOffline(false);

  await expect(locatePostCards(page, 'Thrown in a basement studio')).toBeInViewport({ ratio: 0.9 });
  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();
  expect((await otherMember.listPosts({ search: 'basement' })).items).toHaveLength(1);
});

test('a post whose response is lost appears once after a restart', async ({
  apiServer,
  launchDevice,
}) => {
  const otherMember = await createApiMember(apiServer);
  const countPosts = async () => (await otherMember.listPosts({ search: 'tunnel' })).items.length;
  const page = await launchDevice();
  await loadSampleNotebook(page);
  await signInToFeed(page, apiServer, THEO_EMAIL);
  // The request reaches the server, and its response never reaches the page.
  await page.route(`${apiServer.url}/posts`, (route) => route.fetch(), { times: 1 });
  await shareSamplePiece(page, 'Sent from a tunnel');
  await expect.poll(countPosts).toBe(1);

  await page.reload();

  await expect(locatePostCards(page, 'Sent from a tunnel')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Discard' })).toBeHidden();
  expect(await countPosts()).toBe(1);
});

test('acceptance 9: a like that the server fails is rolled back', async ({
  apiServer,
  launchDevice,
}) => {
  await publishPost(await createApiMember(apiServer), 'Ash-glazed jug');
  const page = await launchDevice();
  await signInToFeed(page, apiServer, MARA_EMAIL);
  const card = locatePostCards(page, 'Ash-glazed jug');
  const likeRequests = [];
  await page.route(`${apiServer.url}/posts/*/like`, (route) => void likeRequests.push(route));

  await clickButton(card, 'Like, 0 likes');
  await expect(card.getByRole('button', { name: 'Unlike, 1 like' })).toBeVisible();
  await expect.poll(() => likeRequests.length).toBe(1);
  await likeRequests[0].fulfill({
    status: 500,
    json: { code: 'internal_error', message: 'simulated failure', fields: {} },
  });

  await expect(card.getByRole('button', { name: 'Like, 0 likes' })).toBeVisible();
  await expect(page.getByRole('alert')).toContainText('having trouble');
});

test('acceptance 11: a saved post belongs to the account that saved it', async ({
  apiServer,
  launchDevice,
}) => {
  await publishPost(await createApiMember(apiServer), 'Faceted cup');
  const page = await launchDevice();
  await signInToFeed(page, apiServer, THEO_EMAIL);
  await clickControl(page, 'tab', 'Account');
  await clickButton(page, 'Add another account');
  await submitSignIn(page, apiServer, MARA_EMAIL);
  await clickControl(page, 'tab', 'Feed');
  await clickButton(locatePostCards(page, 'Faceted cup'), 'Save post');
  await clickButton(page, 'Saved posts');
  await expect(page.getByRole('heading', { name: 'Saved', exact: true })).toBeVisible();
  await expect(locatePostCards(page, 'Faceted cup')).toBeVisible();
  await clickButton(page, 'Back');

  await clickControl(page, 'tab', 'Account');
  await clickButton(page, 'Switch to Theo Okafor');
  await expect(page.getByRole('button', { name: 'Switch to Mara Lindqvist' })).toBeVisible();
  await clickControl(page, 'tab', 'Feed');
  await clickButton(page, 'Saved posts');

  await expect(page.getByText('No saved posts yet')).toBeVisible();
});

test('acceptance 12: a post that a moderator hides leaves another member’s Feed', async ({
  apiServer,
  launchDevice,
}) => {
  await publishPost(await createApiMember(apiServer), 'Cheap watches');
  const memberPage = await launchDevice();
  await signInToFeed(memberPage, apiServer, MARA_EMAIL);
  await clickButton(locatePostCards(memberPage, 'Cheap watches'), 'Post options');
  await clickButton(memberPage, 'Report post');
  await clickButton(memberPage, 'Spam or advertising');
  const moderatorPage = await launchDevice();
  await signInToFeed(moderatorPage, apiServer, MODERATOR_EMAIL);
  await expect(locatePostCards(memberPage, 'Cheap watches')).toBeVisible();

  await clickControl(moderatorPage, 'tab', 'Account');
  await clickButton(moderatorPage, /^Moderation/);
  await clickButton(
    moderatorPage.getByTestId('reported-item').filter({ hasText: 'Cheap watches' }),
    'Hide',
  );
  await clickButton(moderatorPage, 'Hide post');

  await expect(locatePostCards(memberPage, 'Cheap watches')).toHaveCount(0);
});

test('a second client receives a like, a comment and a new post live', async ({
  apiServer,
  launchDevice,
}) => {
  const otherMember = await createApiMember(apiServer);
  const post = await publishPost(otherMember, 'Lidded jar');
  const page = await launchDevice();
  const liveConnection = waitForLiveConnection(page);
  await signInToFeed(page, apiServer, MARA_EMAIL);
  await liveConnection;

  await otherMember.likePost(post.id);
  await otherMember.createComment(post.id, 'The lid fits!');
  await publishPost(otherMember, 'Butter dish');

  const card = locatePostCards(page, 'Lidded jar');
  await expect(card.getByRole('button', { name: 'Like, 1 like' })).toBeVisible();
  await expect(card.getByRole('button', { name: '1 comment' })).toBeVisible();
  await clickButton(page, 'New posts');
  await expect(locatePostCards(page, 'Butter dish')).toBeInViewport({ ratio: 0.9 });
});

test('a restart shows the posts that are newer than the cached page', async ({
  apiServer,
  launchDevice,
}) => {
  const otherMember = await createApiMember(apiServer);
  await publishPost(otherMember, 'Oil cruet');
  const page = await launchDevice();
  await signInToFeed(page, apiServer, MARA_EMAIL);
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Oil cruet'));
  await publishPost(otherMember, 'Garlic keeper');

  await page.reload();

  await expect(locatePostCards(page, 'Garlic keeper')).toBeInViewport({ ratio: 0.9 });
});
