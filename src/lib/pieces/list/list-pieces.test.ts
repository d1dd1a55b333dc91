import { createPieces } from '@/lib/pieces/create-pieces';
import { createTestNotebook } from '@tests/support/test-database';
import { listAllCards, listCardTitles } from '@tests/support/test-pieces';
import {
  createTestLayer,
  createTestPiece,
  createTestStageRecord,
} from '@tests/support/test-records';

import { countPiecesByStage, listPieceIds, PIECES_PER_PAGE } from './list-pieces';
import { EMPTY_CRITERIA, EMPTY_FILTERS, SORT_ORDERS } from './piece-criteria';

let notebook;
let database;

beforeEach(async () => {
  notebook = await createTestNotebook();
  database = notebook.database;
});

async function createDatedPiece(date, fields) {
  const piece = await createTestPiece(database, fields);
  await createTestStageRecord(database, piece.id, piece.stage, { date });
}

describe('listPieceCards sorting', () => {
  it('lists the newest piece first, whatever its number', async () => {
    await createTestPiece(database, { title: 'New', createdAt: '2026-01-01T00:00:00.000Z' });
    await createTestPiece(database, { title: 'Old', createdAt: '2025-01-01T00:00:00.000Z' });

    expect(await listCardTitles(database)).toEqual(['New', 'Old']);
  });

  it('sorts the numbers in titles by value', async () => {
    await createTestPiece(database, { form: 'Mug', pieceNumber: 10 });
    await createTestPiece(database, { form: 'Mug', pieceNumber: 2 });

    expect(await listCardTitles(database, { sortOrder: 'title' })).toEqual(['Mug #2', 'Mug #10']);
  });

  it('sorts titles without regard to case or accents', async () => {
    for (const title of ['Vase', 'Écuelle', 'bowl']) await createTestPiece(database, { title });

    const titles = await listCardTitles(database, { sortOrder: 'title' });

    expect(titles).toEqual(['bowl', 'Écuelle', 'Vase']);
  });

  it('lists the longest wait first, then undated pieces, then pieces not in progress', async () => {
    await createDatedPiece('2020-01-01', { title: 'Finished', stage: 'finished' });
    await createDatedPiece('2020-01-02', { title: 'Abandoned', status: 'abandoned' });
    await createDatedPiece(null, { title: 'Undated' });
    await createDatedPiece('2026-06-01', { title: 'Short' });
    await createDatedPiece('2026-01-01', { title: 'Long', stage: 'glazed' });

    const titles = await listCardTitles(database, { sortOrder: 'waiting' });

    expect(titles).toEqual(['Long', 'Short', 'Undated', 'Finished', 'Abandoned']);
  });

  it.each(SORT_ORDERS)('pages through equal sort keys once each in order %s', async (sortOrder) => {
    const pieceCount = PIECES_PER_PAGE + 3;
    for (let index = 0; index < pieceCount; index++) {
      await createTestPiece(database, { pieceNumber: 1, createdAt: '2026-01-01T00:00:00.000Z' });
    }

    const pieceIds = (await listAllCards(database, { sortOrder })).map((card) => card.id);

    expect(pieceIds).toHaveLength(pieceCount);
    expect(new Set(pieceIds).size).toBe(pieceCount);
  });
});

describe('listPieceCards number search', () => {
  it.each(['12', '#12', '# 12', 'mug 12', '１２'])(
    'lists piece 12 first for %j',
    async (searchQuery) => {
      await createPieces(notebook, { title: '12 oz mug' }, 50);

      const cards = await listAllCards(database, { searchQuery });

      expect(cards[0].pieceNumber).toBe(12);
    },
  );

  it('lists the numbered piece once among the text matches', async () => {
    await createPieces(notebook, { title: '12 oz mug' }, 50);

    expect(await listAllCards(database, { searchQuery: '12' })).toHaveLength(50);
  });

  it('applies the filters to the numbered piece', async () => {
    await createTestPiece(database, { pieceNumber: 12 });

    expect(await listAllCards(database, { searchQuery: '12', stage: ['glazed'] })).toEqual([]);
  });
});

describe('listPieceCards filters', () => {
  beforeEach(async () => {
    await createTestPiece(database, { form: 'Mug', clayBodyText: 'Stoneware', stage: 'glazed' });
    await createTestPiece(database, {
      form: 'Jar',
      clayBodyText: 'stoneware',
      status: 'abandoned',
    });
    const vase = await createTestPiece(database, { form: 'Vase', stage: 'glazed' });
    await createTestLayer(database, vase.id, { materialText: 'Shino' });
    await createTestLayer(database, vase.id, { materialText: 'Oribe' });
  });

  it.each([
    [{ status: ['abandoned'] }, ['Jar #2']],
    [{ form: ['mug', 'jar'] }, ['Jar #2', 'Mug #1']],
    [{ clay: ['stoneware'] }, ['Jar #2', 'Mug #1']],
    [{ clay: ['stoneware'], stage: ['glazed'] }, ['Mug #1']],
    [{ material: ['oribe'] }, ['Vase #3']],
    [{ material: ['oribe', 'shino'] }, ['Vase #3']],
    [{ material: ['oribe'], form: ['mug'] }, []],
  ])('matches %j to %j', async (filters, expected) => {
    expect(await listCardTitles(database, filters)).toEqual(expected);
  });
});

describe('countPiecesByStage', () => {
  it('applies every criterion except the stage filter', async () => {
    await createPieces(notebook, { form: 'Mug' }, 2);
    await createTestPiece(database, { form: 'Mug', stage: 'glazed' });
    await createTestPiece(database, { form: 'Jar', stage: 'glazed' });
    const filters = { ...EMPTY_FILTERS, stage: ['glazed'] };

    const counts = await countPiecesByStage(database, {
      searchQuery: 'mug',
      folderId: null,
      filters,
    });

    expect(counts).toEqual({ all: 3, formed: 2, trimmed: 0, bisque: 0, glazed: 1, finished: 0 });
  });
});

describe('listPieceIds', () => {
  it('omits the pieces of a batch that the criteria exclude', async () => {
    const formedPiece = await createTestPiece(database, { batchId: 'batch' });
    await createTestPiece(database, { batchId: 'batch', stage: 'trimmed' });
    await createTestPiece(database);
    const criteria = { ...EMPTY_CRITERIA, filters: { ...EMPTY_FILTERS, stage: ['formed'] } };

    expect(await listPieceIds(database, criteria, 'batch')).toEqual([formedPiece.id]);
  });
});
