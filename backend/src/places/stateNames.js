import { distance } from 'fastest-levenshtein';
import { keyOf, listSwaps, wordsOf } from './placeWords.js';

// The abbreviations that newspapers and older mail use.
const OLDER_ABBREVIATIONS = {
  ...{ ala: 'AL', alas: 'AK', ariz: 'AZ', ark: 'AR', cal: 'CA', cali: 'CA', calif: 'CA' },
  ...{ colo: 'CO', conn: 'CT', del: 'DE', fla: 'FL', ida: 'ID', ill: 'IL', ind: 'IN' },
  ...{ kan: 'KS', kans: 'KS', mass: 'MA', mich: 'MI', minn: 'MN', miss: 'MS', mont: 'MT' },
  ...{ neb: 'NE', nebr: 'NE', nev: 'NV', nmex: 'NM', ncar: 'NC', ndak: 'ND', okla: 'OK' },
  ...{ ore: 'OR', oreg: 'OR', penn: 'PA', penna: 'PA', sdak: 'SD', tenn: 'TN', tex: 'TX' },
  ...{ usvi: 'VI', wash: 'WA', wva: 'WV', wis: 'WI', wisc: 'WI', wyo: 'WY' },
};
const MIN_MISSPELLED_LENGTH = 5;
const MIN_TWO_TYPO_LENGTH = 9;

/** Resolves words to two-letter state codes. */
export class StateNames {
  #keysByCode;
  #codesBySpelling = new Map(Object.entries(OLDER_ABBREVIATIONS));

  constructor(states) {
    this.#keysByCode = new Map(states.map(({ code, name }) => [code, keyOf(wordsOf(name))]));
    for (const [code, key] of this.#keysByCode) {
      for (const spelling of [code.toLowerCase(), key, `${key}state`]) {
        this.#codesBySpelling.set(spelling, code);
      }
    }
  }

  /** The key of the state's full name. */
  getKey(code) {
    return this.#keysByCode.get(code);
  }

  findExact(words) {
    return this.#codesBySpelling.get(words.join('')) ?? this.#codesBySpelling.get(keyOf(words));
  }

  findMisspelled(words) {
    const typed = keyOf(words);
    if (typed.length < MIN_MISSPELLED_LENGTH) return undefined;
    const maxDistance = typed.length < MIN_TWO_TYPO_LENGTH ? 1 : 2;
    const isSwapped = (key) => key.length === typed.length && listSwaps(key).includes(typed);
    return this.#listCodes((key) => distance(key, typed) <= maxDistance || isSwapped(key))[0];
  }

  listStartingWith(words) {
    const spellings = [words.join(''), keyOf(words)];
    return this.#listCodes((key) => spellings.some((typed) => key.startsWith(typed)));
  }

  #listCodes(matchesKey) {
    return [...this.#keysByCode.keys()].filter((code) => matchesKey(this.getKey(code)));
  }
}
