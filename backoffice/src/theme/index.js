import { colorsTuple, createTheme, defaultVariantColorsResolver } from '@mantine/core';
import { PALETTE, TONES } from '@towfolk/domain/palette';

// Mantine's components draw their surfaces from these two scales, lightest first.
const GRAYS = 'page raised raised line fieldLine muted muted muted text text'.split(' ');
const DARKS = 'text muted muted muted line raised raised card page page'.split(' ');

function variantColorResolver(input) {
  const colors = defaultVariantColorsResolver(input);
  if (input.variant !== 'filled') return colors;
  return { ...colors, color: input.color === 'brand' ? 'var(--onBrand)' : 'var(--card)' };
}

const CLOSE_BUTTON = { 'aria-label': 'Close', size: 'lg' };

const withDefaults = (defaults) =>
  Object.fromEntries(
    Object.entries(defaults).map(([name, defaultProps]) => [name, { defaultProps }]),
  );

export const theme = createTheme({
  fontFamily: '"Inter Variable", system-ui, sans-serif',
  fontSizes: { xs: '0.75rem', sm: '0.8125rem', md: '0.875rem', lg: '1rem', xl: '1.125rem' },
  lineHeights: { md: '1.45' },
  headings: {
    fontWeight: '700',
    sizes: {
      h1: { fontSize: '1.625rem', lineHeight: '1.2' },
      h2: { fontSize: '1.25rem', lineHeight: '1.25' },
      h3: { fontSize: '0.9375rem', lineHeight: '1.4' },
    },
  },
  radius: { xs: '0.375rem', sm: '0.5rem', md: '0.75rem', lg: '1rem', xl: '1.25rem' },
  defaultRadius: 'md',
  cursorType: 'pointer',
  respectReducedMotion: true,
  primaryColor: 'brand',
  autoContrast: true,
  black: PALETTE.light.text,
  colors: {
    ...Object.fromEntries(
      Object.entries(TONES).map(([tone, { text }]) => [tone, colorsTuple(PALETTE.dark[text])]),
    ),
    gray: GRAYS.map((name) => PALETTE.light[name]),
    dark: DARKS.map((name) => PALETTE.dark[name]),
  },
  variantColorResolver,
  components: withDefaults({
    Anchor: { fw: 600, inherit: true },
    Badge: { variant: 'light', radius: 'xs', tt: 'none', fz: 'xs', fw: 600, h: 22, px: 8, lts: 0 },
    Button: { size: 'md' },
    Checkbox: { size: 'md', radius: 'xs' },
    Drawer: { closeButtonProps: CLOSE_BUTTON },
    // The placeholder is not a valid child of role="menu".
    Menu: { withInitialFocusPlaceholder: false },
    Modal: {
      centered: true,
      radius: 'xl',
      padding: 'lg',
      size: 520,
      // In the dark theme, no shadow separates a dialog from its backdrop.
      styles: { content: { border: '1px solid var(--fieldLine)' } },
      closeButtonProps: CLOSE_BUTTON,
    },
    NativeSelect: { size: 'md' },
    Notification: { withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
    Paper: { radius: 'lg' },
    Radio: { size: 'md' },
    SegmentedControl: { color: 'brand', withItemsBorders: false },
    Table: { horizontalSpacing: 'sm', verticalSpacing: 'sm', fz: 'md' },
    Textarea: { size: 'md', autosize: true },
    TextInput: { size: 'md' },
  }),
});

function toneVariables(tone, { text, ground }, colors) {
  const fill = tone === 'brand' ? colors.brand : colors[text];
  const shades = {
    text: colors[text],
    filled: fill,
    'filled-hover': `color-mix(in srgb, ${fill} 90%, black)`,
    light: colors[ground],
    'light-hover': `color-mix(in srgb, ${colors[ground]} 94%, ${colors[text]})`,
    'light-color': colors[text],
  };
  return Object.entries(shades).map(([shade, value]) => [`mantine-color-${tone}-${shade}`, value]);
}

/** The palette as CSS variables (`--card`, `--muted`), and Mantine's own set from it. */
function schemeVariables(colors) {
  const variables = [
    ...Object.entries(colors),
    ...Object.entries(TONES).flatMap(([tone, names]) => toneVariables(tone, names, colors)),
    ['mantine-color-anchor', colors.brandText],
    ['mantine-color-error', colors.bad],
    ['mantine-color-default-border', colors.fieldLine],
  ];
  return Object.fromEntries(variables.map(([name, value]) => [`--${name}`, value]));
}

export const resolveVariables = () => ({
  variables: {},
  light: schemeVariables(PALETTE.light),
  dark: schemeVariables(PALETTE.dark),
});
