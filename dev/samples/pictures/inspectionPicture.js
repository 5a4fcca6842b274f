import { line, place, shape, trailerFigure } from '@towfolk/domain/drawings';
import { toJpeg } from './canvas.js';
import { endView } from './endView.js';
import { finishFor } from './finish.js';
import { scene } from './scenes/index.js';
import { centerStage, mirror } from './staging.js';

const END_VIEW_WIDTH = 140;
const END_VIEW_SCALE = 4.9;

// Walled trailers take the knock on a panel, open ones on the frame rail.
const WALLED = ['enclosed', 'dump', 'horse', 'other'];
const HIGH_RAIL_Y = { flatbed: 80, gooseneck: 80, snowmobile: 83 };

const scrapedDent = () => [
  shape('M-15-1l7-6 9 2 8-3 7 7-5 7-10-1-9 3z', '#14182666'),
  shape('M-10 0l6-4 6 3 7-2 2 4-8 3-6-1-4 2z', '#a85a2a'),
  line('M-21-1l17-3 5 2 19-4M-18 3l14-2 6 2 20-4M-11 6l20-1', '#eef0f3', 0.9),
];

function damageAt(type, x, railY) {
  const spot = WALLED.includes(type) ? { y: 73 } : { y: railY, scale: 0.7 };
  return place({ x, ...spot }, scrapedDent());
}

function fromTheSide(type, finish, damaged) {
  return centerStage([
    trailerFigure(type, { ...finish, loaded: false }),
    damaged && damageAt(type, 102, HIGH_RAIL_Y[type] ?? 90.5),
  ]);
}

function fromTheEnd(type, finish, damaged, isRear) {
  const figure = [endView(type, finish.color, isRear), damaged && damageAt(type, 19, 90)];
  return centerStage(place({ x: END_VIEW_WIDTH / 2 }, figure), END_VIEW_WIDTH, END_VIEW_SCALE);
}

/** With a listing's `seed`, shows that listing's trailer, empty, where it is kept. */
export function renderInspectionPicture({ type, seed, side, damaged = false }) {
  const finish = finishFor(type, seed);
  const trailer = ['left', 'right'].includes(side)
    ? fromTheSide(type, finish, damaged)
    : fromTheEnd(type, finish, damaged, side === 'rear');
  const picture = [scene({ type, seed, angle: side }), trailer];
  return toJpeg(side === 'right' ? mirror(picture) : picture);
}
