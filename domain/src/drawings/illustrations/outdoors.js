import { HUES, mix } from '../inks.js';
import { circle, rect, shape } from '../svg.js';
import { sparkle } from './props.js';

// The tour's landscapes are day on the light theme and dusk on the dark one.
const DAYLIGHT = {
  light: {
    sky: '#ffe6b3',
    glow: '#ffd98a',
    cloud: '#fffaf0',
    far: '#e9ac7c',
    peak: '#fff6e6',
    hill: '#9dbb6c',
    field: '#78a55c',
    tree: '#33795a',
    road: '#e3d3b8',
    wall: '#fff8ec',
    pane: '#9fd0ec',
  },
  dark: {
    sky: '#27294d',
    glow: '#47395c',
    cloud: '#4c4a78',
    far: '#6a5385',
    peak: '#c5b6dc',
    hill: '#33606a',
    field: '#274d52',
    tree: '#2f8472',
    road: '#4a4c5e',
    wall: '#a9a6c6',
    pane: '#ffcf6b',
  },
};
export const daylightFor = (scheme) => DAYLIGHT[scheme];

const STARS = [
  [34, 34],
  [84, 20],
  [128, 44],
  [176, 18],
  [292, 30],
  [20, 76],
];

export function openSky(scheme, sunX, sunY) {
  const light = daylightFor(scheme);
  return [
    rect(0, 0, 320, 238, light.sky, 24),
    circle(sunX, sunY, 54, mix(light.sky, light.glow, 0.5)),
    circle(sunX, sunY, 39, light.glow),
    circle(sunX, sunY, 25, HUES.amber),
    scheme === 'dark' &&
      STARS.map(([x, y], index) => sparkle(x, y, 0.3 + (index % 2) * 0.15, '#fff3d9')),
  ];
}

/** Fills the picture from `top` down, following its rounded corners. */
export const foreground = (top, color) =>
  shape(`M0 ${top}H320V216a24 24 0 0 1-24 24H24a24 24 0 0 1-24-24z`, color);
