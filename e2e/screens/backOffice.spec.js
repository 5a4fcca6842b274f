import {
  answerClaim,
  createReturnedTrip,
  decideClaim,
  publishReviews,
  reportDamage,
} from '../support/claims.js';
import { recordInspection } from '../support/inspections.js';
import { signUp } from '../support/people.js';
import { checkScreen, DESKTOP_VIEWPORTS } from '../support/screenCheck.js';
import { goTo, openInQueue, signInAsAgent } from '../support/staff.js';
import { expect, press, test } from '../support/test.js';
import { acceptedTrip, addPayoutAccount, TEST_BANK_ACCOUNTS } from '../support/trips.js';

let agent;
let renter;
let owner;
let upcomingTrip;
let disputedTrip;
let completedTrip;

async function createDisputedTrip() {
  const trip = await createReturnedTrip(null, { renter, owner });
  await reportDamage(trip);
  await answerClaim(trip);
  return trip;
}

test.beforeAll(async ({ servers }) => {
  agent = await signInAsAgent(servers);
  renter = await signUp(servers, { name: 'Priya Raman' });
  owner = await signUp(servers, { name: 'Walt Okafor' });
  await addPayoutAccount(owner, TEST_BANK_ACCOUNTS.failsAtPayout);

  upcomingTrip = await acceptedTrip(null, { renter, owner });
  await recordInspection(renter, upcomingTrip.booking, 'pickup');
  disputedTrip = await createDisputedTrip();
  completedTrip = await createDisputedTrip();
  await decideClaim(agent, completedTrip);
  await publishReviews(completedTrip);
});

/** The dollar amounts that span more than one line at the narrowest supported width. */
async function findWrappedAmounts(office) {
  const originalViewport = office.viewportSize();
  await office.setViewportSize({ width: 1024, height: 768 });
  const amounts = await office.evaluate(() => {
    const wrappedAmounts = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    while (walker.nextNode()) {
      for (const { 0: amount, index } of walker.currentNode.data.matchAll(/\$[\d,.]*\d/g)) {
        const range = document.createRange();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + amount.length);
        const lineTops = new Set([...range.getClientRects()].map(({ top }) => top));
        if (lineTops.size > 1) wrappedAmounts.push(amount);
      }
    }
    return wrappedAmounts;
  });
  await office.setViewportSize(originalViewport);
  return amounts;
}

