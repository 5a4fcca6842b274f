const subject = 'messages';

export const messageKeys = {
  subject,
  all: [subject],
  thread: (conversationId) => [subject, conversationId],
};
