import { TRAILER_TYPES } from '../catalog/index.js';

const COMMON_CHECKS = {
  tires: 'Tires are inflated and undamaged',
  lights: 'Brake, turn and marker lights work',
  coupler: 'Coupler locks and safety chains are sound',
  jack: 'Jack raises and lowers',
  body: 'No damage beyond what the photos show',
};

/** `{ id, label }` for each thing to check on a type of trailer. A tick means that it is in order. */
export const checklistFor = (type) =>
  Object.entries({ ...COMMON_CHECKS, ...TRAILER_TYPES[type].checks }).map(([id, label]) => ({
    id,
    label,
  }));
