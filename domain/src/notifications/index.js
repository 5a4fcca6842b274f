import { z } from 'zod';
import { choiceField, textField } from '../input/index.js';

const kind = (section, label, detail) => ({ section, label, detail });

export const NOTIFICATION_KINDS = {
  message: kind('Messages', 'Messages', 'Mailed only if they stay unread'),
  support: kind('Messages', 'Support', 'Answers from our team'),
  request: kind('Trips', 'Requests', 'Someone asks for your trailer'),
  answer: kind('Trips', 'Answers', 'Accepted, declined or booked instantly'),
  expiry: kind('Trips', 'Expired requests', 'Time ran out for an answer'),
  cancellation: kind('Trips', 'Cancellations', 'A trip is called off'),
  reminder: kind('Trips', 'Reminders', 'Pickups and returns'),
  inspection: kind('Trips', 'Inspections', 'Photos for you to confirm'),
  review: kind('Trips', 'Reviews', 'To write, and to read'),
  city_alert: kind('Trips', 'City alerts', 'A trailer is listed where you asked'),
  payment: kind('Money', 'Payments', 'Receipts, refunds and card problems'),
  calendar: kind('Hosting', 'Calendar sync', 'A failed sync or a double booking'),
  maintenance: kind('Hosting', 'Upkeep', 'Registration, tires and bearings'),
  payout: kind('Money', 'Payouts', 'Sent, waiting or failed'),
  bill: kind('Money', 'Bills', 'Late days and fees after a trip'),
  claim: kind('Money', 'Damage claims', 'Reports and decisions'),
  verification: kind('Account', 'ID results', 'Verified, or what to fix'),
  account: { ...kind('Account', 'Account notices', 'Always on'), alwaysOn: true },
};

/** The list in the app always gets everything; these can be turned off. */
export const NOTIFICATION_CHANNELS = { push: 'Push', email: 'E-mail' };

const optionalKinds = Object.keys(NOTIFICATION_KINDS).filter(
  (id) => !NOTIFICATION_KINDS[id].alwaysOn,
);

export const notificationSettingSchema = z.object({
  kind: choiceField(optionalKinds, 'Choose a kind of notification that can be turned off.'),
  channel: choiceField(Object.keys(NOTIFICATION_CHANNELS), 'Choose push or email.'),
  enabled: z.boolean({ error: 'Say whether it is on or off.' }),
});

export const pushTokenSchema = z.object({
  token: textField({ max: 512, required: 'The push token is missing.' }),
});
