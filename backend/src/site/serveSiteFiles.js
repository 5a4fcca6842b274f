import { BROWSER_APP_PATH } from '@towfolk/domain/site';
import compression from 'compression';
import { setImmutableCaching } from '../http/caching.js';
import { findAsset } from './assets.js';
import { serveBrowserApp } from './serveBrowserApp.js';

// Not the API's replies: they are small, and compressing each would cost more than it saves.
const COMPRESSED_PATHS = [
  /^\/$/,
  ...['/site', '/share', '/rent', '/find', '/privacy', '/terms'],
  /^\/sitemap[\w-]*\.xml$/,
  BROWSER_APP_PATH,
];

function sendAsset(request, response, next) {
  const asset = findAsset(request.baseUrl + request.path);
  if (!asset) return next();
  setImmutableCaching(response);
  return response.type(asset.name).send(asset.content);
}

/** Serves the site's stylesheet, font and drawings, and the browser app. */
export function serveSiteFiles(app, settings) {
  app.use(COMPRESSED_PATHS, compression());
  app.use('/site', sendAsset);
  serveBrowserApp(app, settings);
}
