import { expect } from '@playwright/test';
import { checkScreen } from './screenCheck.js';

/** Runs checkScreen once the sheet named `sheetTitle` has finished opening, then dismisses it. */
export async function checkSheet(page, sheetTitle, screenName) {
  const sheet = page.getByRole('dialog', { name: sheetTitle });
  await expect(sheet).toBeInViewport({ ratio: 0.99 });
  await checkScreen(page, screenName);
  await page.keyboard.press('Escape');
  await expect(sheet).toBeHidden();
}
