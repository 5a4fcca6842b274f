import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  welcome: { flexGrow: 1, justifyContent: 'center' },
  googleButton: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
    borderWidth: size.line,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  agreement: { paddingTop: space.xs },
  // The links keep their full touch height without spreading the sentence apart.
  links: { justifyContent: 'center', marginVertical: -space.md },
  link: { minHeight: size.target, justifyContent: 'center' },
}));
