import { inksFor } from '../inks.js';
import { BUMPER_HITCH, GROUND_Y } from '../parts.js';
import { PICKUP_BALLS, pickupFigure } from '../pickup.js';
import { place, svg } from '../svg.js';
import { boat } from './boat.js';
import { carHauler } from './carHauler.js';
import { dump } from './dump.js';
import { enclosed } from './enclosed.js';
import { equipment } from './equipment.js';
import { flatbed } from './flatbed.js';
import { gooseneck } from './gooseneck.js';
import { horse } from './horse.js';
import { motorcycle } from './motorcycle.js';
import { other } from './other.js';
import { snowmobile } from './snowmobile.js';
import { utility } from './utility.js';

const TRAILERS = {
  car_hauler: carHauler,
  enclosed,
  flatbed,
  equipment,
  gooseneck,
  dump,
  utility,
  boat,
  horse,
  snowmobile,
  motorcycle,
  other,
};

export const DRAWN_TRAILER_TYPES = Object.keys(TRAILERS);
export const TRAILER_WIDTH = 240;
const PICKUP_SCALE = 0.88;

/** A trailer without the `<svg>` around it, 240 wide and standing on GROUND_Y. */
export function trailerFigure(
  type,
  { scheme = 'light', loaded = true, hitched = false, variant = 0, color, cargoColor, rim } = {},
) {
  const ink = inksFor(scheme);
  return TRAILERS[type].draw({ ink, loaded, hitched, variant, color, cargoColor, rim });
}

export const axlesOf = (type) => TRAILERS[type].axles;

/** A pickup with the trailer on its bumper or in its bed, and how wide the two are together. */
export function rigFigure(type, { truckColor, ...options } = {}) {
  const { bedHitch } = TRAILERS[type];
  const [ballX, coupler] = bedHitch
    ? [PICKUP_BALLS.bed, bedHitch]
    : [PICKUP_BALLS.bumper, BUMPER_HITCH];
  const x = ballX * PICKUP_SCALE - coupler.x;
  const trailer = place({ x }, trailerFigure(type, { ...options, hitched: true }));
  const pickup = place(
    { y: GROUND_Y * (1 - PICKUP_SCALE), scale: PICKUP_SCALE },
    pickupFigure({ scheme: options.scheme, color: truckColor }),
  );
  // The bed's wall hides a gooseneck's coupler, while a bumper coupler hides the ball.
  return { width: x + TRAILER_WIDTH, figure: bedHitch ? [trailer, pickup] : [pickup, trailer] };
}

/** `color` is the trailer's paint, as six-digit hex. */
export const drawTrailer = (type, { scheme = 'light', color } = {}) =>
  svg(TRAILER_WIDTH, 120, trailerFigure(type, { scheme, color }));
