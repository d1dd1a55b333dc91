import fs from 'node:fs';
import path from 'node:path';

import { screen } from 'expo-router/testing-library';

import { createPickedFile } from '@dev/fakes/backup/node-pickers';
import { buildFullRecords } from '@tests/support/backup-records';
import { pressButton, pressControl } from '@tests/support/interactions';
import { createTestApp, renderApp } from '@tests/support/render-app';
import { snapshotNotebook, writeRecords } from '@tests/support/test-backup';

/** Returns the path of the saved archive. */
async function exportToFile({ exportDirectory }) {
  await pressControl('tab', 'Account');
  await pressButton(/^Backup/);
  await pressButton(/^Export to file/);
  await pressButton('Done');
  await pressButton('Back');
  return path.join(exportDirectory, fs.readdirSync(exportDirectory)[0]);
}

async function deleteAllPieces() {
  await pressControl('tab', 'Notebook');
  await pressButton('Select');
  await pressButton('Select all');
  await pressButton('Delete selected pieces');
  await pressButton('Delete');
  await screen.findByText('No pieces yet');
}

it('acceptance 10: Replace restores every piece, layer and media item that was deleted', async () => {
  const app = await createTestApp();
  await writeRecords(app, buildFullRecords());
  const expectedSnapshot = await snapshotNotebook(app);
  await renderApp(app);
  app.pickBackupFile.mockResolvedValue(createPickedFile(await exportToFile(app)));
  await deleteAllPieces();

  await pressButton('Import a backup');
  await pressControl('radio', /^Replace/);
  await pressButton('Replace my notebook');
  await pressButton('Open my notebook');

  expect(await screen.findByRole('button', { name: /^Mug, / })).toBeOnTheScreen();
  expect(await snapshotNotebook(app)).toEqual(expectedSnapshot);
});
