import { darken, HUES, inksFor } from '../inks.js';
import { circle, line, rect, ring, shape, spread } from '../svg.js';
import { backdrop, checkBadge, tonesFor } from './props.js';

function chain([fromX, fromY], [toX, toY], color) {
  const heights = spread(fromY, toY, 17);
  return spread(fromX, toX, heights.length).map((x, link) =>
    ring(x, heights[link], 4.2, color, 2.6),
  );
}

/** From above: a bumper on the left, a trailer's tongue on the right, and the chains crossed beneath. */
export function crossedChains(scheme) {
  const { steel } = inksFor(scheme);
  return [
    backdrop(tonesFor(scheme)),
    chain([104, 82], [206, 152], darken(HUES.amber, 0.25)),
    chain([104, 158], [206, 88], HUES.amber),
    rect(24, 48, 62, 144, HUES.blue, 12),
    [56, 164].map((y) => rect(76, y, 10, 20, HUES.red, 3)),
    rect(86, 54, 14, 132, HUES.zinc, 6),
    rect(98, 114, 26, 12, HUES.zinc, 2),
    line('M250 72l-36 14v68l36 14M250 120H130', steel, 9),
    circle(128, 120, 12, steel),
    circle(128, 120, 5, HUES.white),
    rect(244, 48, 54, 144, steel, 8),
    spread(54, 162, 5).map((y) => rect(250, y, 42, 24, HUES.wood, 3)),
    checkBadge(160, 192, 16),
  ];
}

const crate = (x, y, width, height, color) => [
  rect(x, y, width, height, color, 4),
  rect(x + width / 2 - 5, y, 10, height / 3, darken(color)),
];

/** From the side, with the hitch on the left: the larger share of the load sits ahead of the axle. */
export function balancedLoad(scheme) {
  const { steel, rubber } = inksFor(scheme);
  return [
    backdrop(tonesFor(scheme)),
    crate(84, 90, 52, 54, HUES.amber),
    crate(139, 80, 52, 64, HUES.amber),
    crate(201, 104, 40, 40, HUES.wood),
    crate(244, 116, 28, 28, HUES.wood),
    line('M84 66v-8h107v8', HUES.amber, 4),
    line('M201 66v-8h71v8', HUES.wood, 4),
    spread(40, 132, 9).map((y) => circle(196, y, 1.6, steel)),
    rect(78, 144, 200, 11, steel, 3),
    line('M80 152H32', steel, 7),
    shape('M20 156q0-12 11-12t11 12z', steel),
    circle(31, 160, 5, HUES.zinc),
    rect(272, 146, 8, 7, HUES.red, 2),
    circle(196, 168, 22, rubber),
    circle(196, 168, 11, HUES.alloy),
    circle(196, 168, 4, steel),
    checkBadge(108, 186, 16),
  ];
}
