import { addHours } from '@towfolk/domain/dates';
import { completeTrip } from '../rules.js';
import { writeOffTrailer } from './losses.js';
import {
  createUniqueText,
  listParties,
  listStaffTargets,
  postAsParty,
  postAsStaff,
} from './targets.js';

const COVERAGE_CAP_CENTS = { none: 0, standard: 15_000_00 };

export const CLAIM_ACTIONS = [
  {
    name: 'report damage',
    offer: 'claim',
    weight: 16,
    listTargets: listParties,
    isAllowed: ({ trip }) => trip.status === 'returned',
    async send({ trip, role }) {
      const photoIds = (trip[role].claimPhotoIds ??= await trip[role].client.uploadPhotos('claim'));
      const report = { photoIds, text: createUniqueText(), amountCents: 450_00 };
      return postAsParty({ trip, role }, 'claim', report);
    },
    update({ trip, role }, { now }) {
      trip.status = 'disputed';
      const respondent = role === 'owner' ? 'renter' : 'owner';
      trip.claim = { respondent, answerBy: addHours(now, 48) };
    },
  },
  {
    name: 'answer the claim',
    weight: 25,
    listTargets: listParties,
    isAllowed: ({ trip, role }) =>
      trip.status === 'disputed' && trip.claim.respondent === role && !trip.claim.isAnswered,
    send: (target) => postAsParty(target, 'claim/answer', { text: createUniqueText() }),
    update({ trip }) {
      trip.claim.isAnswered = true;
    },
  },
  {
    name: 'agent decides',
    offer: 'resolve',
    weight: 35,
    listTargets: (world) =>
      listStaffTargets(world).map((target) => ({
        ...target,
        damageCents: world.pick([0, 300_00, 16_000_00]),
        keptByRenter: target.trip.lossCause === 'never_returned' && world.pick([true, false]),
      })),
    isAllowed: ({ trip }, { now }) =>
      trip.status === 'disputed' && (trip.claim.isAnswered || now >= trip.claim.answerBy),
    send: ({ trip, damageCents, keptByRenter }, world) =>
      postAsStaff({ trip }, world, 'decide', { damageCents, keptByRenter }),
    update({ trip, damageCents, keptByRenter }, world) {
      const coveredCents = Math.min(damageCents, COVERAGE_CAP_CENTS[trip.coverageTier]);
      trip.earnedCents += coveredCents;
      trip.ownerShareCents = damageCents - coveredCents;
      trip.balanceCents = keptByRenter ? damageCents : trip.ownerShareCents;
      trip.keptByRenter = keptByRenter;
      completeTrip(trip, world.now);
      writeOffTrailer(trip, world);
    },
  },
];
