import fc from 'fast-check';
import { canContinueContact, findContactParts, hasContacts, maskContacts } from './index.js';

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
  'sam.rivera at outlook',
  'sam62 at hot mail dot com',
  'sam at riverahauling.us',
  'sam99 gmail.com',
  'samatgmaildotcom',
  's a m @ g m a i l . c o m',
  's a m . r i v e r a 6 2 @ e x a m p l e . u s',
  's a m at e x a m p l e dot c o m',
  's a m  a t  g m a i l  d o t  c o m',
  's a m a t g m a i l d o t c o m',
  's a m@example.com',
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
  '4/3, 4/4, 4/5 (3 days)',
  '3/20 8-10, 3/21 4-6',
  'Jan 22-24 2027, 10 am',
  '2-20-27 - 2-23-27',
  '83x16 7000/14000',
  '231.9/79.9/77.2',
  'weighs 950-1175',
  'F-350. 2021',
  'RZR 570, 900, 1000',
  'F-150 1500 2500',
  '5x4.5, 6-5.5, 8-6.5',
  'Stock 4412087',
  'DOT 3456789',
  'VIN ends in 2054321',
  'My policy number is 5124419087',
  'The gate code is 482 1937',
  'Take exit 234 1431 west',
  'My gmail is down',
  'I saw a 5 x 8 at uhaul.com',
  'It’s a U Haul, lot B @ 9 a m',
  'The outlook is sunny.Come by at noon',
  'an adapter at walmart.com',
  'posted at austintexas.gov',
  'More info at bigtex.com',
  'I got a cheap ball mount at hitchbarn.com',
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

test.each([
  ['817-555-1234 Ft Worth', '[phone hidden] Ft Worth'],
  ['Sam 817 555 4142 Ft Worth', 'Sam [phone hidden] Ft Worth'],
  ['512 555 4142 tons of room', '[phone hidden] tons of room'],
  ['It weighs 512 555 4142 lbs', 'It weighs [phone hidden] lbs'],
  ['VIN 512-555-4142', 'VIN [phone hidden]'],
  ['My husbands number 5128849910', 'My husbands number [phone hidden]'],
  ['512, 884, 9910 call me', '[phone hidden] call me'],
  ['I’m dale1962 on gmail', 'I’m [e-mail hidden]'],
  ['Send a note: jen at jensgarden.org', 'Send a note: [e-mail hidden]'],
  ['my gmail is sam62, thanks', 'my gmail is [e-mail hidden], thanks'],
  ['Yahoo address: dale.whitlock', 'Yahoo address: [e-mail hidden]'],
  ['my gmail is sam62@gmail.com', 'my gmail is [e-mail hidden]'],
  ['same area code 555-7788', 'same area code [phone hidden]'],
  ['info at riverahauling.com', '[e-mail hidden]'],
  ['Thanks, dale at whitlockfarms.com', 'Thanks, [e-mail hidden]'],
])('the words around the contact in %j don’t hide it', (text, expected) => {
  expect(maskContacts(text)).toBe(expected);
});

