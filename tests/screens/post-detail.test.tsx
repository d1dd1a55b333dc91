import { act, screen } from 'expo-router/testing-library';

import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { advanceTime, renderApp } from '@tests/support/render-app';
import {
  createFeedTestApp,
  pullToRefresh,
  scrollList,
  TEST_PROCESS,
} from '@tests/support/test-community-feed';

async function sendComment(text) {
  await typeText('Add a comment', text);
  await pressButton('Send comment');
}

describe('Post Detail', () => {
  it('shows how the piece was made', async () => {
    const { app, post } = await createFeedTestApp({ postFields: { process: TEST_PROCESS } });

    await renderApp(app, `/posts/${post.id}`);

    expect(await screen.findByText('Speckled buff')).toBeOnTheScreen();
    expect(screen.getByText('Layer 1 (glaze) Dipped · 2 coats · Rim')).toBeOnTheScreen();
    expect(screen.getByText('Cone 6 · Oxidation')).toBeOnTheScreen();
  });

  it('opens a cached post while offline', async () => {
    const { app, network } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await screen.findByText('Serving bowl');
    act(() => network.setOnline(false));

    await pressControl('link', 'Serving bowl');

    expect(await screen.findByText('The comments didn’t load.')).toBeOnTheScreen();
    expect(screen.getByText('Serving bowl')).toBeOnTheScreen();
  });

  it('updates the post on a pull to refresh without the socket', async () => {
    const { app, server, author, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await screen.findByText(/No comments yet/);
    await advanceTime(100);
    server.store.sockets.clear();
    await author.api.likePost(post.id);

    await pullToRefresh('comment-list');

    expect(await screen.findByRole('button', { name: 'Like, 1 like' })).toBeOnTheScreen();
  });

  it('explains that a post is unavailable once it is deleted', async () => {
    const { app, author, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await screen.findByText('Serving bowl');

    await author.api.deletePost(post.id);

    expect(await screen.findByText('This post isn’t available')).toBeOnTheScreen();
  });
});

describe('comments', () => {
  it('lists a sent comment and clears the input', async () => {
    const { app, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await typeText('Add a comment', '  Lovely rim\n');

    await pressButton('Send comment');

    expect(await screen.findByRole('button', { name: '1 comment' })).toBeOnTheScreen();
    expect(screen.getByText('Lovely rim')).toBeOnTheScreen();
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('');
  });

  it('keeps a sent comment at the end of a thread that has unloaded pages', async () => {
    const { app, author, post } = await createFeedTestApp();
    await Promise.all(
      Array.from({ length: 120 }, () => author.api.createComment(post.id, 'Hello')),
    );
    await renderApp(app, `/posts/${post.id}`);
    await typeText('Add a comment', 'Lovely rim');

    await pressButton('Send comment');
    await scrollList('comment-list', 4200);

    expect(screen.getByText('Lovely rim')).toBeOnTheScreen();
  });

  it('keeps the text of a comment that failed', async () => {
    const { app, network, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await typeText('Add a comment', 'Lovely rim');
    network.failNext('createComment');

    await pressButton('Send comment');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Not sent/);
    expect(screen.getByLabelText('Add a comment')).toHaveDisplayValue('Lovely rim');
  });

  it('posts a comment once when it is sent again after a lost response', async () => {
    const { app, network, author, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    network.loseNextResponse('createComment');
    await sendComment('Lovely rim');

    await pressButton('Send comment');

    expect(await author.api.getPost(post.id)).toMatchObject({ commentCount: 1 });
  });

  it('posts the same text twice when both requests succeed', async () => {
    const { app, author, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await sendComment('Thank you!');

    await sendComment('Thank you!');

    expect(await author.api.getPost(post.id)).toMatchObject({ commentCount: 2 });
  });

  it('removes a sent comment that is deleted on another device', async () => {
    const { app, viewer, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await sendComment('Lovely rim');
    await screen.findByRole('button', { name: '1 comment' });
    const { items } = await viewer.api.listComments(post.id);

    await viewer.api.deleteComment(items[0].id);

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
  });

  it('keeps text that is typed while a comment is being sent', async () => {
    const { app, network, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    const releaseResponse = network.holdNextResponse('createComment');
    await sendComment('Lovely rim.');
    await typeText('Add a comment', 'Lovely rim. Which cone');

    await act(async () => releaseResponse());

    expect(await screen.findByDisplayValue('Which cone')).toBeOnTheScreen();
  });

  it('does not send a comment of more than 1,000 characters', async () => {
    const { app, network, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await typeText('Add a comment', 'a'.repeat(1001));

    await pressButton('Send comment');

    expect(await screen.findByRole('alert')).toHaveTextContent(/up to 1,000 characters/);
    expect(network.countCalls('createComment')).toBe(0);
  });

  it('asks before Back discards an unsent comment', async () => {
    const { app } = await createFeedTestApp();
    await renderApp(app, '/feed');
    await pressButton('0 comments');
    await typeText('Add a comment', 'Lovely rim');

    await pressButton('Back');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('shows another member’s comment as it arrives', async () => {
    const { app, author, post } = await createFeedTestApp();
    await renderApp(app, `/posts/${post.id}`);
    await screen.findByText(/No comments yet/);

    await author.api.createComment(post.id, 'Ask me anything');

    expect(await screen.findByText('Ask me anything')).toBeOnTheScreen();
  });

  it('deletes the member’s own comment', async () => {
    const { app, viewer, post } = await createFeedTestApp();
    await viewer.api.createComment(post.id, 'Lovely rim');
    await renderApp(app, `/posts/${post.id}`);
    await pressButton('Options for Mara’s comment');

    await pressButton('Delete comment');
    await pressButton('Delete comment');

    expect(await screen.findByText(/No comments yet/)).toBeOnTheScreen();
  });

  it('reports another member’s comment', async () => {
    const { app, server, author, post } = await createFeedTestApp();
    const comment = await author.api.createComment(post.id, 'Buy my watches');
    await renderApp(app, `/posts/${post.id}`);
    await pressButton('Options for Theo’s comment');

    await pressButton('Report comment');
    await pressButton('Spam or advertising');

    const { items } = await server.addMember({ isModerator: true }).api.listReportedItems();
    expect(items).toMatchObject([{ comment: { id: comment.id } }]);
  });
});
