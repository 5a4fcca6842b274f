import { darken, HUES, lighten } from '../inks.js';
import { ellipse, line, rect, shape } from '../svg.js';

export const runabout = (color, { ink }) => [
  shape('M215 52h9l-1 24 4 3v4l-7 7-3-8h-4z', HUES.zinc),
  ellipse(229, 80, 1.8, 6, ink.steel),
  shape('M210 41q0-8 8-8h8q8 0 8 8v8q0 6-6 6h-18z', ink.rubber),
  rect(210, 43, 24, 3, color),
  line('M136 42l14-25M166 43l-10-26', HUES.zinc, 2.4),
  shape('M122 18q4-7 14-7h38q9 0 12 7z', color),
  [141, 184].map((x) => rect(x, 35, 13, 14, '#e6cfa6', 4)),
  shape('M88 42l19-16h19l7 18z', HUES.glass),
  line('M88 42l19-16h19l7 18M111 26l-4 16', HUES.zinc, 1.6),
  shape('M36 40q90-2 175 7v33H104Q56 79 36 40z', ink.panel),
  shape('M36 40q90-2 175 7v20q-80-1-157-4-11-9-18-23z', color),
  line('M50 53q80 1 160 7', lighten(color, 0.75), 2),
  line('M36 40q90-2 174 7', ink.panel, 3.6),
  line('M80 71l130 3', darken(ink.panel, 0.16), 1.2),
  line('M42 38l3-6 36 1 5 6M62 33v5', HUES.zinc, 1.2),
];
