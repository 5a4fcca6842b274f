import {
  circle,
  cloud,
  darken,
  lighten,
  line,
  mix,
  place,
  rect,
  spread,
} from '@towfolk/domain/drawings';
import { shadedBand, WIDTH } from '../canvas.js';
import { VERGE_Y } from './terrain.js';

// `cast` is the color that the light lends the land, and how strongly.
export const LIGHTS = [
  {
    sky: ['#ee8f58', '#f9c583', '#fdebc2'],
    sun: '#fff6dc',
    sunY: 195,
    haze: '#f0a583',
    cast: ['#f0a04b', 0.16],
  },
  {
    sky: ['#3f97e2', '#8ac6f2', '#dcf0fb'],
    sun: '#fffdf0',
    sunY: 160,
    haze: '#a9d4f2',
    cast: ['#ffffff', 0],
  },
  {
    sky: ['#7b6bc0', '#f096a0', '#ffdca6'],
    sun: '#fff0c4',
    sunY: 210,
    haze: '#d98fb0',
    cast: ['#b8628c', 0.2],
  },
  {
    sky: ['#4fb4bd', '#a8ded3', '#f8f3d2'],
    sun: '#fffbe2',
    sunY: 170,
    haze: '#a9dcd6',
    cast: ['#dbe8b0', 0.08],
  },
  {
    sky: ['#232d68', '#7566ad', '#f7b99b'],
    sun: '#fff4da',
    sunY: 166,
    haze: '#8b78bd',
    cast: ['#4d4a9c', 0.3],
    starry: true,
  },
  {
    sky: ['#8fb6e8', '#e2d6ea', '#ffe8d0'],
    sun: '#fffaf0',
    sunY: 185,
    haze: '#d3cdee',
    cast: ['#f2c9c0', 0.12],
  },
  {
    sky: ['#f0bb4d', '#fadf96', '#fff7dc'],
    sun: '#ffffff',
    sunY: 180,
    haze: '#f7d68c',
    cast: ['#f3c65a', 0.14],
  },
];

const stars = (dice) =>
  spread(10, WIDTH - 10, 36).map((x) =>
    circle(x, dice.between(10, 240), dice.between(0.9, 2.4), '#fff4da'),
  );

const clouds = (light, dice) =>
  spread(110, 1090, 4)
    .filter(() => dice.chance(0.7))
    .map((x) =>
      place(
        {
          x: x + dice.between(-90, 90),
          y: dice.between(100, 205),
          scale: dice.between(1.5, 3.1),
          mirrored: dice.chance(0.5),
        },
        cloud(lighten(light.sky[1], 0.62)),
      ),
    );

const birds = (light, dice) =>
  place(
    { x: dice.between(250, 900), y: dice.between(125, 180) },
    line(
      'M0 0q11-9 18 3 7-12 18-3M52 24q8-7 14 2 6-9 14-2M72-10q6-5 10 2 4-7 10-2',
      darken(light.sky[0], 0.45),
      2.6,
    ),
  );

export function sky(light, dice) {
  const sunX = dice.pick([230, 970]) + dice.between(-90, 90);
  const radius = light.starry ? 30 : dice.between(42, 62);
  return [
    rect(0, 0, WIDTH, VERGE_Y, light.sky.at(-1)),
    shadedBand('sky', 0, 430, light.sky),
    light.starry && stars(dice),
    [2.3, 1.55].map((reach) => circle(sunX, light.sunY, radius * reach, `${light.sun}24`)),
    circle(sunX, light.sunY, radius, light.sun),
    !light.starry && [clouds(light, dice), dice.chance(0.45) && birds(light, dice)],
  ];
}

/** Colors a thing for this light, and fades it into the haze as `distance` goes from 0 to 1. */
export const toneFor =
  (light) =>
  (color, distance = 0) =>
    mix(mix(color, ...light.cast), light.haze, distance);
