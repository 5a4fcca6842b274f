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
  },
  light: {
    ...PALETTE.light,
    ...OVER_PHOTOS,
    floating: PALETTE.light.card,
    outline: '#8a8a92',
    shadow: 'rgba(23, 23, 26, 0.14)',
  },
};

export { TONES } from '@towfolk/domain/palette';
