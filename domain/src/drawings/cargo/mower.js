import { darken, HUES } from '../inks.js';
import { wheel } from '../parts.js';
import { crossbars, line, rect, shape } from '../svg.js';

export const mower = (color, { ink }) => [
  line('M119 54l7-12M120 39l11 5', ink.rubber, 2.8),
  line('M141 51h14l5-15', HUES.amber, 6),
  shape('M84 72V59q0-6 7-7l27-4q4 0 4 4l2 14h9l4-9q1-3 5-3h18q8 0 10 9l1 9z', color),
  crossbars([58, 62], 99, 115, darken(color, 0.45), 1.4),
  rect(84, 56, 6, 4, '#fff3c9', 1.4),
  rect(108, 74, 28, 6, HUES.amber, 2),
  wheel(95, 75.5, 8.5, { ink, rim: HUES.amber }),
  wheel(154, 71, 13, { ink, rim: HUES.amber }),
];
