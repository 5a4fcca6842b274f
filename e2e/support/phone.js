import { trailerPicture } from './people.js';

const saved = (name, state) => ({
  name: `towfolk.${name}`,
  value: JSON.stringify({ state, version: 1 }),
});

// NetInfo listens for this event, which Chromium fires and its headless shell doesn't.
function dispatchConnectionChanges() {
  for (const type of ['online', 'offline']) {
    addEventListener(type, () => navigator.connection.dispatchEvent(new Event('change')));
  }
}

/** Opens the app in its own browser context, `as` a person or a guest. Other options are the context's. */
export async function openPhone(
  browser,
  servers,
  { as, path = '/', firstLaunch, width = 390, prepare, ...options } = {},
) {
  const { appUrl, apiUrl, issuerUrl } = servers;
  const localStorage = [
    !firstLaunch && saved('preferences', { tourSeen: true }),
    as && saved('session', { token: as.token, user: await as.get('/me') }),
  ].filter(Boolean);
  const context = await browser.newContext({
    baseURL: appUrl,
    viewport: { width, height: width < 360 ? 640 : 844 },
    timezoneId: 'America/Chicago',
    storageState: { cookies: [], origins: [{ origin: appUrl, localStorage }] },
    ...options,
  });
  await context.addInitScript((urls) => (globalThis.towfolkServers = urls), { apiUrl, issuerUrl });
  await context.addInitScript(dispatchConnectionChanges);
  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(path, { timeout: 120_000 });
  return page;
}

/** Presses the button with exactly this name, on a page or within a locator. */
export const press = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

/** The text that shows now: screens behind the top one stay in the page. */
export const shown = (scope, text) =>
  scope
    .getByText(text)
    .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
    .filter({ visible: true })
    .first();

/** Answers the camera or library that `open()` brings up. */
export async function supplyPhotos(page, open, count = 1) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), open()]);
  const file = async (_, view) => ({
    name: `photo-${view}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await trailerPicture(view),
  });
  await chooser.setFiles(await Promise.all(Array.from({ length: count }, file)));
}

/** Goes through the sign-in screen and the local issuer's window. */
export async function signInWithGoogle(page, { name, email }) {
  const [chooser] = await Promise.all([
    page.waitForEvent('popup'),
    press(page, 'Continue with Google'),
  ]);
  await chooser.getByLabel('Name').fill(name);
  await chooser.getByLabel('E-mail').fill(email);
  await press(chooser, 'Use this account');
}
