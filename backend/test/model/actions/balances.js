import { TEST_CARDS } from '../../support/trips.js';
import { readBody } from '../world.js';
import { listParties, postAsParty } from './targets.js';

// Paying or waiving a settled balance again is idempotent.
const listUnsettled = (world) => listParties(world).filter(({ trip }) => !trip.isBalanceSettled);

function reduceBalance(trip, amountCents) {
  trip.balanceCents -= amountCents;
  trip.ownerShareCents = 0;
  trip.isBalanceSettled = trip.balanceCents === 0;
}

export const BALANCE_ACTIONS = [
  {
    name: 'pay the balance',
    offer: 'payBalance',
    weight: 25,
    listTargets: listUnsettled,
    isAllowed: ({ trip, role }) => role === 'renter' && trip.balanceCents > 0,
    send: (target) => postAsParty(target, 'balance/pay', { card: TEST_CARDS.good }),
    update({ trip }) {
      trip.chargedCents += trip.balanceCents;
      trip.earnedCents += trip.ownerShareCents;
      reduceBalance(trip, trip.balanceCents);
    },
  },
  {
    name: 'waive the balance',
    weight: 12,
    listTargets: (world) => listUnsettled(world).filter(({ trip }) => trip.ownerShareCents > 0),
    isAllowed: ({ role }) => role === 'owner',
    async send({ trip, role }) {
      const { client } = trip[role];
      const { items } = await readBody(client, '/balances');
      const { id } = items.find(({ bookingId }) => bookingId === trip.id);
      return client.post(`/balances/${id}/waive`, { amountCents: trip.ownerShareCents });
    },
    update: ({ trip }) => reduceBalance(trip, trip.ownerShareCents),
  },
];
