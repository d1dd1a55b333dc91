import { screen, waitFor, within } from 'expo-router/testing-library';

import { getInspiration } from '@/lib/inspirations/inspirations';
import { fillField, pressButton, pressControl } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { createTestInspiration } from '@tests/support/test-library';

describe('Inspiration', () => {
  let app;

  beforeEach(async () => {
    app = await createTestApp();
  });

  async function openInspirationList() {
    await renderApp(app, '/library');
    await pressControl('radio', 'Inspiration');
  }

  it('captures text, a photo and tags, two taps from the tab', async () => {
    await openInspirationList();
    await pressButton('Add an idea');

    await fillField('Idea', 'Wax the foot');
    await fillField('Tags', 'feet');
    await pressControl('checkbox', 'technique');
    await pressButton('Photos');
    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await pressButton('Save');

    const card = within(await screen.findByRole('button', { name: /Wax the foot/ }));
    expect(card.getByText('feet · technique')).toBeOnTheScreen();
    expect(card.getByTestId(/^thumbnail-/)).toBeOnTheScreen();
  });

  it('filters by tag', async () => {
    await createTestInspiration(app.database, { text: 'Pulled handle', tags: ['mugs'] });
    await createTestInspiration(app.database, { text: 'Faceted bowl' });
    await openInspirationList();

    await pressControl('radio', 'mugs 1');

    await waitFor(() => expect(screen.queryByText('Faceted bowl')).toBeNull());
    expect(screen.getByText('Pulled handle')).toBeOnTheScreen();
  });

  it('keeps the source post through an edit', async () => {
    const { id } = await createTestInspiration(app.database, { savedPostId: 'post-1' });
    await renderApp(app, `/inspirations/${id}`);

    await pressButton('Edit');
    await fillField('Idea', 'Try it thinner');
    await pressButton('Save');

    expect(await getInspiration(app.database, id)).toMatchObject({
      text: 'Try it thinner',
      savedPostId: 'post-1',
    });
  });

  it('opens the source post', async () => {
    const { id } = await createTestInspiration(app.database, { savedPostId: 'post-1' });
    await renderApp(app, `/inspirations/${id}`);

    await pressButton(/View the original post/);

    expect(screen).toHavePathname('/posts/post-1');
  });

  it('deletes an idea after a confirmation', async () => {
    await createTestInspiration(app.database, { text: 'Faceted bowl' });
    await openInspirationList();
    await pressButton(/Faceted bowl/);

    await pressButton('More actions');
    await pressButton('Delete idea');
    await pressButton('Delete');

    expect(await screen.findByText('No ideas yet')).toBeOnTheScreen();
  });
});
