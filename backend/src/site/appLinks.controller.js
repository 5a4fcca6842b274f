import { Bind, Controller, Dependencies, Get, Query, Req, Res } from '@nestjs/common';
import { ApiExcludeEndpoint, ApiFoundResponse, ApiOperation } from '@nestjs/swagger';
import { BROWSER_APP_PATH } from '@towfolk/domain/site';
import { SETTINGS } from '../config/parts.js';
import { OpenToGuests } from '../http/access.js';
import { notFound } from '../http/refusal.js';
import { appLinkQuerySchema } from './dto/appLinkQuery.js';
import { renderOpenPage } from './pages/messagePages.js';
import { SiteLinks } from './siteLinks.js';

// mobile/app.config.js declares the same id and paths.
const APP_ID = 'com.towfolk.app';
const APP_LINK_PATTERNS = ['/share/*', '/open', `${BROWSER_APP_PATH}/*`];

const PHONE_USER_AGENT = /Android|iPhone|iPad/;

@Controller()
@OpenToGuests()
@Dependencies(SiteLinks, SETTINGS)
export class AppLinkController {
  constructor(links, settings) {
    Object.assign(this, { links, settings });
  }

  /** Mail links point here, because some mail clients remove links with a custom URL scheme. */
  @Get('open')
  @ApiOperation({
    summary: 'Redirect a link in a mail to its screen in the app',
    description:
      'Unless `APP_URL` is a web address, a desktop browser goes to the browser app, and a phone’s browser gets a page that offers both apps.',
  })
  @ApiFoundResponse({ description: 'A redirect to `path` under `APP_URL`.' })
  @Bind(Query({ schema: appLinkQuerySchema }), Req(), Res())
  redirectToApp({ path }, request, response) {
    const isPhone = PHONE_USER_AGENT.test(request.get('User-Agent') ?? '');
    if (request.accepts(['json', 'html']) !== 'html') {
      response.redirect(this.settings.APP_URL + path);
    } else if (isPhone && this.links.phoneAppUrl) {
      response.send(renderOpenPage(this.links, path));
    } else {
      response.redirect(this.links.toBrowserApp(path));
    }
  }

  @Get('.well-known/apple-app-site-association')
  @ApiExcludeEndpoint()
  getAppleAssociation() {
    const { APPLE_TEAM_ID } = this.settings;
    if (!APPLE_TEAM_ID) throw notFound('page');
    const components = APP_LINK_PATTERNS.map((pattern) => ({ '/': pattern }));
    return { applinks: { details: [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components }] } };
  }

  @Get('.well-known/assetlinks.json')
  @ApiExcludeEndpoint()
  getAndroidAssetLinks() {
    const { ANDROID_CERT_FINGERPRINTS } = this.settings;
    if (!ANDROID_CERT_FINGERPRINTS) throw notFound('page');
    const target = {
      namespace: 'android_app',
      package_name: APP_ID,
      sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
    };
    return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
  }
}
