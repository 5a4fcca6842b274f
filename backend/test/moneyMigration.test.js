import { RELEASE_1, signInRelease1User, useRelease1Api } from './support/release1.js';
import { readTrip } from './support/trips.js';

const api = useRelease1Api();

test.each(Object.entries(RELEASE_1.trips))('the %s trip reads as it did', async (_name, trip) => {
  const owner = await signInRelease1User(api, trip.owner);
  expect(await readTrip(owner, trip)).toMatchObject(trip.reply);
});
