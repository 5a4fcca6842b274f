import { darken, HUES, inksFor, lighten } from './inks.js';
import { GROUND_Y, wheel } from './parts.js';
import { pickupFigure } from './pickup.js';
import { circle, ellipse, faded, line, place, rect, shape, spread, svg } from './svg.js';

const CANVAS = { width: 240, height: 100, groundY: 94 };

/** A closed body from its profile: where the hood ends and the roof runs, and their heights. */
function drawClosedBody(
  { color, length, hood, roof, rearWindowX, beltY, roofY, wheelRadius, windowCount, hasRack },
  ink,
) {
  const [roofStart, roofEnd] = roof;
  const axleY = GROUND_Y - wheelRadius;
  const sillY = axleY + 3;
  const pillars = spread(hood + 14, rearWindowX - 12, windowCount + 1).slice(1, -1);
  return [
    line(`M${length - 6} ${sillY}h15v-4`, ink.steel, 2.6),
    circle(length + 9, sillY - 5.5, 2.6, HUES.zinc),
    hasRack && line(`M${roofStart + 14} ${roofY}l3-3H${roofEnd - 12}l3 3`, ink.steel, 1.8),
    shape(
      `M0 ${sillY - 4}V${beltY + 14}q0-8 10-10L${hood} ${beltY - 1}L${roofStart - 6} ${roofY + 3}q4-3 12-3H${roofEnd - 6}q6 0 9 4L${rearWindowX} ${beltY - 1}L${length - 3} ${beltY + 1}q3 2 3 8V${sillY - 4}q0 4-4 4H4q-4 0-4-4z`,
      color,
    ),
    rect(0, sillY - 8, length, 8, darken(color, 0.3), 3),
    shape(
      `M${hood + 8} ${beltY}L${roofStart - 2} ${roofY + 6}q3-2 8-2H${roofEnd - 7}q4 0 6 3L${rearWindowX - 8} ${beltY - 2}z`,
      HUES.tintedGlass,
    ),
    shape(
      `M${roofStart - 8} ${beltY - 0.5}L${roofStart + 6} ${roofY + 4}h6L${roofStart - 2} ${beltY - 0.5}z`,
      lighten(HUES.tintedGlass, 0.18),
    ),
    pillars.map((x) => [
      rect(x - 2, roofY + 2, 4, beltY - roofY, color),
      line(`M${x} ${beltY + 2}V${sillY - 9}`, darken(color, 0.35), 0.9),
      rect(x - 11, beltY + 7, 7, 2.2, darken(color, 0.5), 1.1),
    ]),
    line(`M18 ${beltY + 6}L${length - 8} ${beltY + 4}`, lighten(color, 0.3), 1.2),
    rect(hood + 7, beltY - 4, 7, 5, HUES.black, 2),
    rect(1, beltY + 9, 12, 4.5, '#fff3c9', 2),
    rect(length - 7, beltY + 5, 7, 5, HUES.red, 1.6),
    [length * 0.19, length * 0.79].map((x) => [
      shape(
        `M${x - wheelRadius - 3} ${sillY}v-3a${wheelRadius + 3} ${wheelRadius + 3} 0 0 1 ${2 * wheelRadius + 6} 0v3z`,
        '#121317',
      ),
      wheel(x, axleY, wheelRadius, { ink, rim: HUES.alloy }),
    ]),
  ];
}

const defineClosedBody = (profile) => ({
  width: profile.length + 12,
  draw: (scheme) => drawClosedBody(profile, inksFor(scheme)),
});

const definePickup = (color, scale, details) => ({
  width: 220,
  scale,
  draw: (scheme) => [pickupFigure({ scheme, color }), details],
});

const HEAVY_DUTY_DETAILS = [
  spread(78, 94, 3).map((x) => rect(x, 33.6, 5, 2.8, HUES.amber, 1.2)),
  rect(52, 47, 8, 15, HUES.black, 2),
  line('M3 86V68q0-3 4-3', HUES.alloy, 3),
];

// prettier-ignore
const VEHICLES = {
  car: defineClosedBody({ color: HUES.red, length: 168, hood: 44, roof: [72, 116], rearWindowX: 144, beltY: 78, roofY: 59, wheelRadius: 12.5, windowCount: 2 }),
  small_suv: defineClosedBody({ color: HUES.teal, length: 160, hood: 40, roof: [66, 138], rearWindowX: 156, beltY: 72, roofY: 51, wheelRadius: 14, windowCount: 2 }),
  minivan: defineClosedBody({ color: '#8f7ad6', length: 186, hood: 28, roof: [64, 174], rearWindowX: 183, beltY: 72, roofY: 46, wheelRadius: 13.5, windowCount: 3 }),
  mid_size_suv: defineClosedBody({ color: HUES.blue, length: 180, hood: 46, roof: [72, 164], rearWindowX: 177, beltY: 68, roofY: 46, wheelRadius: 15, windowCount: 3, hasRack: true }),
  full_size_suv: defineClosedBody({ color: '#75808f', length: 200, hood: 50, roof: [72, 191], rearWindowX: 197, beltY: 62, roofY: 37, wheelRadius: 16.5, windowCount: 3, hasRack: true }),
  mid_size_pickup: definePickup(HUES.green, 0.87),
  full_size_pickup: definePickup('#f08a24', 0.98),
  heavy_duty_pickup: definePickup('#b8352f', 1.08, HEAVY_DUTY_DETAILS),
};

/** A side view, 12:5. `vehicleClass` is a key of VEHICLE_CLASSES; all share one scale. */
export function drawVehicle(vehicleClass, { scheme = 'light' } = {}) {
  const { draw, width, scale = 1 } = VEHICLES[vehicleClass];
  return svg(CANVAS.width, CANVAS.height, [
    faded(
      0.14,
      ellipse(CANVAS.width / 2, CANVAS.groundY, (width * scale) / 2, 3.5, inksFor(scheme).steel),
    ),
    place(
      { x: (CANVAS.width - width * scale) / 2, y: CANVAS.groundY - GROUND_Y * scale, scale },
      draw(scheme),
    ),
  ]);
}
