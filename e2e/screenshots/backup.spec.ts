import { test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import {
  chooseFile,
  clickButton,
  clickControl,
  launchApp,
  loadSampleNotebook,
} from '../support/app';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await loadSampleNotebook(page);
  await clickControl(page, 'tab', 'Account');
  await clickButton(page, /^Backup/);
});

test('an export', async ({ page }) => {
  await captureScreen(page, 'backup-empty', 'None yet');
  await clickButton(page, /^Export to file/);
  await captureScreen(page, 'export-summary', 'Backup saved');
  await clickButton(page, 'Done');
  await captureScreen(page, 'backup', 'Exported and checked');
});

test('an import', async ({ page }) => {
  await chooseFile(page, /^Import from file/, 'package.json');
  await captureScreen(page, 'import-error', /nothing/i);
  await clickButton(page, 'Back');
  await chooseFile(page, /^Import from file/, 'tests/fixtures/backup-v1.zip');
  await captureScreen(page, 'import-merge', 'Merge into my notebook');
  await clickControl(page, 'radio', /^Replace/);
  await captureScreen(page, 'import-replace', 'Would be removed');
  await clickControl(page, 'radio', /^Merge/);
  await clickButton(page, 'Merge into my notebook');
  await captureScreen(page, 'import-summary', 'Import complete');
});
