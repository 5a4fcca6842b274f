import { makeStyles, radius, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  card: { flexDirection: 'row' },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.brandText,
  },
}));
