import { randomUUID } from 'node:crypto';
import { specsOf, TRAILER_TYPE_IDS } from '@towfolk/domain/catalog';
import { ListingStatus } from '../src/listings/listingStatus.js';
import { AUSTIN, draftListing, publishListing, UTILITY_TRAILER } from './support/listings.js';
import { pathOf, useTestApi } from './support/testApi.js';

const api = useTestApi();

let owner;
beforeAll(async () => {
  owner = await api.signUp({ name: 'Hank Morales' });
});

const fieldsRefused = async (request) => (await request.expect(400)).body.fields;
const changeDays = ({ id }, changes) => owner.post(`/listings/${id}/blocked-dates`, changes);

describe('drafts and publishing', () => {
  test('an empty draft is kept, and publishing it names all that is missing', async () => {
    const { body: draft } = await owner.post('/listings', {}).expect(201);
    const missing = await fieldsRefused(owner.post(`/listings/${draft.id}/publish`));
    expect(Object.keys(missing).join(' ')).toBe(
      'type lengthFt capacityLb hitch photoIds title description lat dayPriceCents',
    );
    expect(draft).toMatchObject({ status: 'draft', missing });
  });

  test('the reviews route doesn’t reveal that a draft exists', async () => {
    const { id } = await draftListing(owner);
    const reply = await api.guest.get(`/listings/${id}/reviews`);
    expect(reply.status).toBe(404);
  });

  test('the fields of the data model are enough to publish', async () => {
    expect(await publishListing(owner, { address: undefined })).toMatchObject({
      status: 'active',
      approxCity: 'Austin, TX',
      timeZone: 'America/Chicago',
      handoverTime: '09:00',
      minCoverageTier: 'none',
    });
  });

  const exampleOf = ({ kind, options, min }) =>
    ({ flag: true, number: min, text: 'Tow dolly' })[kind] ?? Object.keys(options)[0];

  test.each(TRAILER_TYPE_IDS)('%s publishes with its own specs and no others', async (type) => {
    const specs = Object.fromEntries(specsOf(type).map((spec) => [spec.id, exampleOf(spec)]));
    const { id } = await publishListing(owner, { type, specs });
    const foreign = type === 'horse' ? { tarp: true } : { stalls: 2 };
    const refused = await fieldsRefused(owner.patch(`/listings/${id}`, { specs: foreign }));
    expect(refused.specs).toMatch(/don’t belong/);
    expect((await api.guest.get(`/listings/${id}`)).body.specs).toEqual(specs);
  });

  test('changing the type drops the old type’s specs', async () => {
    const { id } = await draftListing(owner, { specs: { rampGate: true } });
    expect((await owner.patch(`/listings/${id}`, { type: 'dump' })).body.specs).toEqual({});
  });

  test('a repeated create, even at the same moment, makes one draft', async () => {
    const id = randomUUID();
    const create = (title) => owner.post('/listings', { id, title }).expect(201);
    const replies = await Promise.all([create('First try'), create('First try')]);
    expect(replies.map(({ body }) => body.id)).toEqual([id, id]);
    expect((await create('Typed since')).body).toMatchObject({ id, title: 'Typed since' });
  });

  test('a live listing can’t be edited into an incomplete one', async () => {
    const listing = await publishListing(owner);
    const emptied = { title: ' ', photoIds: [], lat: null, lng: null, minDays: 4 };
    const refused = await fieldsRefused(owner.patch(`/listings/${listing.id}`, emptied));
    expect(Object.keys(refused)).toEqual(['photoIds', 'title', 'lat']);
    expect((await owner.get(`/listings/${listing.id}`)).body).toEqual(listing);
  });

  test('numbers are read as people type them', async () => {
    const draft = await draftListing(owner, { capacityLb: '7,000 lb', lengthFt: ' 16.5 ' });
    expect(draft).toMatchObject({ capacityLb: 7000, lengthFt: 16.5 });
  });

  test.each([
    ['title', { title: 'Call (512) 555-0142' }, /“\(512\) 555-0142”/],
    ['description', { description: 'Write to sam at example dot com' }, /“sam at example dot com”/],
    ['rules', { rules: 'Text 512.555.0142 first' }, /“512.555.0142”/],
    [
      'specs.whatItIs',
      { type: 'other', specs: { whatItIs: 'sam@example.com' } },
      /“sam@example.com”/,
    ],
    ['specs', { specs: { tarp: true } }, /Choose the type/],
    ['title', { title: 'x'.repeat(81) }, /at most 80/],
    ['title', { title: 'a\0b' }, /unreadable/],
    ['lengthFt', { lengthFt: '40,5' }, /like 16/],
    ['capacityLb', { capacityLb: 1e30 }, /100 to 60,000 lb/],
    ['dayPriceCents', { dayPriceCents: 2_000_01 }, /\$1 to \$2,000/],
    ['handoverTime', { handoverTime: '25:00' }, /time of day/],
    ['gear', { gear: 'straps' }, /from the list/],
    ['lat', { lat: 30 }, /together/],
    ['lat', { lat: 48.85, lng: 2.35 }, /United States/],
    ['photoIds', { photoIds: [randomUUID()] }, /wasn’t uploaded by you/],
    ['photoIds', { photoIds: Array.from({ length: 21 }, () => randomUUID()) }, /at most 20/],
  ])('bad input is refused at %s (case %#)', async (field, fields, message) => {
    expect((await fieldsRefused(owner.post('/listings', fields)))[field]).toMatch(message);
  });
});

