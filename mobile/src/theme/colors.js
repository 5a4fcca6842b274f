import { PALETTE } from '@towfolk/domain/palette';

// For what lies over a photo, whatever the theme.
const OVER_PHOTOS = { scrim: 'rgba(0, 0, 0, 0.62)', onScrim: '#ffffff', viewer: '#000000' };

export const COLORS = {
  dark: {
    ...PALETTE.dark,
    ...OVER_PHOTOS,
    floating: PALETTE.dark.raised,
    outline: '#74747d',
    shadow: 'rgba(0, 0, 0, 0.5)',
    map: {
      land: ['#171a19', '#191d1b', '#151817'],
      town: '#2b2823',
      grain: 'rgba(255, 255, 255, 0.06)',
      countyLine: '#303534',
      stateLine: '#62676b',
      water: '#0d1a27',
      coast: '#22384c',
      area: 'rgba(255, 182, 46, 0.16)',
      pin: '#3a3a40',
      pinLine: '#5c5c64',
    },
  },
  light: {
    ...PALETTE.light,
    ...OVER_PHOTOS,
    floating: PALETTE.light.card,
    outline: '#8a8a92',
    shadow: 'rgba(23, 23, 26, 0.14)',
    map: {
      land: ['#e4ecd9', '#e9efdf', '#dee8d3'],
      town: '#f6f0e3',
      grain: 'rgba(60, 70, 40, 0.1)',
      countyLine: '#c6d0ba',
      stateLine: '#8f9888',
      water: '#cbdfea',
      coast: '#9fc5db',
      area: 'rgba(255, 182, 46, 0.28)',
      pin: PALETTE.light.card,
      pinLine: '#cfcec8',
    },
  },
};

export { TONES } from '@towfolk/domain/palette';
