import { EMPTY_STAGE_FIELDS } from '@/lib/pieces/stage-records/stage-fields';
import { createTestDatabase } from '@tests/support/test-database';
import { createTestBatch } from '@tests/support/test-piece-detail';
import { createTestPiece } from '@tests/support/test-records';

import { getPieceDetail } from './piece-detail';

describe('getPieceDetail', () => {
  let database;
  beforeEach(async () => {
    database = await createTestDatabase();
  });

  it('returns null for a piece that does not exist', async () => {
    expect(await getPieceDetail(database, 'missing')).toBeNull();
  });

  it('returns empty values for a piece with nothing recorded', async () => {
    const piece = await createTestPiece(database);

    expect(await getPieceDetail(database, piece.id)).toEqual({
      piece,
      clayName: null,
      cover: null,
      batch: null,
      stages: EMPTY_STAGE_FIELDS,
      layers: [],
      reflections: [],
    });
  });

  it('returns the position of the piece in its batch', async () => {
    const [, piece] = await createTestBatch(database, [{}, {}, {}]);

    expect((await getPieceDetail(database, piece.id)).batch).toEqual({
      position: 2,
      pieceCount: 3,
    });
  });

  it('returns no batch for the last remaining piece of one', async () => {
    const [piece] = await createTestBatch(database, [{}]);

    expect((await getPieceDetail(database, piece.id)).batch).toBeNull();
  });
});
