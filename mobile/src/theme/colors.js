import { PALETTE } from '@towfolk/domain/palette';

// For what lies over a photo, whatever the theme.
const OVER_PHOTOS = { scrim: 'rgba(0, 0, 0, 0.62)', onScrim: '#ffffff', viewer: '#000000' };

export const COLORS = {
  dark: {
    ...PALETTE.dark,
    ...OVER_PHOTOS,
    floating: PALETTE.dark.raised,
    outline: '#74747d',
    fieldLine: '#3c3c42',
    goodTint: '#12291f',
    waitingTint: '#17253a',
    badTint: '#341a18',
    shadow: 'rgba(0, 0, 0, 0.5)',
  },
  light: {
    ...PALETTE.light,
    ...OVER_PHOTOS,
    floating: PALETTE.light.card,
    outline: '#8a8a92',
    fieldLine: '#cfcec8',
    goodTint: '#e3f5ec',
    waitingTint: '#e7f0fd',
    badTint: '#fdebe9',
    shadow: 'rgba(23, 23, 26, 0.14)',
  },
};

/** Each tone's text color and ground, as color names. */
export const TONES = {
  neutral: { text: 'muted', ground: 'raised' },
  brand: { text: 'brandText', ground: 'brandTint' },
  good: { text: 'good', ground: 'goodTint' },
  waiting: { text: 'waiting', ground: 'waitingTint' },
  bad: { text: 'bad', ground: 'badTint' },
};
