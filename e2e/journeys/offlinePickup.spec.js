import { UNREADABLE_PHOTO_MESSAGE } from '@towfolk/domain/photos';
import {
  inspectionPath,
  photographSides,
  recordInspection,
  recordOnScreen,
} from '../support/inspections.js';
import { checkScreen } from '../support/screenCheck.js';
import { createSignal, savedOn } from '../support/signal.js';
import { expect, press, shown, supplyPhotos, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

test('a pickup recorded offline survives restarts, syncs, and starts the trip', async ({
  signUp,
  openApp,
  servers,
}) => {
  const { renter, owner, booking } = await acceptedTrip(signUp);
  const signal = createSignal(servers);
  const page = await openApp({ as: renter, path: '/trips', prepare: signal.prepare });
  await expect.poll(() => savedOn(page)).toContain(booking.pickup.address);

  await signal.lose();
  await page.reload();
  await expect(shown(page, 'You’re offline.')).toBeVisible();
  await page.getByRole('button', { name: booking.title }).click();
  await expect(shown(page, booking.pickup.address)).toBeVisible();
  await shown(page, 'Load plan').click();
  await expect(shown(page, 'Put 60% ahead of the axle')).toBeVisible();
  await press(page, 'Back');
  await press(page, 'Start pickup inspection');
  await photographSides(page, ['left', 'front']);
  await page.getByLabel('Notes', { exact: true }).fill('Scuff on the left fender');

  await page.reload();
  await photographSides(page, ['right', 'rear']);
  await press(page, 'Check all');
  await press(page, 'Submit and confirm');
  await expect(shown(page, 'Saved on this phone.')).toBeVisible();

  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(shown(page, 'Saved on this phone.')).toBeVisible();
  expect((await owner.get(`/inspections?bookingId=${booking.id}`)).items).toEqual([]);

  await shown(page, 'Before you drive off').click();
  await page.getByRole('checkbox', { name: 'Coupler locked on a 2″ ball' }).click();
  await expect(shown(page, /^1 of \d checked$/)).toBeVisible();
  await checkScreen(page, 'drive-off');
  await press(page, 'Done');

  signal.regain();
  await expect(shown(page, 'Waiting for Olivia H.')).toBeVisible();
  const [pickup] = (await owner.get(`/inspections?bookingId=${booking.id}`)).items;
  expect(pickup.notes).toBe('Scuff on the left fender');
  expect(pickup.photos).toHaveLength(4);

  await owner.post(`/inspections/${pickup.id}/confirm`, { revision: pickup.revision });
  await press(page, 'Done');
  await expect(shown(page, /^Active$/)).toBeVisible();
});

// The app converts every photo, so these bytes have to be slipped into its first upload.
function sendHeicOnce() {
  const append = FormData.prototype.append;
  FormData.prototype.append = function (name, value) {
    if (name !== 'file') return append.call(this, name, value);
    FormData.prototype.append = append;
    const heic = new File(['\0\0\0\x18ftypheic\0\0\0\0mif1heic'], 'front.jpg', {
      type: 'image/jpeg',
    });
    return append.call(this, name, heic);
  };
}

test('a photo that the server can’t read is retaken, and holds nothing else up', async ({
  signUp,
  openApp,
}) => {
  const { renter, owner, booking } = await acceptedTrip(signUp);
  const { booking: other } = await acceptedTrip(signUp, { renter, owner });
  await recordInspection(owner, other, 'pickup');
  const page = await openApp({ as: renter, path: inspectionPath(booking, 'pickup') });
  const uploads = [];
  page.on('response', (reply) => reply.url().endsWith('/photos') && uploads.push(reply.status()));

  await page.evaluate(sendHeicOnce);
  await recordOnScreen(page);
  await expect(shown(page, UNREADABLE_PHOTO_MESSAGE)).toBeVisible();

  await page.goto(inspectionPath(other, 'pickup'));
  await press(page, 'Confirm pickup');
  await expect(shown(page, 'Confirmed by both sides')).toBeVisible();

  await page.goto(inspectionPath(booking, 'pickup'));
  await press(page, 'Retake photo');
  await supplyPhotos(page, () => press(page, 'Take a photo'));
  await expect(shown(page, 'Waiting for Olivia H.')).toBeVisible();
  expect(uploads).toEqual([400, 201, 201, 201, 201]);
});
