import { publishListing } from '../support/listings.js';
import { signUp } from '../support/people.js';
import { checkScreen } from '../support/screenCheck.js';
import { expect, press, shown, test } from '../support/test.js';

const STEP_NAMES = [
  'type',
  'details',
  'photos',
  'words',
  'pickup',
  'price',
  'rules',
  'calendar',
  'preview',
];

let owner;
let listing;

test.beforeAll(async ({ servers }) => {
  owner = await signUp(servers, { name: 'Olivia Hart' });
  listing = await publishListing(owner);
});

test('listing editor, from the first step to publication', async ({ openApp }) => {
  const draft = await owner.post(`/listings/${listing.id}/duplicate`, {});
  const page = await openApp({ as: owner, path: `/host/listings/${draft.id}?step=type` });
  for (const [index, stepName] of STEP_NAMES.entries()) {
    await expect(shown(page, `Step ${index + 1} of ${STEP_NAMES.length}`)).toBeVisible();
    await checkScreen(page, `editor-${stepName}`);
    await press(page, stepName === 'preview' ? 'Publish' : 'Next');
  }
  await expect(shown(page, 'Your trailer is live')).toBeVisible();
  await checkScreen(page, 'editor-published');
});

test('listing overview and its list of missing fields', async ({ openApp }) => {
  const draft = await owner.post('/listings', { type: 'dump' });
  const page = await openApp({ as: owner, path: `/host/listings/${draft.id}` });
  await expect(shown(page, 'Untitled dump trailer')).toBeVisible();
  await checkScreen(page, 'editor-overview');
  await press(page, 'Publish');
  await expect(shown(page, 'Enter the length.')).toBeInViewport();
  await checkScreen(page, 'editor-missing-fields');
});

test('listing calendar and its sheets', async ({ openApp }) => {
  const page = await openApp({ as: owner, path: `/host/listings/${listing.id}/calendar` });
  await expect(shown(page, listing.title)).toBeVisible();
  await checkScreen(page, 'listing-calendar');
  await press(page, 'Date range');
  await expect(shown(page, 'Tap the first day, then the last.')).toBeInViewport();
  await checkScreen(page, 'listing-calendar-range');
  await press(page.getByRole('dialog'), 'Close');
  await press(page, 'Every week');
  await expect(shown(page, 'Choose at least one day of the week.')).toBeInViewport();
  await checkScreen(page, 'listing-calendar-weekdays');
});