describe('who may see and change a listing', () => {
  test('an unverified person can neither create nor publish', async () => {
    const person = await api.signUp();
    const { id } = await draftListing(person);
    await person.patch('/me', { name: 'Another Name' }).expect(200);
    for (const path of ['/listings', `/listings/${id}/publish`, `/listings/${id}/duplicate`]) {
      expect((await person.post(path, {}).expect(403)).body.code).toBe('verification_required');
    }
  });

  test('a stranger can’t read a draft or change anything', async () => {
    const stranger = await api.signUp();
    const [draft, live] = [await draftListing(owner), await publishListing(owner)];
    for (const viewer of [stranger, api.guest]) {
      await viewer.get(`/listings/${draft.id}`).expect(404);
      await viewer.get(`/listings/${draft.id}/calendar`).expect(404);
    }
    await stranger.get(`/listings/${live.id}/schedule`).expect(404);
    await stranger.patch(`/listings/${live.id}`, { title: 'Mine' }).expect(404);
    await stranger.post('/listings', { id: live.id, title: 'Mine' }).expect(404);
    for (const action of ['publish', 'pause', 'duplicate', 'blocked-dates']) {
      await stranger.post(`/listings/${live.id}/${action}`, {}).expect(404);
    }
    expect((await owner.get(`/listings/${live.id}`)).body).toEqual(live);
  });

  test('the public never gets the exact point, the address or the notes', async () => {
    const listing = await publishListing(owner, { pickupNotes: 'Gate code is mango' });
    for (const viewer of [await api.signUp(), api.guest]) {
      const { body, text } = await viewer.get(`/listings/${listing.id}`).expect(200);
      expect(body).toMatchObject({ lat: listing.publicLat, owner: { name: 'Hank M.' } });
      for (const secret of [AUSTIN.lat, AUSTIN.lng, UTILITY_TRAILER.address, 'mango', 'Morales']) {
        expect(text).not.toContain(String(secret));
      }
    }
  });

  test('a listing that staff took down says why and stays down until they restore it', async () => {
    const { id } = await publishListing(owner);
    const status = api.app.get(ListingStatus);
    await api.database.transaction((tx) => status.takeDown(tx, id, 'The photos aren’t yours.'));
    await api.guest.get(`/listings/${id}`).expect(404);
    for (const action of ['publish', 'duplicate']) {
      const { body } = await owner.post(`/listings/${id}/${action}`).expect(403);
      expect(body.message).toContain('The photos aren’t yours.');
    }
    await api.database.transaction((tx) => status.restore(tx, id));
    await owner.post(`/listings/${id}/publish`).expect(200);
  });
});

describe('copies and photos', () => {
  test('a duplicate is a draft with the same details and an open calendar', async () => {
    const original = await publishListing(owner);
    await changeDays(original, { block: ['2027-01-09'] }).expect(200);
    const { body: copy } = await owner.post(`/listings/${original.id}/duplicate`).expect(201);
    expect(copy).toEqual({
      ...original,
      id: expect.not.stringContaining(original.id),
      unbookableReason: 'draft',
      status: 'draft',
    });
    expect((await owner.get(`/listings/${copy.id}/calendar`)).body.blocked).toEqual({});
  });

  test('a duplicate doesn’t get the original’s access code', async () => {
    const original = await publishListing(owner, { selfService: true, accessCode: '4821' });
    const { body: copy } = await owner.post(`/listings/${original.id}/duplicate`).expect(201);
    expect(copy).toMatchObject({ selfService: false, accessCode: '' });
  });

  test('a removed photo is cleared away, unless a copy still shows it', async () => {
    const [shared, dropped, kept] = await owner.uploadPhotos('listing', 3);
    const { id, photos } = await publishListing(owner, { photoIds: [shared, dropped, kept] });
    await draftListing(owner, { photoIds: [shared] });
    await owner.patch(`/listings/${id}`, { photoIds: [kept] }).expect(200);
    await api.waitForJobs();
    await api.advanceHours(15 * 24);
    const served = await Promise.all(photos.map(({ url }) => api.guest.get(pathOf(url))));
    expect(served.map(({ status }) => status)).toEqual([200, 404, 200]);
  });
});
