import { dayIn } from '@towfolk/domain/dates';
import { Gazetteer } from './gazetteer.js';
import { readZips } from './placeTables.js';

const gazetteer = new Gazetteer();
const labelsFor = (text) => gazetteer.suggest(text).map(({ label }) => label);

test.each([
  ['saint louis', 'St. Louis, MO'],
  ['St. Louis, MO', 'St. Louis, MO'],
  ['ft worth tx', 'Fort Worth, TX'],
  ['NYC', 'New York, NY'],
  ['New York City', 'New York, NY'],
  ['new york', 'New York, NY'],
  ['Washington DC', 'Washington, DC'],
  ['washington', 'Washington, DC'],
  ['02134', 'Allston, MA 02134'],
  ['78701-1234', 'Austin, TX 78701'],
  ['787011234', 'Austin, TX 78701'],
  ['canon city', 'Cañon City, CO'],
  ['  PORTLAND,   maine ', 'Portland, ME'],
  ['Coeur d’Alene', "Coeur d'Alene, ID"],
  ['winston salem', 'Winston-Salem, NC'],
  ['mc allen', 'McAllen, TX'],
  ['charleston west virginia', 'Charleston, WV'],
  ['sacram', 'Sacramento, CA'],
  ['austin t', 'Austin, TX'],
  ['pheonix az', 'Phoenix, AZ'],
  ['Texas', 'Houston, TX'],
  ['1100 Congress Ave, Austin, TX, USA', 'Austin, TX'],
  ['00901', 'San Juan, PR 00901'],
  ['dededo guam', 'Dededo, GU'],
])('"%s" puts %s first', (text, label) => {
  expect(labelsFor(text)[0]).toBe(label);
});

test('an ambiguous name is a choice, the larger city first', () => {
  expect(labelsFor('Portland').slice(0, 2)).toEqual(['Portland, OR', 'Portland, ME']);
});

test.each(['zzqqxx', '00000', ',,,', '%', 'constructor', '🚚'])('"%s" is no place', (text) => {
  expect(labelsFor(text)).toEqual([]);
});

test('a ZIP code’s own city name leads back to that city', () => {
  for (const { city, state } of readZips().filter((_, index) => index % 200 === 0)) {
    expect(labelsFor(`${city}, ${state}`)[0]).toBe(`${city}, ${state}`);
  }
});

test.each([
  ['Seattle, WA', 'America/Los_Angeles', { lat: 47.61, lng: -122.33 }],
  ['Phoenix, AZ', 'America/Phoenix', { lat: 33.45, lng: -112.07 }],
  ['El Paso, TX', 'America/Denver', { lat: 31.76, lng: -106.49 }],
  ['Dededo, GU', 'Pacific/Guam', { lat: 13.52, lng: 144.84 }],
])('a point in %s keeps the time of %s', (approxCity, timeZone, point) => {
  expect(gazetteer.locate(point)).toMatchObject({ approxCity, timeZone });
});

test('a point abroad has no ZIP code', () => {
  expect(gazetteer.locate({ lat: 48.86, lng: 2.35 })).toBeNull();
});

test('every time zone in the data is one that dates can be reckoned in', () => {
  for (const zone of gazetteer.timeZones) {
    expect(dayIn('2027-01-05T18:00:00Z', zone)).toMatch(/^2027-01-0[56]$/);
  }
});
