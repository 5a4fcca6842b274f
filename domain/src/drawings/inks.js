import { PALETTE } from '../palette/index.js';

export const channels = (hex) =>
  [1, 3, 5].map((start) => parseInt(hex.slice(start, start + 2), 16));

/** Blends two six-digit hex colors; `share` is how much of the second goes in. */
export function mix(from, to, share) {
  const target = channels(to);
  const blended = channels(from).map((value, index) =>
    Math.round(value + (target[index] - value) * share),
  );
  return `#${blended.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

export const darken = (color, share = 0.2) => mix(color, '#141826', share);
export const lighten = (color, share = 0.25) => mix(color, '#ffffff', share);

export const HUES = {
  amber: PALETTE.light.brand,
  red: '#e5483c',
  blue: '#2f7de1',
  green: '#3f9d5a',
  teal: '#1fa5a0',
  white: '#f4f5f7',
  alloy: '#c2c8d1',
  zinc: '#8b93a0',
  black: '#23262d',
  glass: '#bfe2f5',
  tintedGlass: '#2b3d52',
  wood: '#d19a58',
};

const INKS = {
  light: { steel: '#343944', rubber: '#23262d', tireEdge: '#1b1c20', panel: '#dbe0e8' },
  dark: { steel: '#9da6b4', rubber: '#636a77', tireEdge: '#8a919d', panel: '#eceef2' },
};

/** The colors that must change for a drawing to stand out on a light or a dark card. */
export const inksFor = (scheme) => INKS[scheme];
