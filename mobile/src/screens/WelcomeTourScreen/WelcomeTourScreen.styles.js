import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  top: { minHeight: size.header, paddingHorizontal: space.gutter },
  page: { gap: space.gutter, paddingHorizontal: space.gutter, paddingTop: space.xs },
  illustration: { justifyContent: 'flex-end' },
  controls: { paddingHorizontal: space.gutter, paddingTop: space.md },
  dots: { justifyContent: 'center' },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.fieldLine,
  },
  currentDot: { width: space.xl, backgroundColor: colors.brand },
}));
