import { HITCHES, TRAILER_TYPES } from '@towfolk/domain/catalog';
import {
  formatCount,
  formatFeet,
  formatPounds,
  formatPrice,
  preventLineBreaks,
} from '@towfolk/domain/format';
import { CalendarStep } from './CalendarStep';
import { DetailsStep } from './DetailsStep';
import { PhotosStep } from './PhotosStep';
import { PickupStep } from './PickupStep';
import { PreviewStep } from './PreviewStep';
import { PriceStep } from './PriceStep';
import { RulesStep } from './RulesStep';
import { TypeStep } from './TypeStep';
import { WordsStep } from './WordsStep';

const joined = (...parts) => parts.filter(Boolean).join(' · ');
const countOf = ({ length }, noun) => (length ? formatCount(length, noun) : `No ${noun}s`);

/**
 * In the order that a new listing takes them. A key is the route's `step` param. `group` and `rank`
 * position a step among the options on a published listing's overview.
 */
export const STEPS = {
  type: {
    group: 'trailer',
    rank: 40,
    name: 'Type',
    icon: 'grid-outline',
    question: 'What kind of trailer?',
    lead: 'Free to list, in about three minutes.',
    fields: ['type'],
    summarize: ({ listing }) => TRAILER_TYPES[listing.type]?.name,
    Fields: TypeStep,
  },
  details: {
    group: 'trailer',
    rank: 30,
    name: 'Size, hitch and specs',
    icon: 'resize-outline',
    question: 'What can it handle?',
    lead: 'The weights are on the VIN plate, usually on the tongue or the front left side.',
    fields: [
      ...['lengthFt', 'capacityLb', 'hitch', 'specs', 'emptyWeightLb'],
      ...['deckWidthIn', 'axles', 'brakes', 'plug', 'gear'],
    ],
    summarize: ({ listing: { lengthFt, capacityLb, hitch } }) =>
      joined(
        lengthFt && formatFeet(lengthFt),
        capacityLb && formatPounds(capacityLb),
        HITCHES[hitch],
      ),
    Fields: DetailsStep,
  },
  photos: {
    group: 'trailer',
    rank: 10,
    name: 'Photos',
    icon: 'images-outline',
    question: 'Show it off',
    lead: 'Renters see the cover in search.',
    fields: ['photoIds'],
    summarize: ({ values }) => countOf(values.photos, 'photo'),
    Fields: PhotosStep,
  },
  words: {
    group: 'trailer',
    rank: 20,
    name: 'Title and description',
    icon: 'create-outline',
    question: 'Put it into words',
    lead: 'Say what it is and what it’s good for.',
    fields: ['title', 'description'],
    summarize: ({ listing }) => listing.title,
    Fields: WordsStep,
  },
  pickup: {
    group: 'handover',
    rank: 40,
    name: 'Pickup area',
    icon: 'location-outline',
    question: 'Where is it picked up?',
    lead: 'The spot is private until you accept.',
    fields: ['lat', 'lng', 'pickedCity', 'address', 'pickupNotes'],
    summarize: ({ listing }) =>
      joined(listing.address, listing.approxCity && preventLineBreaks(listing.approxCity)),
    Fields: PickupStep,
  },
  price: {
    group: 'pricing',
    rank: 0,
    name: 'Price and terms',
    icon: 'pricetag-outline',
    question: 'Set your price',
    lead: 'You keep all of it. Hosts pay no fee.',
    fields: ['dayPriceCents', 'minDays', 'minCoverageTier'],
    summarize: ({ listing: { dayPriceCents, minDays } }) =>
      dayPriceCents && joined(`${formatPrice(dayPriceCents)}/day`, `${minDays}-day min.`),
    Fields: PriceStep,
  },
  rules: {
    group: 'handover',
    rank: 50,
    name: 'Rules',
    icon: 'reader-outline',
    question: 'Any rules?',
    lead: 'Renters read these before they book.',
    fields: ['rules'],
    summarize: ({ listing }) => countOf(listing.rules.split('\n').filter(Boolean), 'rule'),
    Fields: RulesStep,
  },
  calendar: {
    group: 'management',
    rank: 0,
    name: 'Calendar',
    icon: 'calendar-outline',
    question: 'When do you need it?',
    lead: 'Tap a day to keep it for yourself. The rest stay open to requests.',
    fields: ['block', 'free'],
    summarize: ({ schedule }) =>
      countOf(
        Object.values(schedule.blocked).filter((reason) => reason === 'owner'),
        'blocked day',
      ),
    Fields: CalendarStep,
    // A published calendar saves tap by tap, since a request may be on its way for any open day.
    route: 'ListingCalendar',
  },
  preview: {
    name: 'Preview',
    icon: 'eye-outline',
    question: 'Take a last look',
    lead: 'This is how renters see it.',
    fields: [],
    summarize: () => 'See it as renters do',
    Fields: PreviewStep,
  },
};

export const STEP_IDS = Object.keys(STEPS);
