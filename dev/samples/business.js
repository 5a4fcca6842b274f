// What the leads' Numbers page needs beyond the dev host's year: other cities, tax and unmet demand.
import { CityAlerts } from '@towfolk/backend/cityAlerts/cityAlerts.js';
import { Database } from '@towfolk/backend/database/database.js';
import { users } from '@towfolk/backend/database/schema/accounts.js';
import { emptySearches } from '@towfolk/backend/database/schema/emptySearches.js';
import { Listings } from '@towfolk/backend/listings/listings.js';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { TaxRates } from '@towfolk/backend/tax/taxRates.js';
import { addDays, addHours, dayIn } from '@towfolk/domain/dates';
import { DEFAULT_WEEK_COUNT, listWeekStarts, MAX_WEEK_COUNT } from '@towfolk/domain/figures';
import { settle } from '../api/settle.js';
import { TripPlayer } from './host/tripPlayer.js';
import { inventPerson } from './people.js';
import { diceFor } from './pictures/dice.js';

// Past those that the market, the dev host and the support queues use.
const FIRST_PERSON = 400;

const TRAILERS = [
  { city: 'Denver, CO', type: 'dump', seed: 51, requestCount: 8 },
  // The VIN of the dev host's disputed trailer, whose claim shows it as a warning sign.
  { city: 'Phoenix, AZ', type: 'car_hauler', seed: 52, requestCount: 6, vin: '4ZECH1822L1300265' },
  { city: 'Atlanta, GA', type: 'enclosed', seed: 53, requestCount: 4 },
];

// Invented rates. Texas has none, so prices near the dev accounts stay untaxed.
const TAX_PERCENTS = { CO: 5, AZ: 6, GA: 4 };

const WEEKLY_EMPTY_SEARCHES = {
  'El Paso, TX': 24,
  'Memphis, TN': 18,
  'Omaha, NE': 12,
  'Spokane, WA': 9,
  'Austin, TX': 6,
  'Denver, CO': 4,
};

const WAITING_USER_COUNTS = {
  'El Paso, TX': 9,
  'Memphis, TN': 6,
  'Omaha, NE': 4,
  'Spokane, WA': 1,
};

/** Requests spread over the last quarter, for dates so far ahead that no trip has begun. */
function planRequests(dev, { requestCount, ...parties }, now) {
  return Array.from({ length: requestCount }, (_, index) => {
    const dice = diceFor(parties.listing.approxCity, `request ${index}`);
    const daysAgo = 1 + ((index + dice.between(0, 1)) / requestCount) * 7 * DEFAULT_WEEK_COUNT;
    const requestedAt = addHours(now, -Math.round(24 * daysAgo));
    const startDate = addDays(dayIn(now, parties.listing.timeZone), 30 + 6 * index);
    const endDate = addDays(startDate, dice.pick([2, 3, 4, 5]));
    const coverageTier = dice.pick(['standard', 'premium']);
    const player = new TripPlayer(dev, { ...parties, startDate, endDate, coverageTier });
    const answer = index % 4 === 2 ? 'decline' : 'accept';
    return [
      { at: requestedAt, play: () => player.request() },
      { at: addHours(requestedAt, dice.between(0.1, 3)), play: () => player[answer]() },
    ];
  }).flat();
}

async function addRequests(dev, db) {
  const { app, clock, sampler } = dev;
  const [now, { offsetMs }] = [clock.now(), clock];
  let personIndex = FIRST_PERSON;
  // Without an address, the requests send no mail.
  const addPerson = () => sampler.addPerson(db, { ...inventPerson(personIndex++), email: null });
  const steps = [];
  for (const { city, requestCount, ...trailer } of TRAILERS) {
    const [{ lat, lng }] = app.get(Gazetteer).suggest(city);
    const [owner, renter] = [await addPerson(), await addPerson()];
    const { id } = await sampler.addListing(db, owner, {
      ...trailer,
      lat,
      lng,
      minDays: 1,
      minCoverageTier: 'none',
      instantBook: false,
      handoverHours: [],
      createdAt: addHours(now, -24 * 120),
    });
    const { listing } = await app.get(Listings).findActive(db, id);
    steps.push(...planRequests(dev, { owner, renter, listing, requestCount }, now));
  }
  for (const { at, play } of steps.sort((a, b) => a.at - b.at)) {
    clock.offsetMs = at - Date.now();
    await play();
  }
  clock.offsetMs = offsetMs;
  await settle(app);
}

function buildEmptySearches(today) {
  const weekStarts = listWeekStarts({ lastDay: today, weekCount: MAX_WEEK_COUNT });
  return Object.entries(WEEKLY_EMPTY_SEARCHES).flatMap(([city, usualCount]) =>
    weekStarts.map((weekStart, index) => {
      const share = ((index + 1) / MAX_WEEK_COUNT) * diceFor(city, weekStart).between(0.5, 1.4);
      return { weekStart, city, searchCount: Math.ceil(usualCount * share) };
    }),
  );
}

async function addCityAlerts({ app }, db) {
  for (const [city, userCount] of Object.entries(WAITING_USER_COUNTS)) {
    const waitingUsers = await db.select().from(users).orderBy(users.name).limit(userCount);
    for (const { id } of waitingUsers) await app.get(CityAlerts).addAlert(id, city);
  }
}

export async function addBusinessHistory(dev) {
  const { app, clock } = dev;
  const { db } = app.get(Database);
  for (const [state, ratePercent] of Object.entries(TAX_PERCENTS)) {
    const rate = { name: 'Sales tax', ratePercent, includesFees: false };
    await app.get(TaxRates).saveRate(db, state, rate);
  }
  await addRequests(dev, db);
  await addCityAlerts(dev, db);
  await db.insert(emptySearches).values(buildEmptySearches(dayIn(clock.now(), 'America/Chicago')));
}
