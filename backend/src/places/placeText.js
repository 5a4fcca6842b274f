// Parses typed text from its end: country, ZIP code, state. The remaining words name the city.
import { COMMA, isNumber, keyOf, wordsOf } from './placeWords.js';
import { isCityPart } from './surroundingWords.js';

const IGNORED_ENDINGS = new Set(['us', 'usa', 'unitedstates', 'unitedstatesofamerica', 'area']);
const UNIT_LABELS = new Set(['apt', 'apartment', 'box', 'lot', 'ste', 'suite', 'unit']);
const ENDING_WORD_COUNTS = [4, 3, 2, 1];

const trimComma = (words) => (words.at(-1) === COMMA ? words.slice(0, -1) : words);

/** The last one to four words, longest first, that no comma separates. */
const listEndings = (words) =>
  ENDING_WORD_COUNTS.filter((count) => count <= words.length)
    .map((count) => words.slice(-count))
    .filter((ending) => !ending.includes(COMMA));

/** Returns `{ words, zip }`. `words` keeps commas, and lacks a final country, ZIP code and unit. */
export function splitOffZip(text) {
  const segments = text.split(/[,;\n]/).map(wordsOf);
  const words = segments.flatMap((segment) => (segment.length ? [...segment, COMMA] : []));
  let zip;
  while (words.length) {
    const ignored = listEndings(words).find((ending) => IGNORED_ENDINGS.has(ending.join('')));
    if (!ignored && words.at(-1) !== COMMA && !isNumber(words.at(-1))) break;
    const [removed] = words.splice(-(ignored?.length ?? 1));
    if (isNumber(removed) && UNIT_LABELS.has(words.at(-1))) words.pop();
    else if (/^\d{5,9}$/.test(removed)) zip ??= removed.slice(0, 5);
  }
  return { words, zip };
}

function findFinalState(words, stateNames, isCityName) {
  const finders = [
    (ending) => stateNames.findExact(ending),
    (ending) => !isCityName(ending) && stateNames.findMisspelled(ending),
  ];
  for (const findState of finders) {
    for (const stateWords of listEndings(words)) {
      const state = findState(stateWords);
      if (state) return { state, stateWords };
    }
  }
  return undefined;
}

const readInState = (words, state) => ({
  words: trimComma(words),
  hasState: true,
  acceptsCity: (city) => city.state === state,
});

/** "el pa" and "Port Washington" end in a state's name only by chance. */
function readStateAsName(words, [stateWord]) {
  const continuesName = (word) => word.startsWith(stateWord) || word === keyOf([stateWord]);
  return {
    words,
    tolerance: 'prefix',
    acceptsCity: ({ city }) => wordsOf(city).slice(1).some(continuesName),
  };
}

/** "austin t" is being typed, and "Maine, Portland" is reversed. */
function guessStates(words, stateNames) {
  const unfinished = listEndings(words).map((ending) => {
    const states = stateNames.listStartingWith(ending);
    return {
      words: states.length ? trimComma(words.slice(0, -ending.length)) : [],
      acceptsCity: (city) => states.includes(city.state),
    };
  });
  const reversed = [1, 2].flatMap((count) => {
    const state = words[0] !== 'in' && stateNames.findExact(words.slice(0, count));
    return state ? [readInState(words.slice(count), state)] : [];
  });
  return [...unfinished, ...reversed].map((reading) => ({ ...reading, tolerance: 'none' }));
}

/**
 * Returns the `readings` of `words`, each `{ words, acceptsCity, hasState?, tolerance? }`, and
 * `loneState` if they name nothing but a state. `tolerance` is `none`, `prefix` or by default `typos`.
 */
export function splitOffState(words, { text, stateNames, isCityName }) {
  const inAnyState = { words, acceptsCity: () => true };
  const { state, stateWords } = findFinalState(words, stateNames, isCityName) ?? {};
  if (!state) {
    return { readings: [inAnyState, ...(isCityName(words) ? [] : guessStates(words, stateNames))] };
  }
  const cityWords = words.slice(0, -stateWords.length);
  if (!cityWords.length) return { readings: [inAnyState], loneState: state };

  const readings = [readInState(cityWords, state)];
  // A state has no downtown: "downtown LA" and "midtown New York" name cities.
  if (cityWords.every(isCityPart)) {
    return { readings: [...readings, { ...inAnyState, words: stateWords }], loneState: state };
  }

  const isCapitalizedCode = /[a-z]/.test(text) && text.includes(` ${state}`);
  const isCertainlyState = cityWords.at(-1) === COMMA || isCapitalizedCode;
  return {
    readings: isCertainlyState ? readings : [...readings, readStateAsName(words, stateWords)],
  };
}
