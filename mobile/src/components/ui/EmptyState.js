import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';
import { Illustration, TrailerDrawing } from './Drawing';
import { IconDisc } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

/** Its picture is a `trailer` type, an `illustration` or an `icon`; `action` holds a Button's props. */
export function EmptyState({ trailer, illustration, icon, tone, title, message, action }) {
  return (
    <Column align="center" gap="lg" style={styles.state}>
      {trailer && <TrailerDrawing type={trailer} />}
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
  state: { paddingVertical: space.xxl },
  words: { width: '100%', maxWidth: 320 },
  action: { minWidth: 180 },
});
