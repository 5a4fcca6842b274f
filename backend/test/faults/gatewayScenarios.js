import { CLEANING_FEE, getBillPath } from '../support/bills.js';
import {
  answerChange,
  buildExtension,
  createTripWithChange,
  sendChange,
} from '../support/changes.js';
import {
  acceptedTrip,
  requestBody,
  requestedTrip,
  setScene,
  TEST_BANK_ACCOUNTS,
  TEST_CARDS,
} from '../support/trips.js';
import { createDisputedTrip, createTripWithFeeBill, sendClaimDecision } from './tripFixtures.js';

const TRIP_CHARGE = ['authorize 20700', 'capture 20700'];
const PAID_BALANCE = ['authorize 13200', 'capture 13200', 'authorize 30000', 'capture 30000'];

async function prepareBalancePayment(cluster, agent) {
  const { renter, booking } = await createDisputedTrip(cluster, { coverageTier: 'none' });
  await sendClaimDecision(agent, booking).expect(204);
  const path = `/bookings/${booking.id}/claim/pay`;
  return { booking, sendRequest: () => renter.post(path, { card: TEST_CARDS.good }) };
}

async function prepareBillPayment(cluster) {
  const trip = await createTripWithFeeBill(cluster);
  return { booking: trip.booking, sendRequest: () => trip.renter.post(`${getBillPath(trip)}/pay`) };
}

/** An agent's decision charges the trip's card without the renter. */
async function prepareBillDecision(cluster, agent) {
  const trip = await createTripWithFeeBill(cluster);
  const { renter, booking } = trip;
  await renter.post(`${getBillPath(trip)}/dispute`, { reason: 'It was clean.' }).expect(200);
  const decision = { lateDays: 0, feeIds: [CLEANING_FEE.id], reason: 'The photo shows mud.' };
  return { booking, sendRequest: () => agent.post(`/staff/bills/${booking.id}/decide`, decision) };
}

const listBillScenarios = (subject, prepare) =>
  Object.entries({ authorize: 'authorization', capture: 'capture' }).map(([method, noun]) => ({
    name: `${subject} ${noun}`,
    method,
    expectedLedger: [...TRIP_CHARGE, 'authorize 5000', 'capture 5000'],
    prepare,
  }));

const CHANGE_HOLD = [...TRIP_CHARGE, 'authorize 6900'];

const createChangeProposalPreparer = (listingFields) => async (cluster) => {
  const trip = await acceptedTrip(cluster);
  await trip.owner.patch(`/listings/${trip.listing.id}`, listingFields).expect(200);
  const change = await buildExtension(trip, 1);
  return { booking: trip.booking, sendRequest: () => sendChange(trip, change) };
};

const createChangeAnswerPreparer = (action, addedDays) => async (cluster) => {
  const trip = await createTripWithChange(cluster, { addedDays });
  return { booking: trip.booking, sendRequest: () => answerChange(trip, action) };
};

const CHANGE_SCENARIOS = [
  {
    name: 'a change’s authorization',
    method: 'authorize',
    expectedLedger: CHANGE_HOLD,
    prepare: createChangeProposalPreparer({ instantBook: false }),
  },
  {
    name: 'an instant change’s capture',
    method: 'capture',
    expectedLedger: [...CHANGE_HOLD, 'capture 6900'],
    prepare: createChangeProposalPreparer({ instantBook: true }),
  },
  {
    name: 'a change’s capture',
    method: 'capture',
    expectedLedger: [...CHANGE_HOLD, 'capture 6900'],
    prepare: createChangeAnswerPreparer('accept', 1),
  },
  {
    name: 'a change’s void',
    method: 'void',
    expectedLedger: [...CHANGE_HOLD, 'void 6900'],
    prepare: createChangeAnswerPreparer('decline', 1),
  },
  {
    name: 'a change’s refund',
    method: 'refund',
    expectedLedger: [...TRIP_CHARGE, 'refund 6900'],
    prepare: createChangeAnswerPreparer('accept', -1),
  },
];

