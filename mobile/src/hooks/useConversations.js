import { useQuery } from '@tanstack/react-query';
import {
  fetchConversation,
  fetchConversations,
  fetchInbox,
  openConversation,
} from '../api/conversations';
import { accountKeys, conversationKeys } from '../api/keys';
import { queryClient } from '../api/queryClient';
import { usePagedQuery } from './usePagedQuery';

/** Groups of conversations, one for each trailer and one for support. */
export const useInbox = () => usePagedQuery(conversationKeys.inbox, fetchInbox);

/** `filters` are `groupId` and `unread`. */
export const useConversations = (filters) =>
  usePagedQuery(conversationKeys.list(filters), (cursor) =>
    fetchConversations({ ...filters, cursor }),
  );

/** Looks through the conversations that were opened or listed on this phone. */
function findCachedConversation(matches) {
  const opened = queryClient.getQueriesData({ queryKey: conversationKeys.details });
  const groups =
    queryClient.getQueryData(conversationKeys.inbox)?.pages.flatMap(({ items }) => items) ?? [];
  return [...opened.map(([, data]) => data), ...groups.flatMap((group) => group.conversations)]
    .filter(Boolean)
    .find(matches);
}

/** An inbox row is a whole Conversation, so one that was only listed opens at once, offline too. */
export const useConversation = (id) =>
  useQuery({
    queryKey: conversationKeys.detail(id),
    queryFn: () => fetchConversation(id),
    initialData: () => findCachedConversation((conversation) => conversation.id === id),
    initialDataUpdatedAt: 0,
  });

async function openAndCache(listingId) {
  const conversation = await openConversation(listingId);
  queryClient.setQueryData(conversationKeys.detail(conversation.id), conversation);
  return conversation.id;
}

/** The viewer's conversation with a trailer's owner. The server is asked only the first time. */
export const useConversationIdAbout = (listingId) =>
  useQuery({
    queryKey: accountKeys.conversationAbout(listingId),
    queryFn: () => openAndCache(listingId),
    initialData: () =>
      findCachedConversation((one) => one.role === 'renter' && one.listingId === listingId)?.id,
    staleTime: 'static',
  });
