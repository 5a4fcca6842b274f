import { darken, HUES, lighten, mix } from '../inks.js';
import { bush, pine } from '../scenery.js';
import { circle, ellipse, line, place, rect, ring, shape, spread } from '../svg.js';
import { trailerFigure } from '../trailers/index.js';
import { daylightFor, foreground } from './outdoors.js';
import { checkBadge, license, ON_AMBER, phone, sparkle, tonesFor, viewfinder } from './props.js';

const shield = () => [
  shape('M0-58q22 15 48 16v38Q48 38 0 60-48 38-48-4v-38q26-1 48-16z', '#e09412'),
  shape('M0-49q18 12 40 14v31Q40 31 0 51-40 31-40-4v-31q22-2 40-14z', HUES.amber),
  shape('M0-49V51Q-40 31-40-4v-31q22-2 40-14z', lighten(HUES.amber, 0.22)),
  line('M-18 1l13 13 24-27', ON_AMBER, 8),
];

const inspectionScreen = (tones) => [
  rect(-47, -66, 94, 84, HUES.glass),
  shape('M-47-22q24-18 48-6t46-6v40h-94z', '#9dbb6c'),
  rect(-47, -10, 94, 28, '#e3d3b8'),
  place({ x: -38, y: -38, scale: 0.31 }, trailerFigure('horse')),
  place({ y: -23 }, viewfinder(80, 64)),
  spread(-31, 31, 4).map((x, index) =>
    index < 3 ? checkBadge(x, 34, 7.5) : ring(x, 34, 6.5, tones.print, 2),
  ),
  ring(0, 66, 13, HUES.black, 2),
  circle(0, 66, 9.5, HUES.amber),
];

export function trust(scheme) {
  const tones = tonesFor(scheme);
  const light = daylightFor(scheme);
  return [
    rect(0, 0, 320, 238, light.sky, 24),
    circle(160, 124, 112, mix(light.sky, light.glow, 0.5)),
    circle(160, 124, 82, light.glow),
    shape('M0 176q70-28 160-6t160-10v50H0z', light.hill),
    foreground(204, light.field),
    place({ x: 26, y: 208, scale: 0.85 }, pine(light.tree)),
    place({ x: 54, y: 210, scale: 0.58 }, pine(light.tree)),
    place({ x: 90, y: 84, turn: -9, scale: 0.76 }, license(tones)),
    place({ x: 240, y: 118, turn: 7 }, phone(tones, tones.paper, inspectionScreen(tones))),
    ellipse(146, 222, 36, 4, darken(light.field, 0.2)),
    place({ x: 146, y: 162, scale: 0.95 }, shield()),
    checkBadge(150, 38, 14),
    sparkle(24, 28, 0.9),
    sparkle(78, 160, 0.8),
    place({ x: 288, y: 226 }, bush(light.tree)),
  ];
}
