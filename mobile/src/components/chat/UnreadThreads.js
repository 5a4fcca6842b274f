import { useNavigation } from '@react-navigation/native';
import { useConversations } from '../../hooks/useConversations';
import { useUnread } from '../../hooks/useUnread';
import { Button, RowGroup, Section } from '../ui';
import { ThreadRow } from './ThreadRow';

const LATEST_UNREAD = { role: 'owner', unread: true, limit: 3 };

/** The latest threads in which a renter waits for the host; nothing if there are none. */
export function UnreadThreads() {
  const navigation = useNavigation();
  const { data: conversations, hasNextPage } = useConversations(LATEST_UNREAD);
  const { ownerThreads } = useUnread();
  if (!conversations?.length) return null;
  const seeAll = (
    <Button
      kind="link"
      title={`See all ${ownerThreads}`}
      onPress={() => navigation.navigate('Inbox', { show: 'unread' })}
    />
  );
  return (
    <Section title="Unread messages" action={hasNextPage && seeAll}>
      <RowGroup>
        {conversations.map((conversation) => (
          <ThreadRow key={conversation.id} conversation={conversation} namesTrailer />
        ))}
      </RowGroup>
    </Section>
  );
}
