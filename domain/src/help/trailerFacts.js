import {
  BRAKES,
  describeSpecs,
  GEAR,
  HITCHES,
  PLUGS,
  specsOf,
  TRAILER_TYPE_IDS,
  TRAILER_TYPES,
} from '../catalog/index.js';
import {
  formatCount,
  formatFeet,
  formatMoney,
  formatPounds,
  formatPrice,
  formatTime,
} from '../format/index.js';
import { COVERAGE_TIERS, priceTrip } from '../pricing/index.js';

const sentences = (...parts) => parts.filter(Boolean).join(' ');
const unstated = (what) => `The owner hasn’t listed ${what}, so message them to be sure.`;

const FEATURE_NAMES = new Set([
  ...Object.values(GEAR),
  ...TRAILER_TYPE_IDS.flatMap(specsOf)
    .filter(({ kind }) => kind !== 'text')
    .flatMap(({ label, options }) => (options ? Object.values(options) : label)),
]);

function describePrice({ dayPriceCents, minDays, minCoverageTier }) {
  const { totalCents, coverageCents } = priceTrip({
    dayPriceCents,
    days: minDays,
    coverageTier: minCoverageTier,
  });
  const coverage = coverageCents
    ? ` and the ${COVERAGE_TIERS[minCoverageTier].name} coverage that this owner adds`
    : '';
  return `It’s ${formatPrice(dayPriceCents)} a day. A trip of ${formatCount(minDays, 'day')} comes to ${formatMoney(totalCents)}, with the service fee${coverage}.`;
}

function describeBrakes({ brakes }) {
  if (!brakes) return unstated('its brakes');
  if (brakes === 'none') return 'It has no brakes of its own, so you don’t need a controller.';
  const needs = brakes === 'electric' ? 'a brake controller and a 7-way plug' : 'no controller';
  return `It has ${BRAKES[brakes].toLowerCase()} brakes, which need ${needs}.`;
}

const listed = (text, points, otherwise) =>
  points.length ? { text, points } : { text: otherwise };

/** What a listing can answer. `answer(listing)` gives `{ text, points? }`; `slug` is the article with more. */
export const TRAILER_FACTS = [
  {
    heading: 'What hitch does it need?',
    asks: [
      'what size ball does it take',
      'is it a 2 inch ball',
      'will my 2-5/16 ball work',
      'is this a bumper pull, gooseneck or fifth wheel',
      'hitch type on this trailer',
    ],
    slug: 'can-i-tow-it',
    answer: ({ hitch }) => ({
      text: `It takes a ${HITCHES[hitch].toLowerCase()} hitch, and yours must match exactly.`,
    }),
  },
  {
    heading: 'How much can it carry?',
    asks: [
      'what is the capacity of this trailer',
      'how much weight can it hold',
      'can it haul or handle this many pounds',
      'maximum load',
    ],
    slug: 'loading',
    answer: ({ capacityLb }) => ({
      text: `It carries up to ${formatPounds(capacityLb)} of cargo, as long as your vehicle can tow that plus the trailer.`,
    }),
  },
  {
    heading: 'What does it cost?',
    asks: [
      'how much is it',
      'how much per day',
      'price of this trailer',
      'daily rate',
      'how much to rent it for a weekend',
    ],
    slug: 'prices-and-fees',
    answer: (listing) => ({ text: describePrice(listing) }),
  },
  {
    heading: 'Is there a minimum rental?',
    asks: [
      'minimum number of days',
      'min days',
      'can I rent this trailer for just one day',
      'shortest trip',
      'fewest days allowed',
    ],
    slug: 'requesting',
    answer: ({ minDays }) => ({
      text:
        minDays > 1
          ? `This trailer rents for at least ${formatCount(minDays, 'day')}.`
          : 'You can rent this trailer for a single day.',
    }),
  },
  {
    heading: 'What are the owner’s rules?',
    asks: [
      'any restrictions on this trailer',
      'what is not allowed',
      'can I take it out of state',
      'can I go off road',
      'is there a mileage limit',
      'am I allowed to haul concrete',
    ],
    slug: 'pickup-and-return',
    answer: ({ rules }) =>
      listed(
        'These are the owner’s rules. For anything else, message them.',
        (rules ?? '').split('\n').filter((rule) => rule.trim()),
        unstated('any rules'),
      ),
  },
  {
    heading: 'What does it come with?',
    asks: ['what is included with this trailer', 'features and specs', ...FEATURE_NAMES],
    slug: 'pickup-and-return',
    answer: (listing) =>
      listed(
        'This is what the owner lists. For anything else, message them.',
        [
          ...describeSpecs(listing).map(({ label, text }) => `${label}: ${text}`),
          ...listing.gear.map((id) => GEAR[id]),
        ],
        unstated('any features or gear'),
      ),
  },
  {
    heading: 'How big is it?',
    asks: [
      'how long is it',
      'how long is this trailer',
      'length and width',
      'dimensions of the deck or bed',
      'will my car fit on it',
      'what size is it',
    ],
    slug: 'finding-a-trailer',
    answer: ({ type, lengthFt, deckWidthIn }) => ({
      text: sentences(
        `This ${TRAILER_TYPES[type].noun} is ${formatFeet(lengthFt)} long.`,
        deckWidthIn ? `Its deck is ${deckWidthIn} in wide.` : unstated('its width'),
      ),
    }),
  },
  {
    heading: 'What does it weigh?',
    asks: ['empty weight', 'how heavy is this trailer', 'how much does it weigh unloaded'],
    slug: 'can-i-tow-it',
    answer: ({ emptyWeightLb, capacityLb }) => ({
      text: emptyWeightLb
        ? `It weighs ${formatPounds(emptyWeightLb)} empty, and ${formatPounds(emptyWeightLb + capacityLb)} fully loaded.`
        : unstated('its empty weight'),
    }),
  },
  {
    heading: 'Does it have brakes?',
    asks: ['do I need a brake controller for this trailer', 'electric or surge brakes'],
    slug: 'can-i-tow-it',
    answer: (listing) => ({ text: describeBrakes(listing) }),
  },
  {
    heading: 'Which plug does it have?',
    asks: [
      '4 pin or 7 pin',
      'what type of wiring connector is on this trailer',
      'do I need an adapter',
    ],
    slug: 'can-i-tow-it',
    answer: ({ plug }) => ({ text: plug ? `It has a ${PLUGS[plug]} plug.` : unstated('its plug') }),
  },
  {
    heading: 'Where and when is pickup?',
    asks: [
      'where is this trailer located',
      'what is the address',
      'what time can I pick it up',
      'what time is it due back',
    ],
    slug: 'pickup-and-return',
    answer: ({ approxCity, handoverTime }) => ({
      text: `It’s in ${approxCity}. Pickup and return are at ${formatTime(handoverTime)} local time, and you get the address once the owner accepts.`,
    }),
  },
  {
    heading: 'Is it available on my dates?',
    asks: [
      'is this trailer still available',
      'is it free this weekend',
      'is it available today or tomorrow',
      'is it open on Saturday',
    ],
    slug: 'requesting',
    answer: () => ({
      text: 'See the calendar under Availability on this trailer’s page. You can request any days that it lets you pick.',
    }),
  },
];
