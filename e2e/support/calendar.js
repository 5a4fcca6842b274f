import { formatDay, formatMonth } from '@towfolk/domain/format';
import { press } from './phone.js';

/** Taps a day of the calendar in `scope`, turning forward to its month first. */
export async function pickDay(scope, day) {
  const nextMonth = scope.getByRole('button', { name: 'Next month' });
  const header = nextMonth.locator('..');
  while (!(await header.textContent()).includes(formatMonth(day))) await nextMonth.click();
  await scope.getByRole('button', { name: new RegExp(`^${formatDay(day)}\\b`) }).click();
}

/** Answers the open date sheet. */
export async function pickDates(page, { startDate, endDate }) {
  const sheet = page.getByRole('dialog', { name: 'Choose your dates' });
  await pickDay(sheet, startDate);
  await pickDay(sheet, endDate);
  await press(sheet, 'Save dates');
  await sheet.waitFor({ state: 'detached' });
}
