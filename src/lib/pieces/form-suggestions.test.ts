import { createTestDatabase } from '@tests/support/test-database';
import { createTestPiece } from '@tests/support/test-records';

import { COMMON_FORMS, listFormSuggestions } from './form-suggestions';

describe('listFormSuggestions', () => {
  it('returns the common forms for an empty notebook', async () => {
    expect(await listFormSuggestions(await createTestDatabase())).toEqual(COMMON_FORMS);
  });

  it('lists each recent form once, in its latest spelling, before the common forms', async () => {
    const database = await createTestDatabase();
    for (const form of ['BOWL', 'Yunomi', null, 'bowl']) await createTestPiece(database, { form });

    const suggestions = await listFormSuggestions(database);

    expect(suggestions.slice(0, 4)).toEqual(['bowl', 'Yunomi', 'Mug', 'Cup']);
  });
});
