import { test } from '@playwright/test';

import { captureScreen } from './capture-screen';
import {
  clickButton,
  clickControl,
  fillInput,
  launchApp,
  loadSampleNotebook,
} from '../support/app';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await loadSampleNotebook(page);
  await clickControl(page, 'tab', 'Library');
});

test('Materials', async ({ page }) => {
  await captureScreen(page, 'materials', 'Celadon');
  await clickButton(page, /^Tenmoku/);
  await captureScreen(page, 'material', 'Sunday teapot');
  await clickButton(page, /^Edit/);
  await captureScreen(page, 'material-editor', 'Brand');
  await clickButton(page, 'Preview tools');
  await clickButton(page, 'Deny the camera');
  await page.goto('/materials/new');
  await clickButton(page, 'Camera');
  await captureScreen(page, 'camera-denied', 'Open settings');
});

test('Recipes', async ({ page }) => {
  await clickControl(page, 'radio', 'Recipes');
  await captureScreen(page, 'recipes', 'Floating Blue');
  await clickButton(page, /^Floating Blue/);
  await captureScreen(page, 'recipe', 'Additives');
  await clickButton(page, 'Mix a batch');
  await fillInput(page, 'Batch weight', '5000');
  await captureScreen(page, 'recipe-batch', '2,365');
  await clickButton(page, 'Back');
  await clickButton(page, /^Edit/);
  await captureScreen(page, 'recipe-editor', 'Save');
  await page.goto('/recipes/new');
  await captureScreen(page, 'recipe-editor-empty', 'Paste a recipe');
  await clickButton(page, /Paste a recipe/);
  await captureScreen(page, 'recipe-paste-sheet', 'Use this recipe');
});

test('Inspiration', async ({ page }) => {
  await clickControl(page, 'radio', 'Inspiration');
  await captureScreen(page, 'inspirations', 'A moon jar');
  await clickButton(page, /A moon jar/);
  await captureScreen(page, 'inspiration', 'A moon jar');
  await clickButton(page, /^Edit/);
  await captureScreen(page, 'inspiration-editor', 'Tags');
});
