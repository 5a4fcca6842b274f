import { makeStyles, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  page: { paddingBottom: space.md },
  bar: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: space.md,
    paddingBottom: space.sm,
    pointerEvents: 'box-none',
  },
  // Keeps the clock and the battery readable over any photo.
  statusGround: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    opacity: 0.45,
    backgroundColor: colors.card,
  },
  barGround: {
    position: 'absolute',
    inset: 0,
    borderBottomWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
  barTitle: { flex: 1, pointerEvents: 'none' },
  otherListing: { maxWidth: 340, flexDirection: 'row', alignItems: 'center', padding: space.sm },
  offer: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  datesLink: { textDecorationLine: 'underline' },
  request: { maxWidth: '56%', paddingHorizontal: space.lg },
}));
