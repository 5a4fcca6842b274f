import { TRAILER_TYPES } from '../catalog/index.js';
import { listBookedExtras } from '../extras/index.js';

const COMMON_CHECKS = {
  tires: 'Tires are inflated and undamaged',
  lights: 'Brake, turn and marker lights work',
  coupler: 'Coupler locks and safety chains are sound',
  jack: 'Jack raises and lowers',
  body: 'No damage beyond what the photos show',
};

/** `{ id, label }` for each check of a booking's trailer and extras. A tick means "in order". */
export function listChecklistItems(booking) {
  const trailerChecks = { ...COMMON_CHECKS, ...TRAILER_TYPES[booking.type].checks };
  return [
    ...Object.entries(trailerChecks).map(([id, label]) => ({ id, label })),
    // A booking's extras never change, so the index identifies one in both inspections.
    ...listBookedExtras(booking).map(({ name }, index) => ({
      id: `extra_${index}`,
      label: `${name}: all there and undamaged`,
    })),
  ];
}