describe('consecutive messages', () => {
  const [PHONE, EMAIL] = ['[phone hidden]', '[e-mail hidden]'];
  const maskMessages = (texts) =>
    findContactParts(texts).map((parts, index) => maskContacts(texts[index], parts));

  describe.each([
    [
      ['Hi', '512', '555', '4142'],
      ['Hi', PHONE, PHONE, PHONE],
    ],
    [
      ['Call (512) 555', '4142 after five'],
      [`Call ${PHONE}`, `${PHONE} after five`],
    ],
    [
      ['text me 210', '555', '3500'],
      [`text me ${PHONE}`, PHONE, PHONE],
    ],
    [
      ['my cell is 555', '4142'],
      [`my cell is ${PHONE}`, PHONE],
    ],
    [
      ['512', 'then 555', 'then 4142'],
      [PHONE, PHONE, PHONE],
    ],
    [
      ['five one two', 'five five five', 'four one four two'],
      [PHONE, PHONE, PHONE],
    ],
    [[...'5125554142'], Array(10).fill(PHONE)],
    [
      ['🚚 sam.rivera', '@gmail.com'],
      [`🚚 ${EMAIL}`, EMAIL],
    ],
    [
      ['sam62@', 'example.com'],
      [EMAIL, EMAIL],
    ],
    [
      ['sam62', 'at example', 'dot com'],
      [EMAIL, EMAIL, EMAIL],
    ],
  ])('%j', (texts, expected) => {
    test('are masked', () => {
      expect(maskMessages(texts)).toEqual(expected);
    });

    test('end in a text that can continue a contact', () => {
      expect(canContinueContact(texts.at(-1))).toBe(true);
    });
  });

  test.each([
    [['875', '2340']],
    [['78701', '78664']],
    [['250', '930', '3500']],
    [['Would you take 225', '830', '2342 lbs']],
    [['It weighs 852', '230', '1130']],
    [['Pickup at 930.', '449.', '2200 lbs']],
    [['The deck is 83x216', '3500 lb axles']],
    [['$250', '$300', '1200 for the month']],
    [['3/20', '3/22', '2027']],
    [['I have an F-350', '2019']],
    [['VIN 4YMBU1210', 'KT012345']],
    [['I saw the adapter', 'at walmart.com']],
  ])('%j are left alone', (texts) => {
    expect(maskMessages(texts)).toEqual(texts);
  });

  test.each([
    'Is it free on Friday?',
    'At noon works',
    '10 am works for me',
    'One day is enough',
    '',
  ])('%j can’t continue a contact', (text) => {
    expect(canContinueContact(text)).toBe(false);
  });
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
test.each([
  'a',
  '1',
  '1 ',
  'a.',
  'a@',
  'a ',
  ' ',
  'a at ',
  'a dot ',
  'one',
  '(',
  '-a',
  '-at-dot-dot-dot-dot',
])('a worst case made of %j is handled at 200,000 characters', (piece) => {
  const filler = piece.repeat(200_000 / piece.length);
  expect(maskContacts(`${filler}! 555-0142`) === `${filler}! [phone hidden]`).toBe(true);
});

describe('generated sentences', () => {
  const OPTIONS = { seed: 13, numRuns: 1000 };
  const integer = (min, max) => fc.noBias(fc.integer({ min, max }));
  const oneOf = (...values) => fc.constantFrom(...values);
  /** A template tag that fills each placeholder from its arbitrary. */
  const template = (strings, ...arbitraries) =>
    fc.tuple(...arbitraries).map((values) => String.raw(strings, ...values));

  const [month, day, hour] = [integer(1, 12), integer(1, 28), integer(1, 12)];
  const date = fc.oneof(
    template`${month}/${day}`,
    template`${month}-${day}-27`,
    template`${month}/${day}/2027`,
    template`${month}/${day} ${hour}-${hour}`,
    template`Jan ${day}-${day} 2027, ${hour} am`,
  );
  const size = fc.oneof(
    template`${integer(48, 102)}x${integer(8, 40)} ${integer(2, 9)}000/${integer(10, 24)}000`,
    template`${integer(150, 260)}.${integer(0, 9)}/${integer(60, 99)}.${integer(0, 9)}`,
  );
  const weight = fc.oneof(
    template`${integer(200, 999)}-${integer(1000, 9999)} lbs`,
    template`weighs ${integer(200, 999)}-${integer(1000, 9999)}`,
    template`${integer(1, 20)},${integer(100, 999)} lb`,
  );
  const price = template`$${integer(20, 2000)}${oneOf('', '.00', '.99')}`;
  const figures = fc
    .tuple(
      fc.array(fc.oneof(date, size, weight, price), { minLength: 1, maxLength: 4 }),
      oneOf(', ', ' ', ' - ', ' or '),
    )
    .map(([items, separator]) => items.join(separator));

  const line = integer(0, 9999).map((number) => String(number).padStart(4, '0'));
  const [area, exchange] = [integer(201, 989), integer(200, 999)];
  const phone = fc.oneof(
    template`(${area}) ${exchange}-${line}`,
    ...['', ' ', '-', '.'].map((separator) =>
      fc.tuple(area, exchange, line).map((parts) => parts.join(separator)),
    ),
  );
  const mailbox = oneOf('sam', 'dale.whitlock', 'maria_88', 'info');
  const domain = oneOf('gmail', 'riverahauling', 'hill-country-tow');
  const address = template`${mailbox}${oneOf('@', ' @ ', ' at ', ' (at) ')}${domain}${oneOf('.', ' dot ')}${oneOf('com', 'net')}`;

  const sentence = oneOf(
    '%',
    'Would % work for you?',
    'Here you go: %. Thanks!',
    'Sam % Ft Worth',
    'It’s 16 ft, % tons of room',
  );
  const fill = (text, value) => text.split('%').join(value);

  test('dates, sizes, weights and prices stay', () => {
    const property = fc.property(sentence, figures, (text, value) => {
      expect(maskContacts(fill(text, value))).toBe(fill(text, value));
    });
    fc.assert(property, OPTIONS);
  });

  test.each([
    ['[phone hidden]', phone],
    ['[e-mail hidden]', address],
  ])('contacts become %s', (mask, contact) => {
    const property = fc.property(sentence, contact, (text, value) => {
      expect(maskContacts(fill(text, value))).toBe(fill(text, mask));
    });
    fc.assert(property, OPTIONS);
  });
});
