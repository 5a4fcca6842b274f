import { darken, HUES } from '../inks.js';
import { wheel } from '../parts.js';
import { line, rect, shape } from '../svg.js';

export const drawAtv = (color, { ink }) => [
  line('M114 50l6-14h8M88 47h19M150 46h21', ink.steel, 2.4),
  line('M92 47v5M104 47v4M154 46v5M167 46v6', ink.steel, 1.6),
  rect(108, 58, 42, 17, HUES.zinc, 4),
  shape('M126 47q10 1 24-2l2 8h-24z', ink.rubber),
  shape('M84 60q1-8 9-9l19-1q6-7 14-5l5 7 34-2q9 1 10 9l-8-1h-16l-7 9h-26l-8-8H92z', color),
  rect(115, 72, 28, 4, darken(color, 0.45), 2),
  rect(85, 54, 6, 3.4, '#fff3c9', 1.4),
  [99, 159].map((x) => wheel(x, 72, 12, { ink, rim: HUES.alloy })),
];

export const drawSideBySide = (color, { ink }) => [
  line('M104 48l15-30h38l7 30M143 18l2 32', ink.steel, 3),
  rect(115, 14, 46, 4.5, ink.rubber, 2),
  line('M124 58h13l4-22M110 49l6-7', ink.rubber, 4.5),
  shape('M72 60q1-8 9-10l24-4 8 13h32l4-13h43l-2 14-12-4h-14l-8 16h-48l-8-16H84z', color),
  rect(108, 66, 48, 7, darken(color, 0.35), 2),
  line('M152 50h36', darken(color, 0.3), 1.2),
  rect(74, 53, 7, 3.4, '#fff3c9', 1.4),
  [90, 173].map((x) => wheel(x, 70.5, 13.5, { ink, rim: HUES.alloy })),
];
