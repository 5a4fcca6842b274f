import { addHours } from '@towfolk/domain/dates';
import { priceCancellation, ROLES } from '../rules.js';

const sumCents = (entries) => entries.reduce((sum, { amountCents }) => sum + amountCents, 0);

function checkPayouts({ now }, trip, payouts) {
  expect({
    earnedCents: sumCents(payouts),
    paidOutCents: sumCents(payouts.filter(({ status }) => status === 'paid')),
  }).toEqual({ earnedCents: trip.earnedCents, paidOutCents: trip.paidOutCents });
  const isRentReleased = trip.status !== 'accepted' && now >= addHours(trip.startsAt, 24);
  if (!isRentReleased) {
    expect(payouts).not.toContainEqual(expect.objectContaining({ kind: 'trip', status: 'paid' }));
  }
}

const sumLedger = ({ ledger }, kind) => sumCents(ledger.filter((entry) => entry.kind === kind));

/** The model bounds a payout's amount and earliest time, and takes the exact time from the gateway. */
export async function readLedgers({ api, trips }) {
  const entries = await api.gateway.ledger();
  for (const trip of trips) {
    trip.ledger = entries.filter(({ bookingId }) => bookingId === trip.id);
    trip.paidOutCents = sumLedger(trip, 'payout');
  }
}

/** What the gateway moved is what the model expects, and what each party is shown. */
export function checkMoney(world, trip, views) {
  const sumKind = (kind) => sumLedger(trip, kind);
  expect({
    heldCents: sumKind('authorize') - sumKind('capture') - sumKind('void'),
    chargedCents: sumKind('capture'),
    refundedCents: sumKind('refund'),
  }).toEqual({
    heldCents: trip.status === 'requested' ? trip.totalCents : (trip.change?.heldCents ?? 0),
    chargedCents: trip.chargedCents,
    refundedCents: trip.refundedCents + trip.changeRefundedCents,
  });

  expect(trip.paidOutCents).toBeLessThanOrEqual(trip.earnedCents);
  if (views.owner) checkPayouts(world, trip, views.owner.payouts);

  for (const role of ROLES.filter((party) => views[party])) {
    expect(views[role]).toMatchObject({
      totalCents: trip.totalCents,
      subtotalCents: trip.subtotalCents,
      refundCents: trip.refundedCents,
      balanceDueCents: trip.balanceCents,
      cancellation: views[role].actions.includes('cancel')
        ? priceCancellation(trip, role, world)
        : null,
    });
  }
}
