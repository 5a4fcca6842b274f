import { handOver } from '../support/inspections.js';
import { goTo, sendDecision } from '../support/staff.js';
import { expect, press, shown, supplyPhotos, test } from '../support/test.js';
import { acceptedTrip, movesOf } from '../support/trips.js';

const DECISION = 'The dent is new, but the quote includes older rust.';

async function review(page, text) {
  await press(page, 'Write a review');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByLabel('Your review').fill(text);
  await press(page, 'Submit review');
}

test('a dispute goes from report to decision to published reviews', async ({
  signUp,
  openApp,
  openOffice,
  devConsole,
}) => {
  const trip = await acceptedTrip(signUp, { renter: await signUp({ name: 'Dex Calloway' }) });
  await handOver(trip, 'pickup');
  await handOver(trip, 'return');
  const path = `/trips/${trip.booking.id}`;
  const [owner, renter, office] = await Promise.all([
    openApp({ as: trip.owner, path }),
    openApp({ as: trip.renter, path }),
    openOffice(),
  ]);

  await test.step('the owner reports damage', async () => {
    await press(owner, 'Report damage');
    await press(owner, 'Add photos');
    await supplyPhotos(owner, () => press(owner, 'Choose from library'));
    await expect(owner.getByRole('button', { name: 'Edit photo 1' })).toBeVisible();
    await owner.getByLabel('What happened').fill('The left fender is bent.');
    await owner.getByLabel('Cost of the damage').fill('1,400');
    await press(owner, 'Send report');
    await press(owner.getByRole('dialog'), 'Report damage');
  });

  await test.step('the agent sees the evidence, and waits for the renter’s answer', async () => {
    await goTo(office, 'Disputes');
    await office.getByRole('row', { name: 'Dex Calloway' }).getByRole('link').first().click();
    await expect(office.getByText('The left fender is bent.')).toBeVisible();
    await press(office, 'Enlarge: Left at return');
    for (const name of ['Left at pickup', 'Left at return']) {
      const photo = office.getByRole('dialog').getByRole('img', { name });
      await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
    }
    await press(office.getByRole('dialog'), 'Close');
    await expect(office.getByRole('button', { name: 'Decide' })).toHaveCount(0);

    await press(renter, 'Answer the claim');
    await renter.getByLabel('Your side').fill('I clipped a post, but it was rusty before.');
    await renter.getByRole('button', { name: 'Inspection photos' }).click();
    await press(renter, 'Done');
    await press(renter, 'Send answer');
    await expect(office.getByText('I clipped a post')).toBeVisible();
  });

  await test.step('the agent decides, and the money moves', async () => {
    await press(office, 'Decide');
    await office.getByLabel('Owed to the host').fill('$1,250');
    await office.getByLabel('Refund to the renter').fill('300');
    await office.getByLabel('Reason').fill(DECISION);
    await sendDecision(office);
    await expect(office.getByText('At most $207.00 of this trip’s charge')).toBeVisible();
    await office.getByLabel('Refund to the renter').fill('19.99');
    await sendDecision(office);

    await expect(office.getByRole('region', { name: 'Damage claim' })).toContainText(DECISION);
    expect(await movesOf(devConsole, trip.booking)).toEqual(
      expect.arrayContaining(['payout 125000', 'refund 1999']),
    );
  });

  await test.step('the decision is on both people’s trip', async () => {
    for (const page of [owner, renter]) {
      await press(page, 'Back');
      await expect(page.getByRole('button', { name: 'View the claim' })).toBeVisible();
      await expect(shown(page, DECISION)).toBeVisible();
    }
  });

  await test.step('reviews are published once both are in', async () => {
    await review(renter, 'Towed well, and Olivia was fair.');
    await expect(shown(renter, 'Hidden until')).toBeVisible();
    await review(owner, 'Honest about the dent.');
    await expect(shown(renter, 'Honest about the dent.')).toBeVisible();
    await expect(shown(owner, 'Towed well, and Olivia was fair.')).toBeVisible();
  });
});
