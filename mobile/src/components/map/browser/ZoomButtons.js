import { makeStyles, radius, space } from '../../../theme';
import { Column, Divider, IconButton } from '../../ui';

/** A mouse can't pinch. */
export function ZoomButtons({ map }) {
  return (
    <Column style={useStyles().buttons}>
      <IconButton icon="add" label="Zoom in" onPress={() => map.zoomIn()} />
      <Divider />
      <IconButton icon="remove" label="Zoom out" onPress={() => map.zoomOut()} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  buttons: {
    position: 'absolute',
    right: space.md,
    bottom: space.xl,
    borderRadius: radius.control,
    backgroundColor: colors.floating,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
}));
