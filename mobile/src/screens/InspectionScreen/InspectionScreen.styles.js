import { makeStyles, radius, size, space } from '../../theme';

export const useStyles = makeStyles((colors) => {
  const overPhoto = { position: 'absolute', backgroundColor: colors.scrim };
  return {
    tile: { width: '100%', aspectRatio: 4 / 3, borderRadius: radius.card, overflow: 'hidden' },
    fill: { width: '100%', height: '100%' },
    slot: {
      alignItems: 'center',
      justifyContent: 'center',
      gap: space.xs,
      padding: space.sm,
      borderWidth: size.line,
      borderStyle: 'dashed',
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    nextSlot: { borderColor: colors.brandText, backgroundColor: colors.brandTint },
    tag: {
      ...overPhoto,
      left: space.sm,
      maxWidth: '85%',
      paddingHorizontal: space.sm,
      paddingVertical: space.xxs,
      borderRadius: radius.small,
    },
    upperTag: { top: space.sm },
    lowerTag: { bottom: space.sm },
    corner: {
      ...overPhoto,
      top: space.sm,
      right: space.sm,
      padding: space.xs + space.xxs,
      borderRadius: radius.round,
    },
    shutter: { backgroundColor: colors.raised },
    nextShutter: { backgroundColor: colors.brand },
  };
});
