import { makeStyles, size, space, typography } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  mainButton: { flex: 2 },
  inlineButton: { alignSelf: 'flex-start' },

  typeGrid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  typeCell: { width: '33.33%', padding: space.xs },
  typeTile: {
    flexGrow: 1,
    alignItems: 'center',
    paddingHorizontal: space.xxs,
    paddingVertical: space.sm,
  },
  tileCheck: { position: 'absolute', top: space.xs, left: space.xs },

  photoInvitation: { borderStyle: 'dashed', borderColor: colors.outline },
  longText: { minHeight: 3 * size.field },
  price: { fontFamily: typography.total.fontFamily, fontSize: typography.total.fontSize },
  steppers: { marginRight: -space.sm },
  preview: { marginHorizontal: -space.gutter },
}));
