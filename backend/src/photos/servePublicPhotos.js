import { idField } from '@towfolk/domain/input';
import { z } from 'zod';
import { photoSizeSchema } from './dto/photoRequests.js';
import { PhotoFiles } from './photoFiles.js';

const paramsSchema = z.object({ id: idField, size: photoSizeSchema });

/**
 * Most requests are for a public photo, so these skip the request log and Nest's guards and pipes.
 * Signed links and every failure go on to PhotosController.
 */
export function servePublicPhotos(app, setSecurityHeaders) {
  const files = app.get(PhotoFiles);
  app.getHttpAdapter().get('/photos/:id/:size', setSecurityHeaders, (request, response, next) => {
    const { data: photo } = paramsSchema.safeParse(request.params);
    if (!photo || request.url.includes('?')) return next();
    return files.sendFile(response, { ...photo, isPublic: true }).catch(() => {
      if (response.headersSent) response.destroy();
      else next();
    });
  });
}
