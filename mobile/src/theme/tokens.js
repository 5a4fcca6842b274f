export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const radius = { small: 8, control: 12, card: 16, sheet: 20, bar: 30, round: 999 };

export const size = {
  line: 1,
  target: 44,
  button: 50,
  field: 56,
  header: 56,
  tabBar: 70,
  tabBarInset: 15,
  column: 520,
};

export const font = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  heavy: 'Inter_800ExtraBold',
};

export const maxFontScale = { body: 2, limited: 1.4 };

const style = (fontFamily, fontSize, lineHeight, letterSpacing = 0) => ({
  fontFamily,
  fontSize,
  lineHeight,
  letterSpacing,
});

export const typography = {
  tabTitle: style(font.bold, 28, 34, -0.6),
  title: style(font.bold, 26, 32, -0.5),
  total: style(font.heavy, 26, 32, -0.5),
  header: style(font.bold, 18, 24, -0.2),
  section: style(font.bold, 16, 22),
  input: style(font.regular, 16, 22),
  strong: style(font.semibold, 15, 21),
  body: style(font.regular, 15, 22),
  label: style(font.semibold, 13, 18),
  caption: style(font.regular, 13, 18),
  tag: style(font.semibold, 11, 14),
  tick: style(font.regular, 11, 14),
  eyebrow: { ...style(font.bold, 11, 16, 0.8), textTransform: 'uppercase' },
};
