import { makeStyles, size, space, typography } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  mainButton: { flex: 2 },
  inlineButton: { alignSelf: 'flex-start' },

  photoInvitation: { borderStyle: 'dashed', borderColor: colors.outline },
  longText: { minHeight: 3 * size.field },
  price: { fontFamily: typography.total.fontFamily, fontSize: typography.total.fontSize },
  steppers: { marginRight: -space.sm },
  preview: { marginHorizontal: -space.gutter },
}));
