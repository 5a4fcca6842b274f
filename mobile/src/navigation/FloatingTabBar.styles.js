import { makeStyles, radius, size, space } from '../theme';

export const useStyles = makeStyles((colors) => ({
  bar: {
    position: 'absolute',
    left: size.tabBarInset,
    right: size.tabBarInset,
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    borderRadius: radius.bar,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.floating,
    boxShadow: `0 6px 24px ${colors.shadow}`,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  badge: { position: 'absolute', top: -space.xs, left: space.lg },
}));
