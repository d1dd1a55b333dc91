import fs from 'node:fs';

import { getMediaPath, getThumbnailPath } from '@/lib/media/media-paths';
import { createPickedDirectory } from '@dev/fakes/backup/node-pickers';
import { fillDiskDuring } from '@tests/support/backup-faults';
import { buildFullRecords } from '@tests/support/backup-records';
import { readZipEntries } from '@tests/support/backup-zipfile';
import { createTemporaryDirectory } from '@tests/support/temporary-directory';
import {
  createBackupNotebook,
  exportNotebook,
  generateMediaBytes,
  listTemporaryFiles,
} from '@tests/support/test-backup';

import { RESERVED_BYTES } from '../guarded-write';
import { exportToDirectory, exportToShareSheet } from './export-backup';

const ZIP64_END_RECORD_SIGNATURE = Buffer.from('PK\x06\x06');

let notebook;
let outputDirectory;
let pickedDirectory;

beforeEach(async () => {
  notebook = await createBackupNotebook(buildFullRecords());
  outputDirectory = createTemporaryDirectory();
  pickedDirectory = createPickedDirectory(notebook.fileStore, outputDirectory);
});

describe('the exported archive, as Python reads it', () => {
  it('holds the text files and exactly the files that media records name', async () => {
    await notebook.fileStore.writeText(getMediaPath('deleted.jpg'), 'deleted');
    await notebook.fileStore.writeText(getThumbnailPath('photo-1.jpg'), 'thumbnail');

    const entries = readZipEntries(await exportNotebook(notebook));

    expect(Object.keys(entries)).toEqual([
      'data.json',
      'pieces.csv',
      'photo-1.jpg',
      'photo-2.jpg',
      'video-1.mp4',
    ]);
  });

  it('holds the manifest and every record in data.json', async () => {
    const entries = readZipEntries(await exportNotebook(notebook));

    expect(JSON.parse(entries['data.json'])).toEqual({
      manifest: {
        version: 1,
        exportedAt: expect.stringMatching(/^\d{4}-.+Z$/),
        counts: expect.objectContaining({ pieces: 2, media: 3, decorationLayers: 3 }),
        missingMediaIds: [],
      },
      ...buildFullRecords(),
    });
  });

  it.each(buildFullRecords().media)('holds every byte of $fileName', async (row) => {
    const entries = readZipEntries(await exportNotebook(notebook));

    expect(entries[row.fileName]).toEqual(generateMediaBytes(row));
  });

  it('uses ZIP64, as the iOS archiver does', async () => {
    const bytes = fs.readFileSync(await exportNotebook(notebook));

    expect(bytes.includes(ZIP64_END_RECORD_SIGNATURE)).toBe(true);
  });

  it('lists a missing file and a file of the wrong size instead of holding them', async () => {
    await notebook.fileStore.deleteFile(getMediaPath('photo-1.jpg'));
    await notebook.fileStore.writeText(getMediaPath('photo-2.jpg'), 'truncated');

    const entries = readZipEntries(await exportNotebook(notebook));

    expect(JSON.parse(entries['data.json']).manifest.missingMediaIds).toEqual([
      'photo-1',
      'photo-2',
    ]);
    expect(Object.keys(entries)).toEqual(['data.json', 'pieces.csv', 'video-1.mp4']);
  });
});

