import { addDays } from '@towfolk/domain/dates';
import { LISTED_OPTIONS } from '../options.js';
import {
  declineRequests,
  isBooked,
  isEligible,
  isOpen,
  isUnderWay,
  listOccupiedDays,
  listTripsOn,
} from '../rules.js';
import { addListing } from '../world.js';

const isDisputedAsMissing = ({ status, lossCause }) =>
  status === 'disputed' && ['never_returned', 'theft'].includes(lossCause);
import { REASON } from './targets.js';

const MAX_LISTING_COUNT = 2;
const EDITS = [
  { dayPriceCents: 33_33 },
  { dayPriceCents: 70_00 },
  { pickupNotes: 'Gate code papaya' },
  { pickupNotes: 'Gate code guava' },
  { address: '9 Elm St', pickupNotes: 'Gate code lychee' },
  { extras: LISTED_OPTIONS.extras.slice(0, 1), delivery: null },
  LISTED_OPTIONS,
];

export const exists = ({ listing }) => listing.status !== 'deleted';

export const listListings = ({ listings }) =>
  listings.filter(({ owner }) => !owner.isDeleted).map((listing) => ({ listing }));

const postAsOwner = ({ listing }, path, body) =>
  listing.owner.client.post(`/listings/${listing.id}/${path}`, body);

export const LISTING_ACTIONS = [
  {
    name: 'list a trailer',
    weight: 20,
    listTargets: (world) =>
      listListings(world).filter(exists).length < MAX_LISTING_COUNT
        ? world.people.filter(isEligible).map((owner) => ({ owner }))
        : [],
    isAllowed: () => true,
    // `addListing` asserts each of its requests itself.
    send: ({ owner }, world) => addListing(world, owner).then(() => ({ ok: true })),
    update() {},
  },
  {
    name: 'edit the listing',
    weight: 6,
    listTargets: (world) =>
      listListings(world).map((target) => ({ ...target, changes: world.pick(EDITS) })),
    isAllowed: exists,
    send: ({ listing, changes }) => listing.owner.client.patch(`/listings/${listing.id}`, changes),
    update({ listing, changes }, world) {
      Object.assign(listing, changes);
      for (const trip of listTripsOn(world, listing).filter(isOpen)) {
        if (trip.address === listing.address) trip.pickupNotes = listing.pickupNotes;
      }
    },
  },
  {
    name: 'block or free a day',
    weight: 4,
    listTargets: (world) =>
      listListings(world).map((target) => ({
        ...target,
        day: addDays(world.today, world.pick([0, 1, 2, 3])),
      })),
    isAllowed: ({ listing, day }, world) =>
      exists({ listing }) &&
      !listTripsOn(world, listing).filter(isBooked).flatMap(listOccupiedDays).includes(day),
    send: ({ listing, day }) =>
      postAsOwner({ listing }, 'blocked-dates', {
        [listing.blockedDays.has(day) ? 'free' : 'block']: [day],
      }),
    update({ listing: { blockedDays }, day }) {
      if (!blockedDays.delete(day)) blockedDays.add(day);
    },
  },
  {
    name: 'pause the listing',
    weight: 2,
    listTargets: listListings,
    isAllowed: exists,
    send: (target) => postAsOwner(target, 'pause'),
    update({ listing }) {
      listing.status = 'paused';
    },
  },
  {
    name: 'resume the listing',
    weight: 15,
    listTargets: (world) =>
      listListings(world).filter(({ listing }) => listing.status !== 'active'),
    isAllowed: ({ listing }, world) =>
      exists({ listing }) &&
      !listing.isTakenDown &&
      isEligible(listing.owner) &&
      !listTripsOn(world, listing).some(isDisputedAsMissing),
    send: (target) => postAsOwner(target, 'publish'),
    update({ listing }) {
      listing.status = 'active';
    },
  },
  {
    name: 'delete the listing',
    weight: 1,
    listTargets: listListings,
    isAllowed: ({ listing }, world) =>
      exists({ listing }) && !listTripsOn(world, listing).some(isUnderWay),
    send: ({ listing }) => listing.owner.client.delete(`/listings/${listing.id}`),
    update({ listing }, world) {
      listing.status = 'deleted';
      declineRequests(listTripsOn(world, listing));
    },
  },
  {
    name: 'take the listing down',
    weight: 2,
    listTargets: listListings,
    isAllowed: ({ listing }) => exists({ listing }) && !listing.isTakenDown,
    send: ({ listing }, { staff }) => staff.post(`/staff/listings/${listing.id}/take-down`, REASON),
    update({ listing }, world) {
      Object.assign(listing, { status: 'paused', isTakenDown: true });
      declineRequests(listTripsOn(world, listing));
    },
  },
  {
    name: 'restore the listing',
    weight: 15,
    listTargets: listListings,
    isAllowed: ({ listing }) => exists({ listing }) && listing.isTakenDown,
    send: ({ listing }, { staff }) => staff.post(`/staff/listings/${listing.id}/restore`, REASON),
    update({ listing }) {
      listing.isTakenDown = false;
    },
  },
];
