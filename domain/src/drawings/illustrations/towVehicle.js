import { darken, HUES } from '../inks.js';
import { GROUND_Y } from '../parts.js';
import { pickupFigure } from '../pickup.js';
import { circle, ellipse, line, place, rect, ring, spread } from '../svg.js';
import { backdrop, ON_AMBER, tonesFor } from './props.js';

const ratingLabel = () => [
  rect(-12, -9, 24, 18, '#ffffff', 2.5),
  line('M-8-4H2M-8 0.5H8M-8 5H5', ON_AMBER, 1.7),
];

const receiver = () => [
  line('M-12 7H8V0', ON_AMBER, 3.6),
  rect(-14, 2, 11, 10, ON_AMBER, 1.5),
  circle(8, -5, 5, ON_AMBER),
];

const plug = () => [
  ring(0, 0, 11.5, ON_AMBER, 2.4),
  circle(0, 0, 2, ON_AMBER),
  spread(0, 300, 6).map((turn) => place({ turn }, circle(0, -6.3, 1.7, ON_AMBER))),
];

const callout = ([x, y], [badgeX, badgeY], icon) => [
  line(`M${x} ${y}L${badgeX} ${badgeY}`, HUES.amber, 2),
  circle(x, y, 6, '#ffffff'),
  circle(x, y, 4.4, HUES.amber),
  place({ x: badgeX, y: badgeY }, [circle(0, 0, 21, HUES.amber), icon]),
];

export function towVehicle(scheme) {
  const tones = tonesFor(scheme);
  return [
    backdrop(tones),
    ellipse(152, 176, 130, 4.5, darken(tones.backdrop, 0.16)),
    place({ x: 20, y: 176 - GROUND_Y * 1.25, scale: 1.25 }, pickupFigure({ scheme })),
    callout([141, 136], [141, 44], ratingLabel()),
    callout([280, 157], [258, 208], receiver()),
    callout([271, 144], [284, 76], plug()),
  ];
}
