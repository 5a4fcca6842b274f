import { fileURLToPath } from 'node:url';
import { setImmutableCaching } from '../http/caching.js';

const PREFIX = '/backoffice';
const BUILD = fileURLToPath(new URL('../../../backoffice/dist/', import.meta.url));

/** Serves the built back office. Its routes live in the browser, so each gets the same page. */
export function serveBackOffice(app) {
  app.useStaticAssets(`${BUILD}assets`, {
    prefix: `${PREFIX}/assets`,
    setHeaders: setImmutableCaching,
  });
  app.useStaticAssets(BUILD, { prefix: PREFIX });
  app.use(PREFIX, (request, response, next) => {
    if (request.method !== 'GET' || request.path.startsWith('/assets/')) next();
    else response.sendFile('index.html', { root: BUILD }, (error) => error && next());
  });
}
