import { useLinkTo } from '@react-navigation/native';
import { PagedList, Screen } from '../../components/layout';
import { Button, EmptyState, IconButton, Row, Text } from '../../components/ui';
import { tryMarkRead } from '../../hooks/useNotificationReads';
import { useMarkAllRead, useNotifications } from '../../hooks/useNotifications';
import { useUnreadNotificationCount } from '../../hooks/useUnread';
import { NotificationCard } from './components/NotificationCard';

export function NotificationsScreen({ navigation }) {
  const linkTo = useLinkTo();
  const query = useNotifications();
  const unread = useUnreadNotificationCount();
  const markAll = useMarkAllRead();
  const openSettings = () => navigation.navigate('NotificationSettings');

  function open({ id, link, read }) {
    if (!read) tryMarkRead({ id });
    linkTo(link);
  }

  const header = (
    <Row spread>
      <Text variant="section">{`${unread > 99 ? '99+' : unread} new`}</Text>
      <Button kind="link" title="Mark all as read" busy={markAll.busy} onPress={markAll.run} />
    </Row>
  );
  return (
    <Screen
      title="Notifications"
      scroll={false}
      action={
        <IconButton icon="settings-outline" label="Notification settings" onPress={openSettings} />
      }
    >
      <PagedList
        query={query}
        skeleton={[88, 88, 88, 88]}
        header={unread ? header : undefined}
        renderRow={(item) => <NotificationCard notification={item} onPress={() => open(item)} />}
        empty={
          <EmptyState
            icon="notifications-outline"
            title="Nothing new"
            message="Requests, answers, reminders and payouts show up here."
            action={{ title: 'Choose what you get', kind: 'secondary', onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
