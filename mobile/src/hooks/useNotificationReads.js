import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { notificationKeys } from '../api/keys';
import { markNotificationsRead } from '../api/notifications';
import { refresh } from '../api/queryClient';
import { useUnreadNotificationCount } from './useUnread';

// Screens that show what their notifications are about. A tab doesn't, and a thread has read marks.
const SUBJECT_PATH = /^\/(?:trips\/.|verification|payout-account|trailers\/[^/]+\/book)/;

/** Without a connection the notifications stay new. */
export const tryMarkRead = (filter) =>
  markNotificationsRead(filter).then(
    () => refresh(notificationKeys.subject),
    () => {},
  );

/** Marks the notifications of each screen that the person opens, however they got there. */
export function useNotificationReads(navigation, getPath) {
  const unreadCount = useUnreadNotificationCount();
  useEffect(() => {
    if (!unreadCount) return undefined;
    function markCurrentPath() {
      const path = getPath(navigation);
      if (SUBJECT_PATH.test(path) && focusManager.isFocused()) tryMarkRead({ path });
    }
    markCurrentPath();
    const subscriptions = [
      navigation.addListener('state', markCurrentPath),
      focusManager.subscribe(markCurrentPath),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [navigation, getPath, unreadCount]);
}
