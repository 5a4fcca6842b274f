import { WEEKDAY_NAMES } from '../../format/index.js';
import { MONTH_DAYS, WEEK_DAYS } from '../../pricing/index.js';
import { NUMBER_WORDS } from '../matching/lexicon.js';

const WEEKEND_DAYS = 2;
const TON_LB = 2000;
const KILOGRAM_LB = 2.2046;

const AMOUNT_WORDS = new Map([
  ...NUMBER_WORDS,
  ...Object.entries({ a: 1, one: 1, single: 1, couple: 2, twenty: 20, thirty: 30 }),
]);
const AMOUNT = `\\d{1,6}(?:\\.\\d{1,2})?|${[...AMOUNT_WORDS.keys()].join('|')}`;
const TRUCK_CLASS = /\b(?:3\/4[ -]?ton|[\w/]+[ -]ton (?:truck|pickup|dually|van))\b/gi;
const WEEKDAY = '\\b(sun|mon|tue|wed|thu|fri|sat)(?:s|r|rs|nes|ur)?(?:day)?\\b';
const WEEKDAY_RANGE = new RegExp(
  `${WEEKDAY}.{0,20}?(?:-|\\b(?:to|thru|through|till?|until|back|return|drop)\\b).{0,12}?${WEEKDAY}`,
);

const DAY_OF_MONTH_RANGE =
  /\b(?:the|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*) (\d\d?)(?:st|nd|rd|th)? ?(?:-|to|thru|through|until) ?(?:the )?(\d\d?)/i;

const normalizeAmounts = (question) =>
  question
    .toLowerCase()
    .replace(/(\d),(?=\d{3})/g, '$1')
    .replace(/\b(?:half|1\/2)(?: an?)?(?=[ -](?:ton|day|yard))/g, '0.5')
    .replace(/\b(?:a|the) (?:whole|full|entire)\b|\bfor the(?= (?:day|week|month)\b)/g, 'a');

/** Every amount that precedes one of `units`, a map from a unit's pattern to its multiplier. */
function readAmounts(question, units) {
  const text = normalizeAmounts(question);
  return Object.entries(units).flatMap(([unit, multiplier]) => {
    const half = '( and a half)?';
    const pattern = new RegExp(
      `\\b(${AMOUNT})${half}(?: of| full)?[ -]?(?:${unit})\\b${half}`,
      'g',
    );
    return Array.from(text.matchAll(pattern), ([, amount, halfBefore, halfAfter]) => {
      const count = AMOUNT_WORDS.get(amount) ?? Number(amount);
      return (count + (halfBefore || halfAfter ? 0.5 : 0)) * multiplier;
    });
  });
}

const findLargest = (amounts) => Math.max(0, ...amounts) || null;

const findWeekdayIndex = (prefix) =>
  WEEKDAY_NAMES.findIndex((name) => name.toLowerCase().startsWith(prefix));

/** The trip length that `question` names ("3 days", "a week", "Friday to Monday"), or null. */
export function readDayCount(question) {
  const units = { 'days?|nights?': 1, 'weeks?|wks?': WEEK_DAYS, 'months?': MONTH_DAYS };
  const amounts = readAmounts(question, units);
  const isSum = /\b(?:week|month)s? (?:and|plus) /i.test(question);
  const days = isSum ? amounts.reduce((sum, amount) => sum + amount, 0) : findLargest(amounts);
  if (days) return Math.ceil(days);
  const range = question.toLowerCase().match(WEEKDAY_RANGE);
  if (range) {
    const [first, last] = range.slice(1).map(findWeekdayIndex);
    return (last - first + WEEK_DAYS) % WEEK_DAYS || WEEK_DAYS;
  }
  const [, firstDay, lastDay] = question.match(DAY_OF_MONTH_RANGE) ?? [];
  if (lastDay - firstDay > 0) return lastDay - firstDay;
  return /\b(?:weekend|wknd)\b/i.test(question) ? WEEKEND_DAYS : null;
}

/** The weight that `question` names ("2 tons", "7k", "5,000 lbs"), in pounds, or null. */
export function readWeightLb(question) {
  const units = { 'lbs?|pounds?': 1, 'tons?': TON_LB, k: 1000, 'kgs?|kilos?': KILOGRAM_LB };
  return findLargest(readAmounts(question.replace(TRUCK_CLASS, ''), units).map(Math.round));
}

export const readLengthFt = (question) =>
  findLargest(readAmounts(question.replace(/(\d)['’]/g, '$1ft'), { 'ft|feet|foot(?:er)?': 1 }));

export const readCubicYards = (question) =>
  findLargest(readAmounts(question, { '(?:cubic |cu )?(?:yards?|yds?)': 1 }));
