import { View } from 'react-native';
import { makeStyles, radius, useColors } from '../../theme';

/** `value` runs from 0 to 1. */
export function ProgressBar({ value, label, color = 'brand', style }) {
  const styles = useStyles();
  const percent = Math.round(Math.min(1, value) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: useColors()[color] }]} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: { height: 6, borderRadius: radius.round, backgroundColor: colors.line },
}));
