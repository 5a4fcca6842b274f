import { makeStyles, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  tools: { paddingHorizontal: space.gutter, paddingBottom: space.sm },
  bellCount: { position: 'absolute', top: -space.xxs, right: -space.xxs },
  groupHeading: { paddingVertical: space.md },
}));
