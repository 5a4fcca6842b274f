import { formatRecent } from '@towfolk/domain/format';
import { View } from 'react-native';
import { getNotificationLook } from '../../../components/notifications/notificationLooks';
import { Card, Column, IconDisc, Row, Text } from '../../../components/ui';
import { useNow } from '../../../hooks/useNow';
import { useStyles } from '../NotificationsScreen.styles';

export function NotificationCard({ notification, onPress }) {
  const { kind, title, body, createdAt, read } = notification;
  const styles = useStyles();
  const { icon, tone } = getNotificationLook(kind);
  const when = formatRecent(createdAt, useNow());
  return (
    <Card onPress={onPress} style={styles.card}>
      <IconDisc name={icon} tone={read ? 'neutral' : tone} />
      <Column grow gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color={read ? 'muted' : 'text'}>
          {body}
        </Text>
        <Row gap="xs">
          {!read && <View style={styles.dot} />}
          <Text variant="tag" color={read ? 'muted' : 'brandText'}>
            {read ? when : `New · ${when}`}
          </Text>
        </Row>
      </Column>
    </Card>
  );
}
