import { HUES } from './inks.js';
import { circle, line, ring, shape, svg } from './svg.js';

// A teardrop trailer with a heart for its window: towing, and the folk who share it.
export const markFigure = (color) => [
  shape(
    'M27 66q-6-8-6-19 0-27 28-27c23 0 41 18 47 39q2 7-5 7H81.5a15.6 15.6 0 0 0-31 0z' +
      'M46 50c7-4.5 11-8 11-12.5a5.8 5.8 0 0 0-11-2.5a5.8 5.8 0 0 0-11 2.5c0 4.5 4 8 11 12.5z',
    color,
  ),
  line('M9 62.75h22', color, 6.5),
  circle(9, 60.5, 5.5, color),
  ring(66, 68.5, 8, color, 7),
];

export const drawMark = ({ color = HUES.amber } = {}) => svg(100, 100, markFigure(color));
