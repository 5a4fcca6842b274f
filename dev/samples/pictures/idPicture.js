import {
  crossbars,
  darken,
  HUES,
  lighten,
  place,
  rect,
  shape,
  spread,
} from '@towfolk/domain/drawings';
import escapeHtml from 'escape-html';
import { HEIGHT, toJpeg, WIDTH } from './canvas.js';
import { diceFor } from './dice.js';
import { portraitFigure } from './portrait.js';

const INK = '#1f2a44';
const NAME_WIDTH = 520;
const WIDE_LETTER_EMS = 0.7;

const lettering = (x, y, size, fill, words) =>
  `<text x="${x}" y="${y}" font-family="sans-serif" font-weight="700" font-size="${size}" fill="${fill}">${escapeHtml(words)}</text>`;

const field = (x, y, label, value, size = 34) => [
  lettering(x, y, 19, '#66708a', label),
  lettering(x, y + 44, size, INK, value),
];

const tabletop = (wood) => [
  rect(0, 0, WIDTH, HEIGHT, wood),
  crossbars(spread(70, 730, 5), 0, WIDTH, darken(wood, 0.14), 4),
];

/** A made-up license from a made-up place, with the face that `renderPortrait` gives this seed. */
export function renderIdPicture({ name, seed }) {
  const dice = diceFor(seed, 'license');
  const band = dice.pick(['#27598f', '#25705c', '#6a4a9c']);
  const nameSize = Math.min(44, NAME_WIDTH / (name.length * WIDE_LETTER_EMS));
  return toJpeg([
    tabletop(dice.pick(['#b98d5f', '#8a6446', '#cdb391'])),
    rect(136, 126, 940, 572, '#14182640', 40),
    rect(130, 114, 940, 572, '#f8f7f1', 36),
    shape('M130 234v-84q0-36 36-36h868q36 0 36 36v84z', band),
    shape('M130 590q230-70 470-10t470-30v100q0 36-36 36H166q-36 0-36-36z', lighten(band, 0.84)),
    lettering(176, 170, 36, '#ffffff', 'STATE OF ANYWHERE'),
    lettering(176, 208, 22, lighten(band, 0.7), 'DRIVER LICENSE'),
    rect(806, 142, 222, 64, HUES.amber, 14),
    lettering(828, 189, 40, INK, 'SAMPLE'),
    place({ x: 176, y: 276, scale: 3 }, portraitFigure(seed)),
    field(516, 300, 'NAME', name, nameSize),
    field(516, 406, 'NUMBER', `SAMPLE-${Math.floor(dice.between(1000, 10000))}`),
    field(880, 406, 'CLASS', 'C'),
    field(516, 508, 'ADDRESS', '100 Example Road'),
    lettering(176, 646, 24, band, 'SAMPLE ONLY. NOT A REAL DOCUMENT.'),
  ]);
}
