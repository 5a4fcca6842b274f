export const NOTIFICATION_LOOKS = {
  message: { icon: 'chatbubble-outline', tone: 'brand' },
  support: { icon: 'headset-outline', tone: 'brand' },
  request: { icon: 'calendar-outline', tone: 'brand' },
  answer: { icon: 'mail-open-outline', tone: 'brand' },
  expiry: { icon: 'hourglass-outline', tone: 'neutral' },
  cancellation: { icon: 'close-circle-outline', tone: 'bad' },
  reminder: { icon: 'alarm-outline', tone: 'waiting' },
  inspection: { icon: 'camera-outline', tone: 'waiting' },
  review: { icon: 'star-outline', tone: 'brand' },
  city_alert: { icon: 'location-outline', tone: 'brand' },
  calendar: { icon: 'sync-outline', tone: 'bad' },
  maintenance: { icon: 'build-outline', tone: 'brand' },
  payment: { icon: 'card-outline', tone: 'waiting' },
  payout: { icon: 'wallet-outline', tone: 'good' },
  bill: { icon: 'receipt-outline', tone: 'waiting' },
  claim: { icon: 'construct-outline', tone: 'bad' },
  verification: { icon: 'id-card-outline', tone: 'waiting' },
  account: { icon: 'person-outline', tone: 'neutral' },
};

const UNKNOWN_KIND_LOOK = { icon: 'notifications-outline', tone: 'neutral' };

export const getNotificationLook = (kind) => NOTIFICATION_LOOKS[kind] ?? UNKNOWN_KIND_LOOK;
