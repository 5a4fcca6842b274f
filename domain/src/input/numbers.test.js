import fc from 'fast-check';
import { asTypedDollars, asTypedNumber, centsField, dollarsField, numberField } from './index.js';

const limits = { min: 1_00, max: 2_000_00, required: 'Set a price.' };
const price = dollarsField(limits);
const weight = numberField({ min: 1, max: 40_000, unit: 'lb' });
const length = numberField({ min: 1, max: 60, decimals: 2, unit: 'ft', required: 'Measure it.' });
const width = numberField({ min: 1, max: 120, decimals: 1, unit: 'in' });
const refusal = (field, typed) => field.safeParse(typed).error?.issues[0].message;

describe('typed numbers', () => {
  test.each([
    ['$1,250', 1250_00, price],
    [' 40 ', 40_00, price],
    ['19.99', 19_99, price],
    ['$ 40.5/day', 40_50, price],
    ['＄４０．５０', 40_50, price],
    ['\u202a$40\u202c\u00a0', 40_00, price],
    ['14K lbs', 14_000, weight],
    ['7,000-lb', 7000, weight],
    ['16½', 16.5, length],
    ['16 1/2 ft', 16.5, length],
    ['16‘ 6“', 16.5, length],
    ['16 feet, 6 inches', 16.5, length],
    ['7,000 lb', 7000, weight],
    ['7000LBS.', 7000, weight],
    [7000, 7000, weight],
    ['  ', null, weight],
    [undefined, undefined, weight],
    ['16.5', 16.5, length],
    ['16’ 6”', 16.5, length],
    ['16 ft 4 in', 16.33, length],
    ['83"', 83, width],
    ['6\'10"', 82, width],
  ])('%p is read as %p', (typed, value, field) => {
    expect(field.parse(typed)).toBe(value);
  });

  test.each([
    ['40,5', 'Enter dollars and cents, like 40 or 19.99.', price],
    ['1.250', 'Enter dollars and cents, like 40 or 19.99.', price],
    ['1e2', 'Enter dollars and cents, like 40 or 19.99.', price],
    ['2,000.01', 'Enter $1 to $2,000.', price],
    ['', 'Set a price.', price],
    ['4000', 'Give the amount as a whole number of cents.', centsField(limits)],
    [4000.5, 'Give the amount as a whole number of cents.', centsField(limits)],
    ['3000 kg', 'Enter a whole number of pounds, like 3,500.', weight],
    ['7.000', 'Enter a whole number of pounds, like 3,500.', weight],
    [7.5, 'Enter a whole number of pounds, like 3,500.', weight],
    [true, 'Enter a whole number of pounds, like 3,500.', weight],
    [1e300, 'Enter 1 to 40,000 lb.', weight],
    ['40,5', 'Enter a number of feet, like 16 or 16.5.', length],
    ['1²', 'Enter a number of feet, like 16 or 16.5.', length],
    [null, 'Measure it.', length],
  ])('%p is refused with %p', (typed, message, field) => {
    expect(refusal(field, typed)).toBe(message);
  });

  test('a saved number, shown in its field, reads back unchanged', () => {
    fc.assert(
      fc.property(fc.integer(limits), fc.integer({ min: 100, max: 6000 }), (cents, hundredths) => {
        expect(price.parse(asTypedDollars(cents))).toBe(cents);
        expect(length.parse(asTypedNumber(hundredths / 100))).toBe(hundredths / 100);
      }),
    );
  });
});