async function prepareCardReplacement(cluster) {
  const { renter, owner, booking } = await requestedTrip(cluster, {
    card: TEST_CARDS.failsAtCapture,
  });
  await owner.post(`/bookings/${booking.id}/accept`).expect(402);
  const path = `/bookings/${booking.id}/card`;
  return { booking, sendRequest: () => renter.post(path, { card: TEST_CARDS.good }) };
}

async function prepareRequest(cluster) {
  const { renter, listing } = await setScene(cluster);
  const booking = requestBody(listing);
  return { booking, sendRequest: () => renter.post('/bookings', booking) };
}

async function prepareInstantBooking(cluster) {
  const { renter, owner, listing } = await setScene(cluster);
  await owner.patch(`/listings/${listing.id}`, { instantBook: true }).expect(200);
  const booking = requestBody(listing);
  return { booking, sendRequest: () => renter.post('/bookings', booking) };
}

/**
 * One scenario for each kind of gateway call. `prepare(cluster, agent)` returns the booking and
 * `sendRequest`, the API request that leads to a call of `method`. `expectedLedger` is the booking's
 * ledger at the gateway, however often that request is sent.
 */
export const GATEWAY_SCENARIOS = [
  {
    name: 'an authorization',
    method: 'authorize',
    expectedLedger: ['authorize 20700'],
    prepare: prepareRequest,
  },
  {
    name: 'saving a card',
    method: 'saveCard',
    expectedLedger: ['authorize 20700'],
    prepare: prepareRequest,
  },
  {
    name: 'a replacement card’s authorization',
    method: 'authorize',
    expectedLedger: ['authorize 20700', 'authorize 20700', 'void 20700'],
    prepare: prepareCardReplacement,
  },
  {
    name: 'a capture',
    method: 'capture',
    expectedLedger: TRIP_CHARGE,
    async prepare(cluster) {
      const { owner, booking } = await requestedTrip(cluster);
      return { booking, sendRequest: () => owner.post(`/bookings/${booking.id}/accept`) };
    },
  },
  {
    name: 'an instant booking’s capture',
    method: 'capture',
    expectedLedger: TRIP_CHARGE,
    prepare: prepareInstantBooking,
  },
  {
    name: 'a void',
    method: 'void',
    expectedLedger: ['authorize 20700', 'void 20700'],
    async prepare(cluster) {
      const { owner, booking } = await requestedTrip(cluster);
      return { booking, sendRequest: () => owner.post(`/bookings/${booking.id}/decline`) };
    },
  },
  {
    name: 'a refund',
    method: 'refund',
    expectedLedger: [...TRIP_CHARGE, 'refund 20700'],
    async prepare(cluster) {
      const { renter, booking } = await acceptedTrip(cluster);
      return { booking, sendRequest: () => renter.post(`/bookings/${booking.id}/cancel`) };
    },
  },
  {
    name: 'a payout',
    method: 'payout',
    expectedLedger: [...TRIP_CHARGE, 'payout 30000'],
    async prepare(cluster, agent) {
      const { booking } = await createDisputedTrip(cluster);
      return { booking, sendRequest: () => sendClaimDecision(agent, booking) };
    },
  },
  {
    name: 'saving a payout account',
    method: 'savePayoutAccount',
    expectedLedger: [...TRIP_CHARGE, 'payout 30000'],
    async prepare(cluster, agent) {
      const owner = await cluster.signUp();
      const { booking } = await createDisputedTrip(cluster, { owner });
      await sendClaimDecision(agent, booking).expect(204);
      return { booking, sendRequest: () => owner.put('/payout-account', TEST_BANK_ACCOUNTS.good) };
    },
  },
  ...CHANGE_SCENARIOS,
  ...listBillScenarios('a bill', prepareBillPayment),
  ...listBillScenarios('an automatic bill', prepareBillDecision),
  {
    name: 'a balance authorization',
    method: 'authorize',
    expectedLedger: PAID_BALANCE,
    prepare: prepareBalancePayment,
  },
  {
    name: 'a balance capture',
    method: 'capture',
    expectedLedger: PAID_BALANCE,
    prepare: prepareBalancePayment,
  },
];
