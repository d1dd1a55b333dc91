import { createTestDatabase } from '@tests/support/test-database';
import { BLANK_INSPIRATION, createTestInspiration } from '@tests/support/test-library';

import { saveInspiration } from './inspirations';
import { countInspirationsByTag, listInspirations } from './list-inspirations';

let database;
let bowlIdea;

beforeEach(async () => {
  database = await createTestDatabase();
  await createTestInspiration(database, { text: 'Pulled handle', tags: ['Form', 'mugs'] });
  bowlIdea = await createTestInspiration(database, { text: 'Faceted bowl', tags: ['form'] });
});

describe('listInspirations', () => {
  it.each([
    ['', 'form', ['Faceted bowl', 'Pulled handle']],
    ['', 'mugs', ['Pulled handle']],
    ['FACET', 'form', ['Faceted bowl']],
    ['#mugs', null, ['Pulled handle']],
  ])('filters by the search %j and the tag %j', async (search, tagKey, expectedTexts) => {
    const page = await listInspirations(database, { search, tagKey });

    expect(page.items.map(({ text }) => text).sort()).toEqual(expectedTexts);
  });
});

describe('countInspirationsByTag', () => {
  it('counts the spellings of a tag together', async () => {
    expect(await countInspirationsByTag(database)).toMatchObject([
      { tagKey: 'form', count: 2 },
      { tagKey: 'mugs', count: 1 },
    ]);
  });

  it('follows an edit of the tags', async () => {
    await saveInspiration(database, bowlIdea.id, { ...BLANK_INSPIRATION, tags: ['mugs'] });

    expect(await countInspirationsByTag(database)).toMatchObject([
      { tagKey: 'mugs', count: 2 },
      { tagKey: 'form', count: 1 },
    ]);
  });
});
