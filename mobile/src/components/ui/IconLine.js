import { StyleSheet } from 'react-native';
import { typography } from '../../theme';
import { useMaxFontScale } from './FontScale';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

/** A caption led by a small icon. */
export function IconLine({ icon, color = 'muted', iconColor = color, children }) {
  return (
    <Row gap="xs" align="flex-start" style={styles.line}>
      <Icon
        name={icon}
        size={14}
        color={iconColor}
        allowFontScaling
        maxFontSizeMultiplier={useMaxFontScale()}
        style={styles.icon}
      />
      <Text variant="caption" color={color}>
        {children}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1 },
  icon: { lineHeight: typography.caption.lineHeight },
});
