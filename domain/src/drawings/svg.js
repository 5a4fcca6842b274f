// Only what both react-native-svg and sharp draw alike: no filters, CSS, masks, text or ids.
// Content is markup or nested lists of it, painted in order; falsy entries are skipped.
const join = (content) => [content].flat(Infinity).filter(Boolean).join('');

export const svg = (width, height, content) =>
  `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">${join(content)}</svg>`;

export const rect = (x, y, width, height, fill, radius = 0) =>
  `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;

export const circle = (x, y, radius, fill) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;

export const ring = (x, y, radius, stroke, width) =>
  `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${stroke}" stroke-width="${width}"/>`;

export const ellipse = (x, y, radiusX, radiusY, fill) =>
  `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;

export const shape = (path, fill) => `<path d="${path}" fill="${fill}"/>`;

export const line = (path, stroke, width) =>
  `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

export const faded = (opacity, content) => `<g opacity="${opacity}">${join(content)}</g>`;

export const place = ({ x = 0, y = 0, scale = 1, turn = 0, mirrored = false }, content) =>
  `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${mirrored ? -scale : scale} ${scale})">${join(content)}</g>`;

/** `count` evenly spaced positions, both ends included. */
export const spread = (from, to, count) =>
  Array.from({ length: count }, (_, index) => from + ((to - from) * index) / (count - 1));

export const uprights = (xs, top, bottom, stroke, width) =>
  line(xs.map((x) => `M${x} ${top}V${bottom}`).join(''), stroke, width);

export const crossbars = (ys, left, right, stroke, width) =>
  line(ys.map((y) => `M${left} ${y}H${right}`).join(''), stroke, width);
