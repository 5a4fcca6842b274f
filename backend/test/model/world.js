import { randomUUID } from 'node:crypto';
import { dayIn } from '@towfolk/domain/dates';
import { allPages } from '../support/chat.js';
import { publishListing } from '../support/listings.js';
import { addPayoutAccount } from '../support/trips.js';
import { LISTED_FEES } from './actions/bills.js';
import { LISTED_OPTIONS } from './options.js';
import { TIME_ZONE } from './rules.js';

const NAMES = ['Ann Archer', 'Bob Baker', 'Cy Carter'];

export const readBody = async (client, path, query) =>
  (await client.get(path, query).expect(200)).body;

/** Signs in with a Google account, and returns the model of the new, unverified person. */
export async function signUp({ api }, googleAccount) {
  const idToken = await api.issuer.issueIdToken(googleAccount);
  const { token, user } = (await api.guest.post('/auth/google', { idToken }).expect(200)).body;
  const client = api.clientFor(token);
  const { name } = googleAccount;
  await client.patch('/me', { name, phone: '+15125550142' }).expect(200);
  return { id: user.id, label: name.split(' ')[0], name, googleAccount, client };
}

/** Sends in an ID, and returns the reply to an agent's approval. */
export async function verifyId({ staff }, { id, name, client }) {
  const [frontPhotoId, selfiePhotoId] = await client.uploadPhotos('id', 2);
  await client.post('/verification', { frontPhotoId, selfiePhotoId }).expect(201);
  const check = (await allPages(staff, '/staff/ids')).find(({ person }) => person.id === id);
  return staff.post(`/staff/ids/${check.id}/approve`, { name });
}

export async function addListing(world, owner) {
  if (!world.listings.some((listing) => listing.owner === owner)) {
    await addPayoutAccount(owner.client);
  }
  const published = await publishListing(owner.client, {
    pickupNotes: 'Gate code mango',
    accessCode: 'Lockbox quince',
    selfService: world.listings.length % 2 === 0,
    fees: LISTED_FEES,
    ...LISTED_OPTIONS,
  });
  const { id, status, dayPriceCents, address, pickupNotes, selfService, accessCode } = published;
  world.listings.push({
    ...{ id, status, dayPriceCents, address, pickupNotes, selfService, accessCode, owner },
    ...LISTED_OPTIONS,
    label: `listing${world.listings.length}`,
    blockedDays: new Set(),
    importedDays: [],
  });
}

/**
 * The model: what the test expects of three people, their listings and their trips. It changes only
 * in an action's `update`, and the invariants compare it with the API's replies.
 */
export async function createWorld({ api, staff, pick }) {
  const world = {
    ...{ api, staff, pick },
    people: [],
    deletedPeople: [],
    listings: [],
    trips: [],
    // `{ blocker, blocked }`
    blocks: [],
    get now() {
      return api.clock.now();
    },
    get today() {
      return dayIn(api.clock.now(), TIME_ZONE);
    },
  };
  for (const name of NAMES) {
    const sub = randomUUID();
    const person = await signUp(world, { sub, name, email: `${sub}@towfolk.test` });
    expect((await verifyId(world, person)).ok).toBe(true);
    world.people.push({ ...person, isVerified: true });
  }
  for (const owner of world.people.slice(0, 2)) await addListing(world, owner);
  return world;
}
