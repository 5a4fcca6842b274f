import { makeStyles, radius, size, space } from '../../theme';

export const BAR_HEIGHTS = { least: 4, most: 72 };

export const useStyles = makeStyles((colors) => ({
  chart: { marginHorizontal: -space.xs },
  month: { flex: 1, gap: space.xs },
  barRoom: { height: BAR_HEIGHTS.most, justifyContent: 'flex-end', paddingHorizontal: space.xxs },
  bar: { borderRadius: space.xs + space.xxs, backgroundColor: colors.fieldLine },
  currentBar: { backgroundColor: colors.brand },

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
  requested: { borderColor: colors.waiting, borderStyle: 'dashed' },
}));
