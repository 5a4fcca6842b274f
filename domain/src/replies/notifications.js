import { z } from 'zod';
import { NOTIFICATION_CHANNELS, NOTIFICATION_KINDS } from '../notifications/index.js';
import {
  defineComponent,
  defineKeyEnum,
  definePage,
  flag,
  id,
  instant,
  integer,
  text,
} from './common.js';

const kind = defineKeyEnum(NOTIFICATION_KINDS);

const notificationSchema = defineComponent('Notification', {
  id,
  kind,
  title: text,
  body: text,
  link: text,
  createdAt: instant,
  read: flag,
});

const settingsSchema = z
  .record(kind, z.record(defineKeyEnum(NOTIFICATION_CHANNELS), flag))
  .meta({ id: 'NotificationSettings' });

export const NOTIFICATION_REPLIES = {
  'GET /notifications': definePage(notificationSchema),
  'GET /notifications/unread': z.strictObject({ count: integer }),
  'GET /notifications/settings': settingsSchema,
  'PATCH /notifications/settings': settingsSchema,
};
