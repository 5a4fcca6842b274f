import { makeStyles, radius, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  card: { flexDirection: 'row', padding: space.md },
  photo: { width: '28%', aspectRatio: 1, alignSelf: 'flex-start', borderRadius: radius.control },
  statusRow: { paddingTop: space.xxs, rowGap: space.xxs },
  groupHeading: { paddingTop: space.xs, paddingBottom: space.md },
}));
