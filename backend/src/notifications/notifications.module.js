import { Global, Module } from '@nestjs/common';
import { NotificationFeed } from './notificationFeed.js';
import { NotificationSettings } from './notificationSettings.js';
import { NotificationsController } from './notifications.controller.js';
import { Notifier } from './notifier.js';
import { PushTokens } from './pushTokens.js';

@Global()
@Module({
  controllers: [NotificationsController],
  providers: [Notifier, NotificationFeed, NotificationSettings, PushTokens],
  exports: [Notifier, NotificationFeed],
})
export class NotificationsModule {}
