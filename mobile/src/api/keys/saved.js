const subject = 'saved';

export const savedKeys = {
  subject,
  list: [subject, 'list'],
  ids: (viewerId) => [subject, 'ids', viewerId],
};
