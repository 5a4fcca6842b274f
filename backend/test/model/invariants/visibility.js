import { PHONE_IN_NOTE } from '../actions/requests.js';
import { DELIVERY_ADDRESS } from '../options.js';
import { isBooked, ROLES } from '../rules.js';
import { readBody } from '../world.js';

const hasEverBooked = ({ trips }, { renter, listing }) =>
  trips.some((trip) => trip.renter === renter && trip.listing === listing && trip.chargedCents);

function getExpectedPickup(trip) {
  const resident = trip.isDelivered ? trip.renter : trip.owner;
  if (!isBooked(trip) || resident.isDeleted) return null;
  const isBeforeReturn = trip.status !== 'completed' && !trip.claimBy;
  return { address: trip.address, notes: isBeforeReturn ? trip.pickupNotes : '' };
}

/** Each party's Booking holds the address, notes, phone and card only when they may know them. */
export function checkPartyViews(world, trip, views) {
  for (const role of ROLES.filter((party) => views[party])) {
    const other = role === 'renter' ? trip.owner : trip.renter;
    expect(views[role]).toMatchObject({
      pickup: getExpectedPickup(trip),
      otherPerson: { phone: isBooked(trip) && !other.isDeleted ? expect.any(String) : null },
    });
  }
  if (!trip.isCodeOpened || trip.claimBy)
    expect(JSON.stringify(views)).not.toContain(trip.listing.accessCode);
  if (!views.owner) return;
  if (!getExpectedPickup(trip)) expect(JSON.stringify(views.owner)).not.toContain(DELIVERY_ADDRESS);
  expect(views.owner.payment).not.toHaveProperty('cardLast4');
  if (!hasEverBooked(world, trip)) expect(JSON.stringify(views.owner)).not.toContain(PHONE_IN_NOTE);
}

async function checkStranger(world, { id, conversationId, renter, owner }) {
  const path = world.pick([
    `/bookings/${id}`,
    `/bookings/${id}/bill`,
    `/bookings/${id}/claim`,
    `/bookings/${id}/reviews`,
    `/inspections?bookingId=${id}`,
    `/conversations/${conversationId}/messages`,
  ]);
  const strangers = world.people.filter((person) => person !== renter && person !== owner);
  for (const { client } of strangers) {
    expect({ path, status: (await client.get(path)).status }).toEqual({ path, status: 404 });
  }
}

async function checkPublicListing({ api }, { listing }) {
  const { text } = await api.guest.get(`/listings/${listing.id}`);
  expect(text).not.toContain(listing.address);
  expect(text).not.toContain(listing.pickupNotes);
  expect(text).not.toContain(listing.accessCode);
}

async function checkConversation(world, trip) {
  if (trip.owner.isDeleted || hasEverBooked(world, trip)) return;
  const messages = await readBody(
    trip.owner.client,
    `/conversations/${trip.conversationId}/messages`,
  );
  expect(JSON.stringify(messages)).not.toContain(PHONE_IN_NOTE);
}

async function checkReviews({ now }, trip) {
  const isPublished =
    trip.reviewers.size === (trip.keptByRenter ? 1 : ROLES.length) || now >= trip.reviewBy;
  for (const author of trip.reviewers) {
    const reader = author === 'renter' ? trip.owner : trip.renter;
    if (reader.isDeleted) continue;
    const { theirs } = await readBody(reader.client, `/bookings/${trip.id}/reviews`);
    expect({ author, isReadable: Boolean(theirs) }).toEqual({ author, isReadable: isPublished });
  }
}

/** What lies around a trip is hidden from those who may not read it. */
export const checkPrivateRecords = (world, trip) =>
  Promise.all(
    [checkStranger, checkPublicListing, checkConversation, checkReviews].map((check) =>
      check(world, trip),
    ),
  );
