import { makeStyles, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => ({
  invitation: { paddingVertical: 0 },
  laterFigure: { borderLeftWidth: size.line, borderColor: colors.line },
  groupTitle: { paddingLeft: space.xs },
}));
