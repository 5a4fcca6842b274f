// Measures place search and naming on public lists: docs/search.md names them and has the results.
// Usage: node scripts/measurePlaces.js <addresses.json> <cities.csv> [seed]
import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { readStates } from '@towfolk/backend/places/placeTables.js';
import { keyOf, wordsOf } from '@towfolk/backend/places/placeWords.js';

const [addressesPath, citiesPath, seed = '1'] = process.argv.slice(2);
const gazetteer = new Gazetteer();
const stateCodes = new Map(readStates().map(({ code, name }) => [name, code]));

const addresses = JSON.parse(readFileSync(addressesPath, 'utf8')).addresses.filter(
  ({ city }) => city,
);
const cities = readFileSync(citiesPath, 'utf8')
  .trim()
  .split(/\r?\n/)
  .slice(1)
  .map((line) => line.split(','))
  .map(([city, state, , lat, lng]) => ({
    city,
    state: stateCodes.get(state),
    lat: Number(lat),
    lng: Number(lng),
  }));

function swapLetters(name) {
  const indexes = [...name.matchAll(/([a-z])(?=[a-z])(?!\1)/gi)].map(({ index }) => index);
  const draw = createHash('sha256').update(`${seed} ${name}`).digest().readUInt32BE();
  const index = indexes[draw % indexes.length];
  return name.slice(0, index) + name[index + 1] + name[index] + name.slice(index + 2);
}

// The lists use legal names, such as "Boise City" and "Town of Rockingham".
const getNameKey = ({ city }) => keyOf(wordsOf(city.replace(/^Town of | (City|Town)$/, '')));
const hasName = (place, row) => getNameKey(place) === getNameKey(row);
const hasNameAndState = (place, row) => hasName(place, row) && place.state === row.state;
const hasZipOrName = (place, row) =>
  place.label.endsWith(row.postalCode) || hasNameAndState(place, row);

function measure(title, rows, findPlace, isCorrect = hasNameAndState) {
  const results = rows.map((row) => ({ row, place: findPlace(row) }));
  const misses = results.filter(({ row, place }) => !place || !isCorrect(place, row));
  return {
    title,
    total: rows.length,
    correct: rows.length - misses.length,
    clear: results.filter(({ place }) => place?.isClearMatch).length,
    clearButWrong: misses.filter(({ place }) => place?.isClearMatch).length,
    wrongState: misses.filter(({ row, place }) => place && place.state !== row.state).length,
  };
}

const searchFor = (formatText) => (row) => {
  const { items, isClearMatch } = gazetteer.search(formatText(row));
  return items[0] && { ...items[0], isClearMatch };
};

const pickedPlaces = cities
  .map(searchFor(({ city, state }) => `${city}, ${state}`))
  .filter(Boolean);
const namePoint = ({ lat, lng }) => gazetteer.name({ lat, lng });

console.table([
  ...[
    [', ', ', '],
    [' ', ', '],
    [', ', ' '],
    [' ', ' '],
  ].map(([first, second]) =>
    measure(
      `street${first}city${second}ST`,
      addresses,
      searchFor(({ address1, city, state }) => address1 + first + city + second + state),
    ),
  ),
  measure(
    'street city ST ZIP',
    addresses,
    searchFor((row) => `${row.address1} ${row.city} ${row.state} ${row.postalCode}`),
    hasZipOrName,
  ),
  measure(
    'city, ST',
    cities,
    searchFor(({ city, state }) => `${city}, ${state}`),
  ),
  measure(
    'swapped city',
    cities,
    searchFor(({ city }) => swapLetters(city)),
    hasName,
  ),
  measure(
    'swapped city, ST',
    cities,
    searchFor(({ city, state }) => `${swapLetters(city)}, ${state}`),
  ),
  measure('name of a picked city', pickedPlaces, ({ lat, lng, label }) =>
    gazetteer.name({ lat, lng, pickedCity: label }),
  ),
  measure('name at the list’s center', cities, namePoint),
  measure('name at an address', addresses, ({ coordinates }) => namePoint(coordinates)),
  measure('the same, asked beside a state line', addresses, ({ coordinates, state }) => {
    const choices = gazetteer.listBorderCities(coordinates);
    return gazetteer.name({
      ...coordinates,
      pickedCity: choices.find((label) => label.endsWith(state)),
    });
  }),
]);
const borderAddresses = addresses.filter(
  ({ coordinates }) => gazetteer.listBorderCities(coordinates).length > 0,
);
console.log(`${borderAddresses.length} addresses are beside a state line`);

/** The fastest of 30 searches for `text`, in milliseconds. */
function timeSearch(text) {
  const durations = Array.from({ length: 30 }, () => {
    const start = performance.now();
    gazetteer.search(text);
    return performance.now() - start;
  });
  return Number(Math.min(...durations).toFixed(2));
}

const ORDINARY_TEXT =
  'Rivera Hauling and Trailer Storage, 12345 North Lamar Boulevard Building 4 Suite 210 Round Rock Texas 78664, United States';
const REPEATED_UNITS = [
  's,',
  's ',
  'st ',
  'a ',
  'sa ',
  'ma ',
  'san ',
  '1 ',
  '1 ca ',
  'us ',
  'salem ',
  'n,s ',
];
const repeatedTexts = REPEATED_UNITS.map((unit) => ''.padEnd(ORDINARY_TEXT.length, unit));
console.table(
  [ORDINARY_TEXT, ...repeatedTexts].map((text) => ({
    text: text.slice(0, 20),
    ms: timeSearch(text),
  })),
);
