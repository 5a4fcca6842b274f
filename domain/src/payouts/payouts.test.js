import fc from 'fast-check';
import { payoutAccountSchema } from './index.js';

const ACCOUNT = {
  holder: 'Olivia Hart',
  routingNumber: '110000000',
  accountNumber: '000123456789',
};
const isAccepted = (changes) => payoutAccountSchema.safeParse({ ...ACCOUNT, ...changes }).success;

test('spaces and dashes are dropped, and leading zeros kept', () => {
  const typed = {
    holder: ' Olivia Hart ',
    routingNumber: '1100-0000-0',
    accountNumber: '0001 2345 6789',
  };
  expect(payoutAccountSchema.parse(typed)).toEqual({ ...ACCOUNT, accountType: 'checking' });
});

test('any one mistyped digit of a routing number is caught', () => {
  fc.assert(
    fc.property(fc.nat(8), fc.integer({ min: 1, max: 9 }), (place, slip) => {
      const digits = [...ACCOUNT.routingNumber];
      digits[place] = (Number(digits[place]) + slip) % 10;
      expect(isAccepted({ routingNumber: digits.join('') })).toBe(false);
    }),
  );
});

test.each([
  { routingNumber: '000000000' },
  { routingNumber: '11000000' },
  { accountNumber: '123' },
  { accountNumber: 123456789 },
  { holder: ' ' },
])('%j is refused', (changes) => {
  expect(isAccepted(changes)).toBe(false);
});
