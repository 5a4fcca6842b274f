import { distance } from 'fastest-levenshtein';
import { cityLabel } from './places.presenter.js';
import { keyOf, listSwaps, listTypos, toSlug, wordsOf } from './placeWords.js';

const NICKNAMES = new Map(
  Object.entries({
    '29palms': 'Twentynine Palms, CA',
    abq: 'Albuquerque, NM',
    atl: 'Atlanta, GA',
    atx: 'Austin, TX',
    cincy: 'Cincinnati, OH',
    dc: 'Washington, DC',
    dfw: 'Dallas, TX',
    htx: 'Houston, TX',
    indy: 'Indianapolis, IN',
    jax: 'Jacksonville, FL',
    la: 'Los Angeles, CA',
    mpls: 'Minneapolis, MN',
    nola: 'New Orleans, LA',
    nyc: 'New York, NY',
    okc: 'Oklahoma City, OK',
    pdx: 'Portland, OR',
    phila: 'Philadelphia, PA',
    philly: 'Philadelphia, PA',
    phx: 'Phoenix, AZ',
    sf: 'San Francisco, CA',
    slc: 'Salt Lake City, UT',
    stl: 'St. Louis, MO',
    twincities: 'Minneapolis, MN',
    vegas: 'Las Vegas, NV',
  }),
);
const MIN_POPULATION = { initials: 40_000, twoTypos: 5000 };
const MIN_LENGTH = { swap: 4, typo: 4, twoTypos: 7 };
const MAX_MISSPELLED_LENGTH = 22;
const MAX_PREFIX_MATCHES = 8;

function groupBy(cities, getGroup) {
  const groups = new Map();
  for (const city of cities) {
    const group = getGroup(city);
    if (groups.has(group)) groups.get(group).push(city);
    else groups.set(group, [city]);
  }
  return groups;
}

const getInitials = ({ city }) =>
  wordsOf(city)
    .map(([initial]) => initial)
    .join('');

/** Looks cities up by key (see `keyOf`). Every list is sorted largest first within one spelling. */
export class CityIndex {
  #byKey;
  #byFirstLetters;
  #byInitials;
  #cities;

  constructor(cities) {
    this.#cities = cities;
    this.#byKey = groupBy(cities, ({ key }) => key);
    this.#byFirstLetters = groupBy(cities, ({ key }) => key.slice(0, 2));
    this.#byInitials = groupBy(
      cities.filter(
        ({ city, population }) => population >= MIN_POPULATION.initials && city.includes(' '),
      ),
      getInitials,
    );
  }

  /** The city whose label is exactly `label`, such as "Austin, TX". */
  findByLabel(label) {
    const key = keyOf(wordsOf(label).slice(0, -1));
    return this.listNamed(key).find((city) => cityLabel(city) === label);
  }

  /** Like `findByLabel`, but ignores case, punctuation and abbreviation: "st-louis-mo". */
  findByNameAndState(text) {
    const words = wordsOf(text);
    const cities = this.listNamed(keyOf(words.slice(0, -1))).filter(
      ({ state }) => state.toLowerCase() === words.at(-1),
    );
    return cities.find((city) => toSlug(cityLabel(city)) === toSlug(text)) ?? cities[0];
  }

  listNamed(key) {
    return this.#byKey.get(key) ?? [];
  }

  listNicknamed(key) {
    return NICKNAMES.has(key) ? [this.findByLabel(NICKNAMES.get(key))] : [];
  }

  listWithInitials(key) {
    return this.#byInitials.get(key) ?? [];
  }

  /** The largest few that `acceptsCity`. */
  listStartingWith(prefix, acceptsCity) {
    const candidates = prefix.length < 2 ? this.#cities : this.#listWithFirstLetters(prefix);
    const matches = [];
    for (const city of candidates) {
      if (city.key.startsWith(prefix) && acceptsCity(city)) matches.push(city);
      if (matches.length === MAX_PREFIX_MATCHES) break;
    }
    return matches;
  }

  /** `{ swap, typo, twoTypos }`: the cities that `key` would name without that mistake. */
  listMisspelled(key) {
    const allows = (kind) => key.length >= MIN_LENGTH[kind] && key.length <= MAX_MISSPELLED_LENGTH;
    const lookUp = (spellings) =>
      spellings
        .filter((spelling) => this.#byKey.has(spelling))
        .flatMap((spelling) => this.listNamed(spelling));
    const hasTwoTypos = (city) =>
      city.population >= MIN_POPULATION.twoTypos && distance(city.key, key) === 2;
    return {
      swap: allows('swap') ? lookUp(listSwaps(key)) : [],
      typo: allows('typo') ? lookUp(listTypos(key)) : [],
      twoTypos: allows('twoTypos') ? this.#listWithFirstLetters(key).filter(hasTwoTypos) : [],
    };
  }

  #listWithFirstLetters(key) {
    return this.#byFirstLetters.get(key.slice(0, 2)) ?? [];
  }
}
