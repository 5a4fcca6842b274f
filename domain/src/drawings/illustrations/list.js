import { darken, HUES, lighten, mix } from '../inks.js';
import { GROUND_Y } from '../parts.js';
import { bush, cloud, house, leafyTree } from '../scenery.js';
import { ellipse, line, place, rect, shape } from '../svg.js';
import { trailerFigure } from '../trailers/index.js';
import { daylightFor, foreground, openSky } from './outdoors.js';
import { coin, sheet, sparkle, tonesFor } from './props.js';

const earningsCard = (tones) => [
  sheet(0, 0, 92, 62, tones, 11),
  shape('M36 61h20L46 73z', tones.paper),
  [14, 21, 29, 42].map((height, index) =>
    rect(
      13 + index * 18,
      52 - height,
      12,
      height,
      index === 3 ? HUES.amber : lighten(HUES.amber, 0.5),
      3,
    ),
  ),
  line('M14 27l16-8 8 2 16-10M47 10l7 1-2 7', '#22a86c', 2.4),
];

export function list(scheme) {
  const light = daylightFor(scheme);
  return [
    openSky(scheme, 258, 62),
    place({ x: 208, y: 40, scale: 0.7 }, cloud(light.cloud)),
    shape('M0 132q60-26 140-4t180-10v60H0z', light.hill),
    foreground(164, light.field),
    place({ x: 32, y: 166, scale: 1.1 }, leafyTree(light.tree)),
    [74, 112].map((x) => place({ x, y: 165, scale: 0.9 }, bush(mix(light.tree, light.hill, 0.5)))),
    place(
      { x: 228, y: 166, scale: 1.05 },
      house({
        wall: light.wall,
        roof: '#b8503c',
        pane: light.pane,
        trim: darken(light.wall, 0.16),
      }),
    ),
    shape('M236 166h60q10 40-10 74H24a24 24 0 0 1-24-24v-28q190 2 236-22z', light.road),
    place({ x: 166, y: 169, scale: 0.8 }, bush(light.tree)),
    ellipse(134, 221, 98, 4, darken(light.road, 0.2)),
    place(
      { x: 30, y: 221 - GROUND_Y * 0.84, scale: 0.84 },
      trailerFigure('utility', { scheme, variant: 1, cargoColor: HUES.teal }),
    ),
    place({ x: 56, y: 38, turn: -4 }, earningsCard(tonesFor(scheme))),
    coin(152, 38, 16, 12),
    coin(34, 64, 11, -16),
    coin(42, 30, 8, 10),
    sparkle(104, 19, 0.8),
    place({ x: 288, y: 230, scale: 1 }, bush(light.tree)),
  ];
}
