import { pieceIndex } from '@/lib/database/schema';
import { createTestNotebook } from '@tests/support/test-database';
import { createTestPiece, createTestReflection } from '@tests/support/test-records';

import {
  deleteReflection,
  getReflection,
  readReflections,
  saveReflection,
} from './reflection-repository';

let notebook, database, piece;
const getSearchText = async () =>
  (await database.runQuery((executor) => executor.select().from(pieceIndex)))[0].searchText;

beforeEach(async () => {
  notebook = await createTestNotebook();
  database = notebook.database;
  piece = await createTestPiece(database);
});

describe('readReflections', () => {
  it('sorts by date, newest first', async () => {
    for (const date of ['2026-02-01', '2026-03-01', '2026-01-01']) {
      await createTestReflection(database, piece.id, { date });
    }

    const reflections = await database.runQuery((executor) => readReflections(executor, piece.id));

    expect(reflections.map(({ date }) => date)).toEqual(['2026-03-01', '2026-02-01', '2026-01-01']);
  });
});

describe('saveReflection', () => {
  it('adds the text to the search index', async () => {
    await saveReflection(notebook, { pieceId: piece.id, date: '2026-01-01', worked: 'Even walls' });

    expect(await getSearchText()).toContain('even walls');
  });

  it('updates an existing reflection and keeps its createdAt', async () => {
    const createdAt = '2026-01-01T00:00:00.000Z';
    const { id, date } = await createTestReflection(database, piece.id, {
      worked: 'Rim',
      createdAt,
    });

    await saveReflection(notebook, { id, pieceId: piece.id, date, worked: null, improve: 'Foot' });

    expect(await getReflection(database, id)).toMatchObject({
      worked: null,
      improve: 'Foot',
      createdAt,
    });
  });
});

describe('deleteReflection', () => {
  it('removes the text from the search index', async () => {
    const reflection = await createTestReflection(database, piece.id, { worked: 'Even walls' });

    await deleteReflection(database, reflection);

    expect(await getSearchText()).not.toContain('even walls');
  });
});
