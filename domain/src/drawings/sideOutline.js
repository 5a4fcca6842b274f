import { HUES } from './inks.js';
import { line, place, ring, svg } from './svg.js';

const BOLD = 3;
const FINE = 2;

// SVG paths: the body seen from the side and from one end, then the details of each view.
const ROOFED_BODY = {
  side: 'M128 114H50V52q0-18 18-18h152q6 0 6 6v74h-26',
  end: 'M70 118V32q0-12 12-12h76q12 0 12 12v86z',
  sideDetails: 'M74 114V54q0-4 4-4h22q4 0 4 4v60M94 84h4M218 88v12',
  frontDetails: 'M70 88h100M120 130V98h9M82 32h8M150 32h8',
  rearDetails: 'M86 108V34h68v74zM120 34v74M113 68v12M127 68v12M78 86v16M162 86v16M110 27h20',
};
const OPEN_BODY = {
  side: 'M128 114H50V76h176M226 42v72h-26',
  end: 'M70 118V76h100v42zM80 76V40h80v36',
  sideDetails: 'M50 104h80M198 104h28M85 76v28M120 76v28M155 76v21M190 76v21',
  frontDetails: 'M70 106h100M120 130V90h9M100 40v36M120 40v36M140 40v36',
  rearDetails: 'M70 106h100M80 76v30M100 40v66M120 40v66M140 40v66M160 76v30M78 112h10M152 112h10',
};

const drawSideView = (body, color) => [
  line(body.side, color, BOLD),
  line('M128 114l4-11q2-6 9-6h46q7 0 9 6l4 11M50 110H20q0-6-5-6t-5 6', color, BOLD),
  line(`M34 92v42M28 134h12M34 92h7${body.sideDetails}`, color, FINE),
  [149, 179].map((x) => [ring(x, 121, 13, color, BOLD), ring(x, 121, 5, color, FINE)]),
];

const drawEndView = (body, color) => [
  line(body.end, color, BOLD),
  line('M70 94H56q-8 0-8 8v8h22M170 94h14q8 0 8 8v8h-22', color, BOLD),
  line('M52 110v25q0 5 5 5h7q5 0 5-5v-17M188 110v25q0 5-5 5h-7q-5 0-5-5v-17', color, BOLD),
];

// The tongue points left when one stands at the trailer's left, the driver's side.
const OUTLINES = {
  front: (body, color) => [
    drawEndView(body, color),
    line('M88 118l26 22M152 118l-26 22', color, BOLD),
    ring(120, 143, 6.5, color, BOLD),
    line(body.frontDetails, color, FINE),
  ],
  rear: (body, color) => [
    drawEndView(body, color),
    line(`M108 118v11h24v-11${body.rearDetails}`, color, FINE),
  ],
  left: drawSideView,
  right: (body, color) => place({ x: 240, mirrored: true }, drawSideView(body, color)),
};

export const drawSideOutline = (side, { color = HUES.zinc, hasRoof } = {}) =>
  svg(240, 160, OUTLINES[side](hasRoof ? ROOFED_BODY : OPEN_BODY, color));
