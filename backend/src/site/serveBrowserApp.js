import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { BROWSER_APP_PATH } from '@towfolk/domain/site';
import express from 'express';
import expressStaticGzip from 'express-static-gzip';
import helmet from 'helmet';
import { setImmutableCaching } from '../http/caching.js';
import { html } from './html.js';
import { appendQuery } from './siteLinks.js';

const BUILD_DIRECTORY = fileURLToPath(new URL('../../../mobile/dist/', import.meta.url));

// Expo's export refers to these at the root, whatever the page's path.
const BUILD_ASSET_DIRECTORIES = ['_expo', 'assets'];
// The build writes a .br and a .gz beside each file that compresses.
const BUILD_ASSET_OPTIONS = {
  enableBrotli: true,
  orderPreference: ['br'],
  index: false,
  serveStatic: { setHeaders: setImmutableCaching, redirect: false },
};

// Google's sign-in popup returns to /oauthredirect, where the app hands the token to its opener.
const PAGE_PATHS = [`${BROWSER_APP_PATH}{/*path}`, '/oauthredirect'];

const getTileSource = (tileUrl) => new URL(tileUrl.replace('{s}', '*')).origin;

function createPageHeaders({ PUBLIC_URL, MAP_TILE_URL }) {
  const { origin, protocol } = new URL(PUBLIC_URL);
  const localSources = ["'self'", 'data:', 'blob:'];
  const tileSources = MAP_TILE_URL ? [getTileSource(MAP_TILE_URL)] : [];
  return helmet({
    contentSecurityPolicy: {
      directives: {
        imgSrc: [...localSources, origin, ...tileSources],
        connectSrc: [...localSources, origin],
        upgradeInsecureRequests: protocol === 'https:' ? [] : null,
      },
    },
    // Any other policy disconnects the sign-in popup from its opener.
    crossOriginOpenerPolicy: { policy: 'unsafe-none' },
    // Tile servers identify a site by its origin.
    referrerPolicy: { policy: 'strict-origin' },
  });
}

/** mobile/src/config/servedSettings.web.js reads this, so one build suits any deployment. */
function renderSettingsTag(settings) {
  const appSettings = {
    basePath: BROWSER_APP_PATH,
    googleClientId: settings.GOOGLE_WEB_CLIENT_ID ?? settings.GOOGLE_CLIENT_IDS.at(-1),
    mapTileUrl: settings.MAP_TILE_URL,
    mapTileCredit: settings.MAP_TILE_CREDIT,
  };
  return html`<meta name="towfolk-settings" content="${JSON.stringify(appSettings)}" />`;
}

function renderNoScriptRedirect({ originalUrl }) {
  const url = appendQuery('/needs-scripts', { from: originalUrl });
  return html`<noscript><meta http-equiv="refresh" content="0; url=${url}" /></noscript>`;
}

/** Serves the built browser app. Its routes live in the browser, so each gets the same page. */
export function serveBrowserApp(app, settings) {
  const router = express.Router();
  for (const directory of BUILD_ASSET_DIRECTORIES) {
    const root = join(BUILD_DIRECTORY, directory);
    router.use(`/${directory}`, expressStaticGzip(root, BUILD_ASSET_OPTIONS));
  }
  router.get('/favicon.ico', express.static(BUILD_DIRECTORY));
  router.get(PAGE_PATHS, createPageHeaders(settings), async (request, response) => {
    const page = await readFile(join(BUILD_DIRECTORY, 'index.html'), 'utf8');
    response.set({ 'Cache-Control': 'no-cache', 'X-Robots-Tag': 'noindex' });
    const tags = `${renderSettingsTag(settings)}${renderNoScriptRedirect(request)}`;
    response.send(page.replace('</head>', () => `${tags}</head>`));
  });
  app.use(router);
}