async function checkPage(office, pageName) {
  await expect(office.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await checkScreen(office, `office-${pageName}`, DESKTOP_VIEWPORTS);
  expect.soft(await findWrappedAmounts(office), `wrapped amounts on ${pageName}`).toEqual([]);
}

async function checkDialog(office, buttonName, dialogName) {
  const dialog = office.getByRole('dialog');
  await press(office, buttonName);
  await expect(dialog).toBeVisible();
  await checkPage(office, dialogName);
  await press(dialog, 'Close');
  await expect(dialog).toHaveCount(0);
}

test('Back office: sign-in', async ({ servers, openOffice }) => {
  const office = await openOffice({ as: await signInAsAgent(servers) });
  await press(office, `Account: ${agent.email}`);
  await expect(office.getByRole('menu')).toBeVisible();
  await checkPage(office, 'account-menu');
  await office.getByRole('menuitem', { name: 'Sign out' }).click();
  await office.getByLabel('Work e-mail').fill('visitor@towfolk.test');
  await checkPage(office, 'sign-in');

  await press(office, 'Send me a code');
  await expect(office.getByLabel('Code')).toBeFocused();
  await checkPage(office, 'sign-in-code');
});

test('Back office: Today', async ({ openOffice }) => {
  const office = await openOffice({ as: agent });
  await expect(office.getByRole('link', { name: /Disputes \d+ to decide.*Oldest/ })).toBeVisible();
  await checkPage(office, 'today');
});

test('Back office: ID checks', async ({ servers, openOffice }) => {
  const applicant = await signUp(servers, { name: 'Noor Haddad', verified: false });
  const [frontPhotoId, selfiePhotoId] = await applicant.uploadPhotos('id', 2);
  await applicant.post('/verification', { frontPhotoId, selfiePhotoId });
  const office = await openOffice({ as: agent });
  await openInQueue(office, 'ID checks', applicant.name);
  await expect(office.getByLabel(`The name on the ID is ${applicant.name}`)).toBeVisible();
  await checkPage(office, 'ids');
});

test('Back office: Tickets', async ({ openOffice }) => {
  const ticket = await renter.post('/support/tickets', {
    text: 'Can I pick the trailer up an hour early?',
    bookingId: upcomingTrip.booking.id,
  });
  const office = await openOffice({ as: agent, path: `tickets/${ticket.id}` });
  await expect(office.getByLabel(`Reply to ${renter.name}`)).toBeVisible();
  await checkPage(office, 'tickets');
});

test('Back office: a ticket shows its trip’s handover action at 1280 px', async ({
  openOffice,
}) => {
  const ticket = await owner.post('/support/tickets', {
    text: 'I can’t confirm the pickup.',
    bookingId: upcomingTrip.booking.id,
  });
  const office = await openOffice({ as: agent, path: `tickets/${ticket.id}` });
  await office.setViewportSize({ width: 1280, height: 720 });
  await expect(office.getByRole('button', { name: /^Confirm for/ })).toBeInViewport();
  await checkPage(office, 'ticket-handover');
});

test('Back office: a double click runs an action once', async ({ servers, openOffice }) => {
  const person = await signUp(servers, { name: 'Rex Dunmore' });
  const office = await openOffice({ as: agent, path: `people/${person.id}` });
  const postedUrls = [];
  office.on('request', (request) => request.method() === 'POST' && postedUrls.push(request.url()));

  await office.getByRole('button', { name: 'Suspend' }).dblclick();
  await office.getByRole('textbox', { name: 'Reason' }).fill('Threatened a host.');
  // Both clicks arrive before React renders the busy state, as on a slow computer.
  await office
    .getByRole('dialog')
    .getByRole('button', { name: 'Suspend' })
    .evaluate((button) => {
      button.click();
      button.click();
    });
  await expect(office.getByRole('button', { name: 'Reinstate' })).toBeVisible();
  expect(postedUrls).toHaveLength(1);
});

test('Back office: Look up finds a share link, a trip id and a ticket number', async ({
  servers,
  openOffice,
}) => {
  const { id: ticketId } = await renter.post('/support/tickets', { text: 'Where is my receipt?' });
  const { number } = await agent.get(`/staff/tickets/${ticketId}`);
  const { listing, booking } = upcomingTrip;
  const office = await openOffice({ as: agent, path: 'look-up' });
  for (const [query, recordPath] of [
    [`${servers.apiUrl}/share/${listing.id}`, `/listings/${listing.id}`],
    [booking.id, `/trips/${booking.id}`],
    [`#${number}`, `/tickets/${ticketId}`],
  ]) {
    await office.getByRole('searchbox').fill(query);
    await expect(office.locator(`table a[href*="${recordPath}"]`)).toBeVisible();
  }
  await checkPage(office, 'look-up-ticket');
});

test('Back office: a cached queue offers Retry while offline', async ({ openOffice }) => {
  await owner.post('/support/tickets', { text: 'Where is my payout?' });
  const office = await openOffice({ as: agent });
  await office.getByRole('region', { name: 'Up next' }).getByRole('link').first().waitFor();
  await office.context().setOffline(true);
  await goTo(office, 'Tickets');
  await expect(office.getByRole('button', { name: 'Retry' })).toBeVisible();
});

test('Back office: Disputes', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: 'disputes' });
  await expect(office.getByRole('row', { name: renter.name })).toContainText('Ready to decide');
  await checkPage(office, 'disputes');

  await office.getByRole('row', { name: renter.name }).getByRole('link').first().click();
  await expect(office.getByRole('region', { name: 'Damage claim' })).toBeVisible();
  await checkPage(office, 'dispute');
  await checkDialog(office, 'Decide', 'decide');
  await checkDialog(office, 'Enlarge: Front at return', 'photo-viewer');
});

