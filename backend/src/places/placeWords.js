const ABBREVIATIONS = new Map(
  Object.entries({
    st: 'saint',
    ste: 'sainte',
    ft: 'fort',
    mt: 'mount',
    hts: 'heights',
    n: 'north',
    s: 'south',
    e: 'east',
    w: 'west',
  }),
);

/** "Cañon City, CO" is `['canon', 'city', 'co']`. */
export const wordsOf = (text) =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}'‘’ʻ]/gu, '')
    .toLowerCase()
    .match(/[a-z]+|\d+/g) ?? [];

/** The same for "St. Louis" and "Saint Louis", and for "McAllen" and "Mc Allen". */
export const keyOf = (words) => words.map((word) => ABBREVIATIONS.get(word) ?? word).join('');
