import { makeStyles, radius, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  card: { padding: 0, overflow: 'hidden', borderRadius: radius.sheet },
  cover: { width: '100%', aspectRatio: 2.1 },
  person: { maxWidth: '100%' },
  groupHeading: { paddingTop: space.xs, paddingBottom: space.md },
  body: { padding: space.lg },
}));
