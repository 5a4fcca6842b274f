import fc from 'fast-check';
import { addTaxLine, createLineItem, sumAmounts } from '../pricing/index.js';
import { lowerLineItems, removeOwnerShare } from './index.js';

const TAX_RATE = { name: 'Sales tax', ratePercent: 10, includesFees: true };
const KEPT_TRAILER = [
  createLineItem('damage', 'Damage', 5000_00),
  createLineItem('coverage_recovery', 'Paid by coverage', 15_000_00),
];
const LATE_DAY = addTaxLine(
  [createLineItem('rent', 'Late day', 40_00), createLineItem('service_fee', 'Service fee', 4_00)],
  TAX_RATE,
);

const listAmounts = (lineItems) => lineItems.map(({ amountCents }) => amountCents);

test.each([
  [6000_00, [5000_00, 1000_00]],
  [20_00, [20_00]],
  [0, []],
])('lowering to %i takes Towfolk’s recovery before the owner’s share', (totalCents, expected) => {
  expect(listAmounts(lowerLineItems(KEPT_TRAILER, totalCents))).toEqual(expected);
});

test('lowering a taxed balance lowers its tax in proportion', () => {
  expect(listAmounts(lowerLineItems(LATE_DAY, 24_20))).toEqual([20_00, 2_00, 2_20]);
});

test('lowered lines sum to the new total', () => {
  fc.assert(
    fc.property(fc.nat(48_40), (totalCents) => {
      expect(sumAmounts(lowerLineItems(LATE_DAY, totalCents))).toBe(totalCents);
    }),
  );
});

test('a waiver removes the owner’s lines and the tax on them', () => {
  expect(listAmounts(removeOwnerShare(LATE_DAY, TAX_RATE))).toEqual([4_00, 40]);
});

test('a waiver adds no tax to an untaxed balance', () => {
  expect(listAmounts(removeOwnerShare(KEPT_TRAILER, TAX_RATE))).toEqual([15_000_00]);
});
