import { addHours, MINUTE_MS } from '@towfolk/domain/dates';
import { completeTrip, isOpen, listRequests } from '../rules.js';
import { isBillOpen, settleUnansweredBill } from './bills.js';
import { confirmBySilence, listSilenceDeadlines } from './handovers.js';

const NEAREST_DEADLINE_COUNT = 5;

const listDeadlines = ({ respondBy, startsAt, dueAt, claimBy, claim, bill, change }) => [
  change?.respondBy,
  respondBy,
  addHours(startsAt, -48),
  startsAt,
  dueAt,
  addHours(dueAt, 1),
  addHours(dueAt, 24),
  claimBy,
  claim?.answerBy,
  bill?.respondBy,
];

const CLOCK_MOVE = {
  isAllowed: () => true,
  async send({ instant }, { api }) {
    api.setClock(instant);
    await api.advanceHours(0);
    return { ok: true };
  },
  update({ instant }, { trips }) {
    for (const trip of trips) {
      if (trip.status === 'requested' && instant >= trip.respondBy) trip.status = 'expired';
      confirmBySilence(trip, instant);
      settleUnansweredBill(trip, instant);
      if (trip.status === 'returned' && instant >= trip.claimBy) completeTrip(trip, trip.claimBy);
    }
  },
};

export const CLOCK_ACTIONS = [
  {
    ...CLOCK_MOVE,
    name: 'wait for a deadline',
    // Otherwise most requests would expire.
    getWeight: ({ trips }) => (listRequests(trips).length ? 6 : 30),
    // Each deadline's own instant, and the minute before it.
    listTargets: ({ trips, now }) =>
      trips
        .filter((trip) => isOpen(trip) || isBillOpen(trip))
        .flatMap((trip) => [
          ...listDeadlines(trip),
          ...listSilenceDeadlines(trip).map(({ at }) => at),
        ])
        .filter((deadline) => deadline > now)
        .sort((a, b) => a - b)
        .slice(0, NEAREST_DEADLINE_COUNT)
        .flatMap((deadline) => [deadline, new Date(Math.max(now, deadline - MINUTE_MS))])
        .map((instant) => ({ instant })),
  },
  {
    ...CLOCK_MOVE,
    name: 'wait three days',
    weight: 4,
    listTargets: ({ now }) => [{ instant: addHours(now, 72) }],
  },
];
