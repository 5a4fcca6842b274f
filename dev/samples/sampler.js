import { users } from '@towfolk/backend/database/schema/accounts.js';
import { blockedDates, listings } from '@towfolk/backend/database/schema/listings.js';
import { PhotoFiles } from '@towfolk/backend/photos/photoFiles.js';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { addHours } from '@towfolk/domain/dates';
import { eq } from 'drizzle-orm';
import { createPicturePool } from './picturePool.js';
import { diceFor } from './pictures/dice.js';
import { inventTrailer } from './trailers/index.js';

const VIEW_ORDERS = [
  [0, 2, 1, 3],
  [0, 2, 4, 1, 3],
  [0, 2, 3, 4],
];
const STREETS = ['Oak Hollow Dr', 'Mill Creek Rd', 'Cedar Ln', 'Quarry Rd', 'Meadowbrook Ave'];
const PICKUP_NOTES = [
  'It’s parked beside the garage. Pull past the mailbox and back in.',
  'Use the side gate, and latch it behind you.',
  'Follow the gravel drive to the shop at the back.',
];

const LONG_RATE_TYPES = ['dump', 'equipment', 'enclosed', 'flatbed', 'gooseneck'];

/** Work trailers rent by the week and month too, at about a rental yard's ratios. */
const buildLongRates = ({ type, dayPriceCents }) =>
  dayPriceCents && LONG_RATE_TYPES.includes(type)
    ? { weekPriceCents: 4 * dayPriceCents, monthPriceCents: 13 * dayPriceCents }
    : {};

/** Adds sample people and listings straight to the tables. Extra fields override the made-up ones. */
export function createSampler({ app, clock }) {
  const gazetteer = app.get(Gazetteer);
  const pictures = createPicturePool(app.get(PhotoFiles));
  const daysAgo = (days) => addHours(clock.now(), -24 * Math.round(days));

  /** A verified person with a portrait. Gives their row. */
  async function addPerson(db, { portraitSeed, ...given }) {
    const createdAt = daysAgo(diceFor(given.email, 'joined').between(400, 1100));
    const fields = { idStatus: 'verified', createdAt, ...given };
    const [{ id }] = await db
      .insert(users)
      .values(fields)
      .onConflictDoUpdate({ target: users.googleSub, set: fields })
      .returning();
    const portrait = { ownerId: id, purpose: 'avatar', createdAt };
    const [photoId] = await pictures.addPhotos(db, [{ seed: portraitSeed }], portrait);
    const [person] = await db.update(users).set({ photoId }).where(eq(users.id, id)).returning();
    return person;
  }

  /** An active listing at `lat` and `lng`. `seed` picks its pictures and `serial` the rest. */
  async function addListing(db, owner, { seed, serial = seed, blockedDays = [], ...given }) {
    const { type, lat, lng } = given;
    const dice = diceFor(serial, `${type} pickup`);
    const createdAt = daysAgo(dice.between(2, 60));
    const { zip: _zip, ...area } = gazetteer.locate({ lat, lng });
    const views = VIEW_ORDERS[seed % VIEW_ORDERS.length].map((view) => ({ type, seed, view }));
    const owned = { ownerId: owner.id, createdAt };
    const photoIds = await pictures.addPhotos(db, views, { ...owned, purpose: 'listing' });
    const trailer = { ...inventTrailer(type, serial), ...given };
    const [listing] = await db
      .insert(listings)
      .values({
        ...trailer,
        ...buildLongRates(trailer),
        ...area,
        ...owned,
        status: 'active',
        photoIds,
        address: `${Math.round(dice.between(100, 9900))} ${dice.pick(STREETS)}`,
        pickupNotes: dice.pick(PICKUP_NOTES),
        updatedAt: createdAt,
        ...given,
      })
      .returning();
    const blocks = blockedDays.map((date) => ({ listingId: listing.id, date, reason: 'owner' }));
    if (blocks.length) await db.insert(blockedDates).values(blocks);
    return listing;
  }

  return { addPerson, addListing, addPhotos: pictures.addPhotos };
}
