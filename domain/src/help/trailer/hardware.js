import { BRAKES, describeSpecs, GEAR, HITCHES, PLUGS, TRAILER_TYPES } from '../../catalog/index.js';
import { formatExtraPrice } from '../../extras/index.js';
import { formatCount, formatPounds } from '../../format/index.js';
import { tonguePercentOf, UNBRAKED_LIMIT_LB } from '../../towing/index.js';
import { getBroadTerm } from '../matching/features.js';
import { tokenizeText } from '../matching/tokens.js';
import { describeUnlisted, joinSentences, prependToPassage, quoteSentences } from './wording.js';

const formatSpec = ({ label, text }) => `${label}: ${text}`;

function describeIncluded({ gear, extras = [] }, gearId) {
  const name = GEAR[gearId].toLowerCase();
  if (gear.includes(gearId)) return `A ${name} is included.`;
  const extra = extras.find((offered) => offered.name.toLowerCase().includes(name));
  return `A ${name} ${extra ? `is an extra, for ${formatExtraPrice(extra)}` : 'isn’t listed as included'}.`;
}

const warnOfSurgeBrakes = (brakes) =>
  brakes === 'surge' && 'On a 4-flat socket, even with an adapter, its brakes may lock in reverse.';

/** The hitch, plug and brakes are checked together, so an answer about one lists the other two. */
const labelHookup = ({ hitch, plug, brakes }) => ({
  hitch: `Hitch: ${HITCHES[hitch]}`,
  plug: `Plug: ${PLUGS[plug] ?? 'not listed'}`,
  brakes: `Brakes: ${BRAKES[brakes] ?? 'not listed'}`,
});

const listHookup = (listing, names) => names.map((name) => labelHookup(listing)[name]);

export const describeHitch = ({ listing }) => ({
  text: `It takes a ${HITCHES[listing.hitch].toLowerCase()} hitch, and yours must match exactly. ${describeIncluded(listing, 'ball_mount')}`,
  points: listHookup(listing, ['plug', 'brakes']),
});

export const describePlug = ({ listing }) => ({
  text: joinSentences(
    listing.plug
      ? `It has a ${PLUGS[listing.plug]} plug, so any other socket needs an adapter.`
      : describeUnlisted('its plug'),
    describeIncluded(listing, 'plug_adapter'),
    listing.brakes === 'electric' && 'Its electric brakes work only from a 7-way socket.',
    warnOfSurgeBrakes(listing.brakes),
  ),
  points: listHookup(listing, ['hitch', 'brakes']),
});

export function formatBrakes({ brakes }) {
  if (!brakes) return describeUnlisted('its brakes');
  if (brakes === 'none') {
    return `It has no brakes of its own, so you don’t need a controller. Over ${formatPounds(UNBRAKED_LIMIT_LB)} loaded, check your vehicle’s limit for unbraked trailers.`;
  }
  const needs = brakes === 'electric' ? 'a brake controller and a 7-way plug' : 'no controller';
  return joinSentences(
    `It has ${BRAKES[brakes].toLowerCase()} brakes, which need ${needs}.`,
    warnOfSurgeBrakes(brakes),
  );
}

export const describeBrakes = ({ listing }) => ({
  text: formatBrakes(listing),
  points: listHookup(listing, ['hitch', 'plug']),
});

export const describeAxles = ({ listing }) => ({
  text: listing.axles
    ? `It has ${formatCount(listing.axles, 'axle')}.`
    : describeUnlisted('its axles'),
  points: [
    ...describeSpecs(listing)
      .filter(({ id }) => id === 'dualWheels')
      .map(formatSpec),
    ...listHookup(listing, ['brakes']),
    `Capacity: ${formatPounds(listing.capacityLb)}`,
  ],
});

export const describeWeight = ({ listing: { emptyWeightLb, capacityLb } }) => ({
  text: emptyWeightLb
    ? `It weighs ${formatPounds(emptyWeightLb)} empty and carries up to ${formatPounds(capacityLb)}, so it’s ${formatPounds(emptyWeightLb + capacityLb)} fully loaded. That is usually its GVWR; its plate has the exact rating.`
    : `${describeUnlisted('its empty weight or GVWR')} It carries up to ${formatPounds(capacityLb)}.`,
});

export const describeWeightRatings = ({ listing, passage }) =>
  prependToPassage(
    `${describeWeight({ listing }).text} Allow for up to ${tonguePercentOf(listing.hitch)}% of its loaded weight on the hitch.`,
    passage,
  );

export function describeTowNeeds({ listing }) {
  const { emptyWeightLb, capacityLb, hitch, plug } = listing;
  return {
    text: 'That depends on your vehicle’s tow rating, which is in its manual. Add your vehicle in Profile, and this trailer’s page checks it for you. You need:',
    points: [
      emptyWeightLb
        ? `A tow rating of ${formatPounds(emptyWeightLb)} plus your load, or ${formatPounds(emptyWeightLb + capacityLb)} with its full ${formatPounds(capacityLb)} of cargo`
        : `A tow rating for your load, up to ${formatPounds(capacityLb)}, plus the trailer’s empty weight, which the host hasn’t listed`,
      `A ${HITCHES[hitch].toLowerCase()} hitch`,
      plug && `A socket for its ${PLUGS[plug]} plug`,
      listing.brakes === 'electric' && 'A brake controller',
    ].filter(Boolean),
  };
}

const listEquipment = (listing) => [
  ...describeSpecs(listing).map(formatSpec),
  ...listing.gear.map((id) => `${GEAR[id]}: Included`),
  ...(listing.extras ?? []).map(
    (extra) => `${extra.name}: ${formatExtraPrice(extra)}, at checkout`,
  ),
];

export function describeLoadingAids({ listing, passage }) {
  const items = listEquipment(listing).join('; ');
  return prependToPassage(items && `Listed for this trailer: ${items}.`, passage);
}

const isAccessory = (token) => getBroadTerm(token) === '~accessory';

export function describeEquipment({ listing, tokens }) {
  const items = listEquipment(listing);
  const askedStems = tokens.filter(isAccessory).flatMap(({ stems }) => stems);
  const isAsked = ({ role, stems }) =>
    role === 'content' && stems.some((stem) => askedStems.includes(stem));
  const askedItems = items.filter((item) => tokenizeText(item).some(isAsked));
  const { noun } = TRAILER_TYPES[listing.type];
  const quotation = quoteSentences(
    'The host writes',
    listing.description,
    (token) => isAccessory(token) && isAsked(token),
  );
  const isUnlisted = askedStems.length > 0 && askedItems.length === 0 && !quotation;
  return {
    text: joinSentences(
      isUnlisted && 'I don’t see that in the listing.',
      quotation,
      items.length
        ? `This is what’s listed for this ${noun}. Ask the host about anything else.`
        : describeUnlisted(`any features or gear for this ${noun}`),
    ),
    points: [...new Set([...askedItems, ...items])],
  };
}
