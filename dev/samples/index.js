import { Database } from '@towfolk/backend/database/database.js';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { dayIn } from '@towfolk/domain/dates';
import { planMarket } from './market.js';
import { DEV_PEOPLE, inventPerson } from './people.js';
import { createSampler } from './sampler.js';

const TRAILERS_PER_OWNER = 3;

async function addMarket(tx, { app, clock, sampler }) {
  for (const person of DEV_PEOPLE) await sampler.addPerson(tx, person);
  let ownerCount = 0;
  for (const fleet of planMarket(app.get(Gazetteer), dayIn(clock.now(), 'America/Chicago'))) {
    const owners = [];
    while (owners.length * TRAILERS_PER_OWNER < fleet.length) {
      owners.push(await sampler.addPerson(tx, inventPerson(ownerCount++)));
    }
    for (const [index, trailer] of fleet.entries()) {
      await sampler.addListing(tx, owners[index % owners.length], trailer);
    }
  }
}

/** Fills a new database, once. */
export async function addSampleData({ app, clock, state }) {
  if (await state.get('sampleMarketAdded')) return;
  const sampler = createSampler({ app, clock });
  // One transaction, so that a start that is cut short leaves nothing half made.
  await app.get(Database).transaction((tx) => addMarket(tx, { app, clock, sampler }));
  await state.set('sampleMarketAdded', true);
}
