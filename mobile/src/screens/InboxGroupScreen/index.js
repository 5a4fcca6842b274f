import { SUPPORT_NAME } from '@towfolk/domain/chat';
import { ThreadRow } from '../../components/chat/ThreadRow';
import { PagedList, Screen } from '../../components/layout';
import { EmptyState, RowGroup } from '../../components/ui';
import { useConversations } from '../../hooks/useConversations';

const titleOf = ({ kind, trailer }) => (kind === 'support' ? SUPPORT_NAME : trailer.title);

/** Every conversation about one trailer, or with support. */
export function InboxGroupScreen({ route }) {
  const query = useConversations({ groupId: route.params.groupId });
  const first = query.data?.[0];
  return (
    <Screen title={first ? titleOf(first) : 'Conversations'} scroll={false}>
      <PagedList
        query={query}
        skeleton={[88, 88, 88]}
        renderRow={(conversation) => (
          <RowGroup>
            <ThreadRow conversation={conversation} />
          </RowGroup>
        )}
        empty={<EmptyState illustration="messages" title="No conversations here" />}
      />
    </Screen>
  );
}
