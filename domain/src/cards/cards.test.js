import { fieldErrors } from '../input/index.js';
import { cardFormSchema, cardSchema, describeCard, summarizeCard } from './index.js';

const TYPED = { number: '4242 4242 4242 4242', expiry: '01/27', cvc: '123', zip: '78701' };
const CARD = { number: '4242424242424242', expMonth: 1, expYear: 2027, cvc: '123', zip: '78701' };
const wrongFields = (schema, input) =>
  Object.keys(fieldErrors(schema.safeParse(input).error.issues));

beforeAll(() => jest.useFakeTimers({ now: new Date('2027-01-15T18:00:00Z') }));

test.each([
  {},
  { number: ' 4242-4242-4242-4242 ' },
  { number: '\u202d4242\u20114242\u20114242\u20114242\u202c' },
  { number: '４２４２'.repeat(4), expiry: '０１／２７' },
  { expiry: '1/27' },
  { expiry: '0127' },
  { expiry: '01 / 2027' },
  { zip: '78701-1234' },
])('a card is read as meant: %j', (changes) => {
  expect(cardSchema.parse(cardFormSchema.parse({ ...TYPED, ...changes }))).toEqual(CARD);
});

test.each([
  [{ number: '4242 4242 4242 4241' }, 'number'],
  [{ number: '4242 4242' }, 'number'],
  [{ expiry: '12/26' }, 'expiry'],
  [{ expiry: '13/28' }, 'expiry'],
  [{ cvc: '1234' }, 'cvc'],
  [{ number: '3782 822463 10005' }, 'cvc'],
  [{ zip: '787' }, 'zip'],
])('%j is refused at %s', (changes, field) => {
  expect(wrongFields(cardFormSchema, { ...TYPED, ...changes })).toEqual([field]);
});

test.each([null, 5, [], {}, '\0', 1e308, '9'.repeat(5000)])(
  'junk in a field is refused at that field (%#)',
  (junk) => {
    for (const field of ['number', 'expYear', 'cvc', 'zip']) {
      expect(wrongFields(cardSchema, { ...CARD, [field]: junk })).toContain(field);
    }
  },
);

test('the first digits tell the brand and its shape', () => {
  expect(describeCard('').brand).toBeNull();
  expect(describeCard('37')).toEqual({
    brand: 'American Express',
    gaps: [4, 10],
    maxLength: 15,
    cvcLength: 4,
  });
  expect(summarizeCard(CARD)).toEqual({ brand: 'Visa', last4: '4242', expMonth: 1, expYear: 2027 });
});
