const subject = 'notifications';

export const notificationKeys = {
  subject,
  list: [subject, 'list'],
  unread: (viewerId) => [subject, 'unread', viewerId],
};
