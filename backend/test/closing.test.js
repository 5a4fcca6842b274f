import { eq } from 'drizzle-orm';
import { users } from '../src/database/schema/accounts.js';
import { bookings } from '../src/database/schema/bookings.js';
import { photos } from '../src/database/schema/photos.js';
import { PhotoLinks } from '../src/photos/photoLinks.js';
import { joinConversation, startConversation } from './support/chat.js';
import { expectConsistentLedger } from './support/ledgerInvariants.js';
import { publishListing } from './support/listings.js';
import { signInStaff, submitId, useAgents } from './support/staff.js';
import { pathOf, useTestApi } from './support/testApi.js';
import {
  acceptedTrip,
  addPayoutAccount,
  movesOf,
  readTrip,
  requestBody,
  requestedTrip,
  setScene,
  TEST_BANK_ACCOUNTS,
} from './support/trips.js';
import { completedTrip, decideClaim, disputedTrip } from './support/tripStates.js';

const api = useTestApi();
const { lead } = useAgents(api);

const previewFor = async (person) => (await person.get('/me/closing').expect(200)).body;
const refusalFor = async (person) => (await person.delete('/me').expect(409)).body.message;

async function signInAgain({ sub, name, email }) {
  const idToken = await api.issuer.issueIdToken({ sub, name, email });
  const { user, token } = (await api.guest.post('/auth/google', { idToken }).expect(200)).body;
  return { user, ...api.clientFor(token) };
}

