import { expect, test } from '@playwright/test';

import { clickButton, launchApp } from './support/app';

// A 720 × 1600 pixel Android phone, which the dropdown library treats as a tablet.
test.use({ viewport: { width: 411, height: 914 }, deviceScaleFactor: 1.75 });

test('a picker in the right column opens inside a low-density screen', async ({ page }) => {
  await launchApp(page);
  await page.goto('/recipes/new');

  await clickButton(page, /^Highest cone/);

  await expect(page.getByRole('radio', { name: 'Not set' })).toBeInViewport({ ratio: 0.99 });
});
