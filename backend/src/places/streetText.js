import { keyOf, wordsOf } from './placeWords.js';

const STREET_END =
  /,$|^(?:st|street|ave|avenue|rd|road|dr|drive|ln|lane|blvd|ct|way|trl|pkwy)\.?$/i;

const toKey = (text) => keyOf(wordsOf(text));

/**
 * Returns `{ street, hasCityAndState }`: `address` without the final words that name `place`.
 * `stateKey` is the key of the state's full name. A city or a state alone is removed only where the
 * street has clearly ended, since "100 N Austin" and "12 Oak Ct" are streets.
 */
export function splitOffPlace(address, place, stateKey) {
  const cityKey = toKey(place.city);
  const stateKeys = [place.state.toLowerCase(), stateKey];
  const words = address.split(' ');
  for (let index = 0; index < words.length; index += 1) {
    const endingKey = toKey(words.slice(index).join(' '));
    const hasCityAndState = stateKeys.some((key) => cityKey + key === endingKey);
    const hasStreetEnded = index === 0 || STREET_END.test(words[index - 1]);
    if (hasCityAndState || (hasStreetEnded && [cityKey, ...stateKeys].includes(endingKey))) {
      return { street: words.slice(0, index).join(' ').replace(/,$/, ''), hasCityAndState };
    }
  }
  return { street: address, hasCityAndState: false };
}
