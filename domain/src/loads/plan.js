import { LOAD_PRESETS, LOADS } from '../catalog/index.js';
import { formatNumber, formatPounds } from '../format/index.js';
import { checkTow } from '../towing/index.js';
import { getLoadingAdvice } from './advice.js';
import { canComputeBalance, findBalanceBand, hasBalanceModel } from './balance.js';
import { describeFill, findFillLimit } from './fill.js';
import { checkFit, getTowingVehicle } from './fit.js';
import { formatInches, getLoadName, getLoadWeightLb } from './load.js';
import { checkLoad } from './loadCheck.js';

const STRAPPED_OVER_FIGURES = ['furniture', 'lumber', 'crate'];

// For loads whose weight is not centered in their outline.
const CENTERING_HINTS = {
  machine: 'Its center is nearer the engine than the bucket.',
  furniture: 'Put the heaviest pieces there.',
};

/** "1½" */
const formatHalfFeet = (feet) => `${Math.floor(feet) || ''}${feet % 1 ? '½' : ''}`;

function describeMargins(load, trailer) {
  const weights = `${formatNumber(getLoadWeightLb(load))} of ${formatPounds(trailer.capacityLb)}`;
  const spareIn = Math.floor(checkLoad(load, trailer).find(({ id }) => id === 'width')?.spare);
  if (Number.isNaN(spareIn)) return `${weights}.`;
  return `${weights}, with ${spareIn ? formatInches(spareIn) : 'nothing'} to spare across.`;
}

function describeVerdict({ load, vehicle }, trailer) {
  const fit = load && checkFit({ load, vehicle }, trailer);
  if (!fit) return null;
  if (fit.status !== 'fits') return { status: fit.status, title: fit.label, text: fit.reason };
  const noun = LOAD_PRESETS[load.preset]?.noun ?? 'load';
  const namePrefix = load.preset && noun === 'load' && `${getLoadName(load)}:`;
  const text = [namePrefix, describeMargins(load, trailer), fit.reason].filter(Boolean).join(' ');
  return { status: 'fits', title: `Your ${noun} fits`, text };
}

function describeBand({ minFt, maxFt, tongueLb }, { figure }, { axles }) {
  const range = [...new Set([minFt, maxFt])].map(formatHalfFeet).join(' to ');
  const sentences = [
    CENTERING_HINTS[figure],
    axles > 1 && 'Measure from the axles’ midpoint.',
    `That puts about ${formatPounds(tongueLb)} on your hitch.`,
    'Too far back and the trailer sways. This is an estimate.',
  ];
  return {
    title: `Center it ${range} ft ahead of the axle`,
    text: sentences.filter(Boolean).join(' '),
  };
}

function describeStraps({ figure, grid, isStrappedOver }, weightLb) {
  const text = `Their working load limits should add up to ${formatPounds(Math.ceil(weightLb / 2))} or more. Check them after your first 15 minutes.`;
  if (isStrappedOver) return { title: 'At least two straps over each stack', text };
  const ties = figure === 'machine' ? 'chains' : 'straps';
  return { title: `Four ${ties}${grid[0] * grid[1] > 1 ? ' each' : ''}, pulling apart`, text };
}

function planBalance({ load, vehicle }, trailer) {
  const band = canComputeBalance(load, trailer) && findBalanceBand({ load, vehicle }, trailer);
  if (!band) return null;
  const { figure = 'crate', grid = [1, 1] } = LOAD_PRESETS[load.preset] ?? {};
  const cargo = { figure, grid, isStrappedOver: STRAPPED_OVER_FIGURES.includes(figure) };
  return {
    load,
    band,
    cargo,
    placement: describeBand(band, cargo, trailer),
    straps: describeStraps(cargo, load.weightLb),
  };
}

function listNotes({ load, vehicle }, trailer) {
  const towVehicle = getTowingVehicle({ load, vehicle });
  const checks = towVehicle ? checkTow(towVehicle, trailer).checks : [];
  const warnings = checks.filter(({ status }) => status === 'warning').map(({ reason }) => reason);
  if (trailer.emptyWeightLb || load.material || !hasBalanceModel(trailer)) return warnings;
  return [
    'The host hasn’t given the trailer’s empty weight, so we can’t work out where your load goes.',
    ...warnings,
  ];
}

function listOverloadNotes(load, { capacityLb }) {
  const excessLb = load ? getLoadWeightLb(load) - capacityLb : 0;
  if (excessLb <= 0) return [];
  return [
    `No way of loading makes this safe. Leave ${formatPounds(excessLb)} for another trip, or choose a trailer that carries more.`,
  ];
}

function planFill({ material, vehicle }, trailer) {
  const carriesBulk = material
    ? LOADS.gravel.carriers.includes(trailer.type)
    : trailer.type === 'dump';
  if (!carriesBulk) return null;
  const limit = findFillLimit({ material: material ?? 'gravel', vehicle }, trailer);
  return { ...limit, ...describeFill(limit, trailer) };
}

/**
 * How to load `trailer`. `load` and `vehicle` may be null; `material` overrides the load's. Returns the
 * `verdict` on the load, cautions as `notes`, a `fill` for loose material, and either a `balance` or,
 * where none can be computed or the load is over, `advice`.
 */
export function planLoad({ load, vehicle, material = load?.material }, trailer) {
  const verdict = describeVerdict({ load, vehicle }, trailer);
  const isLoadable = Boolean(verdict) && verdict.status !== 'over';
  const balance = isLoadable ? planBalance({ load, vehicle }, trailer) : null;
  const fill = planFill({ material, vehicle }, trailer);
  return {
    verdict,
    notes: isLoadable ? listNotes({ load, vehicle }, trailer) : listOverloadNotes(load, trailer),
    balance,
    fill,
    advice: balance ? null : getLoadingAdvice(trailer, { isBulk: Boolean(fill) }),
  };
}
