import fs from 'node:fs';

import { screen } from 'expo-router/testing-library';

import { createPickedFile } from '@dev/fakes/backup/node-pickers';
import { buildFullRecords, buildPiece } from '@tests/support/backup-records';
import { writeZipEntries } from '@tests/support/backup-zipfile';
import { pressButton, pressControl, typeText } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import {
  exportRecords,
  listTemporaryFiles,
  rejectOnAbort,
  writeRecords,
  writeTemporaryFile,
} from '@tests/support/test-backup';

jest.mock('@/lib/errors/log-error');

const NOTHING_CHANGED_TEXT = 'Nothing in your notebook has changed.';

let app;
let archivePath;

beforeAll(async () => {
  archivePath = await exportRecords(buildFullRecords());
});

beforeEach(async () => {
  app = await createTestApp();
  await writeRecords(app, {
    pieces: [
      buildPiece({ id: 'local-only', title: 'Vase', pieceNumber: 7 }),
      buildPiece({ id: 'piece-2', title: 'Bowl', pieceNumber: 2, stage: 'glazed' }),
    ],
  });
  await renderApp(app, '/backup');
});

async function chooseFile(filePath, buttonName = /^Import from file/) {
  app.pickBackupFile.mockResolvedValue(createPickedFile(filePath));
  await pressButton(buttonName);
}

async function requestReplace() {
  await pressControl('radio', /^Replace/);
  await pressButton('Replace my notebook');
}

describe('Import', () => {
  it.each([/^Import from file/, /^Restore/])('previews the backup after %s', async (buttonName) => {
    await chooseFile(archivePath, buttonName);

    expect(
      await screen.findByText(/^2 pieces · 2 photos · 1 video · 2 materials/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: /^Merge\. Adds 1 piece/ })).toBeChecked();
  });

  it('offers the picker again if the user picks no file', async () => {
    await pressButton(/^Import from file/);

    await chooseFile(archivePath, 'Choose a file');

    expect(await screen.findByText('Every file is intact')).toBeOnTheScreen();
  });

  it('ends on a summary', async () => {
    await chooseFile(archivePath);

    await pressButton('Merge into my notebook');

    expect(await screen.findByText(/^1 piece, 2 photos, 1 video, 2 materials/)).toBeOnTheScreen();
  });

  it('opens the Notebook without the search that preceded the import', async () => {
    await pressButton('Back');
    await typeText('Search pieces', 'vase');
    await pressControl('tab', 'Account');
    await pressButton(/^Backup/);
    await chooseFile(archivePath);
    await pressButton('Merge into my notebook');

    await pressButton('Open my notebook');

    expect(await screen.findByRole('checkbox', { name: 'All 3' })).toBeChecked();
  });

  it('names the pieces that Replace would remove or move back', async () => {
    await chooseFile(archivePath);

    await pressControl('radio', /^Replace/);

    expect(screen.getByText('Vase #7')).toBeOnTheScreen();
    expect(screen.getByText('From Glazed to Formed')).toBeOnTheScreen();
  });

  it('asks again before a Replace that removes something', async () => {
    await chooseFile(archivePath);

    await requestReplace();

    expect(await screen.findByText(/^This removes 1 piece from this phone/)).toBeOnTheScreen();
  });

  it('can still replace after "Export first"', async () => {
    await chooseFile(archivePath);
    await requestReplace();
    await pressButton('Export first');
    await pressButton('Done');

    await pressButton('Replace my notebook');
    await pressButton('Replace');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect(fs.readdirSync(app.exportDirectory)).toHaveLength(1);
  });

  it('deletes the extracted files if the user leaves the preview', async () => {
    await chooseFile(archivePath);
    await screen.findByText('Every file is intact');

    await pressButton('Back');

    expect(listTemporaryFiles(app)).toEqual([]);
  });

  it('can be canceled while it checks the file', async () => {
    app.archiver.extractEntries = (_archivePath, _directory, { signal }) => rejectOnAbort(signal);
    await chooseFile(archivePath);

    await pressButton('Cancel');

    expect(await screen.findByText('Canceled')).toBeOnTheScreen();
  });

  it.each([
    ['This isn’t a Wareboard backup', () => writeTemporaryFile('%PDF-1.7')],
    ['This backup is incomplete or damaged', () => writeTemporaryFile('PK\x03\x04')],
    [
      'This backup is from a newer version',
      () => writeZipEntries({ 'data.json': '{"manifest":{"version":2}}' }),
    ],
  ])('refuses with "%s" and says that nothing changed', async (title, writeFile) => {
    await chooseFile(writeFile());

    expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.getByText(NOTHING_CHANGED_TEXT)).toBeOnTheScreen();
  });
});
