import { parseCalendar } from '@towfolk/backend/calendars/parser/parseCalendar.js';
import { Gazetteer } from '@towfolk/backend/places/gazetteer.js';
import { MAX_NAME_LENGTH, publicName } from '@towfolk/domain/accounts';
import { calendarImportFormSchema } from '@towfolk/domain/calendars';
import { cardFormSchema } from '@towfolk/domain/cards';
import { MAX_MESSAGE_LENGTH } from '@towfolk/domain/chat';
import { MAX_DELIVERY_ADDRESS_LENGTH, splitAddressZip } from '@towfolk/domain/delivery';
import { MAX_QUESTION_LENGTH, replyTo, searchHelp } from '@towfolk/domain/help';
import { dollarsField, numberField, sanitizeText } from '@towfolk/domain/input';
import { IDENTIFICATION_FIELDS, LISTING_TEXT_LIMITS, splitRules } from '@towfolk/domain/listings';
import { maskContacts, mentionsOutsidePayment, splitAtMasks } from '@towfolk/domain/masking';
import { MAX_PLACE_TEXT } from '@towfolk/domain/places';
import { parsePhone } from '@towfolk/domain/profiles';
import { lookUpField, staffEmailField } from '@towfolk/domain/staff';
import { findSharedPosition, getUndeliveredText } from '@towfolk/domain/support';
import { taxRateSchema } from '@towfolk/domain/tax';
import { towLoadField } from '@towfolk/domain/towing';
import { findStreetAddress } from '@towfolk/domain/trips';
import fc from 'fast-check';
import { buildListing } from '../../../domain/test/questions/listings.js';

// Fields without a length limit of their own are bounded by the size of a JSON body.
const MAX_BODY_LENGTH = 100_000;

const SENTENCE = 'Is it free on 3/20? I have a 4,200 lb tractor to move and can pick up at 9 am. ';

const gazetteer = new Gazetteer();
const listing = buildListing();
const parseWith = (schema) => (text) => schema.safeParse(text);

const CALENDAR_OPTIONS = {
  timeZone: 'America/Chicago',
  firstDay: '2027-01-05',
  lastDay: '2028-07-05',
  ownUidMarker: 'towfolk-1',
};
const buildCalendarEvent = (lines) => `BEGIN:VEVENT\nDTSTART:20270320\n${lines}\nEND:VEVENT\n`;
const parseCalendarBody = (body) =>
  parseCalendar(`BEGIN:VCALENDAR\n${body}\nEND:VCALENDAR`, CALENDAR_OPTIONS);

/** Every parser of people's text, as `name: [parse, maxLength, ordinaryText]`. */
export const PARSERS = {
  places: [(text) => gazetteer.search(text), MAX_PLACE_TEXT, '12 Old Mill Road, Nowhereville, TX '],
  messages: [
    (text) => [splitAtMasks(maskContacts(text)), mentionsOutsidePayment(text)],
    MAX_MESSAGE_LENGTH,
    SENTENCE,
  ],
  assistant: [(text) => replyTo(text, { listing }), MAX_QUESTION_LENGTH, SENTENCE],
  'help search': [searchHelp, MAX_QUESTION_LENGTH, SENTENCE],
  names: [publicName, MAX_NAME_LENGTH, 'Maria De La Cruz '],
  rules: [splitRules, LISTING_TEXT_LIMITS.rules, 'Return it swept clean.\n'],
  addresses: [
    (address) => findStreetAddress({ pickup: { address }, approxCity: 'Austin, TX' }),
    LISTING_TEXT_LIMITS.address,
    'Behind the red barn, ',
  ],
  'delivery addresses': [
    (text) => gazetteer.splitAddress(splitAddressZip(text).address, gazetteer.findZip('78704')),
    MAX_DELIVERY_ADDRESS_LENGTH,
    '12 Old Mill Road, Austin, TX ',
  ],
  text: [sanitizeText, MAX_BODY_LENGTH, SENTENCE],
  phones: [parsePhone, MAX_BODY_LENGTH, '(512) 555-0142 '],
  measures: [
    parseWith(numberField({ min: 1, max: 60, decimals: 1, unit: 'ft' })),
    MAX_BODY_LENGTH,
    '16’ 6” ',
  ],
  'load weights': [parseWith(towLoadField), MAX_BODY_LENGTH, '2 tons '],
  dollars: [parseWith(dollarsField({ min: 100, max: 200_000 })), MAX_BODY_LENGTH, '$40 a day '],
  plates: [parseWith(IDENTIFICATION_FIELDS.plate), MAX_BODY_LENGTH, 'abc-1234 '],
  VINs: [parseWith(IDENTIFICATION_FIELDS.vin), MAX_BODY_LENGTH, '4ymbu1214mt012345 '],
  'tire sizes': [parseWith(IDENTIFICATION_FIELDS.tireSize), MAX_BODY_LENGTH, 'st 205/75 r15 '],
  cards: [
    (text) => cardFormSchema.safeParse({ number: text, expiry: text, cvc: text, zip: text }),
    MAX_BODY_LENGTH,
    '4242 ',
  ],
  'tax rates': [
    (text) => taxRateSchema.safeParse({ ratePercent: text }),
    MAX_BODY_LENGTH,
    '6.25% ',
  ],
  'shared positions': [findSharedPosition, MAX_MESSAGE_LENGTH, SENTENCE],
  'resent messages': [
    (text) => getUndeliveredText(text, [text.slice(0, text.length / 2)]),
    MAX_MESSAGE_LENGTH,
    SENTENCE,
  ],
  'calendar links': [
    (text) => calendarImportFormSchema.safeParse({ url: text, name: text }),
    MAX_BODY_LENGTH,
    'webcal://calendar.example/ical/1.ics?s=a1&amp;',
  ],
  // A file may be longer, but it is parsed in a thread that has a timeout.
  'calendar lines': [
    (text) => parseCalendarBody(buildCalendarEvent(text)),
    MAX_BODY_LENGTH,
    'SUMMARY:Reserved for Sam\n',
  ],
  'calendar time zones': [
    (text) => parseCalendarBody(buildCalendarEvent(`DTEND;TZID=${text}:20270321T090000`)),
    MAX_BODY_LENGTH,
    'Central Standard Time ',
  ],
  'staff addresses': [parseWith(staffEmailField), MAX_BODY_LENGTH, 'ana@towfolk.test '],
  'staff look-up': [parseWith(lookUpField), MAX_BODY_LENGTH, SENTENCE],
};

// Pieces that mean something to a parser, and characters that case folding or normalizing resizes.
const FRAGMENTS = [
  ...' \n\r\t,.-/:@#$+()[]\'"\\_xsa0129',
  ...'½⑵ﷺİßé１’—\u0301\u200b\u200d\u00a0\ud83d🚚',
  ...'at dot com gmail five double cash no ft lb days weeks St Saint North TX Austin Jr ticket'.split(
    ' ',
  ),
  ...['512', '78701', '1/2', ',000', 'constructor', '__proto__'],
];

/** A fast-check arbitrary for text of up to `maxFragmentCount` fragments. */
export const anyFragmentText = (maxFragmentCount) =>
  fc.string({
    unit: fc
      .tuple(fc.constantFrom(...FRAGMENTS), fc.constantFrom('', '', ' '))
      .map((parts) => parts.join('')),
    minLength: 1,
    maxLength: maxFragmentCount,
    size: 'max',
  });

export const repeatToLength = (text, length) => ''.padEnd(length, text);
