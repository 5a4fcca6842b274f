import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  quickAction: { flex: 1, alignItems: 'center', gap: space.xs },
  quickActionIcon: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    height: size.button,
    borderRadius: radius.card,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.floating,
  },
  sideStrip: { paddingBottom: space.md },
  sidePhoto: { flex: 1, aspectRatio: 3 / 2, borderRadius: radius.small },
}));
