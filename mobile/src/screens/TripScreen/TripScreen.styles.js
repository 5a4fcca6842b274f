import { makeStyles, radius, size, space } from '../../theme';

export const MARK_SIZE = 22;

export const useStyles = makeStyles((colors) => ({
  cover: { width: '100%', aspectRatio: 2.1, borderRadius: radius.sheet },
  status: { position: 'absolute', top: space.md, left: space.md },
  sideStrip: { paddingBottom: space.lg },
  sidePhoto: { flex: 1, aspectRatio: 4 / 3, borderRadius: radius.small },
  rail: { width: MARK_SIZE },
  railLine: { flex: 1, width: 2 * size.line, backgroundColor: colors.line },
  railLineDone: { backgroundColor: colors.good },
  stepWithNext: { paddingBottom: space.lg },
}));
