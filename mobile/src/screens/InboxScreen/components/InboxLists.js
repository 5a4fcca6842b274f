import { useNavigation } from '@react-navigation/native';
import { ThreadRow } from '../../../components/chat/ThreadRow';
import { PagedList } from '../../../components/layout';
import { EmptyState, RowGroup } from '../../../components/ui';
import { useConversations, useInbox } from '../../../hooks/useConversations';
import { GroupCard } from './GroupCard';

export function AllThreads() {
  const navigation = useNavigation();
  return (
    <PagedList
      query={useInbox()}
      skeleton={[220, 150, 150]}
      renderRow={(group) => <GroupCard group={group} />}
      empty={
        <EmptyState
          illustration="messages"
          title="No messages yet"
          message="Questions, requests and pickup plans gather here, trailer by trailer."
          action={{ title: 'Find a trailer', onPress: () => navigation.navigate('Explore') }}
        />
      }
    />
  );
}

export function UnreadOnly({ onShowAll }) {
  return (
    <PagedList
      query={useConversations({ unread: true })}
      skeleton={[88, 88, 88]}
      renderRow={(conversation) => (
        <RowGroup>
          <ThreadRow conversation={conversation} namesTrailer />
        </RowGroup>
      )}
      empty={
        <EmptyState
          icon="checkmark-done"
          tone="good"
          title="You’re all caught up"
          message="No one is waiting for you to read a message."
          action={{ title: 'Show all', kind: 'secondary', onPress: onShowAll }}
        />
      }
    />
  );
}
