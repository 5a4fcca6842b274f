import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { listings } from '../src/database/schema/listings.js';
import { savedTrailers } from '../src/database/schema/saved.js';
import { MAX_SAVED_TRAILERS } from '../src/saved/savedTrailers.js';
import { draftListing, publishListing } from './support/listings.js';
import { useTestApi } from './support/testApi.js';

const api = useTestApi();

let owner;
let renter;
beforeAll(async () => {
  owner = await api.signUp();
});
beforeEach(async () => {
  renter = await api.signUp({ idStatus: 'none' });
});

const save = ({ id }) => renter.put(`/saved-trailers/${id}`);
const listSaved = async (query) => (await renter.get('/saved-trailers', query).expect(200)).body;
const savedIds = async (person) => (await person.get('/saved-trailers/ids').expect(200)).body.ids;

async function saveNew(title) {
  const listing = await publishListing(owner, { title });
  await save(listing).expect(204);
  return listing;
}

describe('saved trailers', () => {
  test('are paged latest first, once each however often they were saved', async () => {
    const first = await saveNew('First');
    await saveNew('Second');
    await saveNew('Third');
    await save(first).expect(204);
    const page = await listSaved({ limit: 2 });
    const rest = await listSaved({ limit: 2, cursor: page.nextCursor });
    const titles = [...page.items, ...rest.items].map(({ title }) => title);
    expect(titles).toEqual(['Third', 'Second', 'First']);
    expect(JSON.stringify(page)).not.toMatch(/Congress|30\.2729/);
  });

  test('belong to one person, and removing one twice is harmless', async () => {
    const { id } = await saveNew('Mine');
    await owner.delete(`/saved-trailers/${id}`).expect(204);
    expect([await savedIds(renter), await savedIds(owner)]).toEqual([[id], []]);
    await renter.delete(`/saved-trailers/${id}`).expect(204);
    await renter.delete(`/saved-trailers/${id}`).expect(204);
    expect(await savedIds(renter)).toEqual([]);
    await api.guest.get('/saved-trailers').expect(401);
  });

  test('can’t be used to read a draft', async () => {
    await save(await draftListing(owner)).expect(404);
    await save({ id: randomUUID() }).expect(404);
    expect((await listSaved()).items).toEqual([]);
  });

  test('keep a paused trailer, but not one that was deleted or taken down', async () => {
    const fates = {
      Paused: { status: 'paused' },
      Deleted: { status: 'deleted' },
      Banned: { status: 'paused', takedownReason: 'Stolen' },
    };
    for (const [title, fate] of Object.entries(fates)) {
      const { id } = await saveNew(title);
      await api.db.update(listings).set(fate).where(eq(listings.id, id));
    }
    expect((await listSaved()).items).toMatchObject([{ title: 'Paused', available: false }]);
  });

  test('stop at the limit, also when two are saved at once', async () => {
    const now = api.clock.now();
    const filler = { ownerId: owner.id, status: 'paused', createdAt: now, updatedAt: now };
    const fillers = await api.db
      .insert(listings)
      .values(Array(MAX_SAVED_TRAILERS - 1).fill(filler))
      .returning({ listingId: listings.id });
    await api.db
      .insert(savedTrailers)
      .values(fillers.map((row) => ({ ...row, userId: renter.id })));
    const lastTwo = [await publishListing(owner), await publishListing(owner)];
    const replies = (await Promise.all(lastTwo.map(save))).sort((a, b) => a.status - b.status);
    expect(replies.map(({ status }) => status)).toEqual([204, 409]);
    expect(replies[1].body.message).toMatch('up to 200 trailers');
  });
});
