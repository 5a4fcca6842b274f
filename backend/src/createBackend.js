import 'reflect-metadata';
import { NestFactory } from '@nestjs/core';
import { asNestLogger, createLog } from './config/log.js';
import { Database } from './database/database.js';
import { configureHttp } from './http/configureHttp.js';
import { PostgresSockets } from './realtime/postgresSockets.js';
import { serveBackOffice } from './staff/serveBackOffice.js';
import { TowfolkModule } from './towfolk.module.js';

/** Builds the API around its outside parts and migrates its database. The caller listens. */
export async function createBackend({
  settings,
  clock,
  identityProvider,
  paymentGateway,
  log = createLog(settings.LOG_LEVEL),
}) {
  const parts = { settings, clock, identityProvider, paymentGateway, log };
  const app = await NestFactory.create(TowfolkModule.using(parts), {
    logger: asNestLogger(log),
    bodyParser: false,
    abortOnError: false,
  });
  await app.get(Database).migrate();
  configureHttp(app, parts);
  serveBackOffice(app);
  app.useWebSocketAdapter(new PostgresSockets(app, parts));
  return app;
}
