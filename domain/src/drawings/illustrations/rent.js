import { darken, HUES, lighten } from '../inks.js';
import { GROUND_Y } from '../parts.js';
import { bush, cloud, pine } from '../scenery.js';
import { ellipse, line, place, rect, shape, spread } from '../svg.js';
import { rigFigure } from '../trailers/index.js';
import { daylightFor, foreground, openSky } from './outdoors.js';

const PINES = [
  [18, 166, 0.72],
  [42, 164, 0.52],
  [168, 160, 0.42],
  [184, 162, 0.55],
  [282, 162, 0.6],
  [302, 168, 0.8],
];

export function rent(scheme) {
  const light = daylightFor(scheme);
  const rig = rigFigure('boat', { scheme, truckColor: HUES.amber });
  return [
    openSky(scheme, 226, 72),
    place({ x: 62, y: 50, scale: 0.9 }, cloud(light.cloud)),
    place({ x: 274, y: 66, scale: 0.7 }, cloud(light.cloud)),
    scheme === 'light' && line('M140 36q5-4 8 1 3-5 8-1M162 48q4-3 6 1 2-4 6-1', '#8f5200', 1.3),
    shape('M0 122l44-40 24 20 46-46 60 62 28-22 30 20 40-28 48 38v60H0z', light.far),
    shape(
      'M114 56l60 62-34 30-18-50zM44 82l24 20-16 30zM272 88l48 38v20h-36z',
      darken(light.far, 0.1),
    ),
    shape('M114 56l19 20-10-2-6 8-7-9-14 1z', light.peak),
    shape('M0 136q50-22 110-2t110-2 100 2v60H0z', light.hill),
    shape('M0 160q80-16 160-4t160-6v50H0z', light.field),
    PINES.map(([x, y, scale]) => place({ x, y, scale }, pine(light.tree))),
    foreground(200, light.field),
    rect(0, 180, 320, 40, light.road),
    spread(10, 286, 7).map((x) => rect(x, 211, 24, 2.4, lighten(light.road, 0.65), 1.2)),
    ellipse(160, 202, 146, 3.5, darken(light.road, 0.22)),
    place({ x: 13, y: 202 - GROUND_Y * 0.7, scale: 0.7 }, rig.figure),
    [
      [46, 0.9],
      [74, 0.55],
      [266, 0.8],
    ].map(([x, scale]) => place({ x, y: 234, scale }, bush(light.tree))),
  ];
}
