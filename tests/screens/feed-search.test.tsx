import { screen } from 'expo-router/testing-library';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { renderApp } from '@tests/support/render-app';
import { createFeedTestApp, TEST_PROCESS } from '@tests/support/test-community-feed';

async function renderTwoPosts(initialUrl) {
  const { app, server, viewer } = await createFeedTestApp({
    postFields: { process: TEST_PROCESS },
  });
  server.addPost(viewer, { pieceTitle: 'Moon jar', stage: 'bisque' });
  await renderApp(app, initialUrl);
}

it('finds posts by typed text', async () => {
  await renderTwoPosts('/posts/search');

  await typeText('Search glazes, clays, cones', ' MOON ');

  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Moon jar/);
});

it('says so when no post matches', async () => {
  await renderTwoPosts('/posts/search');

  await typeText('Search glazes, clays, cones', 'raku');

  expect(await screen.findByText('No posts match')).toBeOnTheScreen();
});

it.each([
  ['Finished', /Serving bowl/],
  ['In progress', /Moon jar/],
])('filters by "%s"', async (filterName, expectedTitle) => {
  await renderTwoPosts('/posts/search');

  await pressControl('radio', filterName);

  expect(await screen.findByTestId('post-card')).toHaveTextContent(expectedTitle);
});

it('suggests the materials in the Feed as searches', async () => {
  await renderTwoPosts('/feed');
  await screen.findByText('Moon jar');
  await pressButton('Search posts');

  await pressButton('Floating Blue');

  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Serving bowl/);
});

it.each(['Floating Blue', 'Speckled buff', 'Cone 6'])('searches for the tag "%s"', async (tag) => {
  await renderTwoPosts('/feed');

  await pressButton(tag);

  expect(await screen.findByDisplayValue(tag)).toBeOnTheScreen();
  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Serving bowl/);
});

it('searches for a tag that contains URL syntax', async () => {
  const clayBody = 'B-Mix & 10% grog #2/3?';
  const { app } = await createFeedTestApp({
    postFields: { process: { ...TEST_PROCESS, clayBody } },
  });
  await renderApp(app, '/feed');

  await pressButton(clayBody);

  expect(await screen.findByDisplayValue(clayBody)).toBeOnTheScreen();
});

it('lists the posts of a pressed author', async () => {
  await renderTwoPosts('/feed');

  await pressControl('link', 'Theo');

  expect(await screen.findByRole('heading', { name: 'Theo' })).toBeOnTheScreen();
  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Serving bowl/);
});
