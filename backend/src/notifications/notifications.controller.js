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
import { ApiOperation } from '@nestjs/swagger';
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
  @ApiOperation({ summary: 'List the caller’s notifications' })
  @Bind(Viewer(), Query({ schema: pageQuerySchema }))
  list(viewer, query) {
    return this.feed.page(viewer.id, query);
  }

  @Get('unread')
  @ApiOperation({ summary: 'Count unread notifications' })
  @Bind(Viewer())
  countUnread(viewer) {
    return this.feed.countUnread(viewer.id);
  }

  @Post('read')
  @ApiOperation({ summary: 'Mark notifications as read: one, those of a screen, or all' })
  @HttpCode(204)
  @Bind(Viewer(), Body({ schema: readRequestSchema }))
  markRead(viewer, which) {
    return this.database.transaction((tx) => this.feed.markRead(tx, viewer.id, which));
  }

  @Get('settings')
  @ApiOperation({ summary: 'Get the notification settings' })
  @Bind(Viewer())
  readSettings(viewer) {
    return this.settings.of(viewer);
  }

  @Patch('settings')
  @ApiOperation({ summary: 'Turn one kind of notification on or off for a channel' })
  @Bind(Viewer(), Body({ schema: notificationSettingSchema }))
  changeSetting(viewer, setting) {
    return this.settings.change(viewer.id, setting);
  }

  @Put('push-token')
  @ApiOperation({ summary: 'Register the push token of this session’s device' })
  @HttpCode(204)
  @Bind(Viewer(), SessionId(), Body({ schema: pushTokenSchema }))
  registerPushToken(viewer, sessionId, { token }) {
    return this.pushTokens.register(viewer.id, sessionId, token);
  }
}
