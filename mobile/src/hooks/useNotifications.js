import { notificationKeys } from '../api/keys';
import { fetchNotifications, markNotificationsRead } from '../api/notifications';
import { useAction } from './useAction';
import { usePagedQuery } from './usePagedQuery';

export const useNotifications = () => usePagedQuery(notificationKeys.list, fetchNotifications);

export const useMarkAllRead = () =>
  useAction(() => markNotificationsRead({}), { refreshes: [notificationKeys.subject] });
