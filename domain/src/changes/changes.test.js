import fc from 'fast-check';
import { instantAt } from '../dates/index.js';
import { buildPriceTerms, mergeLineItems, priceTrip, sumAmounts } from '../pricing/index.js';
import { findChangeObstacle, listExtensions, priceChange } from './index.js';

const TIME_ZONE = 'America/Chicago';
const TERMS = buildPriceTerms({ dayPriceCents: 40_00, coverageTier: 'premium' });

const createStay = (startDate, endDate) => ({
  ...{ startDate, endDate },
  startsAt: instantAt(startDate, '13:00', TIME_ZONE),
  dueAt: instantAt(endDate, '13:00', TIME_ZONE),
});

// Monday to Thursday.
const BOOKING = {
  ...createStay('2027-01-11', '2027-01-14'),
  status: 'active',
  days: 3,
  timeZone: TIME_ZONE,
  priceTerms: TERMS,
};

const createCalendar = (overrides) => ({
  ...{ now: BOOKING.startsAt, today: BOOKING.startDate, timeZone: TIME_ZONE, minDays: 1 },
  handoverHours: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, from: '08:00', to: '18:00' })),
  ...{ blocked: {}, reserved: [], ...overrides },
});

function listOfferedReturns(calendarOverrides) {
  const { extensions } = listExtensions({
    booking: BOOKING,
    tripLines: priceTrip({ ...TERMS, days: BOOKING.days }).lineItems,
    listing: { instantBook: false },
    calendar: createCalendar(calendarOverrides),
  });
  return extensions.map(({ endDate, returnTime }) => `${endDate} ${returnTime}`);
}

describe('listExtensions', () => {
  test('skips the days on which the host is closed', () => {
    expect(listOfferedReturns()).toEqual([
      '2027-01-15 13:00',
      '2027-01-18 13:00',
      '2027-01-19 13:00',
    ]);
  });

  test('stops before a day that the host blocked', () => {
    expect(listOfferedReturns({ blocked: { '2027-01-18': 'owner' } })).toEqual([
      '2027-01-15 13:00',
    ]);
  });

  test('ends by the next trip’s pickup', () => {
    const nextTrip = {
      ...createStay('2027-01-15', '2027-01-18'),
      startsAt: instantAt('2027-01-15', '09:00', TIME_ZONE),
    };
    expect(
      listOfferedReturns({ blocked: { '2027-01-15': 'booking' }, reserved: [nextTrip] }),
    ).toEqual(['2027-01-15 09:00']);
  });

  test('offers an overdue trip only returns that are still ahead', () => {
    const today = '2027-01-18';
    expect(listOfferedReturns({ today, now: instantAt(today, '14:00', TIME_ZONE) })[0]).toBe(
      '2027-01-19 13:00',
    );
  });
});

test('findChangeObstacle names a day that the host has since blocked', () => {
  const calendar = createCalendar({ blocked: { '2027-01-15': 'owner' } });
  const facts = { isOwnerEligible: true, isRenterEligible: true, calendar };
  expect(
    findChangeObstacle(createStay('2027-01-11', '2027-01-15'), BOOKING, facts).message,
  ).toMatch(/^Fri, Jan 15 is blocked/);
});

describe('priceChange', () => {
  const anyDayCount = fc.integer({ min: 1, max: 90 });
  const anyTerms = fc.integer({ min: 1_00, max: 2000_00 }).map((dayPriceCents) =>
    buildPriceTerms({
      ...{ dayPriceCents, weekPriceCents: 4 * dayPriceCents, coverageTier: 'standard' },
      selectedExtras: [{ name: 'Straps', priceCents: 3_33, per: 'day' }],
      taxRate: { name: 'Tax', ratePercent: 8.25, includesFees: true },
    }),
  );

  const checkEveryChange = (assertion) =>
    fc.assert(
      fc.property(anyTerms, anyDayCount, anyDayCount, (priceTerms, days, newDays) => {
        const oldPrice = priceTrip({ ...priceTerms, days });
        const change = priceChange({ priceTerms, days }, oldPrice.lineItems, newDays);
        assertion(change, oldPrice, priceTrip({ ...priceTerms, days: newDays }));
      }),
    );

  test('leaves the lines of a trip that was booked at the new length', () => {
    checkEveryChange(({ ledgerLines }, oldPrice, newPrice) => {
      expect(mergeLineItems([...oldPrice.lineItems, ...ledgerLines])).toEqual(newPrice.lineItems);
    });
  });

  test('shows lines that add up to the difference of the totals', () => {
    checkEveryChange(({ lineItems }, oldPrice, newPrice) => {
      expect(sumAmounts(lineItems)).toBe(newPrice.totalCents - oldPrice.totalCents);
    });
  });
});