test('Back office: arrow keys step through a claim’s photos', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: `disputes/${disputedTrip.booking.id}` });
  await press(office, `Enlarge: ${owner.name} (host), photo 1`);
  const viewer = office.getByRole('dialog');
  await viewer.getByRole('button', { name: 'Close' }).press('ArrowRight');
  await expect(viewer.getByRole('img', { name: 'photo 2' })).toBeVisible();
});

test('Back office: removing a review’s text', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: `trips/${completedTrip.booking.id}` });
  const reviews = office.getByRole('region', { name: 'Reviews' });
  await expect(reviews).toContainText('Tracked straight at 65.');
  await checkPage(office, 'completed-trip');

  await press(office, 'Remove text of the renter’s review');
  await press(office, 'Private details');
  await press(office, 'Remove the text');
  await expect(reviews).not.toContainText('Tracked straight at 65.');
});

test('Back office: a decision with a wide amount', async ({ signUp, openOffice }) => {
  const trip = await createReturnedTrip(signUp, {});
  await reportDamage(trip);
  await answerClaim(trip);
  await decideClaim(agent, trip, { damageCents: 4_840_00 });
  const office = await openOffice({ as: agent, path: `trips/${trip.booking.id}` });
  await expect(office.getByText('Coverage pays the host')).toBeVisible();
  expect(await findWrappedAmounts(office)).toEqual([]);
});

test('Back office: an upcoming trip', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: `trips/${upcomingTrip.booking.id}` });
  await expect(office.getByRole('region', { name: 'Awaiting pickup' })).toBeVisible();
  await checkPage(office, 'trip');
  await checkDialog(office, 'Refund', 'refund');
  await checkDialog(office, 'Cancel trip', 'cancel-trip');
});

test('Back office: Reports', async ({ openOffice }) => {
  await renter.post('/reports', { listingId: upcomingTrip.listing.id, reason: 'unsafe' });
  const office = await openOffice({ as: agent, path: 'reports' });
  await expect(office.getByRole('button', { name: 'Close report' })).toBeVisible();
  await checkPage(office, 'reports');
});

test('Back office: Payments', async ({ openOffice, devConsole }) => {
  await devConsole.advanceHours(0);
  const office = await openOffice({ as: agent, path: 'payments' });
  await expect(office.getByRole('row', { name: owner.name })).toContainText('Payout of $1,250.00');
  await checkPage(office, 'payments');
});

test('Back office: Retry makes a new payout attempt', async ({ openOffice, devConsole }) => {
  await devConsole.advanceHours(0);
  const office = await openOffice({ as: agent, path: `trips/${completedTrip.booking.id}` });
  const money = office.getByRole('region', { name: 'Money' });
  await press(money, 'Retry');
  await expect(money.getByText('The bank says that this account is closed.')).toHaveCount(2);
});

test('Back office: looking up a person', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: 'look-up?q=okafor' });
  await expect(office.getByRole('link', { name: owner.name })).toBeVisible();
  await checkPage(office, 'look-up');

  await office.getByRole('link', { name: owner.name }).click();
  await expect(office.getByRole('heading', { name: owner.name })).toBeVisible();
  await checkPage(office, 'person');
  await checkDialog(office, `Message ${owner.name}`, 'message');
  await checkDialog(office, 'Suspend', 'suspend');
});

test('Back office: a listing', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: `listings/${upcomingTrip.listing.id}` });
  await expect(office.getByRole('button', { name: 'Take down' })).toBeVisible();
  await checkPage(office, 'listing');
});

test('Back office: Audit log', async ({ openOffice }) => {
  const office = await openOffice({ as: agent, path: 'audit?action=dispute_decided' });
  await expect(office.getByRole('table')).toContainText('$1,250.00 to the host');
  await checkPage(office, 'audit');
});
