const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    hts: 'heights',
    bch: 'beach',
    jct: 'junction',
    mtn: 'mountain',
    spgs: 'springs',
    twp: 'township',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Stands between words that a comma separated. */
export const COMMA = ',';

export const isNumber = (word) => /^\d/.test(word);

/** "Cañon City, CO" is `['canon', 'city', 'co']`. */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .toLowerCase()
    .match(/[a-z]+|\d+/g) ?? [];

/** "Cañon City, CO" is "canon-city-co". */
export const toSlug = (text) => wordsOf(text).join('-');

/** The same for "St. Louis" and "Saint Louis", "McAllen" and "Mc Allen", "Foxboro" and "Foxborough". */
export const keyOf = (words) =>
  words.map((word) => ABBREVIATIONS.get(word) ?? word.replace(/borough$/, 'boro')).join('');

/** `key` with each pair of adjacent letters exchanged. */
export const listSwaps = (key) =>
  [...key.slice(1)].map(
    (next, index) => key.slice(0, index) + next + key[index] + key.slice(index + 2),
  );

/** `key` with one letter deleted, replaced or inserted, in every way. */
export function listTypos(key) {
  const typos = [];
  for (let index = 0; index <= key.length; index += 1) {
    const [head, tail, rest] = [key.slice(0, index), key.slice(index), key.slice(index + 1)];
    typos.push(head + rest);
    for (const letter of ALPHABET) typos.push(head + letter + rest, head + letter + tail);
  }
  return typos;
}
