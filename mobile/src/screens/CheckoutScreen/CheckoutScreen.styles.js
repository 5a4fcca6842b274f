import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  rowContent: { paddingBottom: space.md },
  field: { paddingVertical: space.md },
  tier: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  unavailableTier: { borderStyle: 'dashed' },
}));
