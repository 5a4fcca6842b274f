import { useUnreadMessageCount } from '../../hooks/useUnread';
import { BlockedPeopleScreen } from '../../screens/BlockedPeopleScreen';
import { ConversationScreen } from '../../screens/ConversationScreen';
import { InboxGroupScreen } from '../../screens/InboxGroupScreen';
import { InboxScreen } from '../../screens/InboxScreen';
import { MessageOwnerScreen } from '../../screens/MessageOwnerScreen';
import { NotificationSettingsScreen } from '../../screens/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/NotificationsScreen';
import { OutboxScreen } from '../../screens/OutboxScreen';

const signedIn = (screen, path) => ({ screen, path, needs: 'account' });

export const messageRoutes = {
  Inbox: {
    screen: InboxScreen,
    path: 'inbox',
    tab: { icon: 'chatbubbles', useBadgeCount: useUnreadMessageCount },
  },
  InboxGroup: signedIn(InboxGroupScreen, 'inbox/:groupId'),
  Conversation: signedIn(ConversationScreen, 'conversations/:conversationId'),
  MessageOwner: signedIn(MessageOwnerScreen, 'trailers/:listingId/message'),
  Notifications: signedIn(NotificationsScreen, 'notifications'),
  NotificationSettings: signedIn(NotificationSettingsScreen, 'settings/notifications'),
  BlockedPeople: signedIn(BlockedPeopleScreen, 'settings/blocked'),
  Outbox: signedIn(OutboxScreen, 'outbox'),
};
