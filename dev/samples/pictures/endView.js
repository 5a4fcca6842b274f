import {
  crossbars,
  darken,
  HUES,
  lighten,
  line,
  markerLight,
  place,
  rect,
  shape,
  spread,
  tailLight,
  uprights,
} from '@towfolk/domain/drawings';

// Trailers from straight ahead or behind, centered on x = 0 and standing on GROUND_Y.
const barnDoors = (top, color) => [
  line(`M-33 84V${top}h66V84M0 ${top}V84`, darken(color, 0.35), 1.2),
  uprights([-6, 6], top + 2, 83, HUES.alloy, 1.6),
  line('M-6 68h-8M6 68h8', HUES.alloy, 2),
];

const stoneGuard = () => [
  rect(-39, 68, 78, 18, HUES.alloy),
  crossbars([72, 77, 82], -37, 37, lighten(HUES.alloy, 0.4), 0.7),
];

const planks = (reach) => [
  shape(`M${-reach} 86l10-14H${reach - 10}l10 14z`, HUES.wood),
  spread(-0.75, 0.75, 7).map((share) =>
    line(`M${share * reach} 86L${share * (reach - 10)} 72.3`, darken(HUES.wood), 0.5),
  ),
];

const ladder = (left, right, top, color) => [
  crossbars(spread(top + 8, 78, 6), left, right, color, 1.6),
  line(`M${left} 86V${top}H${right}V86`, color, 3),
];

const headRail = (reach, top, color) =>
  line(`M${-reach} 86V${top}H${reach}V86M0 ${top}V86`, color, 3);

const BODIES = {
  car_hauler: (color, isRear) => [
    planks(41),
    isRear ? [-33, 15].map((x) => rect(x, 82, 18, 4, HUES.zinc, 1)) : headRail(38, 72, color),
  ],
  enclosed: (color, isRear) => [
    rect(-41, 15, 82, 76, HUES.zinc, 7),
    rect(-39, 17, 78, 72, color, 5),
    isRear ? barnDoors(25, color) : stoneGuard(),
    [-12, -3, 6].map((x) => (isRear ? tailLight : markerLight)(x, 19)),
  ],
  flatbed: (color, isRear) => [
    planks(56),
    rect(-57, 84, 114, 5, color, 1),
    !isRear && headRail(52, 62, color),
  ],
  equipment: (color, isRear) => [
    planks(41),
    [-36, 14].map((x) => ladder(x, x + 22, isRear ? 34 : 44, color)),
  ],
  gooseneck: (color) => [
    planks(56),
    line('M-30 84V52l20-14h20l20 14v32M-30 54h60', color, 7),
    rect(-3, 38, 6, 32, HUES.zinc, 1.5),
    rect(-57, 84, 114, 5, color, 1),
  ],
  dump: (color, isRear) => [
    rect(-41, 46, 82, 42, color, 1.5),
    rect(-42, 44, 84, 6, lighten(color, 0.2), 1.5),
    isRear ? barnDoors(53, color) : uprights(spread(-38, 38, 4), 52, 85, darken(color, 0.24), 4),
  ],
  utility: (color, isRear) => [
    !isRear && place({ y: 8, scale: 0.76 }, ladder(-39, 39, 28, color)),
    planks(41),
    isRear ? ladder(-39, 39, 28, color) : headRail(39, 66, color),
  ],
  boat: (color) => [
    uprights([-39, 39], 52, 86, HUES.alloy, 3),
    uprights([-18, 18], 78, 86, HUES.zinc, 3),
    line('M-25 75l13 5M25 75l-13 5', HUES.black, 4.5),
    line('M0 86V60', color, 4),
    rect(-6, 55, 12, 6, HUES.amber, 2.5),
  ],
  horse: (color, isRear) => [
    shape('M-41 88V32q0-21 24-21h34q24 0 24 21v56z', color),
    rect(-41, 28, 82, 34, HUES.white),
    [-28, 10].map((x) => rect(x, 35, 18, 18, HUES.tintedGlass, 3.5)),
    isRear ? barnDoors(29, color) : stoneGuard(),
  ],
  snowmobile: (color, isRear) => [
    planks(56),
    isRear
      ? shape('M-46 72l4-22h84l4 22z', HUES.alloy)
      : shape('M-56 85l5-34H51l5 34z', HUES.alloy),
    rect(-57, 84, 114, 5, color, 1),
  ],
  motorcycle: (color) => [
    planks(41),
    [-22, 14].map((x) => line(`M${x} 82V62q4-6 8 0v20`, color, 2.6)),
  ],
  other: (color, isRear) => [
    rect(-41, 16, 82, 76, HUES.zinc, 11),
    rect(-39, 18, 78, 60, '#f5e9d0', 9),
    rect(-39, 62, 78, 25, color),
    isRear
      ? line('M-32 82V34h64v48zM-6 74H6', HUES.zinc, 1.4)
      : [rect(-22, 32, 44, 18, HUES.tintedGlass, 8), stoneGuard()],
  ],
};

const tire = (x) => [
  rect(x - 6, 87, 12, 25, '#1b1c20', 3.5),
  uprights([x - 2.2, x + 2.2], 96, 110.5, '#3a3d45', 0.7),
  rect(x - 7.5, 84, 15, 11, HUES.alloy, 3),
];

const rearFittings = () => [
  [-38, -31, 25, 32].map((x) => tailLight(x, 88.4)),
  rect(-8, 88, 16, 9, HUES.white, 1),
  line('M-5 93h3M1 93h4', HUES.tintedGlass, 2),
];

const frontFittings = () => [
  [-38, 32].map((x) => markerLight(x, 88.4)),
  line('M-24 92L0 101l24-9', HUES.black, 4.5),
  line('M0 112V74h7M-5 113H5', HUES.zinc, 2.6),
  rect(-4.5, 96, 9, 9, HUES.alloy, 4),
];

export const endView = (type, color, isRear) => [
  line('M-44 100h88', HUES.black, 2.6),
  [-48.5, 48.5].map(tire),
  BODIES[type](color, isRear),
  rect(-41.5, 86, 83, 8, darken(color, 0.25), 1.2),
  isRear ? rearFittings() : frontFittings(),
];
