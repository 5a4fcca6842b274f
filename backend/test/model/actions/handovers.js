import { addHours } from '@towfolk/domain/dates';
import { isSelfService } from '../options.js';
import { isTaken, ROLES } from '../rules.js';
import { readBody } from '../world.js';
import { closeBillOfDeniedReturn } from './bills.js';
import { recordFailedCollection } from './collections.js';
import { listParties, listStaffTargets, postAsStaff } from './targets.js';

const KINDS = ['pickup', 'return'];
const AWAITED_KINDS = { accepted: 'pickup', active: 'return' };

const isAgreed = (inspection) => inspection?.confirmers.size === ROLES.length;
const isAwaited = ({ trip, kind }) => AWAITED_KINDS[trip.status] === kind;
const getOffer = (target) => isAwaited(target) && target.kind;

const isRecordable = ({ trip, kind }) =>
  isAwaited({ trip, kind }) || (trip.status === 'accepted' && trip.inspections.pickup);

/** `targets` for each kind of inspection that isn't frozen. */
const expandByKind = (targets) =>
  targets
    .flatMap((target) => KINDS.map((kind) => ({ ...target, kind })))
    .filter(({ trip, kind }) => !isAgreed(trip.inspections[kind]));

function addWitness(trip, role) {
  trip.pickupWitnesses.add(role);
  if (role === 'renter') trip.isPickupDenied = false;
}

function advanceTrip(trip, { now }) {
  if (trip.status === 'accepted' && isAgreed(trip.inspections.pickup)) trip.status = 'active';
  if (trip.status === 'active' && isAgreed(trip.inspections.return)) {
    trip.status = 'returned';
    trip.claimBy = addHours(now, 48);
  }
}

function confirmForBoth({ trip, kind }, world) {
  const isConfirmedForOwner = !trip.inspections[kind].confirmers.has('owner');
  Object.assign(trip.inspections[kind], { isConfirmedForOwner, confirmers: new Set(ROLES) });
  advanceTrip(trip, world);
}

/** When a self-service owner's silence confirms each of the renter's records, earliest first. */
export function listSilenceDeadlines(trip) {
  if (!isSelfService(trip) || !isTaken(trip)) return [];
  return Object.entries(trip.inspections)
    .filter(([, { confirmers }]) => !confirmers.has('owner'))
    .map(([kind, { revisedAt }]) => {
      const dueAt = kind === 'pickup' ? trip.startsAt : trip.dueAt;
      return { kind, at: addHours(Math.max(revisedAt, dueAt), 12) };
    })
    .sort((first, second) => first.at - second.at);
}

/** Applies the confirmations that are due by `now`, none dated before `notBefore`. Returns their count. */
export function confirmBySilence(trip, now, notBefore = 0) {
  const due = listSilenceDeadlines(trip).filter(({ at }) => at <= now);
  for (const { kind, at } of due) confirmForBoth({ trip, kind }, { now: Math.max(at, notBefore) });
  return due.length;
}

function canDenyReturn({ trip, role }) {
  const inspection = trip.inspections.return;
  if (role !== 'owner') return false;
  if (!isAgreed(inspection)) return isRecordable({ trip, kind: 'return' });
  return inspection.isConfirmedForOwner && ['accepted', 'returned'].includes(trip.status);
}

export const HANDOVER_ACTIONS = [
  {
    name: 'record a handover',
    getOffer,
    weight: 22,
    listTargets: (world) => expandByKind(listParties(world)),
    isAllowed: isRecordable,
    async send({ trip, role, kind }) {
      const author = trip[role];
      // A refused submission leaves its photos for the next one.
      author.unusedPhotoIds ??= await author.client.uploadPhotos('inspection', 4);
      return author.client.post('/inspections', {
        bookingId: trip.id,
        kind,
        photoIds: author.unusedPhotoIds,
        seenRevision: trip.inspections[kind]?.revision,
        confirm: true,
      });
    },
    update({ trip, role, kind }, world, { id, revision }) {
      trip[role].unusedPhotoIds = null;
      const { receivedAt = world.now } = trip.inspections[kind] ?? {};
      trip.inspections[kind] = {
        id,
        revision,
        receivedAt,
        revisedAt: world.now,
        confirmers: new Set([role]),
      };
      addWitness(trip, role);
    },
  },
  {
    name: 'confirm a handover',
    weight: 50,
    listTargets: (world) =>
      expandByKind(listParties(world)).filter(
        ({ trip, role, kind }) => trip.inspections[kind]?.confirmers.has(role) === false,
      ),
    isAllowed: isRecordable,
    send({ trip, role, kind }) {
      const { id, revision } = trip.inspections[kind];
      return trip[role].client.post(`/inspections/${id}/confirm`, { revision });
    },
    update({ trip, role, kind }, world) {
      trip.inspections[kind].confirmers.add(role);
      addWitness(trip, role);
      advanceTrip(trip, world);
    },
  },
  {
    name: 'say it isn’t back',
    weight: 18,
    listTargets: (world) => listParties(world).filter(({ trip }) => trip.inspections.return?.id),
    isAllowed: canDenyReturn,
    getOffer: ({ trip }) => trip.status === 'returned' && 'denyReturn',
    send: ({ trip, role }) =>
      trip[role].client.post(`/inspections/${trip.inspections.return.id}/not-returned`),
    update({ trip }, world) {
      delete trip.inspections.return;
      closeBillOfDeniedReturn(trip);
      recordFailedCollection({ trip }, world);
      if (trip.status === 'returned') Object.assign(trip, { status: 'active', claimBy: undefined });
    },
  },
  {
    name: 'agent confirms a handover',
    getOffer,
    weight: 8,
    listTargets: (world) => expandByKind(listStaffTargets(world)),
    isAllowed: ({ trip, kind }) => trip.inspections[kind] && isRecordable({ trip, kind }),
    send: ({ trip, kind }, world) =>
      postAsStaff({ trip }, world, 'confirm', { kind, revision: trip.inspections[kind]?.revision }),
    update: confirmForBoth,
  },
  {
    name: 'agent records a handover',
    getOffer,
    weight: 14,
    listTargets: (world) => expandByKind(listStaffTargets(world)),
    isAllowed: ({ trip, kind }) => !trip.inspections[kind] && isAwaited({ trip, kind }),
    send: ({ trip, kind }, world) => postAsStaff({ trip }, world, 'record', { kind }),
    async update({ trip, kind }, world) {
      const { inspections } = await readBody(world.staff, `/staff/bookings/${trip.id}`);
      trip.inspections[kind] = { id: inspections[kind].id, confirmers: new Set() };
      confirmForBoth({ trip, kind }, world);
    },
  },
];
