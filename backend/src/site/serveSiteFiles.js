import { setImmutableCaching } from '../http/caching.js';
import { findAsset } from './assets.js';
import { serveBrowserApp } from './serveBrowserApp.js';

function sendAsset(request, response, next) {
  const asset = findAsset(request.baseUrl + request.path);
  if (!asset) return next();
  setImmutableCaching(response);
  return response.type(asset.name).send(asset.content);
}

/** Serves the site's stylesheet, font and drawings, and the browser app. */
export function serveSiteFiles(app, settings) {
  app.use('/site', sendAsset);
  serveBrowserApp(app, settings);
}
