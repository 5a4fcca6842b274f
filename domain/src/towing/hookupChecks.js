import { HITCHES, PLUGS } from '../catalog/index.js';
import { formatPounds } from '../format/index.js';
import { lacksBrakeWiring, listHitches } from './vehicle.js';
import { lacksTruckBed } from './vehicleClasses.js';
import { findGaps, getKnownWeightLb, isBedHitch } from './weightChecks.js';

export const UNBRAKED_LIMIT_LB = 1000;

const within = (reason) => ({ status: 'within', reason });
const over = (reason) => ({ status: 'over', reason });
const warning = (topic, summary, reason) => ({ status: 'warning', topic, summary, reason });
const unknown = (reason) => ({ status: 'unknown', reason });

function checkUnnamedHitches(vehicle, hitch, needed) {
  const result = unknown(`${needed}. Add the hitches you have.`);
  if (!isBedHitch(hitch)) return result;
  const summary = `${needed} in a pickup’s bed.`;
  const topic = `${HITCHES[hitch].toLowerCase()} hitch`;
  return lacksTruckBed(vehicle) ? over(summary) : { ...result, topic, summary };
}

export function checkHitch(vehicle, { hitch }) {
  const { hitches, hasNoHitch } = vehicle;
  if (!hitch) return unknown('The host hasn’t named the hitch.');
  const needed = `It needs a ${HITCHES[hitch].toLowerCase()} hitch`;
  if (hasNoHitch) return over(`${needed}, and you have none.`);
  if (!hitches?.length) return checkUnnamedHitches(vehicle, hitch, needed);
  return hitches.includes(hitch)
    ? within(`${needed}, and you have one.`)
    : over(`${needed}. You have: ${listHitches(hitches).toLowerCase()}.`);
}

export function checkPlug(vehicle, { plug }) {
  if (!plug) return unknown('Ask the host which plug the trailer has.');
  const has = `It has a ${PLUGS[plug]} plug`;
  if (!vehicle.plug) return unknown(`${has}. Add your vehicle’s.`);
  if (vehicle.plug === plug) return within(`${has}, like your vehicle.`);
  const reason = `${has} and yours is ${PLUGS[vehicle.plug]}, so you need an adapter.`;
  return { ...within(reason), needsAdapter: true };
}

function checkSurgeBrakes({ plug }) {
  const summary = 'Surge brakes work by themselves, with no controller.';
  if (!plug) return unknown(`${summary} Add your plug to see if they release in reverse.`);
  if (plug !== 'flat_4') return within(summary);
  return warning(
    'brakes in reverse',
    'On your 4-flat, its brakes may lock in reverse.',
    'Its surge brakes may lock when you back up: a 4-flat has no reverse wire, and an adapter adds none. Ask the host about a manual lockout.',
  );
}

function checkUnbraked(vehicle, trailer) {
  const limit = formatPounds(UNBRAKED_LIMIT_LB);
  if (getKnownWeightLb(vehicle, trailer) > UNBRAKED_LIMIT_LB) {
    return warning(
      'unbraked limit',
      'No brakes: check your vehicle’s unbraked limit.',
      `It has no brakes and weighs over ${limit} loaded. Check your manual’s limit for unbraked trailers, which can be far below the tow rating.`,
    );
  }
  const gaps = findGaps({ loadLb: vehicle.loadLb, emptyWeightLb: trailer.emptyWeightLb });
  return gaps
    ? unknown(`It has no brakes, which matters over ${limit} loaded. ${gaps.reason}`)
    : within(`It has no brakes, and weighs no more than ${limit} loaded.`);
}

export function checkBrakes(vehicle, trailer) {
  if (!trailer.brakes) return unknown('Ask the host whether the trailer has brakes.');
  if (trailer.brakes === 'surge') return checkSurgeBrakes(vehicle);
  if (trailer.brakes === 'none') return checkUnbraked(vehicle, trailer);
  const need = 'Electric brakes need a brake controller and a 7-way plug';
  if (lacksBrakeWiring(vehicle)) {
    const lack = vehicle.brakeController === false ? 'no controller' : `a ${PLUGS[vehicle.plug]}`;
    return over(`${need}, and you have ${lack}.`);
  }
  return vehicle.brakeController && vehicle.plug
    ? within(`${need}, and you have both.`)
    : {
        ...unknown(`${need}. Add whether you have them.`),
        topic: 'brake controller',
        summary: 'It needs a brake controller and a 7-way plug.',
      };
}
