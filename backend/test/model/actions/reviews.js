import { createUniqueText, listParties } from './targets.js';

export const REVIEW_ACTIONS = [
  {
    name: 'review',
    offer: 'review',
    weight: 8,
    listTargets: listParties,
    isAllowed: ({ trip, role }, { now }) =>
      trip.status === 'completed' &&
      now < trip.reviewBy &&
      !trip.reviewers.has(role) &&
      !(trip.keptByRenter && role === 'renter'),
    send: ({ trip, role }) =>
      trip[role].client.post('/reviews', {
        bookingId: trip.id,
        stars: 4,
        text: createUniqueText(),
      }),
    update: ({ trip, role }) => trip.reviewers.add(role),
  },
];