/** Every table, the queue's too, that holds one of these texts in any column. */
async function tablesHolding(texts) {
  await api.waitForJobs();
  const { pool } = api.database;
  const { rows } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables where schemaname in ('public', 'pgboss') order by 1`,
  );
  const holding = [];
  for (const { name } of rows) {
    const search = `select 1 from ${name} as row where row::text ilike any($1) limit 1`;
    const { rowCount } = await pool.query(search, [texts.map((text) => `%${text}%`)]);
    if (rowCount) holding.push(name);
  }
  return holding;
}

describe('deleting waits for', () => {
  test('an open trip, on either side', async () => {
    const { renter, owner, booking } = await requestedTrip(api);
    for (const person of [renter, owner]) {
      expect(await previewFor(person)).toMatchObject({ ready: false, trips: [{ id: booking.id }] });
      expect(await refusalFor(person)).toBe(
        'Your account can’t be deleted while it has 1 open trip.',
      );
    }
    await owner.post(`/bookings/${booking.id}/decline`, {}).expect(200);
    await renter.delete('/me').expect(204);
    expect(await movesOf(api, booking)).toEqual(['authorize 20700', 'void 20700']);
  });

  test('a payout that hasn’t been paid', async () => {
    const owner = await api.signUp();
    await completedTrip(api, { owner });
    expect(await refusalFor(owner)).toContain('$120.00 in unpaid payouts');
    await addPayoutAccount(owner);
    await api.advanceHours(1);
    await owner.delete('/me').expect(204);
  });

  test('a damage balance, whether owed or awaited', async () => {
    const { renter, owner, booking } = await disputedTrip(api, { coverageTier: 'none' });
    await decideClaim(api, booking, { damageCents: 300_00 });
    await api.advanceHours(1);
    expect(await refusalFor(renter)).toContain('a balance of $300.00');
    expect(await refusalFor(owner)).toContain('$300.00 in unpaid payouts');
  });
});

test('a claim’s photos stay for the other person', async () => {
  const { renter, owner, booking } = await disputedTrip(api);
  await decideClaim(api, booking, { damageCents: 300_00 });
  await api.advanceHours(1);
  await owner.delete('/me').expect(204);
  await api.waitForJobs();
  const { claim } = (await renter.get(`/bookings/${booking.id}/claim`).expect(200)).body;
  await api.guest.get(pathOf(claim.photos[0].url)).expect(200);
});

test('a refund still reaches someone who deletes the account at once', async () => {
  const { renter, booking } = await acceptedTrip(api);
  await renter.post(`/bookings/${booking.id}/cancel`, { refundCents: 207_00 }).expect(200);
  await renter.delete('/me').expect(204);
  expect(await movesOf(api, booking)).toContain('refund 20700');
});

test.each(['renter', 'owner'])(
  'a request and its %s’s deletion never both succeed',
  async (party) => {
    for (let round = 0; round < 6; round += 1) {
      const scene = await setScene(api);
      const request = requestBody(scene.listing);
      // Each round lets the request get further before the deletion starts.
      const deleteSoon = async () => {
        for (let call = 0; call < round; call += 1) await previewFor(scene[party]);
        return scene[party].delete('/me');
      };
      const [requested, deleted] = await Promise.all([
        scene.renter.post('/bookings', request),
        deleteSoon(),
      ]);
      const booked = await api.db.$count(bookings, eq(bookings.id, request.id));
      expect(requested.status).toBeLessThan(500);
      expect(deleted.status).toBe(booked ? 409 : 204);
      const liveHolds = (await movesOf(api, request)).length % 2;
      expect(liveHolds).toBe(booked);
    }
  },
);

test.each(['renter', 'owner'])(
  'a hold is released if its %s leaves while the bank answers',
  async (party) => {
    const scene = await setScene(api);
    const authorize = api.gateway.authorize.bind(api.gateway);
    jest.spyOn(api.gateway, 'authorize').mockImplementationOnce(async (...call) => {
      await scene[party].delete('/me');
      return authorize(...call);
    });
    const request = requestBody(scene.listing);
    await scene.renter.post('/bookings', request).expect(party === 'renter' ? 403 : 404);
    expect(await movesOf(api, request)).toEqual(['authorize 20700', 'void 20700']);
  },
);

describe('after a full life on Towfolk', () => {
  async function verifiedPerson(name, phone) {
    const person = await api.signUp({ name, phone, idStatus: 'none' });
    await submitId(api, person);
    await api.db.update(users).set({ idStatus: 'verified' }).where(eq(users.id, person.id));
    const [photoId] = await person.uploadPhotos('avatar');
    await person
      .patch('/me', { photoId, towVehicle: { name: `${name}’s truck`, towRatingLb: 6400 } })
      .expect(200);
    await person.put('/notifications/push-token', { token: `push-${name}` }).expect(204);
    return person;
  }

  async function liveALife(renterName, ownerName) {
    const renter = await verifiedPerson(renterName, '+15125550171');
    const owner = await verifiedPerson(ownerName, '+15125550172');
    await addPayoutAccount(owner, { ...TEST_BANK_ACCOUNTS.good, holder: ownerName });
    const listing = await publishListing(owner, {
      address: `7 ${ownerName} Lane`,
      pickupNotes: `Ask for ${ownerName}`,
      description: `Kept spotless by ${ownerName} since it was new.`,
      lat: 30.271828,
      photoIds: await owner.uploadPhotos('listing', 2),
    });
    await renter.put(`/saved-trailers/${listing.id}`).expect(204);
    const { booking } = await completedTrip(api, {
      renter,
      owner,
      listing,
      note: `Hi, it’s ${renterName}`,
    });
    for (const person of [renter, owner]) {
      const text = `${person.name} here`;
      await (await joinConversation(person, booking.conversationId)).say(text);
      await person
        .post('/reviews', {
          bookingId: booking.id,
          stars: 5,
          text: `${renterName} and ${ownerName}`,
        })
        .expect(201);
      await person.post('/support/tickets', { text }).expect(201);
    }
    return { renter, owner, listing, booking };
  }

  async function personalPhotoPaths({ id }) {
    const rows = await api.db.select().from(photos).where(eq(photos.ownerId, id));
    const personal = rows.filter(({ purpose }) => ['id', 'avatar'].includes(purpose));
    return personal.map((photo) => pathOf(api.app.get(PhotoLinks).presentUpload(photo).url));
  }

  test('a renter is erased from every table, and the owner keeps the records', async () => {
    const { renter, owner, listing, booking } = await liveALife('Zebulon Quagmire', 'Olivia Hart');
    const traces = ['Zebulon', 'Quagmire', '5125550171', renter.email, renter.sub];
    const photoPaths = await personalPhotoPaths(renter);
    expect(photoPaths).toHaveLength(3);
    for (const path of photoPaths) await api.guest.get(path).expect(200);
    expect((await tablesHolding(traces)).length).toBeGreaterThan(5);

    await renter.delete('/me').expect(204);

    expect(await tablesHolding(traces)).toEqual([]);
    for (const path of photoPaths) await api.guest.get(path).expect(404);
    await renter.get('/me').expect(401);
    expect((await api.mailTo(renter.email)).at(-1).subject).toBe('Your Towfolk account is deleted');
    expect(await readTrip(owner, booking)).toMatchObject({
      totalCents: 207_00,
      payouts: [{ amountCents: 120_00, status: 'paid' }],
      otherPerson: { name: 'Former member', phone: null, photoUrl: null },
    });
    expect((await api.guest.get(`/listings/${listing.id}`)).body.ratingAvg).toBe(5);
  });

  test('an owner is erased with their listings and address, and staff can still read the trip', async () => {
    const { renter, owner, listing, booking } = await liveALife('Sam Rivera', 'Xanthe Yarborough');
    const traces = ['Xanthe', 'Yarborough', owner.email, owner.sub];
    expect(await tablesHolding(traces)).toEqual(
      expect.arrayContaining(['public.bookings', 'public.listings', 'public.payout_accounts']),
    );
    // Until then, a payout that the bank can return keeps the e-mail address.
    await api.advanceHours(7 * 24);

    await owner.delete('/me').expect(204);

    expect(await tablesHolding(traces)).toEqual([]);
    await api.guest.get(`/listings/${listing.id}`).expect(404);
    expect(await readTrip(renter, booking)).toMatchObject({ totalCents: 207_00, pickup: null });
    const [cover, driveway] = listing.photos.map(({ url }) => pathOf(url));
    await api.guest.get(cover).expect(200);
    await api.guest.get(driveway).expect(404);
    const agent = await signInStaff(api);
    const { text } = await agent.get(`/staff/bookings/${booking.id}`).expect(200);
    expect(text).not.toContain('30.271828');
  });
});

test('signing in again makes a new account', async () => {
  const person = await api.signUp();
  const otherPhone = await signInAgain(person);
  await person.delete('/me').expect(204);
  await otherPhone.get('/me').expect(401);
  const { user } = await signInAgain(person);
  expect(user.id).not.toBe(person.id);
  expect(user).toMatchObject({ phone: null, idStatus: 'none', suspended: false });
});

test('a suspension outlives any number of deletions, until staff lift it', async () => {
  const person = await api.signUp({ suspendedAt: api.clock.now() });
  await person.delete('/me').expect(204);
  await (await signInAgain(person)).delete('/me').expect(204);
  expect(await tablesHolding([person.sub])).toEqual([]);
  const third = await signInAgain(person);
  expect(third.user.suspended).toBe(true);

  await api.db.update(users).set({ suspendedAt: null }).where(eq(users.id, third.user.id));
  await third.delete('/me').expect(204);
  expect((await signInAgain(person)).user.suspended).toBe(false);
});

test('a carried-over suspension keeps its reason', async () => {
  const suspensionReason = 'Threatened a host.';
  const person = await api.signUp({ suspendedAt: api.clock.now(), suspensionReason });
  await person.delete('/me').expect(204);
  const { user } = await signInAgain(person);
  const agent = await signInStaff(api);
  expect((await agent.get(`/staff/people/${user.id}`)).body).toMatchObject({ suspensionReason });
});

test('a block outlives any number of deletions, until the blocker lifts it', async () => {
  const { renter, owner, listing } = await startConversation(api);
  await owner.put(`/blocks/${renter.id}`).expect(204);
  await renter.delete('/me').expect(204);
  await (await signInAgain(renter)).delete('/me').expect(204);
  const third = await signInAgain(renter);
  const openConversation = () => third.post('/conversations', { listingId: listing.id });
  expect((await openConversation().expect(403)).body.code).toBe('blocked');

  const [blocked] = (await owner.get('/blocks')).body.items;
  await owner.delete(`/blocks/${blocked.id}`).expect(204);
  await openConversation().expect(201);
});

describe.each([
  ['before', false],
  ['after', true],
])('a deleted account that is sanctioned %s its person signs in again', (_order, hasReturned) => {
  async function deleteRenter() {
    const scene = await startConversation(api);
    await scene.renter.delete('/me').expect(204);
    if (hasReturned) {
      await (await signInAgain(scene.renter)).delete('/me').expect(204);
      await signInAgain(scene.renter);
    }
    return scene;
  }

  const openConversation = async ({ renter, listing }) =>
    (await signInAgain(renter)).post('/conversations', { listingId: listing.id });

  const sendStaffAction = ({ id }, action) =>
    lead.post(`/staff/people/${id}/${action}`, { reason: 'Threatened a host.' }).expect(204);

  test('passes the block on', async () => {
    const scene = await deleteRenter();
    await scene.owner.put(`/blocks/${scene.renter.id}`).expect(204);
    expect((await openConversation(scene)).body.code).toBe('blocked');
  });

  test('shows as blocked in its conversation', async () => {
    const { owner, renter } = await deleteRenter();
    await owner.put(`/blocks/${renter.id}`).expect(204);
    expect(await owner.view()).toMatchObject({ blockedByViewer: true });
  });

  test('passes on no block that was lifted', async () => {
    const scene = await deleteRenter();
    await scene.owner.put(`/blocks/${scene.renter.id}`).expect(204);
    await scene.owner.delete(`/blocks/${scene.renter.id}`).expect(204);
    expect((await openConversation(scene)).status).toBe(201);
  });

  test('passes the suspension on', async () => {
    const { renter } = await deleteRenter();
    await sendStaffAction(renter, 'suspend');
    expect((await signInAgain(renter)).user.suspended).toBe(true);
  });

  test('passes on no suspension that was lifted', async () => {
    const { renter } = await deleteRenter();
    await sendStaffAction(renter, 'suspend');
    await sendStaffAction(renter, 'reinstate');
    expect((await signInAgain(renter)).user.suspended).toBe(false);
  });
});

describe('a payout that was sent just before its host deleted the account', () => {
  async function createTripOfDeletedHost(bankAccount) {
    const owner = await api.signUp();
    await addPayoutAccount(owner, bankAccount);
    const trip = await acceptedTrip(api, { owner, listing: await publishListing(owner) });
    api.setClock(trip.booking.startsAt);
    await trip.renter.post(`/bookings/${trip.booking.id}/cancel`).expect(200);
    await api.advanceHours(24);
    await owner.delete('/me').expect(204);
    return trip;
  }

  const listPayouts = async (person) => (await person.get('/payouts').expect(200)).body.items;

  test('is announced by mail if the bank returns it, and the address is then erased', async () => {
    const { owner } = await createTripOfDeletedHost(TEST_BANK_ACCOUNTS.returnsPayout);
    await api.advanceHours(24);
    expect(await api.mailTo(owner.email)).toContainEqual(
      expect.objectContaining({ subject: 'Your bank returned your $60.00 payout' }),
    );
    expect(await tablesHolding([owner.email])).toEqual([]);
  });

  test('keeps the address only while the bank can return it', async () => {
    const { owner } = await createTripOfDeletedHost(TEST_BANK_ACCOUNTS.good);
    expect(await tablesHolding([owner.email])).toEqual(['public.payouts']);
    await api.advanceHours(7 * 24);
    expect(await tablesHolding([owner.email])).toEqual([]);
  });

  test.each(['before', 'after'])(
    'is paid to their next account, made %s the bank returns it',
    async (order) => {
      const { owner } = await createTripOfDeletedHost(TEST_BANK_ACCOUNTS.returnsPayout);
      if (order === 'after') await api.advanceHours(24);
      const successor = await signInAgain(owner);
      await api.advanceHours(24);
      await api.db
        .update(users)
        .set({ idStatus: 'verified' })
        .where(eq(users.id, successor.user.id));
      await addPayoutAccount(successor);
      await expectConsistentLedger(api);
      expect(await listPayouts(successor)).toMatchObject([
        { status: 'paid', amountCents: 60_00, isInherited: true },
      ]);
    },
  );

  test('stays out of their next account if the bank keeps it', async () => {
    const { owner } = await createTripOfDeletedHost(TEST_BANK_ACCOUNTS.good);
    expect(await listPayouts(await signInAgain(owner))).toEqual([]);
  });
});
