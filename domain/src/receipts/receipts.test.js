import { buildPriceTerms, createLineItem, priceTrip } from '../pricing/index.js';
import { buildCancellationLines } from '../trips/index.js';
import { listAgreedTerms, listPayments, listReceiptLines, summarizePayments } from './index.js';

const PRICE_TERMS = buildPriceTerms({ dayPriceCents: 40_00, coverageTier: 'premium' });
const { lineItems } = priceTrip({ ...PRICE_TERMS, days: 3 });
const CHARGE = { id: 'charge', status: 'charged', amountCents: 207_00, at: '2027-01-06T03:00:00Z' };

const createBooking = (receipt, fields) => ({
  timeZone: 'America/Chicago',
  receipt: { charges: [CHARGE], refunds: [], paidCents: 207_00, refundedCents: 0, ...receipt },
  ...fields,
});

test('a late cancellation after goodwill is one credit, and what the host keeps', () => {
  const cancellationLines = [
    ...buildCancellationLines(lineItems, { keptCents: 60_00 }, null),
    createLineItem('goodwill', 'Refunded earlier', 13_00),
  ];
  const adjustments = [
    { ...createLineItem('goodwill', 'Goodwill', -73_00), source: 'goodwill' },
    ...cancellationLines.map((line) => ({ ...line, source: 'cancellation' })),
  ];
  expect(listReceiptLines({ lineItems, adjustments }).slice(3)).toMatchObject([
    { label: 'Goodwill', amountCents: -73_00 },
    { label: 'Trip cancelled', amountCents: -194_00 },
    { label: 'Late cancellation', amountCents: 60_00 },
  ]);
});

test.each([
  [{ charges: [{ ...CHARGE, status: 'held' }], paidCents: 0 }, '$207.00 on hold'],
  [{ charges: [], paidCents: 0 }, 'Hold released, nothing charged'],
  [
    { refunds: [{ status: 'pending', amountCents: 20_00 }] },
    '$207.00 paid · $20.00 refund pending',
  ],
  [
    { refunds: [{ status: 'delayed', amountCents: 20_00 }] },
    '$207.00 paid · $20.00 refund delayed',
  ],
  [{ paidCents: 0, refundedCents: 207_00 }, '$207.00 refunded'],
])('summarizes %j as "%s"', (receipt, expected) => {
  expect(summarizePayments(createBooking(receipt))).toBe(expected);
});

test('dates a payment in the trailer’s time zone', () => {
  expect(listPayments(createBooking())).toMatchObject([{ date: 'Jan 5, 2027' }]);
});

test('lists a charge of an unknown purpose and status', () => {
  const charges = [{ ...CHARGE, purpose: 'toll', status: 'disputed' }];
  expect(listPayments(createBooking({ charges }))).toMatchObject([
    { name: 'Charge', state: { label: 'Pending' } },
  ]);
});

test('a trip with no kept card has no term about late days', () => {
  const booking = { coverageTier: 'premium', priceTerms: PRICE_TERMS, payment: {}, rules: '' };
  const titles = listAgreedTerms(booking).map(({ title }) => title);
  expect(titles).toEqual(['Damage coverage', 'Cancelling']);
});
