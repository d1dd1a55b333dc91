import { expect, test } from '@playwright/test';

import {
  chooseFile,
  clickButton,
  clickControl,
  launchApp,
  loadSampleNotebook,
} from './support/app';

/** Returns the path of the downloaded archive. */
async function exportToFile(page) {
  await clickControl(page, 'tab', 'Account');
  await clickButton(page, /^Backup/);
  const download = page.waitForEvent('download');
  await clickButton(page, /^Export to file/);
  return (await download).path();
}

async function importFile(page, archivePath) {
  await chooseFile(page, 'Import a backup', archivePath);
  await clickButton(page, 'Merge into my notebook');
  await clickButton(page, 'Open my notebook');
}

test('a backup carries the pieces and their photos to a new install', async ({ page, browser }) => {
  await launchApp(page);
  await loadSampleNotebook(page);
  const archivePath = await exportToFile(page);
  const newContext = await browser.newContext();
  const newPage = await newContext.newPage();
  await launchApp(newPage);

  await importFile(newPage, archivePath);
  await newPage.reload();

  const card = newPage.getByRole('button', { name: /^Tall bottle, / });
  await expect(card.locator('img')).not.toHaveJSProperty('naturalWidth', 0);
  await newContext.close();
});
