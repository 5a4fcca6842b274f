import { makeStyles, radius, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.sheet,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.brand,
  },
  reply: {
    alignSelf: 'flex-start',
    maxWidth: '94%',
    borderRadius: radius.sheet,
    borderBottomLeftRadius: space.xs,
  },
  source: { marginTop: space.xs, marginBottom: -space.lg },
  cover: { width: 72, height: 54, borderRadius: radius.small },
  support: { marginBottom: -space.md },
}));
