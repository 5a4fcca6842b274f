import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { asNestLogger, createLog } from './config/log.js';
import { attributeToSetting } from './config/settings.js';
import { Database } from './database/database.js';
import { configureHttp } from './http/configureHttp.js';
import { HttpAdapter } from './http/httpAdapter.js';
import { servePublicPhotos } from './photos/servePublicPhotos.js';
import { SocketAdapter } from './realtime/socketAdapter.js';
import { ErrorPages } from './site/errorPages.js';
import { serveSiteFiles } from './site/serveSiteFiles.js';
import { serveBackOffice } from './staff/serveBackOffice.js';
import { TowfolkModule } from './towfolk.module.js';

/** Builds the API around its outside parts and migrates its database. The caller listens. */
export async function createBackend({
  settings,
  clock,
  identityProvider,
  paymentGateway,
  calendarFetcher,
  log = createLog(settings.LOG_LEVEL),
}) {
  const parts = { settings, clock, identityProvider, paymentGateway, calendarFetcher, log };
  const app = await NestFactory.create(TowfolkModule.using(parts), new HttpAdapter(), {
    logger: asNestLogger(log),
    bodyParser: false,
    abortOnError: false,
  });
  const database = app.get(Database);
  await attributeToSetting('DATABASE_URL', () => database.pool.query('select 1'));
  await database.migrate();
  servePublicPhotos(app);
  configureHttp(app, parts, app.get(ErrorPages).sendError);
  serveSiteFiles(app, settings);
  serveBackOffice(app);
  app.useWebSocketAdapter(new SocketAdapter(app));
  return app;
}
