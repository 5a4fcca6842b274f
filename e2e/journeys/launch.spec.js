import { AUSTIN, publishListing } from '../support/listings.js';
import { listDuplicates, recordAnsweredRequests } from '../support/requests.js';
import { expect, shown, test } from '../support/test.js';

/** Holds the app's API calls and its socket. Give its `prepare` to openApp. */
function createGate({ apiUrl }) {
  const isApi = ({ host }) => host === new URL(apiUrl).host;
  const isApiCall = (url) => isApi(url) && !/^\/(?:health|photos)/.test(url.pathname);
  const heldRoutes = [];
  let connectSocket;
  const socketReleased = new Promise((resolve) => (connectSocket = resolve));
  let hasAnsweredSocket = false;
  return {
    async prepare(page) {
      await page.route(isApiCall, (route) => heldRoutes.push(route));
      await page.routeWebSocket(isApi, async (socket) => {
        await socketReleased;
        socket.connectToServer().onMessage((frame) => {
          socket.send(frame);
          hasAnsweredSocket ||= frame.includes('quietMs');
        });
      });
    },

    /** Answers the held calls, once there is one that matches each of `pathPatterns`. */
    async releaseRound(...pathPatterns) {
      await expect
        .poll(() => heldRoutes.map((route) => new URL(route.request().url()).pathname))
        .toEqual(expect.arrayContaining(pathPatterns.map((path) => expect.stringMatching(path))));
      await Promise.all(heldRoutes.splice(0).map((route) => route.continue()));
    },

    async releaseSocket() {
      connectSocket();
      await expect.poll(() => hasAnsweredSocket).toBe(true);
    },
  };
}

test('a launch, Host and a trailer take one round each, and nothing is fetched twice', async ({
  openApp,
  signUp,
  servers,
  devConsole,
}) => {
  const host = await signUp();
  const { title } = await publishListing(host);
  // Runs the queued jobs, whose events would cause refetches.
  await devConsole.advanceHours(0);
  const gate = createGate(servers);
  let requests;
  const page = await openApp({
    as: host,
    permissions: ['geolocation'],
    geolocation: { latitude: AUSTIN.lat, longitude: AUSTIN.lng },
    prepare(newPage) {
      requests = recordAnsweredRequests(newPage);
      return gate.prepare(newPage);
    },
  });
  const countFiles = (type) => requests.filter((request) => request.resourceType() === type).length;

  await gate.releaseRound(/^\/places\/nearest$/, /^\/listings$/, /^\/me$/);
  await expect(shown(page, '/day')).toBeVisible();
  await gate.releaseSocket();
  // The calendar's script follows the results, so that a trailer's page has it.
  await expect.poll(() => countFiles('script')).toBe(2);

  await page.getByRole('tab', { name: /^Host/ }).click();
  await gate.releaseRound(/^\/host\/summary$/, /^\/host\/attention$/, /^\/host\/listings$/);
  await expect(page.getByRole('tab', { name: 'Listings' })).toBeVisible();
  await expect(shown(page, title)).toBeVisible();

  await page.getByRole('tab', { name: /^Explore/ }).click();
  await shown(page, '/day').click();
  await gate.releaseRound(/^\/listings\/[\w-]+$/, /\/calendar$/, /\/reviews$/, /\/other-listings$/);
  await expect(shown(page, 'Hosted by')).toBeVisible();

  expect(listDuplicates(requests)).toEqual([]);
  expect([countFiles('script'), countFiles('font')]).toEqual([2, 2]);
});
