import { StyleSheet, useWindowDimensions } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Illustration, TrailerDrawing } from './Drawing';
import { IconDisc } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

// Below this window height, the picture and padding shrink to keep the action above the tab bar.
const COMPACT_MAX_HEIGHT = 700;

/** Its picture is a `trailer` type, an `illustration` or an `icon`; `action` holds a Button's props. */
export function EmptyState({ trailer, illustration, icon, tone, title, message, action }) {
  const isCompact = useWindowDimensions().height < COMPACT_MAX_HEIGHT;
  return (
    <Column align="center" gap="lg" style={isCompact ? styles.compact : styles.regular}>
      {trailer && <TrailerDrawing type={trailer} width={isCompact ? 160 : 200} />}
      {illustration && <Illustration name={illustration} />}
      {icon && <IconDisc name={icon} tone={tone} size={72} />}
      <Column gap="sm" style={styles.words}>
        <Text variant="header" center role="heading" aria-level={2}>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Column>
      {action && <Button style={styles.action} {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  regular: { paddingVertical: space.xxl },
  compact: { paddingTop: space.sm, paddingBottom: space.xl },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180 },
});
