import { useNavigation } from '@react-navigation/native';
import { CountBadge, IconButton } from '../../../components/ui';
import { useUnreadNotificationCount } from '../../../hooks/useUnread';
import { useStyles } from '../InboxScreen.styles';

export function BellButton() {
  const navigation = useNavigation();
  const count = useUnreadNotificationCount();
  return (
    <IconButton
      kind="secondary"
      icon="notifications-outline"
      label={count ? `Notifications, ${count} new` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={count} style={useStyles().bellCount} />
    </IconButton>
  );
}
