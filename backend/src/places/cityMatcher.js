import { measureMiles } from '@towfolk/domain/places';
import { splitOffState } from './placeText.js';
import { COMMA, keyOf } from './placeWords.js';
import { isQualifier, isStreetAddress, isStreetType } from './surroundingWords.js';

// A match scores log10(population) minus its costs: a cost of 2 takes a city 100 times the size to offset.
const SPELLING_COSTS = { exact: 0, initials: 2, swap: 2, prefix: 2.5, typo: 2.75, twoTypos: 4.5 };
const CONTEXT_COSTS = {
  exactInState: -5,
  loneStateName: 0.3,
  loneStateAbbreviation: 2.5,
  startsWithStreetType: 1,
  insideLongerName: 2.5,
  unknownWords: 3,
};
const MIN_POPULATION = 100;
const MAX_SCORE_GAP = 4;
const CLEAR_MATCH = { minScore: 2, minLead: 1, minPrefixLength: 5, sameAreaMi: 25 };

// These two bound the work for one reading, whatever the text's length.
const MAX_NAME_WORDS = 6;
const MAX_TRAILING_WORDS = 5;

const scoreCity = (city, cost) => Math.log10(Math.max(city.population, MIN_POPULATION)) - cost;

function rankMatches(matches) {
  const bestByCity = new Map();
  for (const match of matches.sort((a, b) => b.score - a.score)) {
    if (match.score < matches[0].score - MAX_SCORE_GAP) break;
    if (!bestByCity.has(match.city)) bestByCity.set(match.city, match);
  }
  return [...bestByCity.values()];
}

function isClearMatch([best, ...others]) {
  if (!best?.explainsText || best.score < CLEAR_MATCH.minScore) return false;
  const isElsewhere = (city) =>
    city.state !== best.city.state || measureMiles(city, best.city) > CLEAR_MATCH.sameAreaMi;
  return !others.some(
    ({ city, score }) => best.score - score < CLEAR_MATCH.minLead && isElsewhere(city),
  );
}

/** Ranks the cities that typed words may name. */
export class CityMatcher {
  #index;
  #stateNames;

  constructor(index, stateNames) {
    this.#index = index;
    this.#stateNames = stateNames;
  }

