import { dayIn } from '@towfolk/domain/dates';
import { Gazetteer } from './gazetteer.js';
import { readCities, readStates, readZips } from './placeTables.js';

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

test.each([
  ['SF, CA', 'San Francisco, CA'],
  ['NY, NY', 'New York, NY'],
  ['LA, CA', 'Los Angeles, CA'],
  ['downtown LA', 'Los Angeles, CA'],
  ['downtown DC', 'Washington, DC'],
  ['midtown new york', 'New York, NY'],
  ['West TX', 'West, TX'],
  ['L.A.', 'Los Angeles, CA'],
  ['KC, MO', 'Kansas City, MO'],
  ['kc ks', 'Kansas City, KS'],
  ['SLC, UT', 'Salt Lake City, UT'],
  ['Philly PA', 'Philadelphia, PA'],
  ['Vegas NV', 'Las Vegas, NV'],
  ['VA Beach, VA', 'Virginia Beach, VA'],
  ['Colo. Spgs', 'Colorado Springs, CO'],
  ['WPB, FL', 'West Palm Beach, FL'],
  ['Tampa, Fla.', 'Tampa, FL'],
  ['Miami, Fla', 'Miami, FL'],
  ['Charleston, W. Va.', 'Charleston, WV'],
  ['Springfield, Illinios', 'Springfield, IL'],
  ['Maine, Portland', 'Portland, ME'],
  ['Port Washington', 'Port Washington, NY'],
  ['12 Oak St Savannah, GA', 'Savannah, GA'],
  ['12 Oak St Savanah GA', 'Savannah, GA'],
  ['12 Oak St Helena', 'Helena, MT'],
  ['300 Main St Tulsa OK', 'Tulsa, OK'],
  ['300 Main St North Little Rock AR', 'North Little Rock, AR'],
  ['12345 Austin St, Portland ME Apt 4', 'Portland, ME'],
  ['downtown austin', 'Austin, TX'],
  ['Downtown Denver, CO', 'Denver, CO'],
  ['Denver metro area', 'Denver, CO'],
  ['South Austin, TX', 'Austin, TX'],
  ['Austin, TX 87701', 'Austin, TX'],
  ['Tuscon', 'Tucson, AZ'],
  ['Tuscon, AZ', 'Tucson, AZ'],
  ['Autsin', 'Austin, TX'],
  ['Uastin', 'Austin, TX'],
  ['Dalals TX', 'Dallas, TX'],
  ['Maimi', 'Miami, FL'],
  ['Tusla', 'Tulsa, OK'],
  ['Nwe York', 'New York, NY'],
])('"%s" is read as %s', (text, label) => {
  expect(labelsFor(text)[0]).toBe(label);
});

test.each(['Maui, ', 'Cape Cod, ', 'Xyzzyville ', '12 Oak St Denver ', 'Cape ', 'Portlnad, '])(
  '"%s" followed by a state’s code never leaves that state',
  (text) => {
    const labelsElsewhere = readStates().flatMap(({ code }) =>
      labelsFor(text + code).filter((label) => !label.endsWith(code)),
    );
    expect(labelsElsewhere).toEqual([]);
  },
);

test('the start of a city’s second word isn’t taken for a state', () => {
  expect(labelsFor('el pa')[0]).toBe('El Paso, TX');
});

test.each(['austin', 'new york', 'Portland, ME', '78701', 'Tuscon', '300 Main St Tulsa OK'])(
  '"%s" is a clear match',
  (text) => {
    expect(gazetteer.search(text).isClearMatch).toBe(true);
  },
);

test.each([
  'Springfield',
  'Kansas City',
  'Texas',
  'san',
  '787',
  'Austin 10001',
  'London, England',
  'Orange County, CA',
])('"%s" needs a choice', (text) => {
  expect(gazetteer.search(text).isClearMatch).toBe(false);
});

test('a box number isn’t a ZIP code', () => {
  expect(labelsFor('PO Box 12345')).not.toContain('Schenectady, NY 12345');
});

describe.each([
  ['San Antonio, TX', 'America/Chicago'],
  ['Omaha, NE', 'America/Chicago'],
  ['Washington, DC', 'America/New_York'],
  ['Fayetteville, NC', 'America/New_York'],
  ['Rock Island, IL', 'America/Chicago'],
  ['Shreveport, LA', 'America/Chicago'],
  ['Laughlin, NV', 'America/Los_Angeles'],
  ['Farwell, TX', 'America/Chicago'],
])('%s', (approxCity, timeZone) => {
  const expected = { approxCity, state: approxCity.slice(-2), timeZone };
  const [{ lat, lng }] = gazetteer.suggest(approxCity);

  test('names its center', () => {
    expect(gazetteer.locate({ lat, lng })).toMatchObject(expected);
  });

  test('names a point a block from its center', () => {
    expect(gazetteer.locate({ lat: lat + 0.001, lng: lng + 0.001 })).toMatchObject(expected);
  });
});

test.each(['Offutt AFB, NE', 'Fort Bragg, NC', '78236', 'Camp Pendleton, CA'])(
  'a listing at %s isn’t named after the base',
  (text) => {
    const [{ city, state, lat, lng }] = gazetteer.suggest(text);
    const { approxCity } = gazetteer.locate({ lat, lng, pickedCity: `${city}, ${state}` });
    expect(approxCity).not.toMatch(/Offutt|Bragg|Pope|Lackland|Pendleton/);
  },
);

test('a picked city doesn’t name a point well inside another state', () => {
  const newark = { lat: 40.736, lng: -74.172, pickedCity: 'New York, NY' };
  expect(gazetteer.locate(newark).approxCity).toBe('Newark, NJ');
});

test.each([
  ['Washington, DC', { lat: 38.9505, lng: -77.0864 }],
  ['Attleboro, MA', { lat: 41.9192, lng: -71.3555 }],
  ['Haverhill, MA', { lat: 42.814, lng: -71.1027 }],
])('a point in %s keeps its state, though the nearest center is in another', (label, point) => {
  expect(gazetteer.locate(point).state).toBe(label.slice(-2));
});

test('a picked city doesn’t name a point a mile across its state’s border', () => {
  const point = { lat: 39.055, lng: -94.627, pickedCity: 'Kansas City, MO' };
  expect(gazetteer.locate(point).state).toBe('KS');
});

test.each([
  ['in a city', { lat: 38.9619, lng: -77.0817 }, ['DC', 'MD']],
  ['in open country', { lat: 41.001, lng: -108.3 }, ['CO', 'WY']],
])('a point beside a state line %s takes the side that is picked', (_name, point, states) => {
  const picks = gazetteer.listBorderCities(point).map((pickedCity) => ({ ...point, pickedCity }));
  expect(picks.map((pick) => gazetteer.locate(pick).state).sort()).toEqual(states);
  expect(picks.flatMap((pick) => gazetteer.listBorderCities(pick))).toEqual([]);
});

test('a point outside every state’s outline is named by the nearest center', () => {
  expect(gazetteer.locate({ lat: 29.27, lng: -94.78 }).approxCity).toBe('Galveston, TX');
});

test('a point beside a town’s center keeps its state, even where the outline is inexact', () => {
  const misnamedTowns = readCities()
    .filter(({ kind, population, state }) => kind === 'town' && population && state === 'WV')
    .filter(({ lat, lng }) => gazetteer.locate({ lat: lat + 0.0002, lng }).state !== 'WV');
  expect(misnamedTowns).toEqual([]);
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
