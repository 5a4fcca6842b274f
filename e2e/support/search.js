import { press } from './phone.js';

/** Types a place into Explore's search bar and picks the suggestion with this `label`. */
export async function searchNear(page, typed, label = typed) {
  await page.getByRole('button', { name: /^(Choose a place|Place: )/ }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByLabel('City or ZIP code').fill(typed);
  await press(sheet, label);
  await sheet.waitFor({ state: 'detached' });
}
