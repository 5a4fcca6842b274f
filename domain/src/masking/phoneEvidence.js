import { isAscending, LOCAL_LENGTH } from './phoneLayouts.js';
import { createWordSet, FILLER_WORDS, getPrecedingWords, MESSAGE_BOUNDARY } from './words.js';

const LAYOUT_SCORES = {
  punctuated: 5, // (512) 555-4142
  spaced: 3, // 512 555 4142
  unbroken: 3, // 5125554142
  dictated: 3, // five one two 5 5 5 …
  twoParts: 2, // 512 5554142
  unusual: 1, // 512/555/4142, 512 555 41 42
  local: 1, // 555-4142
  unbrokenLocal: 0, // 5554142
  list: 0, // 512, 555, 4142
  irregular: -1, // 51255 54142
};

const CONTACT_WORDS = createWordSet(`
  call calling cel cell cellphone contact dial digits hmu holler landline llama llamame message
  mobile msg numero ph phone reach reached sms tel telefono telephone text texting txt whatsapp`);
const NUMBER_WORDS = createWordSet('# num number');
// "My number" and "work number" are phones.
const PHONE_OWNER_WORDS = createWordSet(`
  best business direct her his home my new office other our personal s shop that the this work your`);
const IDENTIFIER_WORDS = createWordSet(`
  account acct asin case claim code combination combo confirmation dl dot exit highway hwy id
  invoice item licence license lot mc model odometer order part permit plate pn po policy receipt
  ref reference registration reservation route serial sku sn stock tag ticket title tracking unit
  upc usdot vin`);
const MEASURE_WORDS = createWordSet(`
  about approx around between capacity carries cost costs from gvwr holds like load maybe only
  paid payload price probably quoted range rated roughly run runs tongue weigh weighed weighing
  weighs weight`);
// Only units that fit a four-digit figure: no trailer is 4142 ft long or carries 4142 tons.
const UNIT =
  /^ ?(?:lbs?|pounds?|kgs?|gvwr?|cc|mm|gal|gallons|watts?|dollars|bucks|miles|mi|sq|each|range|ish)\b/;
// The digits continue a figure, as in "4,200", "1250.00" and "2027-01-09".
const FIGURE_START = /^[.,:]$/;
const FIGURE_END = /^(?:[.,]\d|-\d\d-)/;
const FOLLOWING_CUE = /^[ ,.-]{1,3}(?:(?:call|text) me|is my)\b/;
const MODEL_PREFIX = /(?:[a-z]|\b[a-z]{1,3}-)$/;
const MODEL_YEAR = /^(?:19[5-9]|20[0-3])\d$/;
const CLOCK_TIME = /^1?\d(?:00|15|30|45)$/;
const NEARBY_WORD_COUNT = 4;
const MAX_RANGE_RATIO = 3;

/** What the words before the digits call them: 'contact', 'identifier', 'measure' or nothing. */
function classifyLabel(words) {
  const index = words.findIndex((word) => !FILLER_WORDS.has(word));
  const [word, qualifier] = [words[index], words[index + 1]];
  if (NUMBER_WORDS.has(word)) {
    const isPhone = CONTACT_WORDS.has(qualifier) || PHONE_OWNER_WORDS.has(qualifier);
    if (isPhone || (!qualifier && word !== '#')) return 'contact';
    return IDENTIFIER_WORDS.has(qualifier) ? 'identifier' : undefined;
  }
  if (CONTACT_WORDS.has(word) || (word === 'code' && qualifier === 'area')) return 'contact';
  if (IDENTIFIER_WORDS.has(word)) return 'identifier';
  return MEASURE_WORDS.has(word) ? 'measure' : undefined;
}

const areMultiplesOf = (step, groups) => groups.every(({ digits }) => digits % step === 0);

/** Whether the groups read as a series or a range: "570 900 1000", "950-1175", "930-1130". */
function isSeries(groups) {
  if (groups.length < 2 || !isAscending(groups)) return false;
  const [first, last] = [groups[0], groups.at(-1)];
  const endsRound = last.digits % 50 === 0 || MODEL_YEAR.test(last.digits);
  const isRound = ({ digits }) => digits % 10 === 0 || digits % 25 === 0;
  if (endsRound && groups.slice(0, -1).every(isRound)) return true;
  if (groups.length > 2) return false;
  const isRange = areMultiplesOf(5, groups) && last.digits <= first.digits * MAX_RANGE_RATIO;
  return isRange || groups.every(({ digits }) => CLOCK_TIME.test(digits));
}

/**
 * Weighs the evidence that `groups` are a phone number; a positive score means that they are.
 * No single word outweighs ten digits in their three usual parts. `after` is the text that follows.
 */
export function scoreCandidate({ groups, length, layout, after, isWholeText }) {
  const [{ before }, last] = [groups[0], groups.at(-1)];
  const prefix = before.slice(-5);
  const words = getPrecedingWords(before);
  const label = classifyLabel(words);
  const isLocal = length === LOCAL_LENGTH;
  const hasNearbyCue = words.slice(0, NEARBY_WORD_COUNT).some((word) => CONTACT_WORDS.has(word));
  const isFigure =
    label === 'measure' || UNIT.test(after) || FIGURE_START.test(prefix) || FIGURE_END.test(after);
  const isModel =
    MODEL_PREFIX.test(prefix) || (last.before === ' ' && MODEL_YEAR.test(last.digits));

  let score = LAYOUT_SCORES[layout];
  if (label === 'contact') score += 4;
  else if (hasNearbyCue || FOLLOWING_CUE.test(after) || isWholeText) score += 1;
  if (groups.length > 1 && last.digits.startsWith('0') && last.digits.length === 4) score += 2;
  if (label === 'identifier' && (isLocal || layout === 'unbroken')) score -= 4;
  if (isSeries(groups) || (prefix.endsWith('$') && layout !== 'unbroken')) score -= 3;
  if (isFigure || isModel) score -= 2;
  // Two figures in two messages are common, so seven digits need more evidence there.
  if (isLocal && last.before.includes(MESSAGE_BOUNDARY)) score -= 2;
  // So are a price, a time and a weight, which are round or have a unit.
  const spansMessages = groups.slice(1).some((group) => group.before.includes(MESSAGE_BOUNDARY));
  const areFigures = spansMessages && (isFigure || areMultiplesOf(5, groups));
  return areFigures && label !== 'contact' ? 0 : score;
}
