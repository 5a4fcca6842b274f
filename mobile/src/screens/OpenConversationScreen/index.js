import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { openConversation } from '../../api/conversations';
import { queryClient } from '../../api/queryClient';
import { Pending, Screen } from '../../components/layout';
import { conversationKey, findCachedConversation } from '../../hooks/useConversations';

async function openAndCache(about) {
  const conversation = await openConversation(about);
  queryClient.setQueryData(conversationKey(conversation.id), conversation);
  return conversation.id;
}

const isAbout =
  ({ listingId, bookingId }) =>
  (conversation) =>
    bookingId
      ? conversation.kind === 'owner' && conversation.bookingId === bookingId
      : conversation.role === 'renter' && conversation.listingId === listingId;

/** Finds or starts the conversation about a trailer or a trip, and gives way to it. */
export function OpenConversationScreen({ route: { params }, navigation }) {
  const query = useQuery({
    queryKey: ['conversations', 'about', params],
    queryFn: () => openAndCache(params),
    initialData: () => findCachedConversation(isAbout(params))?.id,
    staleTime: 'static',
  });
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
