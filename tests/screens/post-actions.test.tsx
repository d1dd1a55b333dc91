import { act, screen } from 'expo-router/testing-library';

import { pressButton, pressControl } from '@tests/support/interactions';
import { renderApp } from '@tests/support/render-app';
import { addDeviceAccount } from '@tests/support/test-accounts';
import { createFeedTestApp, TEST_PROCESS } from '@tests/support/test-community-feed';

describe('saving', () => {
  it('adds the post to Saved', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');

    await pressButton('Save post');
    await pressButton('Saved posts');

    expect(screen).toHavePathname('/posts/saved');
    expect(await screen.findByText('Serving bowl')).toBeOnTheScreen();
  });

  it('rolls back with an error when the server fails', async () => {
    const { app, network } = await createFeedTestApp();
    await renderApp(app, '/feed');
    network.failNext('savePost');

    await pressButton('Save post');

    expect(await screen.findByRole('alert')).toHaveTextContent(/having trouble/);
    expect(await screen.findByRole('button', { name: 'Save post' })).toBeOnTheScreen();
  });

  it('restores a post that was removed from Saved on Undo', async () => {
    const { app, viewer, post } = await createFeedTestApp();
    await viewer.api.savePost(post.id);
    await renderApp(app, '/posts/saved');
    await pressButton('Remove from Saved');
    await screen.findByText('No saved posts yet');

    await pressButton('Undo');

    expect(await screen.findByText('Serving bowl')).toBeOnTheScreen();
  });

  it('shows saved posts in Inspiration', async () => {
    const { app, viewer, post } = await createFeedTestApp();
    await viewer.api.savePost(post.id);
    await renderApp(app, '/library');

    await pressControl('radio', 'Inspiration');

    expect(await screen.findByRole('link', { name: 'Serving bowl' })).toBeOnTheScreen();
  });
});

describe('the post menu', () => {
  it('adds the post to the notebook’s ideas', async () => {
    const { app } = await createFeedTestApp({ postFields: { process: TEST_PROCESS } });
    await renderApp(app, '/feed');
    await pressButton('Post options');

    await pressButton('Add to my ideas');
    await pressButton('View');

    expect(await screen.findByText(/Clay body: Speckled buff/)).toBeOnTheScreen();
  });

  it('reports the post with the chosen reason', async () => {
    const { app, server, post } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await pressButton('Post options');

    await pressButton('Report post');
    await pressButton('Unsafe advice');

    const { items } = await server.addMember({ isModerator: true }).api.listReportedItems();
    expect(items).toMatchObject([
      { post: { id: post.id }, reasons: [{ reason: 'Unsafe advice' }] },
    ]);
  });

  it('removes the posts of a blocked author', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await pressButton('Post options');

    await pressButton('Block Theo');

    expect(await screen.findByText('No posts yet')).toBeOnTheScreen();
  });

  it('unblocks the author on Undo', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await pressButton('Post options');
    await pressButton('Block Theo');
    await screen.findByText('No posts yet');

    await pressButton('Undo');

    expect(await screen.findByText('Serving bowl')).toBeOnTheScreen();
  });

  it('offers no Undo for a block that is confirmed after an account switch', async () => {
    const { app, network } = await createFeedTestApp();
    await addDeviceAccount(app, 'Ines');
    const releaseResponse = network.holdNextResponse('blockAccount');
    await renderApp(app, '/feed');
    await pressButton('Post options');
    await pressButton('Block Theo');
    await pressControl('tab', 'Account');
    await pressButton('Switch to Mara');
    await screen.findByText('Signed in as Mara');

    await act(async () => releaseResponse());

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  it('does not offer to delete another member’s post', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');

    await pressButton('Post options');

    expect(screen.queryByRole('button', { name: 'Delete post' })).toBeNull();
  });

  it('returns to the Feed after the author deletes a post in Post Detail', async () => {
    const { app, server, viewer } = await createFeedTestApp();
    server.addPost(viewer, { pieceTitle: 'Moon jar' });
    await renderApp(app, '/feed');
    await pressControl('link', 'Moon jar');
    await pressButton('Post options');

    await pressButton('Delete post');
    await pressButton('Delete post');

    expect(screen).toHavePathname('/feed');
    expect(await screen.findByTestId('post-card')).toHaveTextContent(/Serving bowl/);
  });
});
