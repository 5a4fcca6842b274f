import { Database } from '@towfolk/backend/database/database.js';
import { users } from '@towfolk/backend/database/schema/accounts.js';
import { notifications } from '@towfolk/backend/database/schema/notifications.js';
import { ListingEdits } from '@towfolk/backend/listings/listingEdits.js';
import { ListingStatus } from '@towfolk/backend/listings/listingStatus.js';
import { PayoutAccounts } from '@towfolk/backend/payouts/payoutAccounts.js';
import { addDays, addHours, dayIn, instantAt } from '@towfolk/domain/dates';
import { DEFAULT_HANDOVER_HOURS } from '@towfolk/domain/trips';
import { eq, lt } from 'drizzle-orm';
import { settle } from '../../api/settle.js';
import { DEV_LOGINS } from '../../logins.js';
import { TEST_BANK_ACCOUNTS } from '../../standIns/testMoney.js';
import { inventPerson } from '../people.js';
import { FLEET, OWN_USE, RENTER_COUNT, TRIPS } from './plan.js';
import { storyOf } from './timeline.js';
import { TripPlayer } from './tripPlayer.js';
import { addUpkeep } from './upkeep.js';

// Past those that the market uses.
const FIRST_PERSON = 200;
const FIRST_PICTURE_SEED = 50;

const findLogin = async (db, { sub }) =>
  (await db.select().from(users).where(eq(users.googleSub, sub)))[0];

async function addPeople({ app, sampler }, db) {
  const { id, name } = await findLogin(db, DEV_LOGINS.host);
  await app.get(PayoutAccounts).saveAccount(id, { ...TEST_BANK_ACCOUNTS.good, holder: name });
  const renters = [await findLogin(db, DEV_LOGINS.renter)];
  while (renters.length < RENTER_COUNT)
    renters.push(await sampler.addPerson(db, inventPerson(FIRST_PERSON + renters.length)));
  return { owner: await findLogin(db, DEV_LOGINS.host), renters };
}

async function addFleet({ sampler }, db, { owner, now, today }) {
  const fleet = [];
  for (const [index, { endsPaused, ...trailer }] of FLEET.entries()) {
    const seed = FIRST_PICTURE_SEED + index;
    const blockedDays =
      index === OWN_USE.trailer ? OWN_USE.days.map((day) => addDays(today, day)) : [];
    const createdAt = addHours(now, -24 * (370 + index));
    const fields = {
      ...trailer,
      seed,
      blockedDays,
      createdAt,
      minDays: 1,
      minCoverageTier: 'none',
      handoverTime: '09:00',
      handoverHours: DEFAULT_HANDOVER_HOURS,
      instantBook: false,
    };
    fleet.push({ ...(await sampler.addListing(db, owner, fields)), seed, endsPaused });
  }
  return fleet;
}

function planSteps(dev, { owner, renters, fleet, now, today }) {
  const steps = TRIPS.flatMap((plan, serial) => {
    const listing = fleet[plan.trailer];
    const stay = {
      startDate: addDays(today, plan.start),
      endDate: addDays(today, plan.start + plan.days),
    };
    const trip = {
      ...plan,
      ...stay,
      startsAt: instantAt(stay.startDate, listing.handoverTime, listing.timeZone),
      dueAt: instantAt(stay.endDate, listing.handoverTime, listing.timeZone),
      serial,
      listing,
      owner,
      renter: renters[plan.renter],
    };
    const player = new TripPlayer(dev, trip);
    return storyOf(trip, now).map(([at, step]) => ({ at, play: () => player[step]() }));
  });
  return steps.filter(({ at }) => at <= now).sort((a, b) => a.at - b.at);
}

/** Gives the dev host six trailers and a year of trips, by winding the clock back and playing them. */
export async function addHostHistory(dev) {
  const { app, clock } = dev;
  const { db } = app.get(Database);
  const [now, { offsetMs }] = [clock.now(), clock];
  const scene = { ...(await addPeople(dev, db)), now, today: dayIn(now, 'America/Chicago') };
  scene.fleet = await addFleet(dev, db, scene);

  // Without addresses, the year sends no mail.
  const setEmails = (emailOf) =>
    Promise.all(
      [scene.owner, ...scene.renters].map((person) =>
        db
          .update(users)
          .set({ email: emailOf(person) })
          .where(eq(users.id, person.id)),
      ),
    );
  await setEmails(() => null);
  for (const { at, play } of planSteps(dev, scene)) {
    clock.offsetMs = at - Date.now();
    await play();
  }
  clock.offsetMs = offsetMs;
  await settle(app);
  await setEmails(({ email }) => email);

  await app.get(ListingEdits).change(scene.owner.id, scene.fleet[0].id, { instantBook: true });
  await addUpkeep(dev, scene);
  await app
    .get(ListingStatus)
    .pause(scene.owner.id, scene.fleet.find(({ endsPaused }) => endsPaused).id);
  await db.delete(notifications).where(lt(notifications.createdAt, addHours(now, -48)));
}
