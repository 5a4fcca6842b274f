const subject = 'cityAlerts';

export const cityAlertKeys = {
  subject,
  list: (viewerId) => [subject, viewerId],
};
