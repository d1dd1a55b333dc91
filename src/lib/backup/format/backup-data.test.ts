import { buildFullRecords, buildMedia, buildNotebookRecords } from '@tests/support/backup-records';

import { buildBackupData, parseBackupData } from './backup-data';

/** Returns data.json with `value` at the dotted `path`. An undefined `value` omits the field. */
function encodeWithValue(path, value) {
  const data = buildBackupData(buildFullRecords(), []);
  const keys = path.split('.');
  const lastKey = keys.pop();
  keys.reduce((parent, key) => parent[key], data)[lastKey] = value;
  return Buffer.from(JSON.stringify(data));
}

function matchError(code, message = '') {
  return expect.objectContaining({ code, message: expect.stringContaining(message) });
}

describe('parseBackupData', () => {
  it('checks the version before the schema', () => {
    const bytes = Buffer.from('{ "manifest": { "version": 2 }, "pots": [] }');

    expect(() => parseBackupData(bytes)).toThrow(matchError('unsupported_version'));
  });

  it.each(['{}', '[]', 'null', '{ "manifest": { "version": "1.0" } }'])(
    'refuses %s as not a backup',
    (json) => {
      expect(() => parseBackupData(Buffer.from(json))).toThrow(matchError('not_a_backup'));
    },
  );

  it('refuses text in a legacy encoding instead of misreading it', () => {
    const json = encodeWithValue('pieces.0.title', 'Café').toString();

    expect(() => parseBackupData(Buffer.from(json, 'latin1'))).toThrow(
      matchError('damaged', 'UTF-8'),
    );
  });

  it.each([
    ['reflections', undefined],
    ['pieces.0.title', undefined],
    ['pieces.0.stage', 'fired'],
    ['pieces.0.id', '../piece'],
    ['pieces.0.updatedAt', 'yesterday'],
    ['bisqueData.0.cone', 6],
    ['bisqueData.0.date', '2026-02-30'],
    ['formedData.0.heightMm', -1],
    ['decorationLayers.0.coats', 0],
    ['media.0.fileName', '../photo-1.jpg'],
    ['recipes.0.lines.0.amount', '30'],
  ])('names %s when its value is %p', (path, value) => {
    expect(() => parseBackupData(encodeWithValue(path, value))).toThrow(
      matchError('damaged', path),
    );
  });

  it.each([
    ['manifest.counts.pieces', 3, 'pieces has 2 records, expected 3'],
    ['pieces.1.id', 'piece-1', 'duplicate key piece-1'],
    ['media.0.fileName', 'photo-2.jpg', 'invalid fileName photo-2.jpg'],
  ])('refuses the inconsistent %s %p', (path, value, message) => {
    expect(() => parseBackupData(encodeWithValue(path, value))).toThrow(
      matchError('damaged', message),
    );
  });

  it.each([
    'pieces.0.folderId',
    'pieces.0.clayBodyId',
    'pieces.0.coverMediaId',
    'formedData.0.pieceId',
    'reflections.0.pieceId',
    'decorationLayers.0.pieceId',
    'decorationLayers.0.materialId',
    'decorationLayers.0.recipeId',
    'media.0.ownerId',
    'manifest.missingMediaIds.0',
  ])('refuses a dangling %s', (path) => {
    const bytes = encodeWithValue(path, 'unknown-id');

    expect(() => parseBackupData(bytes)).toThrow(matchError('damaged', 'unknown-id is not in'));
  });

  it('converts a timestamp with an offset to UTC', () => {
    const data = parseBackupData(
      encodeWithValue('pieces.0.updatedAt', '2026-03-01T12:00:00+02:00'),
    );

    expect(data.pieces[0].updatedAt).toBe('2026-03-01T10:00:00.000Z');
  });
});

describe('buildBackupData', () => {
  it('refuses records that the importer would refuse', () => {
    const records = buildNotebookRecords({ media: [buildMedia({ ownerId: 'unknown-id' })] });

    expect(() => buildBackupData(records, [])).toThrow(matchError('export_failed'));
  });
});
