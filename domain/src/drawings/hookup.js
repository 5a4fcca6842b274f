import { darken, HUES, inksFor, lighten } from './inks.js';
import { wheel } from './parts.js';
import { circle, faded, line, place, rect, ring, shape, spread, svg } from './svg.js';

// Close-ups on a 120×80 canvas, with the vehicle on the left. The part to look at is amber.
const CANVAS = [120, 80];

const drawBall = (x, baseY, radius, color) => [
  rect(x - radius * 0.45, baseY - radius, radius * 0.9, radius, darken(color, 0.18)),
  rect(x - radius, baseY - 3, radius * 2, 3, color, 1.2),
  circle(x, baseY - radius * 1.7, radius, color),
  circle(x - radius * 0.35, baseY - radius * 2.05, radius * 0.26, lighten(color, 0.65)),
];

const drawBallMount = (radius) => (ink) => [
  line('M34 42h20l9 17h33', ink.steel, 9),
  rect(12, 32, 30, 20, HUES.zinc, 3),
  circle(29, 42, 3, HUES.alloy),
  rect(76, 63, 14, 6, HUES.zinc, 1),
  drawBall(83, 55, radius, HUES.amber),
];

/** A pickup's cab and open bed around `content`, which is drawn standing on y = 62. */
const drawInTruckBed = (ink, content) => [
  faded(0.25, rect(28, 34, 86, 22, HUES.blue)),
  place({ x: 27, y: 9, scale: 0.72 }, content),
  shape('M2 10h18q6 0 7 6l3 18v20h80V34h6v32H2z', HUES.blue),
  shape('M2 15h16q3 0 3.5 3l2 14H2z', HUES.tintedGlass),
  rect(113, 38, 3, 10, HUES.red, 1),
  wheel(72, 68, 11.5, { ink, rim: HUES.alloy }),
];

const HITCH_FIGURES = {
  ball_2in: drawBallMount(11),
  ball_2_5_16in: drawBallMount(15),
  gooseneck: (ink) =>
    drawInTruckBed(ink, [rect(38, 58, 46, 4, ink.steel, 1.5), drawBall(61, 58, 14, HUES.amber)]),
  fifth_wheel: (ink) =>
    drawInTruckBed(ink, [
      line('M40 59l14-19h14l14 19M34 59h54', ink.steel, 6),
      shape('M36 26q0-12 24-12h28l-20 9h-9a4 3 0 0 0 0 6h9l24 9H60q-24 0-24-12z', HUES.amber),
      shape('M36 26q0 12 24 12h32v4H60q-24 0-24-12z', darken(HUES.amber, 0.25)),
    ]),
  pintle: (ink) => [
    rect(12, 34, 28, 16, HUES.zinc, 3),
    rect(36, 14, 10, 54, ink.steel, 3),
    line('M48 27q20-12 36 4', darken(HUES.amber, 0.25), 8),
    line('M50 42q2 18 19 18t17-22', HUES.amber, 11),
    circle(52, 26, 2.4, HUES.black),
  ],
};

/** The vehicle's half of a hitch. `hitch` is a key of the catalog's HITCHES. */
export const drawHitch = (hitch, { scheme = 'light' } = {}) =>
  svg(...CANVAS, HITCH_FIGURES[hitch](inksFor(scheme)));

const drawCoupler = (ink, latchColor) => [
  line('M8 62h40', ink.steel, 8),
  drawBall(38, 58, 9, HUES.alloy),
  rect(70, 32, 46, 15, ink.steel, 2),
  shape('M24 46v-5a14 14 0 0 1 24-10h34v18H54l-3-3z', HUES.zinc),
  rect(48, 23, 12, 9, darken(HUES.zinc), 2),
  line('M50 22h32l5-3', latchColor, 5),
];

const drawChain = (fromY, toY, color) =>
  spread(0, 1, 11).map((share) =>
    ring(26 + share * 62, fromY + share * (toY - fromY), 3, color, 2),
  );

const STEP_FIGURES = {
  coupler: (ink) => [drawCoupler(ink, HUES.amber), line('M72 4v10m-4-4l4 4 4-4', HUES.amber, 2.6)],
  pin: (ink) => [
    drawCoupler(ink, HUES.alloy),
    faded(0.25, circle(55, 26, 19, HUES.amber)),
    line('M55 13q17 12 0 26', darken(HUES.amber, 0.2), 2),
    line('M55 13v26', HUES.amber, 4.5),
    circle(55, 12, 4, HUES.amber),
  ],
  chains: (ink) => [
    drawChain(18, 60, darken(HUES.amber, 0.25)),
    drawChain(62, 20, HUES.amber),
    rect(4, 6, 14, 68, HUES.blue, 4),
    rect(17, 9, 7, 62, HUES.zinc, 3),
    line('M114 12L92 20v40l22 8M114 40H38', ink.steel, 5),
    rect(22, 37, 12, 6, HUES.zinc),
    circle(37, 40, 7, ink.steel),
  ],
  bedChains: (ink) =>
    drawInTruckBed(ink, [
      [28, 94].map((anchorX) =>
        spread(0, 1, 9).map((share) =>
          ring(61 + (anchorX - 61) * share, 20 + 39 * Math.sqrt(share), 3, HUES.amber, 2),
        ),
      ),
      line('M61 54V10h60', ink.steel, 12),
    ]),
  breakaway: (ink) => [
    place({ x: 22, y: 22, scale: 0.8 }, drawCoupler(ink, HUES.alloy)),
    rect(4, 14, 16, 46, HUES.blue, 4),
    rect(6, 56, 22, 19, HUES.zinc, 3),
    rect(94, 37, 18, 11, HUES.red, 2.5),
    line('M94 42C70 42 84 10 62 14S44 38 27 52', HUES.amber, 3),
    ring(24, 55, 4, HUES.amber, 2.6),
  ],
  jack: (ink) => [
    line('M10 75h100', HUES.zinc, 2),
    rect(8, 34, 104, 12, ink.steel, 2),
    rect(56, 48, 7, 9, HUES.alloy),
    rect(47, 55, 25, 5, HUES.amber, 2),
    rect(53, 16, 13, 35, HUES.amber, 3),
    line('M59.5 16V9h16V4', HUES.zinc, 3.4),
    line('M88 68V54m-5 5l5-5 5 5', HUES.amber, 2.8),
  ],
  lights: (ink) => [
    [12, 94].map((x) => rect(x, 46, 14, 28, ink.rubber, 4)),
    line('M30 46V16h60v30M45 16v30M60 16v30M75 16v30', ink.steel, 3),
    rect(18, 44, 84, 14, ink.steel, 3),
    rect(52, 47, 16, 8, HUES.white, 1.5),
    [
      [29, HUES.amber],
      [91, HUES.red],
    ].map(([x, color]) => [
      faded(0.3, circle(x, 51, 15, color)),
      rect(x - 8, 46.5, 16, 9, color, 3),
    ]),
  ],
};

export const HOOKUP_PARTS = Object.keys(STEP_FIGURES);

/** One of HOOKUP_PARTS, as it looks when it is ready for the road. */
export const drawHookupPart = (part, { scheme = 'light' } = {}) =>
  svg(...CANVAS, STEP_FIGURES[part](inksFor(scheme)));
