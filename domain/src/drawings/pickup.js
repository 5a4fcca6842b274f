import { darken, HUES, inksFor, lighten } from './inks.js';
import { tallTailLight, wheel } from './parts.js';
import { circle, line, rect, shape } from './svg.js';

export const PICKUP_BALLS = { bed: 160, bumper: 217 };

export function pickupFigure({ scheme = 'light', color = HUES.blue } = {}) {
  const ink = inksFor(scheme);
  return [
    line('M200 95.5h18', ink.steel, 3.4),
    line('M217 95v-4', HUES.zinc, 2),
    circle(217, 90, 2.6, HUES.zinc),
    shape('M5 94V72q0-8 9-9l35-3 17-21q3-3 8-3h50q6 0 7 6l3 20h66q3 0 3 3v29z', color),
    rect(5, 87, 198, 9, darken(color, 0.26), 2),
    shape('M57 60l13-17q1-2 5-2h20v19zM99 41h22q4 0 4.5 4l2 15H99z', HUES.tintedGlass),
    shape('M70 60l14-19h7L77 60zM104 60l14-19h3l-14 19z', lighten(HUES.tintedGlass, 0.18)),
    line('M20 67.5H198', lighten(color, 0.3), 1.2),
    line('M57 63v23M97 62v24M133.5 63v30', darken(color, 0.35), 0.9),
    [85, 119].map((x) => rect(x, 70, 8, 2.4, darken(color, 0.5), 1.2)),
    rect(55, 54, 7, 8, HUES.black, 2.4),
    rect(134, 60.5, 69, 2.6, ink.rubber, 1.2),
    shape('M5 70h11q2 0 1.5 2l-1.5 5H5z', '#fff3c9'),
    tallTailLight(199.4, 68),
    rect(1, 85, 16, 9, HUES.alloy, 3),
    rect(192, 86, 15, 7, HUES.alloy, 2.4),
    rect(64, 96, 66, 2.6, HUES.zinc, 1.3),
    [38, 164].map((x) => [
      shape(`M${x - 20.5} 96a20.5 21.5 0 0 1 41 0z`, '#121317'),
      wheel(x, 95.5, 16.5, { ink, rim: HUES.alloy }),
    ]),
  ];
}
