import { formatPhone, parsePhone, publicName } from './index.js';

test.each([
  ['Sam Rivera', 'Sam R.'],
  ['Mary Ann de la cruz', 'Mary C.'],
  ['Hank Hill, Jr.', 'Hank H.'],
  ['Cher', 'Cher'],
])('the public sees %s as %s', (name, shown) => {
  expect(publicName(name)).toBe(shown);
});

test.each(['(512) 555-0142', '5125550142', '+1 512.555.0142', '1-512-555-0142'])(
  '%s is one phone number',
  (typed) => {
    expect(formatPhone(parsePhone(typed))).toBe('(512) 555-0142');
  },
);

test.each(['555-0142', '+44 20 7946 0958', 'call me'])('%s is no US phone number', (typed) => {
  expect(parsePhone(typed)).toBeUndefined();
});
