import { makeStyles, radius, size } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  status: { flexGrow: 1, justifyContent: 'center' },
  frame: {
    aspectRatio: 4 / 3,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sheet,
    borderWidth: size.line,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  photo: { width: '100%', height: '100%', backgroundColor: colors.viewer },
  thumbnail: { width: 84, height: 63, borderRadius: radius.small },
}));
