import { getMediaPath } from '@/lib/media/media-paths';
import {
  buildBisqueRecord,
  buildFullRecords,
  buildLayer,
  buildMedia,
  buildPiece,
  buildRecipe,
  LATER,
} from '@tests/support/backup-records';
import {
  createBackupNotebook,
  exportRecords,
  listTemporaryFiles,
  previewArchive,
  snapshotNotebook,
} from '@tests/support/test-backup';

import { discardImport, hasLocalOnlyData } from './prepare-import';
import { describeMerge, describeReplace } from '../text/describe-import';

async function previewRecords(localRecords, incomingRecords) {
  return previewArchive(
    await createBackupNotebook(localRecords),
    await exportRecords(incomingRecords),
  );
}

describe('prepareImport', () => {
  it('leaves the notebook unchanged', async () => {
    const notebook = await createBackupNotebook({ pieces: [buildPiece({ id: 'local' })] });
    const expectedSnapshot = await snapshotNotebook(notebook);

    await previewArchive(notebook, await exportRecords(buildFullRecords()));

    expect(await snapshotNotebook(notebook)).toEqual(expectedSnapshot);
  });

  describe('with changes on both sides', () => {
    let preview;

    beforeAll(async () => {
      const localPieces = [
        buildPiece({ id: 'local-only', title: 'Vase', pieceNumber: 7 }),
        buildPiece({ id: 'newer-local', title: 'Renamed', updatedAt: LATER }),
        buildPiece({ id: 'newer-incoming', title: 'Jar', stage: 'glazed' }),
      ];
      const incomingPieces = [
        buildPiece({ id: 'incoming-only-1' }),
        buildPiece({ id: 'incoming-only-2' }),
        buildPiece({ id: 'newer-local' }),
        buildPiece({ id: 'newer-incoming', stage: 'trimmed', updatedAt: LATER }),
      ];
      preview = await previewRecords({ pieces: localPieces }, { pieces: incomingPieces });
    });

    it('states what Merge would do', () => {
      expect(describeMerge(preview)).toEqual({
        lines: [
          'Adds 2 pieces',
          'Updates 1 piece',
          'Keeps your newer changes to 1 piece',
          'Removes nothing',
        ],
        warningLines: ['Moves 1 piece back a stage'],
      });
    });

    it('states what Replace would do', () => {
      expect(describeReplace(preview)).toEqual({
        lines: ['Makes this phone match the backup', 'Adds 2 pieces', 'Updates 2 pieces'],
        warningLines: [
          'Moves 1 piece back a stage',
          'Undoes your newer changes to 1 piece',
          'Removes 1 piece',
        ],
      });
    });

    it('names the pieces that Replace would remove', () => {
      expect(preview.effects.replace.removedPieceTitles).toEqual(['Vase #7']);
    });

    it.each(['merge', 'replace'])('names the pieces that %s would move back a stage', (mode) => {
      expect(preview.effects[mode].stageRegressions).toEqual([
        { title: 'Jar #1', fromStage: 'glazed', toStage: 'trimmed' },
      ]);
    });
  });

  it('counts a piece as updated when only its stage record changes', async () => {
    const pieces = [buildPiece()];

    const preview = await previewRecords({ pieces }, { pieces, bisqueData: [buildBisqueRecord()] });

    expect(preview.effects.merge.updated.piece).toBe(1);
  });

  it('counts the lost local files that the backup restores', async () => {
    const notebook = await createBackupNotebook(buildFullRecords());
    await notebook.fileStore.deleteFile(getMediaPath('photo-1.jpg'));

    const preview = await previewArchive(notebook, await exportRecords(buildFullRecords()));

    expect(preview.restoredFileCount).toBe(1);
  });

  it('refuses another file under the id of a local photo', async () => {
    const pieces = [buildPiece()];

    const result = previewRecords(
      { pieces, media: [buildMedia({ sizeBytes: 300 })] },
      { pieces, media: [buildMedia({ sizeBytes: 301 })] },
    );

    await expect(result).rejects.toMatchObject({ code: 'media_conflict', ownerName: 'Mug #1' });
  });
});

describe('hasLocalOnlyData', () => {
  const incoming = { pieces: [buildPiece()], recipes: [buildRecipe()] };

  it.each([
    ['a photo', { media: [buildMedia()] }],
    ['a layer', { decorationLayers: [buildLayer()] }],
    ['a stage record', { bisqueData: [buildBisqueRecord({ notes: 'Top shelf' })] }],
    ['a newer recipe', { recipes: [buildRecipe({ notes: 'Runs', updatedAt: LATER })] }],
  ])('is true if only the phone has %s', async (_description, localRows) => {
    expect(hasLocalOnlyData(await previewRecords({ ...incoming, ...localRows }, incoming))).toBe(
      true,
    );
  });

  it.each([
    ['is empty', {}],
    ['equals the backup', incoming],
  ])('is false if the notebook %s', async (_description, local) => {
    expect(hasLocalOnlyData(await previewRecords(local, incoming))).toBe(false);
  });
});

describe('discardImport', () => {
  it('deletes the extracted files', async () => {
    const notebook = await createBackupNotebook();
    await previewArchive(notebook, await exportRecords(buildFullRecords()));

    await discardImport(notebook);

    expect(listTemporaryFiles(notebook)).toEqual([]);
  });
});
