import { expect, test } from '@playwright/test';

import {
  clickButton,
  clickControl,
  fillInput,
  launchApp,
  loadSampleNotebook,
  openPiece,
} from './support/app';

async function advanceTo(page, stageLabel) {
  await clickButton(page, 'Advance to next stage');
  await expect(page.getByRole('tab', { name: stageLabel, selected: true })).toBeVisible();
}

async function takePhoto(page) {
  await clickButton(page, 'Camera');
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
}

async function addLayer(page, material, method) {
  await clickButton(page, 'Add layer');
  await fillInput(page, 'Material', material);
  await clickControl(page, 'radio', method);
  await clickButton(page, 'Save');
}

async function recordFinishedMug(page) {
  await clickButton(page, 'New Piece');
  await fillInput(page, 'Title', 'Test mug');
  await clickButton(page, 'Save');
  await takePhoto(page);
  await fillInput(page, 'Height', '12,5');
  await fillInput(page, 'Wet weight', '0.45 kg');

  await advanceTo(page, 'Trimmed');
  await fillInput(page, 'Weight', '380');

  await advanceTo(page, 'Bisque Fired');
  await clickButton(page, 'Cone 04');

  await advanceTo(page, 'Glazed');
  await addLayer(page, 'White slip', 'Brushed');
  await addLayer(page, 'Celadon', 'Dipped');
  await clickButton(page, 'Cone 6');

  await advanceTo(page, 'Finished');
  await fillInput(page, 'Height', '11');
  await takePhoto(page);
}

test('a piece that is recorded offline with no account is intact after a reload', async ({
  page,
  context,
}) => {
  await launchApp(page);
  await context.setOffline(true);
  await recordFinishedMug(page);

  // The preview loads its bundle over HTTP.
  await context.setOffline(false);
  await page.goto('/');
  await page.getByRole('button', { name: /^Test mug, #1 · Completed/ }).click();
  await clickControl(page, 'tab', 'Summary');

  for (const name of [
    'Formed Today 12.5 cm tall · 450 g',
    'Trimmed Today 380 g',
    'Bisque Fired Today Cone 04',
    'Glazed Today White slip, then Celadon · Cone 6',
    'Finished Today 11 cm tall · Shrank 12%',
  ]) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  const images = page.getByRole('button', { name: 'Photo 1 of 1' }).locator('img');
  await expect
    .poll(() => images.evaluateAll((elements) => elements.map((image) => image.naturalWidth > 0)))
    .toEqual([true, true]);
});

test('dragging the handle of a layer reorders the layers', async ({ page }) => {
  await launchApp(page);
  await loadSampleNotebook(page);
  await openPiece(page, 'Salt jar');
  const handles = page.getByRole('button', { name: /^Reorder / });

  await handles.first().hover();
  await page.mouse.down();
  const { x, y, width, height } = await handles.last().boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 10 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Layer 2: White slip/ })).toBeVisible();
});
