import { formatPhone, parsePhone, personalDetailsSchema, publicName } from './index.js';

test.each([
  ['Sam Rivera', 'Sam R.'],
  ['Mary Ann de la cruz', 'Mary C.'],
  ['Hank Hill, Jr.', 'Hank H.'],
  ['Rivera, Sam', 'Sam R.'],
  ['Sam.Rivera', 'Sam R.'],
  ['Dr. Sam Rivera, DVM', 'Sam R.'],
  ['Sam Rivera 🚚', 'Sam R.'],
  ['J.R. Ewing', 'J.R. E.'],
  ['Whitlock Jr., Dale', 'Dale W.'],
  ['Whitlock, Jr., Dale A.', 'Dale W.'],
  ['Whitlock, Dr. Dale', 'Dale W.'],
  ['Whitlock, DJ', 'DJ W.'],
  ['Sgt. Dale Whitlock', 'Dale W.'],
  ['Lt Col Dale Whitlock USAF (Ret.)', 'Dale W.'],
  ['Insp. Dale Whitlock', 'Dale W.'],
  ['Mr. Whitlock', 'Mr. W.'],
  ['Dale Whitlock M.D.', 'Dale W.'],
  ['Dale Whitlock Ph.D.', 'Dale W.'],
  ['Dale Whitlock 3rd', 'Dale W.'],
  ['Dale Whitlock, CFP', 'Dale W.'],
  ['Dale Whitlock, Whitlock Hauling', 'Dale W.'],
  ['De La Cruz, Maria', 'Maria D.'],
  ['GARCIA LOPEZ, ANA', 'ANA G.'],
  ['Linh Do', 'Linh D.'],
  ['', ''],
  ['Cher', 'Cher'],
])('the public sees %s as %s', (name, shown) => {
  expect(publicName(name)).toBe(shown);
});

test.each([
  '(512) 555-0142',
  '5125550142',
  '+1 512.555.0142',
  '1-512-555-0142',
  '\u202a512\u202f555\u20110142\u202c',
])('%s is one phone number', (typed) => {
  expect(formatPhone(parsePhone(typed))).toBe('(512) 555-0142');
});

test.each(['555-0142', '+44 20 7946 0958', 'call me'])('%s is no US phone number', (typed) => {
  expect(parsePhone(typed)).toBeUndefined();
});

test.each(['sam@example.com', '512-555-0142 Sam'])('the name %s is refused', (name) => {
  expect(() => personalDetailsSchema.shape.name.parse(name)).toThrow('out of your name');
});
