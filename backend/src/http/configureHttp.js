import compression from 'compression';
import helmet from 'helmet';
import { pinoHttp } from 'pino-http';
import { LOG_SERIALIZERS } from '../config/log.js';
import { Database } from '../database/database.js';
import { ErrorReplies, JSON_LIMIT_KB } from './errorReplies.js';
import { LoadShedder } from './loadShedder.js';
import { createValidationPipe } from './validation.js';

// Longer than a load balancer keeps an idle connection (Google's, the longest, 600 s). Otherwise it
// can send a request just as this server closes the connection, and answers 502.
const KEEP_ALIVE_TIMEOUT_MS = 620_000;

// Smaller JSON fits TCP's first window, so compressing it would cost more than it saves.
const MIN_COMPRESSED_JSON_BYTES = 14_000;

function shouldCompress(request, response) {
  const isSmallJson =
    response.getHeader('Content-Length') < MIN_COMPRESSED_JSON_BYTES &&
    response.getHeader('Content-Type')?.startsWith('application/json');
  return !isSmallJson && compression.filter(request, response);
}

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

export function configureHttp(app, { settings, clock, log }, sendError) {
  const httpServer = app.getHttpServer();
  httpServer.keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  httpServer.setTimeout(settings.STALLED_CLIENT_TIMEOUT_MS);
  app.set('trust proxy', settings.TRUSTED_PROXIES);
  app.set('etag', false);
  app.disable('x-powered-by');
  app.enableCors({
    origin: settings.CORS_ORIGINS,
    exposedHeaders: ['Retry-After', 'X-Server-Time'],
    maxAge: 7200,
  });
  // Early, and unlogged, so that a refusal costs far less than an answer.
  const shedding = { maxWaitingCount: settings.MAX_WAITING_REQUESTS, sendError };
  app.use(new LoadShedder(httpServer, app.get(Database), shedding).admitRequest);
  app.use(pinoHttp({ logger: log, serializers: LOG_SERIALIZERS, wrapSerializers: false }));
  app.use(createSecurityHeaders(new URL(settings.PUBLIC_URL)));
  app.use((_request, response, next) => {
    response.setHeader('X-Server-Time', clock.now().toISOString());
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(compression({ filter: shouldCompress }));
  app.useBodyParser('json', { limit: JSON_LIMIT_KB * 1000 });
  app.useGlobalPipes(createValidationPipe());
  app.useGlobalFilters(new ErrorReplies(log, sendError));
}
