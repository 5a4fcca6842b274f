import { useEffect } from 'react';
import { Pending, Screen } from '../../components/layout';
import { useConversationIdAbout } from '../../hooks/useConversations';

/** Finds or starts the conversation about a trailer, and gives way to it. */
export function MessageOwnerScreen({ route, navigation }) {
  const query = useConversationIdAbout(route.params.listingId);
  const conversationId = query.data;
  useEffect(() => {
    if (conversationId) navigation.replace('Conversation', { conversationId });
  }, [conversationId, navigation]);
  return (
    <Screen title="Messages">
      <Pending query={query} skeleton={[64, 160]} />
    </Screen>
  );
}
