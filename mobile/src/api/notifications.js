import { asViewer } from './client';

export const fetchNotifications = (cursor) => asViewer.get('/notifications', { cursor });
export const fetchUnreadNotifications = () => asViewer.get('/notifications/unread');
/** `filter` is `{ id }`, `{ path }`, or `{}` for all. */
export const markNotificationsRead = (filter) => asViewer.post('/notifications/read', filter);
export const fetchNotificationSettings = () => asViewer.get('/notifications/settings');
export const changeNotificationSetting = (setting) =>
  asViewer.patch('/notifications/settings', setting);
export const savePushToken = (token) => asViewer.put('/notifications/push-token', { token });
