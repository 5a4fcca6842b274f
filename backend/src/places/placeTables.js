import { readFileSync } from 'node:fs';
import { keyOf, wordsOf } from './placeWords.js';

function readTable(name, toRow) {
  const text = readFileSync(new URL(`../../data/${name}.tsv`, import.meta.url), 'utf8');
  return text
    .split(/\r?\n/)
    .slice(1, -1)
    .map((line) => toRow(line.split('\t')));
}

export const readStates = () =>
  readTable('states', ([code, name]) => ({
    code,
    keys: [code.toLowerCase(), keyOf(wordsOf(name))],
  }));

/** Largest first. */
export const readCities = () =>
  readTable('cities', ([key, city, state, lat, lng, population]) => ({
    key,
    city,
    state,
    lat: Number(lat),
    lng: Number(lng),
    population: Number(population),
  }));

export const readZips = () =>
  readTable('zips', ([zip, city, state, lat, lng, timeZone]) => ({
    zip,
    city,
    state,
    lat: Number(lat),
    lng: Number(lng),
    timeZone,
  }));
