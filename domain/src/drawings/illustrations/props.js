import { darken, HUES, lighten } from '../inks.js';
import { circle, ellipse, line, place, rect, ring, shape } from '../svg.js';

const TONES = {
  light: {
    backdrop: '#ffedc7',
    paper: '#ffffff',
    paperEdge: '#e6d9bd',
    print: '#cfd3da',
    device: '#23262d',
  },
  dark: {
    backdrop: '#2e2410',
    paper: '#f1f2f5',
    paperEdge: '#b4b8c2',
    print: '#c2c7d0',
    device: '#5b626f',
  },
};
export const tonesFor = (scheme) => TONES[scheme];

export const ON_AMBER = '#4a3000';
const APPROVED = '#22a86c';

export const backdrop = (tones) =>
  shape(
    'M42 132C34 70 84 20 156 18c70-2 126 36 126 102 0 64-52 102-122 102-64 0-111-32-118-90z',
    tones.backdrop,
  );

export const sparkle = (x, y, scale = 1, color = HUES.amber) =>
  place({ x, y, scale }, shape('M0-8q1 7 8 8-7 1-8 8-1-7-8-8 7-1 8-8z', color));

export const checkBadge = (x, y, radius) =>
  place({ x, y, scale: radius / 20 }, [
    circle(0, 0, 20, APPROVED),
    line('M-9 1l6 6 12-13', '#ffffff', 4.5),
  ]);

export const coin = (x, y, radius, turn = 0) =>
  place({ x, y, turn, scale: radius / 16 }, [
    circle(1.5, 1.5, 16, '#d98a0b'),
    circle(0, 0, 16, HUES.amber),
    ring(0, 0, 12.5, lighten(HUES.amber, 0.45), 1.2),
    line('M4-4q-1-2-4-2-4 0-4 3t4 3 4 3-4 3q-3 0-4.5-2M0-8.5v17', '#8f5200', 1.8),
  ]);

export const sheet = (x, y, width, height, tones, radius = 12) => [
  rect(x - 1, y - 1, width + 2, height + 5, tones.paperEdge, radius + 1),
  rect(x, y, width, height, tones.paper, radius),
];

/** Head and shoulders, 56 wide and 66 high, standing on the origin. */
export const bust = ({ skin = '#d99a6c', hair = '#3a2a22', shirt = HUES.blue } = {}) => [
  shape('M-28 0q0-20 20-21H8Q28-20 28 0z', shirt),
  rect(-6, -30, 12, 15, darken(skin, 0.14), 6),
  [-14.5, 14.5].map((x) => circle(x, -41, 3.2, darken(skin, 0.08))),
  ellipse(0, -42, 14.5, 17, skin),
  shape('M-15-42q-5-20 10-22 10-4 16 3 8 4 4 19-2-7-5-10-10 4-20 1-4 4-5 9z', hair),
  [-5.5, 5.5].map((x) => circle(x, -42, 1.6, HUES.black)),
  shape('M-5-35H5q-1 5-5 5t-5-5z', '#ffffff'),
];

/** A driver's license, 180 by 116, centered on the origin. */
export const license = (tones) => [
  sheet(-90, -58, 180, 116, tones),
  shape('M-90-34v-12q0-12 12-12H78q12 0 12 12v12z', HUES.blue),
  line('M-74-46h52', '#ffffff', 5),
  sparkle(72, -46, 0.85),
  rect(-76, -22, 58, 66, HUES.glass, 5),
  place({ x: -47, y: 44, scale: 0.88 }, bust({ shirt: HUES.amber })),
  line('M-2-14h56', HUES.black, 6),
  line('M-2 2h74M-2 15h46', tones.print, 5),
  line('M-2 39q8-16 10-8t6 2 7 1 8-2 14 1', HUES.blue, 1.8),
];

/** A phone, 104 by 188, centered on the origin. */
export const phone = (tones, screenColor, content) => [
  rect(-52, -94, 104, 188, tones.device, 18),
  rect(-47, -89, 94, 178, screenColor, 13.5),
  content,
  rect(-13, -84, 26, 7, tones.device, 3.5),
];

export const viewfinder = (width, height) =>
  [1, -1].flatMap((across) =>
    [1, -1].map((down) =>
      line(
        `M${(across * width) / 2} ${down * (height / 2 - 10)}v${down * 10}h${-across * 10}`,
        HUES.amber,
        3,
      ),
    ),
  );
