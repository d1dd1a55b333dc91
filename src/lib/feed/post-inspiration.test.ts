import { randomUUID } from 'node:crypto';

import { getInspiration } from '@/lib/inspirations/inspirations';
import { createTestDatabase } from '@tests/support/test-database';

import { addPostToIdeas } from './post-inspiration';

const POST = {
  id: 'post-1',
  author: { displayName: 'Theo' },
  pieceTitle: 'Morning mug',
  caption: 'It moved less than my test tile.',
  process: {
    clayBody: 'Speckled buff',
    cone: '6',
    atmosphere: 'oxidation',
    layers: [
      { material: 'Tenmoku', type: 'glaze', method: 'dipped', coats: 1, location: 'All over' },
      { material: null, type: 'wax', method: null, coats: null, location: null },
    ],
  },
};

async function createNotebook() {
  return { database: await createTestDatabase(), generateId: randomUUID };
}

describe('addPostToIdeas', () => {
  it('stores the process details and a link to the post', async () => {
    const notebook = await createNotebook();

    const { inspirationId } = await addPostToIdeas(notebook, POST);

    expect(await getInspiration(notebook.database, inspirationId)).toMatchObject({
      savedPostId: 'post-1',
      text: [
        'Morning mug by Theo',
        '',
        'It moved less than my test tile.',
        '',
        'Clay body: Speckled buff',
        'Layer 1 (glaze): Tenmoku · Dipped · 1 coat · All over',
        'Layer 2: Wax',
        'Firing: Cone 6 · Oxidation',
      ].join('\n'),
    });
  });

  it('stores only a heading for a post with no text', async () => {
    const notebook = await createNotebook();
    const post = { ...POST, pieceTitle: '', caption: '', process: null };

    const { inspirationId } = await addPostToIdeas(notebook, post);

    expect(await getInspiration(notebook.database, inspirationId)).toMatchObject({
      text: 'Untitled piece by Theo',
    });
  });

  it('returns the existing inspiration for a post that was already added', async () => {
    const notebook = await createNotebook();
    const { inspirationId } = await addPostToIdeas(notebook, POST);

    expect(await addPostToIdeas(notebook, POST)).toEqual({ inspirationId, isNew: false });
  });
});
