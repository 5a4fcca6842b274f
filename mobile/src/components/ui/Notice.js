import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space, TONES, useColors } from '../../theme';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS = { good: 'checkmark-circle', waiting: 'time', bad: 'alert-circle' };

/** A tinted note. `children` sit under the text, for a button or a list. */
export function Notice({ tone = 'neutral', icon, title, message, children }) {
  const { text, ground } = TONES[tone];
  const backgroundColor = useColors()[ground];
  useAnnouncement(tone === 'bad' && (title ?? message));
  return (
    <Row
      align="flex-start"
      role={tone === 'bad' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor }]}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-circle'} size={18} color={text} />
      <Column grow gap="xs">
        {title ? (
          <Text variant="label" color={tone === 'neutral' ? 'text' : text}>
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="caption">{message}</Text> : null}
        {children}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ notice: { padding: space.md, borderRadius: radius.control } });
