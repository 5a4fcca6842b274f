import { BRAKES, HITCHES, PLUGS } from '../catalog/index.js';
import { formatPounds } from '../format/index.js';

const describeSpare = ({ spareLocation, gear }) =>
  spareLocation || (gear?.includes('spare_tire') && 'Included');

const FACTS = {
  hitch: ['Hitch', ({ hitch }) => HITCHES[hitch]],
  plug: ['Plug', ({ plug }) => PLUGS[plug]],
  brakes: ['Brakes', ({ brakes }) => BRAKES[brakes]],
  capacityLb: ['Capacity', ({ capacityLb }) => capacityLb && formatPounds(capacityLb)],
  emptyWeightLb: [
    'Empty weight',
    ({ emptyWeightLb }) => emptyWeightLb && formatPounds(emptyWeightLb),
  ],
  spare: ['Spare tire', describeSpare],
  tireSize: ['Tire size', ({ tireSize }) => tireSize],
  plate: ['Plate', ({ plate }) => plate],
  vin: ['VIN', ({ vin }) => vin],
};

/** The facts of a Booking's trailer that `names` lists, as `{ label, value }`. An unknown `value` is null. */
export function listTrailerFacts({ trailer, identification }, names) {
  const fields = { ...trailer, ...identification };
  return names.map((name) => {
    const [label, formatValue] = FACTS[name];
    return { label, value: formatValue(fields) || null };
  });
}
