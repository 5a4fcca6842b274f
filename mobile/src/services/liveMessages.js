import { fetchMessages } from '../api/conversations';
import { conversationKeys, hostingKeys, messageKeys } from '../api/keys';
import { firstPagesOf, pagedQuery } from '../api/pagedQuery';
import { queryClient } from '../api/queryClient';
import { onSocketEvent } from '../api/socket';
import { useOutbox } from '../stores/outbox';
import { discardItem } from './outbox';

// A burst of events refetches the inbox once.
const BURST_MS = 150;
const MESSAGES_PER_PAGE = 30;

export const messagesQuery = (conversationId) =>
  pagedQuery(messageKeys.thread(conversationId), (cursor) =>
    fetchMessages(conversationId, { cursor, limit: MESSAGES_PER_PAGE }),
  );

const newestSeqIn = (data) => data?.pages[0].items[0]?.seq ?? 0;

/** A fetch that is already on its way may miss the news, so it starts over. */
async function refetchAfresh(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Invalidation refetches only open threads, so the prefetches that it cancels are restarted here. */
async function refetchThreads() {
  const queryKey = messageKeys.all;
  const prefetches = queryClient
    .getQueryCache()
    .findAll({ queryKey, type: 'inactive', fetchStatus: 'fetching' });
  await refetchAfresh(queryKey);
  await Promise.allSettled(
    prefetches.map(({ queryKey: [, id] }) => queryClient.infiniteQuery(messagesQuery(id))),
  );
}

/** Fetches a thread, open or not, so that it can be read without signal. */
async function refetchThread(conversationId) {
  const query = messagesQuery(conversationId);
  await refetchAfresh(query.queryKey);
  // A failure shows when the thread is opened.
  await queryClient.infiniteQuery(query).catch(() => {});
}

export async function catchUpThread({ id, lastSeq }) {
  const cachedSeq = newestSeqIn(queryClient.getQueryData(messagesQuery(id).queryKey));
  if (cachedSeq < lastSeq) await refetchThread(id);
}

/** Adds a message to its cached thread if it is the next in sequence; a gap is fetched instead. */
export async function receiveMessage(message) {
  const { conversationId: id, seq } = message;
  const { queryKey } = messagesQuery(id);
  const { data, dataUpdatedAt, fetchStatus, isInvalidated } =
    queryClient.getQueryState(queryKey) ?? {};
  if (data && seq === newestSeqIn(data) + 1) {
    const [newest, ...older] = data.pages;
    const pages = [{ ...newest, items: [message, ...newest.items] }, ...older];
    // The rest is no fresher for it, and its photo links expire.
    queryClient.setQueryData(queryKey, { ...data, pages }, { updatedAt: dataUpdatedAt });
    if (fetchStatus !== 'idle' || isInvalidated) refetchAfresh(queryKey);
  } else {
    await catchUpThread({ id, lastSeq: seq });
  }
}

/** `message:new` proves that a queued message was delivered, should its acknowledgment be lost. */
function dequeueDelivered({ id }) {
  if (useOutbox.getState().items.some((item) => item.id === id)) discardItem(id);
}

/** Otherwise the next visit would refetch every page that was scrolled through. */
export function forgetOldPages(conversationId) {
  queryClient.setQueryData(messagesQuery(conversationId).queryKey, firstPagesOf, { updatedAt: 0 });
}

/** Keeps threads, previews and read marks current. Returns the way to stop. */
export function followConversations() {
  let timer;
  function refreshInbox() {
    timer ??= setTimeout(() => {
      timer = undefined;
      refetchAfresh(conversationKeys.all);
      refetchAfresh(hostingKeys.attention);
    }, BURST_MS);
  }
  const subscriptions = [
    onSocketEvent('gap', refetchThreads),
    onSocketEvent('message:new', receiveMessage),
    onSocketEvent('message:new', dequeueDelivered),
    onSocketEvent('message:new', refreshInbox),
    onSocketEvent('conversation:read', refreshInbox),
    onSocketEvent('conversation:masked', ({ conversationId }) => refetchThread(conversationId)),
    onSocketEvent('conversation:unmasked', ({ conversationId }) => refetchThread(conversationId)),
  ];
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((unsubscribe) => unsubscribe());
  };
}