describe('exportToDirectory', () => {
  it('saves one file, named after the date and time', async () => {
    await exportToDirectory(notebook, pickedDirectory);

    expect(fs.readdirSync(outputDirectory)).toEqual([
      expect.stringMatching(/^wareboard-backup-\d{4}-\d\d-\d\d-\d{6}\.zip$/),
    ]);
  });

  it('leaves no temporary file', async () => {
    await exportToDirectory(notebook, pickedDirectory);

    expect(listTemporaryFiles(notebook)).toEqual([]);
  });

  it('names the owners of missing files', async () => {
    await notebook.fileStore.deleteFile(getMediaPath('photo-1.jpg'));
    await notebook.fileStore.deleteFile(getMediaPath('photo-2.jpg'));

    const { missingMedia } = await exportToDirectory(notebook, pickedDirectory);

    expect(missingMedia).toEqual({ fileCount: 2, ownerNames: ['Mug #1', 'Floating Blue'] });
  });

  it('refuses before it writes if the archive would not fit', async () => {
    jest.spyOn(notebook.fileStore, 'getFreeBytes').mockResolvedValue(RESERVED_BYTES + 100);
    const writeText = jest.spyOn(notebook.fileStore, 'writeText');

    await expect(exportToDirectory(notebook, pickedDirectory)).rejects.toMatchObject({
      code: 'no_space',
    });
    expect(writeText).not.toHaveBeenCalled();
  });

  it.each([
    ['fileStore', 'writeText'],
    ['archiver', 'createArchive'],
  ])('reports a disk that fills during %s.%s', async (service, functionName) => {
    fillDiskDuring(notebook, service, functionName);

    await expect(exportToDirectory(notebook, pickedDirectory)).rejects.toMatchObject({
      code: 'no_space',
    });
  });

  it('saves nothing if the archiver silently skips a file', async () => {
    const { createArchive } = notebook.archiver;
    notebook.archiver.createArchive = (paths, ...rest) =>
      createArchive(paths.slice(0, -1), ...rest);

    await expect(exportToDirectory(notebook, pickedDirectory)).rejects.toThrow(
      'video-1.mp4 is missing',
    );
    expect(fs.readdirSync(outputDirectory)).toEqual([]);
  });

  it('deletes a saved copy that has the wrong size', async () => {
    const { saveCopy } = pickedDirectory;
    pickedDirectory.saveCopy = async (source) => (await saveCopy(source)) - 1;

    await expect(exportToDirectory(notebook, pickedDirectory)).rejects.toMatchObject({
      code: 'save_failed',
    });
    expect(fs.readdirSync(outputDirectory)).toEqual([]);
  });

  it('reports a lack of space if the copy fails on a full phone', async () => {
    jest
      .spyOn(notebook.fileStore, 'getFreeBytes')
      .mockResolvedValueOnce(Infinity)
      .mockResolvedValue(0);
    jest.spyOn(pickedDirectory, 'saveCopy').mockRejectedValue(new Error('ENOSPC'));

    await expect(exportToDirectory(notebook, pickedDirectory)).rejects.toMatchObject({
      code: 'no_space',
    });
  });

  it.each(['read', 'pack', 'verify', 'save'])('leaves no file if canceled in %s', async (step) => {
    const controller = new AbortController();
    const onProgress = (currentStep) => currentStep === step && controller.abort();

    const result = exportToDirectory(
      { ...notebook, signal: controller.signal, onProgress },
      pickedDirectory,
    );

    await expect(result).rejects.toMatchObject({ code: 'canceled' });
    expect([...fs.readdirSync(outputDirectory), ...listTemporaryFiles(notebook)]).toEqual([]);
  });

  it('runs two simultaneous exports one after the other', async () => {
    const taskNames = [];
    const startExport = (name) =>
      exportNotebook({ ...notebook, onProgress: () => taskNames.push(name) });

    await Promise.all([startExport('a'), startExport('b')]);

    expect(taskNames.join('')).toMatch(/^a+b+$/);
  });
});

describe('exportToShareSheet', () => {
  it('keeps the archive for a receiver that reads it after the sheet closes', async () => {
    const shareArchive = jest.fn();

    const archive = await exportToShareSheet(notebook, shareArchive);

    expect(shareArchive).toHaveBeenCalledWith(archive.path);
    expect(await notebook.fileStore.getFileSize(archive.path)).toBe(archive.sizeBytes);
  });

  it('deletes the archive if the sheet fails to open', async () => {
    const shareArchive = jest.fn().mockRejectedValue(new Error('no activity'));

    await expect(exportToShareSheet(notebook, shareArchive)).rejects.toThrow('no activity');
    expect(listTemporaryFiles(notebook)).toEqual([]);
  });
});
