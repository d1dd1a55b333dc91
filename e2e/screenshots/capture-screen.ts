import { expect } from '@playwright/test';

const MIN_TOUCH_SIZE = 48;

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

// Animations and thumbnails emit no event that marks their end.
const SETTLE_DURATION_MS = 600;

const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'link']
  .map((role) => `[role="${role}"]:visible`)
  .join();

/** Returns the visible controls that have no accessible name or are too small to touch. */
function findInaccessibleControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .map((control) => ({
          name: control.ariaLabel ?? control.textContent,
          size: Math.min(control.offsetWidth, control.offsetHeight),
        }))
        .filter(({ name, size }) => !/\w/.test(name) || size < minSize),
    MIN_TOUCH_SIZE,
  );
}

/** Waits for `expectedText`, then saves the screen at each size and in each color scheme. */
export async function captureScreen(page, name, expectedText) {
  if (expectedText)
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(SETTLE_DURATION_MS);
      await page.screenshot({
        path: `screenshots/${viewport.width}-${colorScheme}/${name}.png`,
        style: '.preview-controls { display: none }',
      });
    }
  }
  expect.soft(await findInaccessibleControls(page), name).toEqual([]);
}
