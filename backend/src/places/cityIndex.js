import { distance } from 'fastest-levenshtein';
import { keyOf } from './placeWords.js';

const NICKNAMES = new Map(
  Object.entries({
    abq: 'albuquerque nm',
    atl: 'atlanta ga',
    atx: 'austin tx',
    dc: 'washington dc',
    dfw: 'dallas tx',
    indy: 'indianapolis in',
    kc: 'kansas city',
    la: 'los angeles ca',
    nola: 'new orleans la',
    newyorkcity: 'new york ny',
    newyorkcityny: 'new york ny',
    newyorkcitynewyork: 'new york ny',
    nyc: 'new york ny',
    nycny: 'new york ny',
    okc: 'oklahoma city ok',
    pdx: 'portland or',
    philly: 'philadelphia pa',
    sf: 'san francisco ca',
    slc: 'salt lake city ut',
    stl: 'st louis mo',
    vegas: 'las vegas nv',
  }),
);
const LONGEST_STATE_WORDS = 3;

const typosAllowed = (typed) => (typed.length > 6 ? 2 : Number(typed.length > 3));
const isSame = (name, typed) => name === typed;
const isStart = (name, typed) => name.startsWith(typed);
const isClose = (name, typed) => distance(name, typed) <= typosAllowed(typed);
const largestFirst = (cities) => cities.sort((a, b) => b.population - a.population);

function groupBy(cities, groupOf) {
  const groups = new Map();
  for (const city of cities) {
    const group = groupOf(city);
    if (!groups.has(group)) groups.set(group, []);
    groups.get(group).push(city);
  }
  return groups;
}

/** Finds cities from text as it is being typed. */
export class CityIndex {
  #states;
  #byInitial;
  #byState;

  constructor(cities, states) {
    this.#states = states;
    this.#byInitial = groupBy(cities, ({ key }) => key[0]);
    this.#byState = groupBy(cities, ({ state }) => state);
  }

  match(typedWords, limit) {
    const words = NICKNAMES.get(typedWords.join(''))?.split(' ') ?? typedWords;
    const readings = [{ words }, ...this.#splitOffState(words, isSame)];
    const found = [
      ...this.#withStateNamed(words, this.#find(readings, isSame)),
      ...largestFirst([
        ...this.#find(readings, isStart),
        ...this.#find(this.#splitOffState(words, isStart), isSame),
      ]),
      ...this.#citiesOf(words.join('').toUpperCase()),
    ];
    const matches = found.length ? found : this.#find(readings, isClose);
    return [...new Set(matches)].slice(0, limit);
  }

  /** Each way to read the words as a city followed by a state. */
  #splitOffState(words, test) {
    const readings = [];
    for (let length = 1; length <= LONGEST_STATE_WORDS && length < words.length; length += 1) {
      const states = this.#statesNamed(words.slice(-length), test);
      if (states.length) readings.push({ words: words.slice(0, -length), states });
    }
    return readings;
  }

  #statesNamed(words, test) {
    const spellings = [keyOf(words), words.join('')];
    return this.#states
      .filter(({ keys }) => keys.some((name) => spellings.some((typed) => test(name, typed))))
      .map(({ code }) => code);
  }

  #citiesOf(state) {
    return this.#byState.get(state) ?? [];
  }

  #find(readings, test) {
    return largestFirst(readings.flatMap((reading) => this.#findReading(reading, test)));
  }

  /** The last word may be unfinished: "st" can be "Saint" or the start of "Stockton". */
  #findReading({ words, states }, test) {
    const spellings = new Set([keyOf(words.slice(0, -1)) + words.at(-1), keyOf(words)]);
    return [...spellings].flatMap((typed) =>
      (this.#byInitial.get(typed[0]) ?? []).filter(
        (city) => (!states || states.includes(city.state)) && test(city.key, typed),
      ),
    );
  }

  /** "Oregon" means Portland sooner than Oregon, Ohio, but "Washington" still means the capital. */
  #withStateNamed(words, namesakes) {
    const [state] = this.#statesNamed(words, (name, typed) => name === typed && name.length > 2);
    const weight = (city) => city.population * (namesakes.includes(city) ? 2 : 1);
    return [...namesakes, ...this.#citiesOf(state)].sort((a, b) => weight(b) - weight(a));
  }
}
