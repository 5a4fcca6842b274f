import { darken, HUES } from '../inks.js';
import { circle, line, shape, spread } from '../svg.js';

export const sled = (color, { ink }) => [
  shape('M122 66h80a8 8 0 0 1 2 15l-8 3h-58z', ink.tireEdge),
  shape('M126 68h76a6 6 0 0 1 1 11.5l-8 2.5h-56z', '#30333a'),
  spread(146, 199, 5).map((x) => circle(x, 76, 3.4, HUES.alloy)),
  line('M92 64l-8 18M104 68l-19 13', HUES.zinc, 2.8),
  line('M54 73q3 9.5 14 9.5h42', ink.steel, 3.6),
  shape('M98 42l14-20q3-3 9-3l-3 22z', '#8cc8ea'),
  line('M122 44l7-14h9', ink.rubber, 3.2),
  shape('M134 52q4-7 12-7h30l10-5q7-1 7 6v12h-59z', ink.rubber),
  shape('M66 62q10-16 36-23h18q10 2 17 15l68 1 4 7-72 7-10 5H94z', color),
  shape('M66 62l46-2 14 14H94z', darken(color, 0.3)),
  shape('M92 55l28-9 6 6z', HUES.white),
  shape('M78 51l12-6 3 3-12 6z', '#fff3c9'),
  line('M196 54l14-5 3 8', HUES.zinc, 2),
];
