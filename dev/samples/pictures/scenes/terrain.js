import {
  circle,
  crossbars,
  darken,
  ellipse,
  lighten,
  place,
  rect,
  shape,
  spread,
  uprights,
} from '@towfolk/domain/drawings';
import { HEIGHT, shadedBand, WIDTH } from '../canvas.js';

// Where the scenery ends and the ground that the trailer stands on begins.
export const VERGE_Y = 540;

// The land is drawn this much taller, then lifted, so that thin frames show against plain ground.
export const LAND_LIFT = 44;
const LAND_BOTTOM = HEIGHT + LAND_LIFT;

export function hills(dice, y, swell, color) {
  const phase = dice.pick([0, 1]);
  const start = dice.between(-300, 0);
  const crests = spread(start, start + 1600, 6).map((x, index) => [
    x,
    y + swell * ((index + phase) % 2 ? 1 : -1) * dice.between(0.35, 1),
  ]);
  const slopes = crests.slice(1).map(([x, top]) => `S${x - 140} ${top} ${x} ${top}`);
  return shape(`M${crests[0]}${slopes.join('')}V${VERGE_Y}H${start}z`, color);
}

function peak(color, snow) {
  return [
    shape('M-130 0l62-58 14 4L0-110l44 50 14-3L130 0z', color),
    snow && shape('M0-110l28 32-15-5-7 13-11-13-12 7-1-7-13 5z', snow),
    shape('M0-110l44 50 14-3L130 0H26L4-38l10-20-16-24z', '#1a204022'),
  ];
}

export const mountains = (dice, base, color, snow) =>
  [330, 900, 40, 1170, 610].map((x) =>
    place(
      { x: x + dice.between(-80, 80), y: base, scale: dice.between(1.9, 3.3) },
      peak(color, snow),
    ),
  );

const FAR_PINE = 'M0-100l11 30H6l12 28h-6l16 42h-56l16-42h-6l12-28h-5z';

export const treeline = (dice, base, height, color) => [
  rect(0, base - height / 4, WIDTH, VERGE_Y - base + height / 4, color),
  scatter(dice, spread(0, WIDTH, 48), base - height / 5, height / 125, shape(FAR_PINE, color)),
];

/** Copies of a figure near each of `xs`, no two quite the same size. */
export const scatter = (dice, xs, y, scale, figure) =>
  xs.map((x) =>
    place({ x: x + dice.between(-28, 28), y, scale: scale * dice.between(0.78, 1.2) }, figure),
  );

export const ground = (color) => [
  rect(0, VERGE_Y - 1, WIDTH, LAND_BOTTOM - VERGE_Y + 1, color),
  rect(0, VERGE_Y - 1, WIDTH, 7, darken(color, 0.08)),
];

export const gravel = (dice, color) => [
  ground(color),
  shape(
    `M0 ${dice.between(690, 740)}Q500 ${dice.between(670, 780)} 1200 ${dice.between(690, 750)}V${LAND_BOTTOM}H0z`,
    darken(color, 0.05),
  ),
  spread(20, WIDTH - 20, 26).map((x) => {
    const size = dice.between(2, 4.5);
    return ellipse(x, dice.between(565, LAND_BOTTOM), size * 2, size * 0.7, darken(color, 0.13));
  }),
];

const tuft = (color) =>
  shape('M-9 0q0-10-7-18 10 4 13 13 0-14 5-23 3 11 2 22 4-8 13-11-7 8-7 17z', color);

/** Grass and wildflowers in the near corners, which frame the trailer. */
export const meadowCorners = (dice, grass, petal) =>
  [false, true].map((mirrored) =>
    place({ x: mirrored ? WIDTH : 0, y: LAND_LIFT + dice.between(0, 36), mirrored }, [
      shape('M0 690q190-6 380 110H0z', grass),
      [
        [44, 700],
        [150, 720],
        [250, 756],
      ].map(([x, y]) => [
        place({ x, y, scale: dice.between(1, 1.7) }, tuft(darken(grass, 0.16))),
        petal &&
          [0, 1].map(() => circle(x + dice.between(-40, 30), y + dice.between(14, 60), 5, petal)),
      ]),
    ]),
  );

export const railFence = (color) => [
  crossbars([496, 517], 0, WIDTH, color, 6),
  uprights(spread(24, WIDTH - 24, 13), 484, VERGE_Y - 4, color, 9),
];

export const water = (dice, top, near, far) => [
  shadedBand('water', top, VERGE_Y, [far, near]),
  spread(0, WIDTH, 20).map((x) =>
    rect(
      x,
      dice.between(top + 10, VERGE_Y - 12),
      dice.between(30, 110),
      3,
      lighten(far, 0.45),
      1.5,
    ),
  ),
];
