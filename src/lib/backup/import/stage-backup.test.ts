import fs from 'node:fs';

import { createPickedFile } from '@dev/fakes/backup/node-pickers';
import { buildFullRecords } from '@tests/support/backup-records';
import { addPrefix, readZipEntries, writeZipEntries } from '@tests/support/backup-zipfile';
import {
  createBackupNotebook,
  exportNotebook,
  importArchive,
  listTemporaryFiles,
  snapshotNotebook,
} from '@tests/support/test-backup';

import { stageBackup } from './stage-backup';

let entries;
let expectedSnapshot;
let notebook;

beforeAll(async () => {
  const source = await createBackupNotebook(buildFullRecords());
  entries = readZipEntries(await exportNotebook(source));
  expectedSnapshot = await snapshotNotebook(source);
});

beforeEach(async () => {
  notebook = await createBackupNotebook();
});

function writeReformattedArchive(reformat) {
  const indentedJson = JSON.stringify(JSON.parse(entries['data.json']), null, 2);
  return writeZipEntries({ ...entries, 'data.json': reformat(indentedJson) });
}

function writeFinderArchive() {
  return writeZipEntries({
    'My backup/': '',
    'My backup/.DS_Store': 'finder',
    '__MACOSX/My backup/._data.json': 'resource fork',
    ...addPrefix(entries, 'My backup/'),
  });
}

describe('an archive that Python zipped again', () => {
  it.each([
    ['uncompressed', () => writeZipEntries(entries)],
    ['compressed', () => writeZipEntries(entries, { isCompressed: true })],
    ['in ZIP64 format', () => writeZipEntries(entries, { isZip64: true })],
    ['renamed', () => writeZipEntries(entries, { name: 'my pots (1)' })],
    ['in an enclosing directory', () => writeZipEntries(addPrefix(entries, 'Töpfe 100% #2/'))],
    ['in two enclosing directories', () => writeZipEntries(addPrefix(entries, 'backup/backup/'))],
    ['with backslashes', () => writeZipEntries(addPrefix(entries, 'My backup\\'))],
    ['with paths that start with "./"', () => writeZipEntries(addPrefix(entries, './'))],
    ['with paths that start with "/"', () => writeZipEntries(addPrefix(entries, '/'))],
    ['with an entry for the root directory', () => writeZipEntries({ '/': '', ...entries })],
    ['with the files that Finder adds', writeFinderArchive],
    ['with a deeper data.json', () => writeZipEntries({ 'old/data.json': '{}', ...entries })],
    ['with an edited pieces.csv', () => writeZipEntries({ ...entries, 'pieces.csv': 'a;b' })],
    ['with indented JSON', () => writeReformattedArchive((json) => json)],
    ['with CRLF line ends', () => writeReformattedArchive((json) => json.replaceAll('\n', '\r\n'))],
    ['with a byte order mark', () => writeReformattedArchive((json) => `\uFEFF${json}`)],
  ])('imports identically %s', async (_description, writeArchive) => {
    await importArchive(notebook, writeArchive());

    expect(await snapshotNotebook(notebook)).toEqual(expectedSnapshot);
  });
});

describe('stageBackup', () => {
  it.each([
    ['an extra file', { 'extra.jpg': 'extra' }],
    ['an oversized pieces.csv', { 'pieces.csv': Buffer.alloc(100_000) }],
  ])('does not extract %s', async (_description, otherEntries) => {
    const archivePath = writeZipEntries({ ...entries, ...otherEntries });

    await stageBackup(notebook, createPickedFile(archivePath));

    expect(
      listTemporaryFiles(notebook)
        .filter((path) => path.includes('.'))
        .sort(),
    ).toEqual([
      'import/contents/data.json',
      'import/contents/photo-1.jpg',
      'import/contents/photo-2.jpg',
      'import/contents/video-1.mp4',
    ]);
  });

  it('extracts an archive that has no extra files without selecting by name', async () => {
    const archivePath = writeZipEntries(entries);
    const extractEntries = jest.spyOn(notebook.archiver, 'extractEntries');

    await stageBackup(notebook, createPickedFile(archivePath));

    const [, , options] = extractEntries.mock.lastCall;
    expect(options.entryPaths).toBeUndefined();
  });

  it.each([
    ['keeps the file of the user', false],
    ['consumes the copy that the picker made', true],
  ])('%s', async (_description, isTemporaryCopy) => {
    const archivePath = writeZipEntries(entries);

    await stageBackup(notebook, { ...createPickedFile(archivePath), isTemporaryCopy });

    expect(fs.existsSync(archivePath)).toBe(!isTemporaryCopy);
  });
});
