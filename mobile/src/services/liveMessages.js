import { queryClient } from '../api/queryClient';
import { onSocketEvent } from '../api/socket';

// A burst of events refetches the inbox once.
const BURST_MS = 150;

export const messagesKey = (conversationId) => ['messages', conversationId];

/** A fetch that is already on its way may miss the news, so it starts over. */
async function refetchAfresh(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Adds a message to its cached thread if it is the next in sequence; a gap is fetched instead. */
export async function receiveMessage(message) {
  const queryKey = messagesKey(message.conversationId);
  const { data, fetchStatus, isInvalidated } = queryClient.getQueryState(queryKey) ?? {};
  const [newest, ...older] = data?.pages ?? [];
  const nextSeq = (newest?.items[0]?.seq ?? 0) + 1;
  if (message.seq < nextSeq) return;
  if (!newest || message.seq > nextSeq) {
    await refetchAfresh(queryKey);
    return;
  }
  const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
  queryClient.setQueryData(queryKey, { ...data, pages });
  if (fetchStatus !== 'idle' || isInvalidated) refetchAfresh(queryKey);
}

/** Keeps threads, previews and read marks current. Returns the way to stop. */
export function followConversations() {
  let timer;
  function refreshInbox() {
    timer ??= setTimeout(() => {
      timer = undefined;
      refetchAfresh(['conversations']);
    }, BURST_MS);
  }
  const subscriptions = [
    onSocketEvent('message:new', receiveMessage),
    onSocketEvent('message:new', refreshInbox),
    onSocketEvent('conversation:read', refreshInbox),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
