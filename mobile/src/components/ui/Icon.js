import { StyleSheet, View } from 'react-native';
import { radius, TONES, useColors } from '../../theme';
import { getIconSet } from '../../theme/fonts';

export function Icon({ name, size = 20, color = 'text', ...props }) {
  const IconSet = getIconSet(name);
  return <IconSet name={name} size={size} color={useColors()[color]} aria-hidden {...props} />;
}

/** An icon on a tinted disc. */
export function IconDisc({ name, tone = 'brand', size = 40 }) {
  const backgroundColor = useColors()[TONES[tone].ground];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon name={name} size={size / 2} color={TONES[tone].text} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
});
