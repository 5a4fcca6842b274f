import { HUES } from '../inks.js';
import { circle, line, place, rect, ring, shape } from '../svg.js';
import {
  backdrop,
  bust,
  checkBadge,
  license,
  ON_AMBER,
  phone,
  sheet,
  sparkle,
  tonesFor,
  viewfinder,
} from './props.js';

// The small pictures beside one step or one empty screen.
const spot = (draw) => (scheme) => {
  const tones = tonesFor(scheme);
  return [backdrop(tones), draw(tones), sparkle(48, 52, 1.1), sparkle(284, 70, 0.7)];
};

export const idCard = spot((tones) => [
  place({ x: 160, y: 120 }, [license(tones), viewfinder(208, 146)]),
  checkBadge(240, 168, 19),
]);

const stampedId = (color, sign) =>
  spot((tones) => [
    place({ x: 156, y: 116, turn: -5 }, license(tones)),
    circle(236, 166, 27, color),
    line(sign, '#ffffff', 5.5),
  ]);

export const idInReview = stampedId(HUES.blue, 'M236 151v16l10 7');
export const idRejected = stampedId(HUES.red, 'M236 152v17M236 180v0.1');

export const selfie = spot((tones) => [
  place(
    { x: 160, y: 120 },
    phone(tones, HUES.glass, [
      place({ y: 50, scale: 1.55 }, bust({ shirt: HUES.amber })),
      ring(0, -18, 41, '#ffffff', 2.5),
      shape('M-47 50h94v25.5Q47 89 33.5 89h-67Q-47 89-47 75.5z', tones.paper),
      ring(0, 69, 11.5, HUES.black, 2),
      circle(0, 69, 8, HUES.amber),
    ]),
  ),
  checkBadge(214, 160, 19),
]);

export const messages = spot((tones) => [
  sheet(56, 54, 150, 66, tones, 20),
  shape('M76 116h26l-26 22z', tones.paper),
  line('M78 77h104M78 97h66', tones.print, 8),
  rect(132, 130, 132, 58, HUES.amber, 20),
  shape('M220 186h24v20z', HUES.amber),
  [172, 198, 224].map((x) => circle(x, 159, 7, ON_AMBER)),
]);

export const trips = spot((tones) => [
  sheet(74, 52, 164, 134, tones, 14),
  shape('M74 88V66q0-14 14-14h136q14 0 14 14v22z', HUES.blue),
  line('M112 42v20M200 42v20', tones.device, 8),
  [110, 136, 162].map((y) => [100, 128, 156, 184, 212].map((x) => circle(x, y, 5, tones.print))),
  rect(116, 125, 80, 22, HUES.amber, 11),
  [128, 156, 184].map((x) => circle(x, 136, 5, ON_AMBER)),
  shape('M238 204c-9-16-27-29-27-47a27 27 0 0 1 54 0c0 18-18 31-27 47z', HUES.red),
  circle(238, 157, 10, '#ffffff'),
]);

export const support = spot((tones) => [
  place({ x: 140, y: 200, scale: 2.2 }, [
    bust({ skin: '#a86b45', shirt: HUES.teal }),
    line('M-17.5-43c-2-31 37-31 35 0M-17-38q0 9 9 9', tones.device, 2.2),
    [-21, 14].map((x) => rect(x, -48, 7, 13, HUES.amber, 3.2)),
    rect(-11, -31, 6, 4, HUES.amber, 2),
  ]),
  rect(200, 58, 62, 54, HUES.amber, 17),
  shape('M212 108h20l-22 18z', HUES.amber),
  line('M222 78q1-8 9-8t9 7q0 5-5 8-4 2-4 6', ON_AMBER, 4.5),
  circle(231, 100, 2.8, ON_AMBER),
]);
