import { getPieceDetail } from '@/lib/pieces/detail/piece-detail';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestRecipe } from '@tests/support/test-library';
import {
  createTestLayer,
  createTestPiece,
  createTestReflection,
  createTestStageRecord,
} from '@tests/support/test-records';

import { buildPostContent, togglePhotoId } from './post-content';

let database;

async function buildContent(piece) {
  return buildPostContent(await getPieceDetail(database, piece.id), {
    caption: '',
    includesProcess: true,
  });
}

beforeEach(async () => {
  database = await createTestDatabase();
});

describe('buildPostContent', () => {
  it('contains no notes, reflections or recipe ingredients', async () => {
    const piece = await createTestPiece(database, {
      title: 'Test mug',
      stage: 'glazed',
      clayBodyText: 'Speckled buff',
    });
    const recipe = await createTestRecipe(database, {
      name: 'Floating Blue',
      notes: 'Private',
      lines: [{ ingredient: 'Private', amount: 100, unit: 'pct', isAdditive: false }],
    });
    const layerFields = { type: 'glaze', method: 'dipped', coats: 2, location: 'Rim' };
    await createTestLayer(database, piece.id, {
      ...layerFields,
      recipeId: recipe.id,
      notes: 'Private',
    });
    await createTestStageRecord(database, piece.id, 'glazed', {
      cone: '6',
      atmosphere: 'oxidation',
      notes: 'Private',
    });
    await createTestReflection(database, piece.id, { worked: 'Private' });

    expect(await buildContent(piece)).toEqual({
      pieceTitle: 'Test mug',
      stage: 'glazed',
      caption: '',
      process: {
        clayBody: 'Speckled buff',
        cone: '6',
        atmosphere: 'oxidation',
        layers: [{ ...layerFields, material: 'Floating Blue' }],
      },
    });
  });

  it('has no process when only private fields are recorded', async () => {
    const piece = await createTestPiece(database);
    await createTestLayer(database, piece.id, { notes: 'Private' });

    expect(await buildContent(piece)).toMatchObject({ process: null });
  });

  it('omits the placeholder name of an unnamed recipe', async () => {
    const piece = await createTestPiece(database);
    const recipe = await createTestRecipe(database, { name: null, notes: 'Private' });
    await createTestLayer(database, piece.id, { recipeId: recipe.id, type: 'glaze' });

    expect(await buildContent(piece)).toMatchObject({
      process: { layers: [{ material: null, type: 'glaze' }] },
    });
  });

  it.each([
    [{ form: 'Mug' }, 'Mug'],
    [{}, ''],
  ])('titles an untitled piece with %j as %j', async (fields, pieceTitle) => {
    expect(await buildContent(await createTestPiece(database, fields))).toMatchObject({
      pieceTitle,
    });
  });

  it('truncates a title to 300 code points', async () => {
    const piece = await createTestPiece(database, { title: '𠮷'.repeat(301) });

    expect(await buildContent(piece)).toMatchObject({ pieceTitle: '𠮷'.repeat(300) });
  });
});

describe('togglePhotoId', () => {
  const nineIds = [...'abcdefghi'];

  it.each([
    ['appends a tenth photo', nineIds, 'j', [...nineIds, 'j']],
    ['refuses an eleventh photo', [...nineIds, 'j'], 'k', null],
    ['removes a photo from a full post', [...nineIds, 'j'], 'j', nineIds],
  ])('%s', (_behavior, photoIds, photoId, expectedIds) => {
    expect(togglePhotoId(photoIds, photoId)).toEqual(expectedIds);
  });
});
