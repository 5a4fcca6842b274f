import { makeStyles, radius, space } from '../../theme';

const RIGHT_EDGE = { position: 'absolute', top: 0, bottom: 0, right: 0 };

export const useStyles = makeStyles((colors) => ({
  option: { flex: 1, alignItems: 'center', gap: space.sm },
  phone: {
    width: '100%',
    aspectRatio: 0.58,
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: space.xxs,
    borderColor: colors.fieldLine,
  },
  selected: { borderColor: colors.brand },
  rightHalf: { ...RIGHT_EDGE, width: '50%', overflow: 'hidden' },
  seenThroughHalf: { ...RIGHT_EDGE, width: '200%' },
  page: { flex: 1, gap: space.xs, padding: space.sm },
  heading: { width: '70%', height: 6, marginVertical: space.xxs, borderRadius: radius.round },
  card: { flex: 1, justifyContent: 'center', padding: space.xs, borderRadius: radius.small },
  button: { height: space.md, borderRadius: space.xs, backgroundColor: colors.brand },
}));
