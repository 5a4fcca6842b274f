import { Database } from '@towfolk/backend/database/database.js';
import { users } from '@towfolk/backend/database/schema/accounts.js';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { dayIn } from '@towfolk/domain/dates';
import { addBusinessHistory } from './business.js';
import { addHostHistory } from './host/index.js';
import { planMarket } from './market.js';
import { DEV_PEOPLE, inventPerson } from './people.js';
import { createSampler } from './sampler.js';
import { addSupportQueues } from './support/index.js';

const TRAILERS_PER_OWNER = 3;
const STATUS_KEY = 'sampleDataStatus';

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

/** The sample data goes through the real services, in many transactions, so it can't be resumed. */
export const isSampleDataIncomplete = async (state) =>
  (await state.get(STATUS_KEY)) === 'incomplete';

/** Fills a database that has no users yet, and leaves any other unchanged. */
export async function addSampleData(dev) {
  const database = dev.app.get(Database);
  if (await database.db.$count(users)) return;
  console.log('Adding the sample data. Only the first start does this.');
  const context = { ...dev, sampler: createSampler(dev) };
  await dev.state.set(STATUS_KEY, 'incomplete');
  await database.transaction((tx) => addMarket(tx, context));
  await addHostHistory(context);
  await addBusinessHistory(context);
  await addSupportQueues(context);
  await dev.state.set(STATUS_KEY, 'complete');
}
