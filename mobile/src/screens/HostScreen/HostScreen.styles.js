import { makeStyles, radius, size, space } from '../../theme';

export const BAR_HEIGHTS = { min: 4, max: 64 };

export const useStyles = makeStyles((colors) => ({
  chart: { marginHorizontal: -space.xs },
  month: { flex: 1, gap: space.xs },
  barTrack: { height: BAR_HEIGHTS.max, justifyContent: 'flex-end', paddingHorizontal: space.xxs },
  bar: { borderRadius: space.xs + space.xxs, backgroundColor: colors.fieldLine },
  currentBar: { backgroundColor: colors.brand },

  overflowRow: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
  },
  stuckTabs: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: space.gutter,
    paddingTop: space.xs,
    paddingBottom: space.sm,
    backgroundColor: colors.page,
  },
  headline: { maxWidth: 240 },

  cardTop: { gap: space.md },
  figure: { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
  dayHeading: { paddingTop: space.sm },

  weekRow: { paddingHorizontal: space.sm, paddingTop: 0, paddingBottom: space.sm },
  weekDays: { paddingHorizontal: space.sm + size.line },
  weekDay: { paddingVertical: space.xs, borderRadius: radius.small },
  today: { backgroundColor: colors.brandTint },
  weekTitle: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  span: { paddingHorizontal: size.line },
  spanFace: {
    minHeight: size.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    borderWidth: size.line,
  },
  legendFace: { minHeight: space.xl, width: space.xl, paddingHorizontal: 0 },
  free: { borderColor: colors.line },
  blocked: { borderColor: colors.raised, backgroundColor: colors.raised },
  booked: { borderColor: colors.goodTint, backgroundColor: colors.goodTint },
  out: { borderColor: colors.badTint, backgroundColor: colors.badTint },
  requested: { borderColor: colors.waiting, borderStyle: 'dashed' },
}));
