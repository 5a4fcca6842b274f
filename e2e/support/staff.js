import { expect } from '@playwright/test';
import { DEV_STAFF_EMAILS } from '../../dev/logins.js';
import { callsTo } from './calls.js';
import { press } from './phone.js';

async function signInByCode(page, servers, email) {
  const mail = async () =>
    (await callsTo(servers.consoleUrl).get('/mail')).items.filter(({ to }) => to === email);
  const earlier = (await mail()).length;
  await page.getByLabel('Work e-mail').fill(email);
  await press(page, 'Send me a code');
  await expect.poll(mail).toHaveLength(earlier + 1);
  await page.getByLabel('Code').fill((await mail()).at(-1).subject.match(/\d+/)[0]);
  await press(page, 'Sign in');
  await page.getByRole('navigation', { name: 'Main' }).waitFor();
}

/** Opens the back office as the API serves it, in its own browser context, and signs an agent in. */
export async function openBackOffice(
  browser,
  servers,
  { email = DEV_STAFF_EMAILS[0], path = '', prepare } = {},
) {
  const context = await browser.newContext({
    baseURL: `${servers.apiUrl}/backoffice/`,
    viewport: { width: 1440, height: 900 },
    timezoneId: 'America/Chicago',
  });
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(`./${path}`);
  await signInByCode(page, servers, email);
  return page;
}

export const goTo = (office, name) =>
  office.getByRole('navigation', { name: 'Main' }).getByRole('link', { name }).click();

export async function openInQueue(office, queue, name) {
  await goTo(office, queue);
  await office
    .getByRole('region', { name: queue, exact: true })
    .getByRole('link', { name })
    .click();
}

/** Approves the waiting ID of the person with this full name. */
export async function approveId(office, name) {
  await openInQueue(office, 'ID checks', name);
  await office.getByLabel(`The name on the ID is ${name}`).waitFor();
  for (const point of await office.getByRole('checkbox').all()) await point.check();
  await press(office, 'Approve');
  await office.getByText(`${name} is verified.`).waitFor();
}
