import { rect, svg } from '@towfolk/domain/drawings';
import sharp from 'sharp';

export const WIDTH = 1200;
export const HEIGHT = 800;

export const toJpeg = (content, width = WIDTH, height = HEIGHT) =>
  sharp(Buffer.from(svg(width, height, content)))
    .jpeg({ quality: 88, optimiseCoding: false })
    .toBuffer();

/** A full-width band that shades through `colors` from top to bottom. */
export function shadedBand(id, top, bottom, colors) {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">${stops.join('')}</linearGradient>`,
    rect(0, top, WIDTH, bottom - top, `url(#${id})`),
  ];
}
