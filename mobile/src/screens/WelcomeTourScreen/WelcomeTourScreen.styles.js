import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  top: { minHeight: size.header, paddingHorizontal: space.gutter },
  page: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.gutter,
    paddingHorizontal: space.gutter,
  },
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
