import { HITCHES, PLUGS } from '../catalog/index.js';
import { lacksBrakeWiring, listHitches } from './vehicle.js';

const within = (reason) => ({ status: 'within', reason });
const over = (reason) => ({ status: 'over', reason });
const unknown = (reason) => ({ status: 'unknown', reason });

export function checkHitch({ hitches }, { hitch }) {
  if (!hitch) return unknown('The owner hasn’t named the hitch.');
  const needed = `It needs a ${HITCHES[hitch].toLowerCase()} hitch`;
  if (!hitches?.length) return unknown(`${needed}. Add the hitches you have.`);
  return hitches.includes(hitch)
    ? within(`${needed}, and you have one.`)
    : over(`${needed}. You have: ${listHitches(hitches).toLowerCase()}.`);
}

export function checkPlug(vehicle, { plug }) {
  if (!plug) return unknown('Ask the owner which plug the trailer has.');
  const has = `It has a ${PLUGS[plug]} plug`;
  if (!vehicle.plug) return unknown(`${has}. Add your vehicle’s.`);
  if (vehicle.plug === plug) return within(`${has}, like your vehicle.`);
  const reason = `${has} and yours is ${PLUGS[vehicle.plug]}, so you need an adapter.`;
  return { ...within(reason), needsAdapter: true };
}

export function checkBrakes(vehicle, { brakes }) {
  if (!brakes) return unknown('Ask the owner whether the trailer has brakes.');
  if (brakes === 'surge') return within('Surge brakes work by themselves, with no controller.');
  if (brakes === 'none') {
    return within('It has no brakes to connect. Your manual may limit unbraked trailers further.');
  }
  const need = 'Electric brakes need a brake controller and a 7-way plug';
  if (lacksBrakeWiring(vehicle)) {
    const lack = vehicle.brakeController === false ? 'no controller' : `a ${PLUGS[vehicle.plug]}`;
    return over(`${need}, and you have ${lack}.`);
  }
  return vehicle.brakeController && vehicle.plug
    ? within(`${need}, and you have both.`)
    : unknown(`${need}. Add whether you have them.`);
}
