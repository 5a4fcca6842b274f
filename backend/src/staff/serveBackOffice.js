import { fileURLToPath } from 'node:url';

const PREFIX = '/backoffice';
const BUILD = fileURLToPath(new URL('../../../backoffice/dist/', import.meta.url));

/** Serves the built back office. Its routes live in the browser, so each gets the same page. */
export function serveBackOffice(app) {
  app.useStaticAssets(`${BUILD}assets`, {
    prefix: `${PREFIX}/assets`,
    setHeaders: (response) => response.set('Cache-Control', 'public, max-age=31536000, immutable'),
  });
  app.useStaticAssets(BUILD, { prefix: PREFIX });
  app.use(PREFIX, (request, response, next) => {
    if (request.method !== 'GET' || request.path.startsWith('/assets/')) next();
    else response.sendFile('index.html', { root: BUILD }, (error) => error && next());
  });
}
