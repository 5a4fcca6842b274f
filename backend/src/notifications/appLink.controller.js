import { Bind, Controller, Dependencies, Get, Query, Redirect } from '@nestjs/common';
import { ApiFoundResponse, ApiOperation } from '@nestjs/swagger';
import { SETTINGS } from '../config/parts.js';
import { OpenToGuests } from '../http/access.js';
import { appLinkQuerySchema } from './dto/appLinkQuery.js';

/** Mail links point here, because some mail clients remove links with a custom URL scheme. */
@Controller('open')
@OpenToGuests()
@Dependencies(SETTINGS)
export class AppLinkController {
  constructor(settings) {
    this.appUrl = settings.APP_URL;
  }

  @Get()
  @Redirect()
  @ApiOperation({ summary: 'Redirect a link in a mail to its screen in the app' })
  @ApiFoundResponse({ description: 'A redirect to `path` under `APP_URL`.' })
  @Bind(Query({ schema: appLinkQuerySchema }))
  redirectToApp({ path }) {
    return { url: this.appUrl + path };
  }
}
