import { expect, test } from '@playwright/test';

import { clickButton, launchApp } from './support/app';

const CENTER = { x: 195, y: 400 };
// The pager needs several events before a pan activates, to measure its direction.
const STEP_COUNT = 50;
const STEP_DURATION_S = 0.01;

test.use({ hasTouch: true });

/** Moves one finger for each `[start, end]` pair in `paths`, all at once. */
async function moveTouchPoints(page, paths) {
  const session = await page.context().newCDPSession(page);
  // Explicit timestamps make the velocity independent of the machine's load.
  const startTimeS = Date.now() / 1000;
  for (let step = 0; step <= STEP_COUNT; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      timestamp: startTimeS + step * STEP_DURATION_S,
      touchPoints: paths.map(([start, end]) => ({
        x: start.x + ((end.x - start.x) * step) / STEP_COUNT,
        y: start.y + ((end.y - start.y) * step) / STEP_COUNT,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

const getPoint = (xOffset, yOffset = 0) => ({ x: CENTER.x + xOffset, y: CENTER.y + yOffset });
const locateFirstPhoto = (page) => page.getByRole('img', { name: 'Photo 1 of 2' }).last();

test.beforeEach(async ({ page }) => {
  await launchApp(page);
  await clickButton(page, 'New Piece');
  await clickButton(page, 'Save');
  await clickButton(page, 'Camera');
  await clickButton(page, 'Take photo');
  await expect(page.getByRole('button', { name: 'Review, 1 saved' })).toBeEnabled();
  await clickButton(page, 'Take photo');
  await clickButton(page, 'Review, 2 saved');
  await expect(locateFirstPhoto(page)).toBeVisible();
});

test('a swipe shows the next photo', async ({ page }) => {
  await moveTouchPoints(page, [[getPoint(160), getPoint(-160)]]);

  await expect(page.getByRole('heading', { name: '2 of 2' })).toBeVisible();
});

test('a pinch enlarges the photo', async ({ page }) => {
  await moveTouchPoints(page, [
    [getPoint(-40), getPoint(-160)],
    [getPoint(40), getPoint(160)],
  ]);

  await expect
    .poll(async () => (await locateFirstPhoto(page).boundingBox()).width)
    .toBeGreaterThan(2 * page.viewportSize().width);
});

test('a drag down goes back one screen', async ({ page }) => {
  await moveTouchPoints(page, [[CENTER, getPoint(0, 300)]]);

  await expect(page.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
