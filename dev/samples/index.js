import { Database } from '@towfolk/backend/database/database.js';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { dayIn } from '@towfolk/domain/dates';
import { addHostHistory } from './host/index.js';
import { planMarket } from './market.js';
import { DEV_PEOPLE, inventPerson } from './people.js';
import { createSampler } from './sampler.js';
import { addSupportQueues } from './support/index.js';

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

const STEPS = {
  // One transaction, so that a start that is cut short leaves nothing half made.
  market: (dev) => dev.app.get(Database).transaction((tx) => addMarket(tx, dev)),
  hostHistory: addHostHistory,
  supportQueues: addSupportQueues,
};

/** Fills a new database, once. */
export async function addSampleData(dev) {
  const sampler = createSampler(dev);
  for (const [name, add] of Object.entries(STEPS)) {
    if (await dev.state.get(`sample ${name}`)) continue;
    const markDone = () => dev.state.set(`sample ${name}`, true);
    // The later steps go through the real services. What they leave if cut short is sound, but not repeatable.
    if (name !== 'market') await markDone();
    await add({ ...dev, sampler });
    await markDone();
  }
}
