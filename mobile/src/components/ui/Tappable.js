import { Pressable, StyleSheet } from 'react-native';

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });

/** The base of everything that can be tapped. `onPress` gets no event, so actions can be passed as they are. */
export function Tappable({ role = 'button', label, onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}
