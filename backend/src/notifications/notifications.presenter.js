export const presentNotification = ({ id, kind, title, body, link, createdAt, readAt }) => ({
  id,
  kind,
  title,
  body,
  link: link.replace(/^\/?/, '/'),
  createdAt,
  read: Boolean(readAt),
});
