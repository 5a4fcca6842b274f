import { makeStyles, radius, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  sideStrip: { paddingBottom: space.md },
  sidePhoto: { flex: 1, aspectRatio: 3 / 2, borderRadius: radius.small },
}));
