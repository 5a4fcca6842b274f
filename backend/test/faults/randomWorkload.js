import { randomUUID } from 'node:crypto';
import { addDays, dayIn } from '@towfolk/domain/dates';
import { COVERAGE_TIER_IDS } from '@towfolk/domain/pricing';
import fc from 'fast-check';
import { handOver } from '../support/inspections.js';
import { requestBody, setScene, TEST_BANK_ACCOUNTS, TEST_CARDS } from '../support/trips.js';
import {
  dropConnections,
  GATEWAY_FAULTS,
  withDatabaseOutage,
  withGatewayFault,
  withSmtpOutage,
} from './injection.js';
import { fileClaim, sendClaimDecision } from './tripFixtures.js';

// Few listings and start dates, so that requests compete for the same days.
const LISTING_COUNT = 3;
const BATCH_SIZE = 10;

const getByIndex = (items, index) => items[index % items.length];

async function proposeExtension({ renter, path }, { cardName }) {
  const { extensions = [] } = (await renter.get(`${path}/change-options`)).body;
  if (extensions.length === 0) return;
  const [{ endDate, differenceCents }] = extensions;
  const change = { id: randomUUID(), endDate, differenceCents, card: TEST_CARDS[cardName] };
  await renter.post(`${path}/changes`, change);
}

async function acceptOpenChange({ owner, path }) {
  const { openChange } = (await owner.get(path)).body;
  if (openChange) await owner.post(`${path}/changes/${openChange.id}/accept`);
}

/** Each action applies to a booking that matches the SQL `condition`. */
const TRIP_ACTIONS = {
  accept: {
    condition: `status = 'requested'`,
    run: ({ owner, path }) => owner.post(`${path}/accept`),
  },
  decline: {
    condition: `status = 'requested'`,
    run: ({ owner, path }) => owner.post(`${path}/decline`),
  },
  cancel: {
    condition: `status in ('requested', 'accepted')`,
    run: (trip, { party }) => trip[party].post(`${trip.path}/cancel`),
  },
  extend: { condition: `status in ('accepted', 'active')`, run: proposeExtension },
  acceptChange: { condition: 'open_change_id is not null', run: acceptOpenChange },
  inspect: {
    condition: `status in ('accepted', 'active')`,
    run: (trip) => handOver(trip, trip.booking.status === 'active' ? 'return' : 'pickup'),
  },
  fileClaim: { condition: `status = 'returned'`, run: fileClaim },
  decideClaim: {
    condition: `status = 'disputed'`,
    run: ({ agent, booking }) => sendClaimDecision(agent, booking),
  },
  payBalance: {
    condition: 'balance_due_cents > 0',
    run: ({ renter, path }, { cardName }) =>
      renter.post(`${path}/claim/pay`, { card: TEST_CARDS[cardName] }),
  },
  changePayoutAccount: {
    condition: 'accepted_at is not null',
    run: ({ owner }, { accountName }) =>
      owner.put('/payout-account', TEST_BANK_ACCOUNTS[accountName]),
  },
};

const FREQUENT_ACTIONS = [
  'request',
  'request',
  'request',
  'request',
  'accept',
  'accept',
  'inspect',
];

const anyAction = fc.record({
  name: fc.constantFrom(...Object.keys(TRIP_ACTIONS), ...FREQUENT_ACTIONS),
  targetIndex: fc.nat(999),
  renterIndex: fc.nat(999),
  leadDays: fc.nat(8),
  tripDays: fc.nat(3),
  coverageTier: fc.constantFrom(...COVERAGE_TIER_IDS),
  party: fc.constantFrom('renter', 'owner'),
  cardName: fc.constantFrom('good', 'good', 'good', 'good', 'good', 'failsAtCapture'),
  accountName: fc.constantFrom('good', 'good', 'failsAtPayout'),
});
const anyBatch = fc.array(anyAction, { minLength: BATCH_SIZE, maxLength: BATCH_SIZE });

