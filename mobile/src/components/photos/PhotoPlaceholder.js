import { ActivityIndicator, View } from 'react-native';
import { makeStyles, radius, useColors } from '../../theme';

/** Holds the position of a picked photo while it is converted. */
export function PhotoPlaceholder({ style }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Preparing a photo"
      style={[useStyles().tile, style]}
    >
      <ActivityIndicator color={useColors().muted} aria-hidden />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
}));
