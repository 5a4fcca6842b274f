import { car } from '../cargo/car.js';
import { offRoader } from '../cargo/offRoader.js';
import { HUES } from '../inks.js';
import { deck, fenderedWheels, reflectiveTape, tongue, tongueBox } from '../parts.js';
import { circle, line, place, rect } from '../svg.js';
import { choose } from './variants.js';

const axles = [136, 164];

export const carHauler = {
  axles,
  draw: ({ color, cargoColor = HUES.blue, loaded, variant, ...style }) => [
    tongue(52, style),
    tongueBox(36),
    loaded
      ? place({ x: 4 }, choose(variant, [car, offRoader])(cargoColor, style))
      : [
          rect(60, 76, 13, 8, HUES.black, 2),
          circle(66.5, 79, 4.5, HUES.red),
          circle(66.5, 79, 2, HUES.alloy),
        ],
    line('M55 86V73h4', color ?? style.ink.steel, 3),
    !style.hitched && line('M215 88l21 22', HUES.zinc, 4),
    deck(52, 217, color ?? style.ink.steel),
    reflectiveTape(66, 89.7, 3),
    fenderedWheels(axles, style),
  ],
};
