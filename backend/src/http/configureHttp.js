import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../config/log.js';
import { ErrorReplies, JSON_LIMIT_KB } from './errorReplies.js';
import { createValidationPipe } from './validation.js';

function createSecurityHeaders(publicUrl) {
  return helmet({
    contentSecurityPolicy: {
      directives: {
        // Photo links start with PUBLIC_URL, also when agents open the back office at another host.
        imgSrc: ["'self'", 'data:', publicUrl.origin],
        // Without TLS, upgrading would make every script and photo request fail.
        upgradeInsecureRequests: publicUrl.protocol === 'https:' ? [] : null,
      },
    },
    // The browser version of the app loads photos from another origin.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
  });
}

export function configureHttp(app, { settings, clock, log }) {
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.use(pinoHttp({ logger: log, serializers: LOG_SERIALIZERS, wrapSerializers: false }));
  app.use(createSecurityHeaders(new URL(settings.PUBLIC_URL)));
  app.enableCors({
    origin: settings.CORS_ORIGINS,
    exposedHeaders: ['X-Server-Time'],
    maxAge: 7200,
  });
  app.use((_request, response, next) => {
    response.setHeader('X-Server-Time', clock.now().toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.useBodyParser('json', { limit: JSON_LIMIT_KB * 1000 });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorReplies(log));
}
