import { recordInspection } from '../support/inspections.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

test('8. Activation: the trip becomes active once both confirm the pickup inspection', async ({
  signUp,
  openApp,
}) => {
  const { renter, owner, booking } = await acceptedTrip(signUp);
  await recordInspection(owner, booking, 'pickup', { confirm: false });

  async function confirmAs(person, outcome) {
    const page = await openApp({ as: person, path: `/trips/${booking.id}` });
    await press(page, 'Review pickup inspection');
    await press(page, 'Confirm pickup');
    await expect(shown(page, outcome)).toBeVisible();
    await press(page, 'Done');
    return page;
  }

  const renterPage = await confirmAs(renter, 'Waiting for Olivia H.');
  await expect(shown(renterPage, /^Accepted$/)).toBeVisible();
  const ownerPage = await confirmAs(owner, 'Confirmed by both sides');
  await expect(shown(ownerPage, /^Active$/)).toBeVisible();
  await expect(shown(renterPage, /^Active$/)).toBeVisible();
});
