import { svg } from '../svg.js';
import { list } from './list.js';
import { rent } from './rent.js';
import { idCard, idInReview, idRejected, messages, selfie, support, trips } from './spots.js';
import { balancedLoad, crossedChains } from './towingDiagrams.js';
import { towVehicle } from './towVehicle.js';
import { trust } from './trust.js';

const ILLUSTRATIONS = {
  rent,
  list,
  trust,
  idCard,
  idInReview,
  idRejected,
  balancedLoad,
  crossedChains,
  selfie,
  messages,
  support,
  trips,
  towVehicle,
};

export const ILLUSTRATION_NAMES = Object.keys(ILLUSTRATIONS);

export const drawIllustration = (name, { scheme = 'light' } = {}) =>
  svg(320, 240, ILLUSTRATIONS[name](scheme));
