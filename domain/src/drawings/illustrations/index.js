import { svg } from '../svg.js';
import { list } from './list.js';
import { rent } from './rent.js';
import { idCard, messages, selfie, support } from './spots.js';
import { towVehicle } from './towVehicle.js';
import { trust } from './trust.js';

const ILLUSTRATIONS = { rent, list, trust, idCard, selfie, messages, support, towVehicle };

export const ILLUSTRATION_NAMES = Object.keys(ILLUSTRATIONS);

export const drawIllustration = (name, { scheme = 'light' } = {}) =>
  svg(320, 240, ILLUSTRATIONS[name](scheme));
