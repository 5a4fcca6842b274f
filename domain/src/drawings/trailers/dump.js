import { darken, HUES, lighten } from '../inks.js';
import {
  fenderedWheels,
  markerLight,
  reflectiveTape,
  tallTailLight,
  tongue,
  tongueBox,
} from '../parts.js';
import { circle, line, place, rect, shape, spread } from '../svg.js';

const axles = [142, 170];
export const DUMP_PAINT = '#f08a24';
const GRAVEL = '#9b948b';

// Drawn from its hinge, at the rear of the floor, so that it can tip.
const dumpBox = (color) => [
  rect(-156, -38, 156, 38, color, 1.5),
  rect(-156, -34, 156, 4, darken(color, 0.16)),
  spread(-156, -5, 7).map((x) => rect(x, -36, 5, 36, darken(color, 0.24))),
  rect(-158, -40, 160, 6, lighten(color, 0.2), 1.5),
  rect(-157, -5, 158, 5, darken(color, 0.36), 1),
  shape('M-156-40v-7h12l9 7z', darken(color, 0.24)),
  markerLight(-148, -4.2),
  tallTailLight(-4.3, -24),
];

const gravelHeap = () => [
  shape('M-140-38q22-19 42-17 20-11 42-2 26 0 48 19z', GRAVEL),
  spread(-116, -36, 9).map((x, index) =>
    circle(x, -44 - ((index * 5) % 8), 1.5, darken(GRAVEL, 0.25)),
  ),
];

export const dump = {
  axles,
  draw({ color = DUMP_PAINT, loaded, ...style }) {
    // A parked dump trailer shows off by tipping; on the road its load lies level.
    const tipped = loaded && !style.hitched;
    return [
      tongue(58, style),
      tongueBox(39),
      tipped && [
        line('M122 88l-18-31', HUES.alloy, 3.4),
        line('M122 88l-8-14', style.ink.steel, 6.5),
      ],
      rect(56, 86, 164, 8, style.ink.steel, 1.5),
      reflectiveTape(66, 89, 3),
      place({ x: 219, y: 86, turn: tipped ? 13.5 : 0 }, [
        loaded && !tipped && gravelHeap(),
        dumpBox(color),
      ]),
      fenderedWheels(axles, style),
    ];
  },
};
