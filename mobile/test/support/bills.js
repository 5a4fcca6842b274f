import { priceBill } from '@towfolk/domain/bills';
import { buildPriceTerms } from '@towfolk/domain/pricing';

/** What a Booking has once it is returned two days late. A late day costs $69. */
export const LATE_RETURN = {
  status: 'returned',
  claimBy: '2027-01-07T15:00:00Z',
  priceTerms: buildPriceTerms({ dayPriceCents: 40_00, coverageTier: 'premium' }),
  fees: [{ id: 'cleaning', name: 'Cleaning', priceCents: 50_00 }],
  lateDays: 2,
};

const BILLED_RETURN = {
  bookingId: 'trip-2',
  ...{ lateDays: 2, maxLateDays: 2, recordedLateDays: 2, fees: [] },
  ...priceBill(LATE_RETURN.priceTerms, { lateDays: 2, fees: [] }),
  dueAt: '2027-01-04T14:00:00Z',
  receivedAt: '2027-01-05T15:00:00Z',
  recordedAt: null,
  ...{ collectionFailedAt: null, earlierLateDays: 0, earlierBills: [] },
};

export const DRAFT_BILL = {
  ...BILLED_RETURN,
  status: 'draft',
  actions: [],
  sendBy: LATE_RETURN.claimBy,
  billableFees: LATE_RETURN.fees,
};

export const SENT_BILL = {
  ...BILLED_RETURN,
  id: 'bill-1',
  billedCents: BILLED_RETURN.totalCents,
  createdAt: '2027-01-05T17:00:00Z',
  ...{ reviewCause: null, escalatedAt: null, dispute: null, decision: null },
  returnDeniedAt: null,
  status: 'sent',
  actions: ['pay', 'dispute'],
  respondBy: '2027-01-07T17:00:00Z',
  chargesAutomatically: true,
};
