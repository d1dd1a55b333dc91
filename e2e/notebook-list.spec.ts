// These behaviors depend on layout, which Jest does not compute.
import { expect, test } from '@playwright/test';

import { clickButton, clickControl, launchApp, loadSampleNotebook } from './support/app';

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await loadSampleNotebook(page);
});

test('the list keeps its scroll position after Back', async ({ page }) => {
  const card = page.getByRole('button', { name: /^Ramen bowl, / });
  await card.evaluate((element) => element.scrollIntoView({ block: 'start' }));
  const expectedBox = await card.boundingBox();

  await card.click();
  await clickButton(page, 'Back');

  await expect.poll(() => card.boundingBox()).toEqual(expectedBox);
});

test('a card keeps its position after Advance under a stage filter', async ({ page }) => {
  await clickControl(page, 'checkbox', /^Trimmed \d+$/);
  await expect(page.getByText('Ramen bowl')).toBeHidden();
  const card = page.getByRole('button', { name: /^Tall bottle, / });
  const expectedBox = await card.boundingBox();

  await clickButton(page, 'Advance Tall bottle to Bisque Fired');

  await expect(page.getByText('Tall bottle is now Bisque Fired')).toBeVisible();
  expect(await card.boundingBox()).toEqual(expectedBox);
});
