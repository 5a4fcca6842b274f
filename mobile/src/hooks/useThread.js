import { useIsFocused } from '@react-navigation/native';
import { focusManager, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { sendReadMark } from '../api/conversations';
import { onSocketEvent } from '../api/socket';
import { forgetOldPages, messagesQuery } from '../services/liveMessages';
import { useOutboxItems } from '../services/outbox';
import { buildThreadRows } from '../services/threadRows';
import { useViewer } from '../stores/session';
import { useOnline } from './useOnline';

const NO_MESSAGES = [];

/** Messages count as read only while their screen is in front. A lost mark goes again on reconnect. */
function useReadMark(conversationId, seq, isNeeded) {
  const isInFront = useIsFocused();
  useEffect(() => {
    if (!isNeeded || !isInFront) return undefined;
    const send = () =>
      focusManager.isFocused() && sendReadMark({ conversationId, seq }).catch(() => {});
    send();
    const subscriptions = [onSocketEvent('connect', send), focusManager.subscribe(send)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [conversationId, seq, isNeeded, isInFront]);
}

/** The rows of an open conversation, and the `query` that pages back through its history. */
export function useThread(conversation) {
  const { id, readSeq, otherReadSeq } = conversation;
  const viewerId = useViewer()?.id;
  const query = useInfiniteQuery(messagesQuery(id));
  const stored = query.data ?? NO_MESSAGES;
  const unsent = useOutboxItems({ lane: id });
  const online = useOnline();
  const [isScrolledAway, setIsScrolledAway] = useState(false);
  const [atOpening] = useState(conversation);

  const isTheirs = ({ kind, senderId }) => kind === 'agent' || (senderId && senderId !== viewerId);
  const hasUnread = stored.some((message) => message.seq > readSeq && isTheirs(message));
  const isLatestInView = stored.length > 0 && !isScrolledAway;
  useReadMark(id, stored[0]?.seq, isLatestInView && (hasUnread || conversation.unreadCount > 0));
  useEffect(() => () => forgetOldPages(id), [id]);

  // The divider stays where it was on opening, and isn't needed when everything is new.
  const wasUnread = ({ seq }) => seq > atOpening.readSeq && seq <= atOpening.lastSeq;
  const firstNew = stored.filter(wasUnread).filter(isTheirs).at(-1);
  const firstNewId = firstNew === stored.at(-1) ? undefined : firstNew?.id;
  const rows = useMemo(
    () => buildThreadRows({ stored, unsent, viewerId, otherReadSeq, firstNewId, online }),
    [stored, unsent, viewerId, otherReadSeq, firstNewId, online],
  );
  return { rows, query, lastUnsentId: unsent.at(-1)?.id, isScrolledAway, setIsScrolledAway };
}
