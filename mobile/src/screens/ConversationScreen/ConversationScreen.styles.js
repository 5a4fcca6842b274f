import { font, makeStyles, radius, size, space } from '../../theme';

const PHOTO_WIDTH = 220;

export const useStyles = makeStyles((colors) => ({
  bar: {
    minHeight: size.header,
    paddingHorizontal: space.sm,
    borderBottomWidth: size.line,
    borderColor: colors.line,
  },
  pinned: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
    borderBottomWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },

  list: { flex: 1 },
  start: { flexGrow: 1, justifyContent: 'center' },
  listContent: { flexGrow: 1, paddingHorizontal: space.gutter, paddingVertical: space.md },
  opening: { paddingTop: space.xl, paddingBottom: space.sm },
  earlier: { minHeight: size.field, justifyContent: 'center' },
  toLatest: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    borderWidth: size.line,
    borderColor: colors.line,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
  toLatestCount: { position: 'absolute', top: -space.xxs, right: -space.xxs },
  divider: { paddingTop: space.lg, paddingBottom: space.xs },
  rule: { flex: 1, height: size.line, backgroundColor: colors.line },
  event: {
    alignSelf: 'center',
    maxWidth: '100%',
    marginTop: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.xs + space.xxs,
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },

  message: { paddingTop: space.xxs },
  runStart: { paddingTop: space.md },
  unsentBubble: { backgroundColor: colors.brandTint },
  hiddenPart: { fontFamily: font.semibold },
  photo: { width: PHOTO_WIDTH, borderRadius: radius.card },
  upload: { position: 'absolute', left: space.md, right: space.md, bottom: space.md },
  advice: { alignSelf: 'stretch', paddingVertical: space.xs },
  refusal: { maxWidth: '100%' },

  composer: { marginHorizontal: -space.sm },
  strip: { flexGrow: 0, marginHorizontal: -space.gutter },
  stripContent: { gap: space.sm, paddingHorizontal: space.md },
  attachment: { width: 2 * size.target, height: 2 * size.target, borderRadius: radius.control },
  removeAttachment: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: size.target,
    height: size.target,
    alignItems: 'flex-end',
    padding: space.xs,
  },
  removeMark: { padding: space.xs, borderRadius: radius.round, backgroundColor: colors.scrim },
}));
