const subject = 'conversations';

export const conversationKeys = {
  subject,
  all: [subject],
  inbox: [subject, 'inbox'],
  list: (filters) => [subject, 'list', filters],
  details: [subject, 'one'],
  detail: (id) => [subject, 'one', id],
  unread: (viewerId) => [subject, 'unread', viewerId],
  blockedPeople: [subject, 'blocked'],
};
