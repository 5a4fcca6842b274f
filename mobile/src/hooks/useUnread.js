import { useQuery } from '@tanstack/react-query';
import { fetchUnread } from '../api/conversations';
import { conversationKeys, notificationKeys } from '../api/keys';
import { fetchUnreadNotifications } from '../api/notifications';
import { useViewer } from '../stores/session';

const NOTHING_UNREAD = { messages: 0, threads: 0 };

function useViewerCounts(getKey, queryFn) {
  const viewerId = useViewer()?.id;
  const enabled = Boolean(viewerId);
  return useQuery({ queryKey: getKey(viewerId), queryFn, enabled }).data;
}

/** How many `messages` are unread, and in how many `threads`. */
export const useUnread = () =>
  useViewerCounts(conversationKeys.unread, fetchUnread) ?? NOTHING_UNREAD;

export const useUnreadMessageCount = () => useUnread().messages;

export const useUnreadNotificationCount = () =>
  useViewerCounts(notificationKeys.unread, fetchUnreadNotifications)?.count ?? 0;
