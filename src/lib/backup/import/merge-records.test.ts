import {
  buildBisqueRecord,
  buildFolder,
  buildLayer,
  buildNotebookRecords,
  buildPiece,
  EARLIER,
  LATER,
} from '@tests/support/backup-records';

import { mergeRecords } from './merge-records';

function mergeRows(localRows, incomingRows) {
  return mergeRecords(buildNotebookRecords(localRows), buildNotebookRecords(incomingRows));
}

describe('mergeRecords', () => {
  it('keeps a record that only one notebook has', () => {
    const local = buildPiece({ id: 'local' });
    const incoming = buildPiece({ id: 'incoming' });

    expect(mergeRows({ pieces: [local] }, { pieces: [incoming] }).pieces).toEqual([
      local,
      incoming,
    ]);
  });

  it.each([
    ['incoming', 'it is newer', EARLIER, LATER],
    ['local', 'it is newer', LATER, EARLIER],
    ['local', 'they tie', LATER, LATER],
  ])('selects the %s record when %s', (expectedTitle, _condition, localTime, incomingTime) => {
    const { pieces } = mergeRows(
      { pieces: [buildPiece({ title: 'local', updatedAt: localTime })] },
      { pieces: [buildPiece({ title: 'incoming', updatedAt: incomingTime })] },
    );

    expect(pieces).toMatchObject([{ title: expectedTitle }]);
  });

  it('lets a newer piece clear a field', () => {
    const { pieces } = mergeRows(
      { pieces: [buildPiece({ form: 'mug' })] },
      { pieces: [buildPiece({ form: null, updatedAt: LATER })] },
    );

    expect(pieces).toMatchObject([{ form: null }]);
  });

  describe('with stage records', () => {
    const annotated = buildBisqueRecord({ date: '2026-03-01', cone: '04', notes: 'Top shelf' });
    const advanced = buildBisqueRecord({ date: '2026-03-02', updatedAt: LATER });
    const combined = { ...advanced, cone: '04', notes: 'Top shelf' };

    it.each([
      ['the backup', annotated, advanced],
      ['the phone', advanced, annotated],
    ])('keeps filled fields when %s has a newer bare Advance', (_side, local, incoming) => {
      const { bisqueData } = mergeRows({ bisqueData: [local] }, { bisqueData: [incoming] });

      expect(bisqueData).toEqual([combined]);
    });

    it('fills blank fields in a tie, so that merging back gives both phones the notes', () => {
      const { bisqueData } = mergeRows({ bisqueData: [advanced] }, { bisqueData: [combined] });

      expect(bisqueData).toEqual([combined]);
    });

    it('keeps a filled local field in a tie', () => {
      const incoming = { ...annotated, notes: 'Bottom shelf' };

      const { bisqueData } = mergeRows({ bisqueData: [annotated] }, { bisqueData: [incoming] });

      expect(bisqueData).toEqual([annotated]);
    });
  });

  describe('with a linked record that was deleted locally', () => {
    it.each([
      ['folderId', {}],
      ['coverMediaId', {}],
      ['clayBodyId', { clayBodyText: 'Speckled buff' }],
    ])('restores the %s of an unedited piece', (field, unlinkedFields) => {
      const incoming = buildPiece({ [field]: 'deleted-id' });

      const { pieces } = mergeRows(
        { pieces: [buildPiece(unlinkedFields)] },
        { pieces: [incoming] },
      );

      expect(pieces).toEqual([incoming]);
    });

    it.each(['materialId', 'recipeId'])('restores the %s of an unedited layer', (field) => {
      const incoming = buildLayer({ [field]: 'deleted-id' });

      const { decorationLayers } = mergeRows(
        { decorationLayers: [buildLayer({ materialText: 'Tenmoku' })] },
        { decorationLayers: [incoming] },
      );

      expect(decorationLayers).toEqual([incoming]);
    });

    it('leaves a piece unfiled if it was edited after the backup', () => {
      const { pieces } = mergeRows(
        { pieces: [buildPiece({ updatedAt: LATER })] },
        { folders: [buildFolder()], pieces: [buildPiece({ folderId: 'folder-1' })] },
      );

      expect(pieces).toMatchObject([{ folderId: null }]);
    });
  });
});
