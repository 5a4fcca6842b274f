import { threadOn } from '../support/chat.js';
import { handOver } from '../support/inspections.js';
import { publishListing } from '../support/listings.js';
import { checkScreen } from '../support/screenCheck.js';
import { createSignal, savedOn } from '../support/signal.js';
import { openInQueue } from '../support/staff.js';
import { expect, press, shown, supplyPhotos, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

const TRAILER = { plate: 'TX 482-KLD', tireSize: 'ST205/75R15', spareLocation: 'On the tongue' };

test('a flat tire with no signal reaches an agent as an urgent ticket', async ({
  signUp,
  openApp,
  openOffice,
  servers,
}) => {
  const owner = await signUp({ name: 'Olivia Hart' });
  const renter = await signUp({ name: 'Rex Tolliver' });
  const trip = await acceptedTrip(signUp, {
    renter,
    owner,
    listing: await publishListing(owner, TRAILER),
  });
  await handOver(trip, 'pickup');
  const signal = createSignal(servers);
  const page = await openApp({
    as: renter,
    prepare: signal.prepare,
    geolocation: { latitude: 29.98911, longitude: -97.87013 },
    permissions: ['geolocation'],
  });
  await expect.poll(() => savedOn(page)).toContain(TRAILER.tireSize);

  await signal.lose();
  await page.goto(`/trips/${trip.booking.id}`);
  await press(page, 'Trouble on the road');
  for (const fact of Object.values(TRAILER)) await expect(shown(page, fact)).toBeVisible();
  await checkScreen(page, 'trouble');
  await press(page, 'Get urgent help');
  await page.getByLabel('What do you need?').fill('I paid $140 for a tire.');
  await press(page, 'Add my location');
  await press(page, 'Add a photo or receipt');
  await supplyPhotos(page, () => press(page, 'Take a photo'));
  await expect(shown(page, 'Photo 1')).toBeVisible();
  await checkScreen(page, 'urgent-ticket');
  await press(page, 'Send to support');
  await expect(shown(page, 'Attachment for support')).toBeVisible();

  await page.reload();
  signal.regain();
  const office = await openOffice();
  await openInQueue(office, 'Tickets', 'Rex Tolliver');
  const firstInQueue = office
    .getByRole('region', { name: 'Tickets', exact: true })
    .getByRole('link')
    .first();
  await expect(firstInQueue).toContainText(/Rex Tolliver.*Urgent/);
  await expect(threadOn(office)).toContainText(/I paid \$140 for a tire\.[^]*29\.98911,-97\.87013/);
  await expect(threadOn(office).getByRole('button', { name: /Photo from Rex/ })).toBeVisible();
  await expect(office.getByRole('region', { name: 'Trip' })).toContainText('Host’s phone');
});
