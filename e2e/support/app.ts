import { expect } from '@playwright/test';

/** Clicks the visible control with `role` and exactly `name`. */
export function clickControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function clickButton(page, name) {
  return clickControl(page, 'button', name);
}

/** Launches a fresh install and continues past onboarding to the Notebook. */
export async function launchApp(page) {
  await page.goto('/');
  await clickButton(page, 'Continue without an account');
  await expect(page.getByText('No pieces yet')).toBeVisible();
}

export async function loadSampleNotebook(page) {
  await page.goto('/?data=sample');
  await expect(page.getByText('Tall bottle')).toBeVisible({ timeout: 60_000 });
}

export function fillInput(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Clicks the button with `buttonName` and answers its file picker with `filePath`. */
export async function chooseFile(page, buttonName, filePath) {
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, buttonName);
  await (await fileChooser).setFiles(filePath);
}

/** Searches the Notebook for `title` and opens that piece. */
export async function openPiece(page, title) {
  await page.getByRole('searchbox').fill(title);
  await clickButton(page, new RegExp(`^${title}, `));
}
