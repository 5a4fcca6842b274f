import { ellipse, GROUND_Y, place, TRAILER_WIDTH } from '@towfolk/domain/drawings';
import { HEIGHT, WIDTH } from './canvas.js';

// Keeps a trailer inside both the 2:1 crop (y 100 to 700) and the 4:3 crop (x 67 to 1133).
const STANDING_Y = 650;
const TRAILER_SCALE = 3.9;

const shadow = (centerX, reach) => ellipse(centerX, GROUND_Y, reach, 4.2, '#14182630');

/** Stands a figure that is `width` wide in the middle of the picture, on its shadow. */
export const centerStage = (figure, width = TRAILER_WIDTH, scale = TRAILER_SCALE) =>
  place({ x: (WIDTH - width * scale) / 2, y: STANDING_Y - GROUND_Y * scale, scale }, [
    shadow(width / 2 + 4, width / 2 - 6),
    figure,
  ]);

export const mirror = (content) => place({ x: WIDTH, mirrored: true }, content);

/** Moves in on a point of the staged trailer, without showing past the picture's edges. */
export function closeUp([figureX, figureY], zoom, content) {
  const focusX = WIDTH / 2 + (figureX - TRAILER_WIDTH / 2) * TRAILER_SCALE;
  const focusY = STANDING_Y + (figureY - GROUND_Y) * TRAILER_SCALE;
  const offset = (focus, size) => Math.min(0, Math.max(size * (1 - zoom), size / 2 - focus * zoom));
  return place({ x: offset(focusX, WIDTH), y: offset(focusY, HEIGHT), scale: zoom }, content);
}
