// Classifies the words that people type around a city's name.
import { COMMA, isNumber } from './placeWords.js';

const toWordSet = (text) => new Set(text.split(/\s+/));

const CITY_PARTS = toWordSet('downtown uptown midtown');
const QUALIFIERS = toWordSet(`central center greater metro city town
  township village suburbs airport near in around outside of the side north south east west
  northeast northwest southeast southwest n s e w ne nw se sw`);

const STREET_TYPES = toWordSet(`st street ave avenue rd road dr drive blvd boulevard ln lane ct
  court pl place way hwy highway pkwy parkway cir circle ter terrace trl trail`);

export const isCityPart = (word) => CITY_PARTS.has(word);

const isQualifierWord = (word) => isCityPart(word) || QUALIFIERS.has(word);

export const isStreetType = (word) => STREET_TYPES.has(word);

/** True for "downtown" or "north of", and for no words at all. */
export const isQualifier = (words) =>
  words.every((word) => word === COMMA || isQualifierWord(word));

/** True for "12 Oak" or "Main St". False for "100 W", where the street's name is still to come. */
export function isStreetAddress(words) {
  const parts = words.filter((word) => !isQualifierWord(word));
  return parts.length > 1 && parts.some((word) => isNumber(word) || isStreetType(word));
}
