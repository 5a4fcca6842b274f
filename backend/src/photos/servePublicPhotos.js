import { IMMUTABLE_CACHING } from '../http/caching.js';
import { PhotoFiles } from './photoFiles.js';

// Not the full size: a slow client would hold all of that file in memory.
const SMALL_PHOTO_URL = /^\/photos\/([\da-f-]{36})\/(card|thumb)$/;

const buildHeaders = (byteCount) => ({
  'Content-Type': 'image/jpeg',
  'Content-Length': byteCount,
  'Cache-Control': IMMUTABLE_CACHING,
  'X-Content-Type-Options': 'nosniff',
  'Cross-Origin-Resource-Policy': 'cross-origin',
  'Access-Control-Allow-Origin': '*',
});

/**
 * Most requests are for a small public photo, so these skip all middleware and Nest's guards and
 * pipes, and go out in one write. Signed links and every failure go on to PhotosController.
 */
export function servePublicPhotos(app) {
  const files = app.get(PhotoFiles);
  app.getHttpAdapter().get('/photos/:id/:size', async (request, response, next) => {
    const [, id, size] = request.url.match(SMALL_PHOTO_URL) ?? [];
    const content = id && (await files.readPublicFile(id, size).catch(() => null));
    if (!content) return next();
    return response.writeHead(200, buildHeaders(content.length)).end(content);
  });
}
