import {
  answerClaim,
  createReturnedTrip,
  decideClaim,
  publishReviews,
  reportDamage,
} from '../support/claims.js';
import { signUp } from '../support/people.js';
import { checkScreen } from '../support/screenCheck.js';
import { signInAsAgent } from '../support/staff.js';
import { expect, shown, test } from '../support/test.js';

// Each test advances the shared trip to the state that its screen needs.
test.describe.configure({ mode: 'serial' });

let trip;
let claimPath;

test.beforeAll(async ({ servers }) => {
  trip = await createReturnedTrip((options) => signUp(servers, options), { coverageTier: 'none' });
  claimPath = `/trips/${trip.booking.id}/claim`;
});

test('Damage report form', async ({ openApp }) => {
  const page = await openApp({ as: trip.owner, path: claimPath });
  await expect(page.getByLabel('Cost of the damage')).toBeVisible();
  await checkScreen(page, 'claim-report');
});

test('Claim answer form', async ({ openApp }) => {
  await reportDamage(trip);
  const page = await openApp({ as: trip.renter, path: claimPath });
  await expect(page.getByLabel('Your side')).toBeVisible();
  await checkScreen(page, 'claim-answer');
});

test('Decided claim', async ({ servers, openApp }) => {
  await answerClaim(trip);
  await decideClaim(await signInAsAgent(servers), trip);
  const page = await openApp({ as: trip.renter, path: claimPath });
  await expect(page.getByRole('button', { name: 'Pay the balance' })).toBeVisible();
  await checkScreen(page, 'claim-decided');
});

test('Review form', async ({ openApp }) => {
  const page = await openApp({ as: trip.renter, path: `/trips/${trip.booking.id}/review` });
  await expect(shown(page, 'How was the trailer?')).toBeVisible();
  await checkScreen(page, 'review');
});

test('Reviews of a person', async ({ openApp }) => {
  await publishReviews(trip);
  const page = await openApp({ path: `/people/${trip.owner.id}/reviews` });
  await expect(shown(page, 'Tracked straight at 65.')).toBeVisible();
  await checkScreen(page, 'person-reviews');
});
