import { AUSTIN } from '../../support/listings.js';
import { isBookable, mapUnavailableDays, pickStay } from '../rules.js';
import { findTripTimes } from '../slots.js';
import { readBody } from '../world.js';

async function checkListing(world, listing, stay, foundIds) {
  const { guest } = world.api;
  const { id, label } = listing;
  const quote = await guest.get(`/listings/${id}/quote`, stay);
  const isAvailable = Boolean(isBookable(listing) && findTripTimes(world, listing, stay));
  expect({ label, stay, isFound: foundIds.includes(id), isQuoted: quote.ok }).toEqual({
    label,
    stay,
    isFound: isAvailable,
    isQuoted: isAvailable,
  });
  if (!isBookable(listing)) return;
  const { blocked } = await readBody(guest, `/listings/${id}/calendar`);
  expect({ label, blocked }).toEqual({ label, blocked: mapUnavailableDays(world, listing) });
}

/** Search, quote and calendar agree with the model, for a random stay. */
export async function checkCalendars(world) {
  const stay = pickStay(world);
  const { items } = await readBody(world.api.guest, '/listings', { ...AUSTIN, ...stay });
  const foundIds = items.map(({ id }) => id);
  await Promise.all(world.listings.map((listing) => checkListing(world, listing, stay, foundIds)));
}
