import { checkBrakes, checkHitch, checkPlug } from './hookupChecks.js';
import { checkPayload, checkTongue, checkWeight } from './weightChecks.js';

const CHECKS = [
  { id: 'payload', label: 'Load', run: checkPayload },
  { id: 'weight', label: 'Loaded weight', run: checkWeight },
  { id: 'tongue', label: 'Tongue weight', run: checkTongue },
  { id: 'hitch', label: 'Hitch', run: checkHitch },
  { id: 'plug', label: 'Lights plug', run: checkPlug },
  { id: 'brakes', label: 'Brakes', run: checkBrakes },
];

const WORST_FIRST = ['over', 'depends', 'warning', 'unknown', 'likely', 'within'];

/**
 * Advice on towing `trailer` with `vehicle`. Each check is `{ id, label, status, reason }`, and a
 * settled weight also has `figureLb` and `limitLb`. A caution also has a one-line `summary`, and a
 * `topic` of a few words. The verdict is the worst status.
 */
export function checkTow(vehicle, trailer) {
  const checks = CHECKS.map(({ run, ...check }) => ({ ...check, ...run(vehicle, trailer) }));
  const verdict = WORST_FIRST.find((worst) => checks.some(({ status }) => status === worst));
  return { verdict, checks };
}
