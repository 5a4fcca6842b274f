import { HITCHES } from '../catalog/index.js';
import { checkTow } from '../towing/index.js';
import { canComputeBalance, findBalanceBand } from './balance.js';
import { getLoadWeightLb } from './load.js';
import { checkLoad } from './loadCheck.js';

const findByStatus = (checks, status) => checks.find((check) => check.status === status);

/** `vehicle` with the load's weight, or null without a hitch: that renter has the trailer delivered. */
export const getTowingVehicle = ({ load, vehicle }) =>
  vehicle && !vehicle.hasNoHitch ? { ...vehicle, loadLb: load && getLoadWeightLb(load) } : null;

function findLoadGap(load) {
  if (getLoadWeightLb(load) == null) return 'Add what your load weighs.';
  const hasSize = load.preset || load.material || (load.lengthFt && load.widthIn);
  return hasSize ? null : 'It carries the weight. Add your load’s size to be sure.';
}

const HOOKUP_CHECK_IDS = ['hitch', 'brakes'];

function getTowLabel(checkId, { hitch }) {
  if (checkId === 'hitch') return `Needs a ${HITCHES[hitch].toLowerCase()}`;
  return checkId === 'brakes' ? 'Needs brake wiring' : 'Too heavy to tow';
}

/** What is left to check about the vehicle: a `reason` in sentences, and a one-line `shortReason`. */
function describeTowDoubt({ checks }) {
  const doubts = checks.filter(({ status }) => status !== 'within');
  const labels = doubts.map(({ label }) => label.toLowerCase());
  const cautions = doubts.filter(({ summary }) => summary);
  if (cautions.length === 0) return { reason: `Still to check: ${labels.join(', ')}.` };
  return {
    reason: cautions.map(({ summary }) => summary).join(' '),
    shortReason: `Check: ${cautions.map(({ topic }) => topic).join(', ')}`,
  };
}

/**
 * Whether `trailer` (a search card or a listing) suits the renter's `load` and `vehicle`, either of
 * which may be null. Returns `{ status, label, reason, shortReason? }`, or null for nothing to say. The
 * status is fits, conditional (the load fits, but a tow check is in doubt), unknown or over.
 * `isHookupMismatch` marks an over that other hardware would settle: no size or weight is over.
 */
export function checkFit({ load, vehicle }, trailer) {
  const loadChecks = load ? checkLoad(load, trailer) : [];
  const misfit = findByStatus(loadChecks, 'over');
  if (misfit) return { status: 'over', label: misfit.label, reason: misfit.reason };

  const towVehicle = getTowingVehicle({ load, vehicle });
  const tow = towVehicle && checkTow(towVehicle, trailer);
  if (tow?.verdict === 'over') {
    const { id, reason } = findByStatus(tow.checks, 'over');
    // The weight checks come first, so a hookup check is found only if none of them is over.
    const isHookupMismatch = HOOKUP_CHECK_IDS.includes(id);
    return { status: 'over', label: getTowLabel(id, trailer), reason, isHookupMismatch };
  }
  if (loadChecks.length === 0) return null;

  const gap = findByStatus(loadChecks, 'unknown')?.reason ?? findLoadGap(load);
  if (gap) return { status: 'unknown', label: 'May fit', reason: gap };
  if (
    canComputeBalance(load, trailer) &&
    !findBalanceBand({ load, vehicle: towVehicle }, trailer)
  ) {
    return {
      status: 'unknown',
      label: 'Hard to balance',
      reason: 'Your load can’t be balanced on it.',
    };
  }
  if (!tow || tow.verdict === 'within') return { status: 'fits', label: 'Fits', reason: null };
  return { status: 'conditional', label: 'Load fits', ...describeTowDoubt(tow) };
}
