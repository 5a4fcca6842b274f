import { addDays } from '@towfolk/domain/dates';
import { SAMPLE_CALENDAR_URLS } from '../../dev/standIns/sampleCalendars.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';
import { acceptedTrip } from '../support/trips.js';

test('a host imports a calendar, and sees its days and its clash with a trip', async ({
  signUp,
  openApp,
}) => {
  const { owner, listing } = await acceptedTrip(signUp);
  const page = await openApp({ as: owner, path: `/host/listings/${listing.id}/calendar` });
  await shown(page, 'Calendar sync').click();
  await press(page, 'Import a calendar');
  await page.getByLabel('Calendar link').fill(SAMPLE_CALENDAR_URLS.signInPage);
  await shown(page, /^Import$/).click();
  await expect(shown(page, 'opens a sign-in page')).toBeVisible();
  await checkScreen(page, 'calendar-import');

  await page.getByLabel('Calendar link').fill(SAMPLE_CALENDAR_URLS.feed);
  await page.getByLabel('Name').fill('HaulShare');
  await shown(page, /^Import$/).click();
  await expect(shown(page, 'Last synced')).toBeVisible();
  await checkScreen(page, 'calendar-sync');

  await press(page, 'Back');
  await expect(shown(page, 'Possible double booking with HaulShare')).toBeVisible();
  await checkScreen(page, 'calendar-clash');

  await shown(page, 'isn’t double booked').click();
  await checkScreen(page, 'calendar-clash-question');
  await press(page, 'It’s the same trip');
  await expect(shown(page, 'Possible double booking with HaulShare')).toBeHidden();
});

test('a host follows a reminder, logs the service and sees its cost', async ({
  signUp,
  openApp,
}) => {
  const { owner, listing } = await acceptedTrip(signUp);
  await owner.put(`/listings/${listing.id}/reminders/bearings`, {
    dueOn: addDays(listing.today, 3),
  });
  const page = await openApp({ as: owner, path: '/host' });
  await shown(page, 'Service the bearings').click();
  await shown(page, 'Due in 3 days').click();
  await expect(shown(page, 'Log it as done')).toBeInViewport();
  await checkScreen(page, 'upkeep-reminder');

  await shown(page, 'Log it as done').click();
  await page.getByLabel('Cost').fill('$120');
  await expect(shown(page, 'Remind me next time')).toBeVisible();
  await checkScreen(page, 'upkeep-service');
  await shown(page, /^Save$/).click();
  await expect(shown(page, '$120')).toBeVisible();
  await checkScreen(page, 'upkeep');

  await press(page, 'Back');
  await expect(shown(page, /\$120\sservice/)).toBeVisible();
  await expect(shown(page, 'Service the bearings')).toBeHidden();
});
