import { test as base, expect } from '@playwright/test';
import { addDays, dayIn } from '@towfolk/domain/dates';
import { callsTo } from './calls.js';
import { signUp } from './people.js';
import { openPhone } from './phone.js';
import { startServers } from './servers.js';
import { openBackOffice } from './staff.js';

export { expect };
export { press, shown, signInWithGoogle, supplyPhotos } from './phone.js';

// The browser itself logs each refused or offline request.
const NETWORK_NOISE = /Failed to load resource|WebSocket connection/;

export const test = base.extend({
  samples: [false, { scope: 'worker', option: true }],

  // Each worker has its own servers, so moving the clock disturbs no other running test.
  servers: [
    async ({ samples }, use) => {
      const servers = await startServers({ samples });
      await use(servers);
      await servers.stop();
    },
    { scope: 'worker', timeout: 300_000 },
  ],

  async devConsole({ servers }, use) {
    const calls = callsTo(servers.consoleUrl);
    const advanceHours = async (hours) => (await calls.post('/clock', { advanceHours: hours })).now;
    const daysFromToday = async (count) =>
      addDays(dayIn(await advanceHours(0), 'America/Chicago'), count);
    await use({ ...calls, advanceHours, daysFromToday });
  },

  signUp: ({ servers }, use) => use((options) => signUp(servers, options)),

  /** `watchPage(page)` closes the page after the test, which fails if its console wasn't clean. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  async watchPage({}, use) {
    const pages = [];
    const complaints = [];
    await use((page) => {
      pages.push(page);
      page.on('pageerror', (error) => complaints.push(error.stack));
      page.on('console', (line) => {
        if (line.type() === 'error' && !NETWORK_NOISE.test(line.text()))
          complaints.push(line.text());
      });
    });
    for (const page of pages) await page.context().close();
    expect(complaints).toEqual([]);
  },

  openOffice: ({ browser, servers, watchPage }, use) =>
    use((options) => openBackOffice(browser, servers, { ...options, prepare: watchPage })),

  openApp: ({ browser, servers, watchPage }, use) =>
    use(({ prepare, ...options } = {}) =>
      openPhone(browser, servers, {
        ...options,
        prepare(page) {
          watchPage(page);
          return prepare?.(page);
        },
      }),
    ),
});
