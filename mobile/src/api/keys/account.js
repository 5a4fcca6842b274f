const subject = 'me';

export const accountKeys = {
  subject,
  viewer: [subject],
  waitingCheckout: [subject, 'checkout'],
  notificationSettings: [subject, 'notification settings'],
  conversationAbout: (listingId) => [subject, 'conversation about', listingId],
};
