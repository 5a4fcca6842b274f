import { asViewer } from './client';

export const fetchNotifications = (cursor) => asViewer.get('/notifications', { cursor });
export const fetchUnreadNotifications = () => asViewer.get('/notifications/unread');
/** Without an id, marks them all. */
export const markNotificationsRead = (id) => asViewer.post('/notifications/read', { id });
export const fetchNotificationSettings = () => asViewer.get('/notifications/settings');
export const changeNotificationSetting = (setting) =>
  asViewer.patch('/notifications/settings', setting);
export const savePushToken = (token) => asViewer.put('/notifications/push-token', { token });