export const anyRound = fc.noBias(
  fc.record({
    faultName: fc.constantFrom(
      ...Object.keys(GATEWAY_FAULTS),
      'a connection drop',
      'a database outage',
      'an SMTP outage',
    ),
    method: fc.constantFrom('authorize', 'authorize', 'capture', 'capture', 'void'),
    elapsedHours: fc.nat(18),
    setupBatch: anyBatch,
    faultedBatch: anyBatch,
  }),
);

/** Runs `anyRound` values: concurrent user actions on both servers, with one fault a round. */
export class RandomWorkload {
  #scenes = [];
  #agent;

  constructor(cluster) {
    this.cluster = cluster;
  }

  async createMarket(agent) {
    this.#agent = agent;
    while (this.#scenes.length < LISTING_COUNT) this.#scenes.push(await setScene(this.cluster));
  }

  async runRound({ faultName, method, elapsedHours, setupBatch, faultedBatch }) {
    const { cluster } = this;
    await cluster.advanceHours(elapsedHours);
    await this.#runBatch(setupBatch);

    const runFaultedBatch = () => this.#runBatch(faultedBatch);
    if (faultName in GATEWAY_FAULTS) {
      await withGatewayFault(cluster, { faultName, method }, runFaultedBatch);
    } else if (faultName === 'an SMTP outage') {
      await withSmtpOutage(cluster, runFaultedBatch);
    } else {
      await this.#withDatabaseFault(faultName, method, runFaultedBatch);
    }
  }

  // The fault starts at the next gateway call of `method`, when other requests are in flight too.
  async #withDatabaseFault(faultName, method, runBatch) {
    const { cluster } = this;
    const gatewayCall = new Promise((resolve) => {
      cluster.gateway.interceptNext(method, ({ execute }) => execute().finally(resolve));
    });
    const batch = runBatch();
    await Promise.race([gatewayCall, batch]);
    cluster.gateway.clearInterceptors();
    if (faultName === 'a database outage') await withDatabaseOutage(cluster, () => batch);
    else await dropConnections(cluster);
    await batch;
  }

  // Any action may be refused or interrupted. Only the state afterward is asserted.
  async #runBatch(actions) {
    const results = await Promise.allSettled(
      actions.map((action) =>
        action.name === 'request' ? this.#requestTrip(action) : this.#runTripAction(action),
      ),
    );
    // A TypeError is a bug in this file, not the effect of a fault.
    for (const { reason } of results) if (reason instanceof TypeError) throw reason;
  }

  #requestTrip({ targetIndex, renterIndex, leadDays, tripDays, coverageTier, cardName }) {
    const { listing } = getByIndex(this.#scenes, targetIndex);
    const { renter } = getByIndex(this.#scenes, renterIndex);
    const startDate = addDays(dayIn(this.cluster.clock.now(), listing.timeZone), leadDays);
    const terms = { startDate, endDate: addDays(startDate, tripDays), coverageTier };
    return renter.post('/bookings', requestBody(listing, { ...terms, card: TEST_CARDS[cardName] }));
  }

  async #runTripAction(action) {
    const { condition, run } = TRIP_ACTIONS[action.name];
    const bookings = await this.cluster.queryRows(
      `select id, status, listing_id as "listingId", renter_id as "renterId" from bookings
       where listing_id = any($1) and ${condition} order by created_at`,
      [this.#scenes.map(({ listing }) => listing.id)],
    );
    if (!bookings.length) return;
    const booking = getByIndex(bookings, action.targetIndex);
    const { owner } = this.#scenes.find((scene) => scene.listing.id === booking.listingId);
    const { renter } = this.#scenes.find((scene) => scene.renter.id === booking.renterId);
    await run(
      { booking, owner, renter, agent: this.#agent, path: `/bookings/${booking.id}` },
      action,
    );
  }
}
