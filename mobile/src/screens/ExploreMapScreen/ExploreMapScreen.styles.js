import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  screen: { flex: 1 },
  controls: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 1,
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: size.target,
    maxWidth: '100%',
    alignSelf: 'center',
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  note: { backgroundColor: colors.floating },
  preview: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
    boxShadow: `0 -2px 20px ${colors.shadow}`,
  },
  previewTitle: { paddingLeft: space.gutter, paddingRight: space.sm, paddingVertical: space.xs },
  waiting: { paddingHorizontal: space.gutter },
  cards: { paddingLeft: space.gutter, paddingRight: space.gutter - space.sm },
  slot: { flexGrow: 1, paddingRight: space.sm },
}));