  /** Returns `{ cities, isClearMatch, acceptsPlace }`. `acceptsPlace` is false outside a stated state. */
  match(words, text) {
    const { readings, loneState } = splitOffState(words, {
      text,
      stateNames: this.#stateNames,
      isCityName: (name) => this.#index.listNamed(keyOf(name)).length > 0,
    });
    const matches = rankMatches([
      ...readings.flatMap((reading) => this.#matchReading(reading)),
      ...(loneState ? this.#matchState(loneState, words) : []),
    ]);
    return {
      cities: matches.map(({ city }) => city),
      isClearMatch: isClearMatch(matches),
      acceptsPlace: (place) => readings.some(({ acceptsCity }) => acceptsCity(place)),
    };
  }

  #matchState(state, words) {
    const isFullName = keyOf(words).startsWith(this.#stateNames.getKey(state));
    const cost = CONTEXT_COSTS[isFullName ? 'loneStateName' : 'loneStateAbbreviation'];
    return this.#index
      .listStartingWith('', (city) => city.state === state)
      .map((city) => ({ city, score: scoreCity(city, cost) }));
  }

  /** Takes the name that ends nearest to the end of the words. */
  #matchReading({ tolerance = 'typos', ...reading }) {
    const { words } = reading;
    const matches = this.#matchNamesEndingAt(reading, words.length, tolerance);
    if (tolerance !== 'typos') return matches;
    const minEnd = Math.max(1, words.length - MAX_TRAILING_WORDS);
    for (let end = words.length - 1; end >= minEnd; end -= 1) {
      const isSettled = matches.some(
        ({ spelling, explainsText }) => explainsText && ['exact', 'swap'].includes(spelling),
      );
      if (isSettled) break;
      if (!isStreetType(words[end]))
        matches.push(...this.#matchNamesEndingAt(reading, end, 'none'));
    }
    return matches;
  }

  #matchNamesEndingAt(reading, end, tolerance) {
    const { words, hasState } = reading;
    const hasKnownEnding = isQualifier(words.slice(end));
    const minStart = Math.max(end - MAX_NAME_WORDS, words.lastIndexOf(COMMA, end - 1) + 1);
    const matches = [];
    let hasLongerName = false;
    for (let start = minStart; start < end; start += 1) {
      const [lead, name] = [words.slice(0, start), words.slice(start, end)];
      const followsComma = lead.at(-1) === COMMA;
      const followsStreet = isStreetAddress(lead);
      const hasKnownLead = followsStreet || isQualifier(lead) || (hasState && followsComma);
      // In "12 Oak St Helena", "St" more likely ends the street than starts the city.
      const takesStreetType =
        followsStreet && !followsComma && isStreetType(name[0]) && !lead.some(isStreetType);
      const contextCost =
        (hasKnownLead ? 0 : CONTEXT_COSTS.unknownWords) +
        (hasKnownEnding ? 0 : CONTEXT_COSTS.unknownWords) +
        (hasLongerName ? CONTEXT_COSTS.insideLongerName : 0) +
        (takesStreetType ? CONTEXT_COSTS.startsWithStreetType : 0);

      for (const { city, spelling } of this.#lookUp(name, reading, tolerance)) {
        const isAbbreviated = spelling === 'prefix' || spelling === 'initials';
        if (spelling !== 'exact' && (!hasKnownLead || takesStreetType)) continue;
        const bonus =
          spelling === 'exact' && hasState && hasKnownLead && hasKnownEnding
            ? CONTEXT_COSTS.exactInState
            : 0;
        const isSpecific =
          {
            prefix: name.join('').length >= CLEAR_MATCH.minPrefixLength,
            initials: Boolean(hasState),
          }[spelling] ?? true;
        matches.push({
          city,
          spelling,
          score: scoreCity(city, SPELLING_COSTS[spelling] + contextCost + bonus),
          explainsText: isSpecific && hasKnownEnding && (hasKnownLead || hasState),
        });
        if (!isAbbreviated && spelling !== 'twoTypos' && !takesStreetType) hasLongerName = true;
      }
    }
    return matches;
  }

  /** Returns `[{ city, spelling }]`, where `spelling` is a key of SPELLING_COSTS. */
  #lookUp(name, { acceptsCity, hasState }, tolerance) {
    const index = this.#index;
    const [key, typed] = [keyOf(name), name.join('')];
    // The last word may be unfinished: "st" can be "Saint" or the start of "Stockton".
    const prefixes =
      tolerance === 'none' ? [] : new Set([key, keyOf(name.slice(0, -1)) + name.at(-1)]);
    const citiesBySpelling = {
      exact: [
        ...[key, ...this.#expandState(name, hasState)].flatMap((one) => index.listNamed(one)),
        ...index.listNicknamed(typed),
      ],
      initials: index.listWithInitials(typed),
      prefix: [...prefixes].flatMap((prefix) => index.listStartingWith(prefix, acceptsCity)),
      ...(tolerance === 'typos' && index.listMisspelled(key)),
    };
    return Object.entries(citiesBySpelling).flatMap(([spelling, cities]) =>
      cities.filter(acceptsCity).map((city) => ({ city, spelling })),
    );
  }

  /** "VA Beach" is Virginia Beach. "NY" alone is a city only before a state. */
  #expandState(name, hasState) {
    return [1, 2]
      .filter((count) => count < name.length || (hasState && count === name.length))
      .flatMap((count) => {
        const state = this.#stateNames.findExact(name.slice(0, count));
        return state ? [this.#stateNames.getKey(state) + keyOf(name.slice(count))] : [];
      });
  }
}
