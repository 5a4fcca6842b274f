import { makeStyles, size, space } from '../../theme';

export const useStyles = makeStyles(() => ({
  boxes: { marginHorizontal: -space.sm },
  channelNames: { marginRight: space.sm + size.line },
  channelName: { width: size.button },
  box: { width: size.button, height: size.target, alignItems: 'center', justifyContent: 'center' },
}));
