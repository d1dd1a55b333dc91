import { setPieceCover } from '@/lib/pieces/piece-cover';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestMedia } from '@tests/support/test-media';
import { createTestPiece } from '@tests/support/test-records';

import { getShareablePiece } from './shareable-piece';

let database, piece;

beforeEach(async () => {
  database = await createTestDatabase();
  piece = await createTestPiece(database);
});

describe('getShareablePiece', () => {
  it('lists the cover first, then the newest photo', async () => {
    const cover = await createTestMedia({ database }, piece.id);
    const olderPhoto = await createTestMedia({ database }, piece.id);
    const newerPhoto = await createTestMedia({ database }, piece.id);
    await setPieceCover(database, piece.id, cover.id);

    const { photos } = await getShareablePiece(database, piece.id);

    expect(photos).toEqual([cover, newerPhoto, olderPhoto]);
  });

  it('omits videos', async () => {
    await createTestMedia({ database }, piece.id, { kind: 'video' });

    expect(await getShareablePiece(database, piece.id)).toMatchObject({ photos: [] });
  });
});
