import { test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import {
  clickButton,
  clickControl,
  fillInput,
  launchApp,
  loadSampleNotebook,
  openPiece,
} from '../support/app';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await loadSampleNotebook(page);
});

test('the Notebook', async ({ page }) => {
  await captureScreen(page, 'notebook-backup-reminder', 'Back up');
  await clickButton(page, 'Dismiss');
  await captureScreen(page, 'notebook', 'Ramen bowl');
  await clickButton(page, /^Filters/);
  await captureScreen(page, 'notebook-filters', 'Speckled buff');
  await clickButton(page, 'Close');
  await page.getByRole('searchbox').fill('raku');
  await captureScreen(page, 'notebook-no-match', 'No pieces match');
  await page.getByRole('searchbox').fill('market');
  await clickButton(page, 'Select');
  await clickButton(page, 'Select all');
  await captureScreen(page, 'notebook-selection', 'Deselect all');
  await clickButton(page, 'Delete selected pieces');
  await captureScreen(page, 'notebook-delete', 'Cancel');
  await page.goto('/folders');
  await captureScreen(page, 'folders', 'Spring market');
  await page.goto('/pieces/new');
  await captureScreen(page, 'piece-editor', 'Speckled buff');
});

test('Piece Detail', async ({ page }) => {
  await openPiece(page, 'Serving bowl');
  for (const [tabName, name] of [
    ['Formed', 'piece-formed'],
    ['Trimmed', 'piece-trimmed'],
    ['Bisque Fired', 'piece-bisque'],
    ['Glazed', 'piece-glazed'],
    ['Finished', 'piece-finished'],
    ['Summary', 'piece-summary'],
    ['Reflections', 'piece-reflections'],
  ]) {
    await clickControl(page, 'tab', new RegExp(`^${tabName}`));
    await captureScreen(page, name, tabName);
  }
  await clickButton(page, 'Add reflection');
  await captureScreen(page, 'reflection-editor', 'What worked');
  await clickButton(page, 'Back');
  await clickButton(page, /^Stage:/);
  await captureScreen(page, 'piece-stage-menu', 'Move to stage');
  await clickButton(page, 'Close');
  await clickControl(page, 'tab', /^Glazed/);
  await clickButton(page, /^Firing cone:/);
  await captureScreen(page, 'cone-picker', '1285');
  await clickControl(page, 'radio', /^10 · /);
  await captureScreen(page, 'piece-cone-warning', 'is rated to cone');
  await clickButton(page, /^Layer 1:/);
  await fillInput(page, 'Coats', '0');
  await clickButton(page, 'Save');
  await captureScreen(page, 'layer-editor-error', 'Coats');
});

test('a piece in a batch', async ({ page }) => {
  await page.getByRole('searchbox').fill('#25');
  await clickButton(page, /^Market mug, #25/);
  await clickControl(page, 'tab', /^Formed/);
  await captureScreen(page, 'piece-in-progress', 'should finish about');
});

test('the camera and the viewer', async ({ page }) => {
  await openPiece(page, 'Serving bowl');
  await clickButton(page, 'Camera');
  await clickButton(page, 'Take photo');
  await captureScreen(page, 'camera', 'Done');
  await clickButton(page, 'Done');
  await clickButton(page, /^Photo 1 of 2/);
  await captureScreen(page, 'viewer', /cover/i);
});

test('a long title and an invalid measurement', async ({ page }) => {
  await clickButton(page, 'New Piece');
  await fillInput(page, 'Title', 'Carved and altered wedding bowl '.repeat(4).slice(0, 120));
  await clickButton(page, 'Save');
  await fillInput(page, 'Height', '900');
  await fillInput(page, 'Width', '12');
  await captureScreen(page, 'piece-long-title', 'Carved');
  await clickButton(page, 'Back');
  await captureScreen(page, 'notebook-long-title', 'Carved');
});
