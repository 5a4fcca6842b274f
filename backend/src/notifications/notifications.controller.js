import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Patch,
  Post,
  Put,
  Query,
} from '@nestjs/common';
import { pageQuerySchema } from '@towfolk/domain/input';
import { notificationSettingSchema, pushTokenSchema } from '@towfolk/domain/notifications';
import { Database } from '../database/database.js';
import { SessionId, Viewer } from '../http/access.js';
import { readRequestSchema } from './dto/readRequest.js';
import { NotificationFeed } from './notificationFeed.js';
import { NotificationSettings } from './notificationSettings.js';
import { PushTokens } from './pushTokens.js';

@Controller('notifications')
@Dependencies(Database, NotificationFeed, NotificationSettings, PushTokens)
export class NotificationsController {
  constructor(database, feed, settings, pushTokens) {
    Object.assign(this, { database, feed, settings, pushTokens });
  }

  @Get()
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  list(viewer, query) {
    return this.feed.page(viewer.id, query);
  }

  @Get('unread')
  @Bind(Viewer())
  countUnread(viewer) {
    return this.feed.countUnread(viewer.id);
  }

  @Post('read')
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: readRequestSchema }))
  markRead(viewer, which) {
    return this.database.transaction((tx) => this.feed.markRead(tx, viewer.id, which));
  }

  @Get('settings')
  @Bind(Viewer())
  readSettings(viewer) {
    return this.settings.of(viewer);
  }

  @Patch('settings')
  @Bind(Viewer(), Body({ schema: notificationSettingSchema }))
  changeSetting(viewer, setting) {
    return this.settings.change(viewer.id, setting);
  }

  @Put('push-token')
  @HttpCode(204)
  @Bind(Viewer(), SessionId(), Body({ schema: pushTokenSchema }))
  registerPushToken(viewer, sessionId, { token }) {
    return this.pushTokens.register(viewer.id, sessionId, token);
  }
}
