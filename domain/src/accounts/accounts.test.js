import { publicName } from './index.js';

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
