import { LOAD_PRESETS, LOADS } from '../catalog/index.js';
import { formatNumber, formatPounds } from '../format/index.js';
import { getLoadingAdvice } from './advice.js';
import { canComputeBalance, findBalanceBand } from './balance.js';
import { planFillLine } from './fill.js';
import { checkFit } from './fit.js';
import { formatInches, getLoadName, getLoadWeightLb } from './load.js';
import { checkLoad } from './loadCheck.js';
import { DELIVERY_NOTE, listLoadingNotes, listOverloadNotes } from './notes.js';

const STRAPPED_OVER_FIGURES = ['furniture', 'lumber', 'crate'];

// For loads whose weight is not centered in their outline.
const CENTERING_HINTS = {
  car: 'Drive it on engine first.',
  pickup: 'Drive it on engine first.',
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

function describeVerdict({ status, label, reason }, load, trailer) {
  if (status === 'over' || status === 'unknown') return { status, title: label, text: reason };
  const noun = LOAD_PRESETS[load.preset]?.noun ?? 'load';
  const namePrefix = load.preset && noun === 'load' && `${getLoadName(load)}:`;
  const text = [namePrefix, describeMargins(load, trailer), reason].filter(Boolean).join(' ');
  return { status, title: `Your ${noun} fits`, text };
}

function describeBand({ minFt, maxFt, tongueLb }, { figure }, { axles }) {
  const range = [...new Set([minFt, maxFt])].map(formatHalfFeet).join(' to ');
  const sentences = [
    'Hitch up before you load.',
    CENTERING_HINTS[figure],
    axles > 1 && 'Measure from the axles’ midpoint.',
    `Centered there, it puts about ${formatPounds(tongueLb)} on your hitch.`,
    'Too far back and the trailer sways. This is an estimate.',
  ];
  return {
    title: `Center it ${range} ft ahead of the axle`,
    text: sentences.filter(Boolean).join(' '),
  };
}

// 49 CFR 393.106 requires half of weightLb, but counts a strap that ends on the cargo at half its limit.
function describeStraps({ figure, grid, isStrappedOver }, weightLb) {
  const text = `Their working load limits should add up to ${formatPounds(weightLb)} or more. Check them after your first 15 minutes.`;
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

function planFill({ material, vehicle }, trailer) {
  const carriesBulk = material
    ? LOADS.gravel.carriers.includes(trailer.type)
    : trailer.type === 'dump';
  return carriesBulk ? planFillLine({ material: material ?? 'gravel', vehicle }, trailer) : null;
}

const NO_TOW_VEHICLE = { hasNoHitch: true };

/**
 * How to load `trailer`. `load` and `vehicle` may be null; `material` overrides the load's; the host
 * tows a trailer that `isDelivered`. Returns the `verdict` on the load, cautions as `notes`, a `fill`
 * for loose material, and either a `balance` or, where none can be computed or the load is over, `advice`.
 */
export function planLoad({ load, vehicle, material = load?.material, isDelivered }, trailer) {
  const setup = { load, vehicle: isDelivered || vehicle?.hasNoHitch ? NO_TOW_VEHICLE : vehicle };
  const fit = load && checkFit(setup, trailer);
  const isLoadable = Boolean(fit) && (fit.status !== 'over' || fit.isHookupMismatch);
  const balance = isLoadable ? planBalance(setup, trailer) : null;
  const fill = planFill({ material, vehicle: setup.vehicle }, trailer);
  const notes = isLoadable ? listLoadingNotes(setup, trailer) : listOverloadNotes(load, trailer);
  return {
    verdict: fit ? describeVerdict(fit, load, trailer) : null,
    notes: isDelivered ? [...notes, DELIVERY_NOTE] : notes,
    balance,
    fill,
    advice: balance ? null : getLoadingAdvice(trailer, { isBulk: Boolean(fill) }),
  };
}
