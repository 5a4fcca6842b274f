import { darken, HUES, lighten } from '../inks.js';
import { strap, wheel } from '../parts.js';
import { line, rect, shape } from '../svg.js';

export const car = (color, { ink, hasStraps = true }) => [
  shape(
    'M62 74q-3-1-3-5v-5q0-5 7-7l33-5 17-14q4-3 10-3h22q7 0 13 4l20 12 20 2q5 1 5 6v10q0 5-5 5z',
    color,
  ),
  shape('M59 68h147v2q0 6-6 6H65q-6 0-6-6z', darken(color, 0.25)),
  shape('M106 52l13-11q2-2 7-2h13v13zM142 39h6q6 0 11 3l14 10h-31z', HUES.glass),
  shape('M118 52l11-13h5l-11 13z', lighten(HUES.glass, 0.55)),
  line('M72 59l28-3h98', lighten(color, 0.35), 1.2),
  line('M104 55v13M141 54v14M132 59.5h5', darken(color, 0.35), 1),
  rect(103, 49, 6, 4, darken(color, 0.3), 1.6),
  rect(59, 60, 8, 3.6, '#fff3c9', 1.6),
  rect(200, 57, 6, 4, HUES.red, 1.4),
  [88, 177].map((x) => [
    shape(`M${x - 14} 76v-3a14 14 0 0 1 28 0v3z`, '#121317'),
    wheel(x, 72.5, 11.5, { ink, rim: HUES.alloy }),
  ]),
  hasStraps && strap('M79 76l-11 8M186 76l11 8'),
];
