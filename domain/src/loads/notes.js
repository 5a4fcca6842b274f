import { formatPounds } from '../format/index.js';
import { checkTow } from '../towing/index.js';
import { canComputeBalance, findBalanceBand, hasBalanceModel } from './balance.js';
import { getTowingVehicle } from './fit.js';
import { getLoadWeightLb } from './load.js';

export const DELIVERY_NOTE =
  'Your host delivers and collects it, so this plan leaves your vehicle out. Check your own ratings before you tow it yourself.';

function explainMissingBand({ load, vehicle }, trailer) {
  if (!trailer.emptyWeightLb && !load.material && hasBalanceModel(trailer))
    return 'The host hasn’t given the trailer’s empty weight, so we can’t work out where your load goes.';
  if (!canComputeBalance(load, trailer) || findBalanceBand({ load, vehicle }, trailer)) return null;
  return findBalanceBand({ load }, trailer)
    ? 'Far enough forward not to sway, it is near or over your tongue rating. Don’t move it back: choose a lighter trailer.'
    : 'There is too little room to shift it until the hitch carries the right weight. Choose a longer trailer.';
}

/** The brake warnings depend on the trailer too, so they also apply while no vehicle is saved. */
function listBrakeWarnings({ load, vehicle }, trailer) {
  const towVehicle = getTowingVehicle({ load, vehicle: vehicle ?? {} });
  const checks = towVehicle ? checkTow(towVehicle, trailer).checks : [];
  return checks.filter(({ status }) => status === 'warning').map(({ reason }) => reason);
}

/** Cautions for a load that the trailer can carry. */
export const listLoadingNotes = (setup, trailer) =>
  [explainMissingBand(setup, trailer), ...listBrakeWarnings(setup, trailer)].filter(Boolean);

export function listOverloadNotes(load, { capacityLb }) {
  const excessLb = load ? getLoadWeightLb(load) - capacityLb : 0;
  if (excessLb <= 0) return [];
  return [
    `It is ${formatPounds(excessLb)} over, and no way of loading makes that safe. Choose a trailer that carries more, or a lighter load.`,
  ];
}
