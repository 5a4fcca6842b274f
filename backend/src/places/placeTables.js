import { readFileSync } from 'node:fs';

const internedStrings = new Map();

/** Lets rows share one copy of a value that thousands of them repeat. */
function intern(value) {
  if (!internedStrings.has(value)) internedStrings.set(value, value);
  return internedStrings.get(value);
}

function readTable(name, toRow) {
  const text = readFileSync(new URL(`../../data/${name}.tsv`, import.meta.url), 'utf8');
  return text
    .split(/\r?\n/)
    .slice(1, -1)
    .map((line) => toRow(line.split('\t')));
}

export const readStates = () => readTable('states', ([code, name]) => ({ code, name }));

/** Largest first. backend/data/README.md defines `kind`. */
export const readCities = () =>
  readTable('cities', ([key, city, state, lat, lng, population, timeZone, kind]) => ({
    key,
    city,
    state,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
    timeZone: intern(timeZone),
    kind: intern(kind),
  }));

export const readZips = () =>
  readTable('zips', ([zip, city, state, lat, lng, timeZone]) => ({
    zip,
    city,
    state,
    lat: Number(lat),
    lng: Number(lng),
    timeZone: intern(timeZone),
  }));
