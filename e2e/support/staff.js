import { expect } from '@playwright/test';
import { DEV_STAFF_EMAILS } from '../../dev/logins.js';
import { callsTo } from './calls.js';
import { press } from './phone.js';

/** Calls `requestCode()` and returns the sign-in code from the message that it sends to `email`. */
async function receiveSignInCode(servers, email, requestCode) {
  const listMessages = async () =>
    (await callsTo(servers.consoleUrl).get('/mail')).items.filter(({ to }) => to === email);
  const initialCount = (await listMessages()).length;
  await requestCode();
  await expect.poll(listMessages).toHaveLength(initialCount + 1);
  return (await listMessages()).at(-1).subject.match(/\d+/)[0];
}

/** Starts a staff session through the API. Returns `{ token, email, isLead }` and the JSON call methods. */
export async function signInAsAgent(servers, email = DEV_STAFF_EMAILS[0]) {
  const guest = callsTo(servers.apiUrl);
  const code = await receiveSignInCode(servers, email, () =>
    guest.post('/staff/auth/code', { email }),
  );
  const { token, isLead } = await guest.post('/staff/auth/sign-in', { email, code });
  return { token, email, isLead, ...callsTo(servers.apiUrl, token) };
}

async function submitSignInForm(page, servers, email) {
  await page.getByLabel('Work e-mail').fill(email);
  const code = await receiveSignInCode(servers, email, () => press(page, 'Send me a code'));
  await page.getByLabel('Code').fill(code);
  await press(page, 'Sign in');
}

const serializeSession = ({ token, email, isLead }) => ({
  name: 'towfolk.staff',
  value: JSON.stringify({ state: { token, email, isLead }, version: 0 }),
});

/**
 * Opens the back office as the API serves it, in its own browser context. With `as`, a result of
 * signInAsAgent, it reuses that session; otherwise `email` signs in through the form.
 */
export async function openBackOffice(
  browser,
  servers,
  { as, email = DEV_STAFF_EMAILS[0], path = '', prepare } = {},
) {
  const localStorage = as ? [serializeSession(as)] : [];
  const context = await browser.newContext({
    baseURL: `${servers.apiUrl}/backoffice/`,
    viewport: { width: 1440, height: 900 },
    timezoneId: 'America/Chicago',
    // Disables Mantine's transitions, during which axe would measure a dialog's contrast.
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: servers.apiUrl, localStorage }] },
  });
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(`./${path}`);
  if (!as) await submitSignInForm(page, servers, email);
  await page.getByRole('navigation', { name: 'Main' }).waitFor();
  return page;
}

/** Resolves once the router has replaced the previous page, whose links could match a locator. */
export async function goTo(office, name) {
  const link = office.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
  await link.click();
  await expect(link).toHaveAttribute('aria-current', 'page');
}

/** Pages through the queue as needed: earlier tests on this worker's database leave items in it. */
export async function openInQueue(office, queue, name) {
  await goTo(office, queue);
  const list = office.getByRole('region', { name: queue, exact: true });
  const link = list.getByRole('link', { name });
  const moreButton = list.getByRole('button', { name: 'Show more', disabled: false });
  await expect(async () => {
    if (await moreButton.isVisible()) await moreButton.click();
    expect(await link.count()).toBe(1);
  }).toPass({ timeout: 20_000 });
  await link.click();
}

/** Completes the Decision panel of the open ID check, short of pressing Approve. */
export async function completeIdChecklist(office, name, expiresOn = '2099-01-01') {
  await office.getByLabel(`The name on the ID is ${name}`).waitFor();
  for (const point of await office.getByRole('checkbox').all()) await point.check();
  await office.getByLabel('Expiry date on the ID').fill(expiresOn);
}

/** Approves the waiting ID of the person with this full name. */
export async function approveId(office, name, expiresOn) {
  await openInQueue(office, 'ID checks', name);
  await completeIdChecklist(office, name, expiresOn);
  await press(office, 'Approve');
  await office.getByText(`${name} is verified.`).waitFor();
}

/** Sends the filled decision dialog through its review step. */
export async function sendDecision(office) {
  await press(office, 'Review');
  await press(office, 'Send decision');
}
