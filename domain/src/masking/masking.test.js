import fc from 'fast-check';
import { hasContacts, maskContacts, mentionsOutsidePayment } from './index.js';

test.each([
  '(512) 555-0142',
  '5125550142',
  '512.555.0142',
  '555-0142',
  '555 0142',
  '5550142',
  '+1 (512) 555-0142',
  '1-512-555-0142',
  '15125550142',
  '512 - 555 - 0142',
  '512–555–0142',
  '512/555/0142',
  '512,555,0142',
  '512 555 01 42',
  '512\n555\n0142',
  '5 1 2 5 5 5 0 1 4 2',
  '512-555-O142',
  '512-500-1000',
  'five one two five five five zero one four two',
  'Five One Two, 555, oh one 42',
  'fiveonetwo5550142',
  '512 dash 555 dash 0142',
  '５１２５５５０１４２',
  '512\u200b555\u200b0142',
  '555\u00a00142',
  '512\u00ad555\u00ad0142',
  '𝟓𝟏𝟐𝟓𝟓𝟓𝟎𝟏𝟒𝟐',
  '⑤①②⑤⑤⑤⓪①④②',
  '5️⃣1️⃣2️⃣5️⃣5️⃣5️⃣0️⃣1️⃣4️⃣2️⃣',
  '512 📞 555 📞 0142',
  '512:555:0142',
  '512…555…0142',
  '512 then 555 then 0142',
  '512 555 zero one forty-two',
  'five twelve triple five oh one four two',
  '+52 55 1234 5678',
])('the phone number %j is masked', (number) => {
  expect(maskContacts(`Call ${number} after 5.`)).toBe('Call [phone hidden] after 5.');
});

test.each([
  'sam@example.com',
  'Sam.Rivera+tow@Mail.Example.co.uk',
  'josé@example.farm',
  'sam @example.com',
  'sam @ example . com',
  'sam@example. com',
  'sam at example dot com',
  'sam at example.com',
  'sam dot rivera AT example DOT com',
  'sam(at)example(dot)com',
  'sam [at] example [dot] net',
  'sam at gmail',
  'sam@gmail',
  'sam@outlook',
  'sam99 gmail.com',
  'samatgmaildotcom',
  'sam-at-example-dot-com',
  'sam@exam\u200bple.com',
  'sam＠example．com',
  'sam@münchen.de',
  '5125550142@example.com',
])('the address %j is masked', (address) => {
  expect(maskContacts(`Write to ${address}. Thanks!`)).toBe('Write to [e-mail hidden]. Thanks!');
});

test.each([
  '4,200 lb',
  '2027-01-09 09:00',
  '$1,250.00',
  '2-5/16 ball',
  '78701-1234',
  'Pickup 1/9/2027 9:30, back 1/12/2027 10:00',
  '2/15 - 2/18 2027',
  'Jan 21-23, 2027 10 am',
  'It’s free on the 20, 21, 22, 27, 28',
  'Shops ask 299.99 - 349.99',
  'Tongue weight runs 800-1200',
  'Between 875-1225 lbs',
  'Axles are 3500 7000 16 wide',
  'It takes 5000-7000, up to 20000 25000',
  'Tires are 205/75-15 or ST225/75R15',
  'The deck is 83 x 216, 6.5 x 18',
  'VIN 4YMBU1210KT012345',
  'I’m at 4512 Oak St, Austin 78701',
  'Meet @ 9. Come to the gate',
  'I’ll be at home. Me and my brother will load it',
  'The specs are at bigtex.com',
  'One or two days, maybe three',
  'I tow with an F-350 2019',
  'It’s a Polaris RZR 900 2018',
  'Any time 930-1130',
  'It’s free on the 20 21 22 23 24',
  '2/20/27 - 2/24/27',
  'The ramp is at 30.267153,-97.743057',
  'I work at amazon.com',
  'Meet at noon.Me too',
  'pickup@9.am',
  'Twenty, thirty, maybe forty-five bales',
  '$120 + $75 + $12 = $207',
])('%j is left alone', (text) => {
  expect(maskContacts(text)).toBe(text);
  expect(hasContacts(text)).toBe(false);
});

test('a number is found among figures, and each of several is masked', () => {
  expect(maskContacts('4,200 lb 512-555-0142 2027-01-09')).toBe(
    '4,200 lb [phone hidden] 2027-01-09',
  );
  expect(maskContacts('cell#555-0142 Miles')).toBe('cell#[phone hidden] Miles');
  expect(maskContacts('$40 5125550142 5125550143 (a@b.io)')).toBe(
    '$40 [phone hidden] [phone hidden] ([e-mail hidden])',
  );
});

test('a number is masked before a word that is also a unit', () => {
  expect(maskContacts('817-555-1234 Ft Worth')).toBe('[phone hidden] Ft Worth');
});

test('masking leaves the surrounding accents and emoji intact', () => {
  expect(maskContacts('José ½ 👨‍👩‍👧 555-0142 🚚…')).toBe('José ½ 👨‍👩‍👧 [phone hidden] 🚚…');
});

test('any US number is masked, however its three parts are joined', () => {
  const joiner = fc.constantFrom('', ' ', '-', '.', ' - ', '  ', '_', ') ');
  const part = (min, max) => fc.integer({ min, max }).map(String);
  const line = part(0, 9999).map((digits) => digits.padStart(4, '0'));
  fc.assert(
    fc.property(fc.tuple(part(200, 999), joiner, part(200, 999), joiner, line), (parts) => {
      expect(maskContacts(`text me ${parts.join('')} today`)).toBe('text me [phone hidden] today');
    }),
  );
});

// At 100 times the longest message, quadratic work is 10,000 times as much and never finishes.
test.each(['a', '1', '1 ', 'a.', 'a@', ' ', 'a at ', 'a dot ', 'one', '(', '-a'])(
  'a worst case made of %j is handled at 200,000 characters',
  (piece) => {
    const filler = piece.repeat(200_000 / piece.length);
    expect(maskContacts(`${filler}! 555-0142`) === `${filler}! [phone hidden]`).toBe(true);
  },
);

test.each([
  ['I can pay cash', true],
  ['Do you take Venmo?', true],
  ['zelle or CashApp works', true],
  ['Cheaper if we go off the app', true],
  ['I’m hauling cashews to Cashmere', false],
  ['I’ll check the lights', false],
])('%j mentions an outside payment: %s', (text, expected) => {
  expect(mentionsOutsidePayment(text)).toBe(expected);
});
