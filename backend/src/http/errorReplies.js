import { Catch } from '@nestjs/common';
import { isDatabaseOutage } from '../database/outage.js';
import { notFound, Refusal, unavailable } from './refusal.js';

export const JSON_LIMIT_KB = 100;

const frameworkRefusals = {
  404: () => notFound('page'),
  413: () => new Refusal(413, 'too_large', `A request can be at most ${JSON_LIMIT_KB} kB.`),
};

/** Turns anything thrown into a reply. The framework's own messages can quote the request. */
export function asRefusal(err, log) {
  if (err instanceof Refusal) return err;
  if (isDatabaseOutage(err)) {
    log.warn({ err }, 'The database was unreachable or too busy for a request');
    return unavailable('unavailable', 'Towfolk is briefly unavailable. Try again in a moment.');
  }
  const status = err.getStatus?.() ?? (err.expose ? err.status : 500);
  if (status < 500) {
    const malformed = 'This request is malformed: its address, JSON or form data can’t be read.';
    return frameworkRefusals[status]?.() ?? new Refusal(status, 'malformed_request', malformed);
  }
  log.error({ err }, 'Unexpected failure');
  return new Refusal(500, 'server_error', 'Something went wrong on our side. Please try again.');
}

export function sendRefusal(response, { status, body }) {
  if (body.retryAfterSeconds) response.set('Retry-After', String(body.retryAfterSeconds));
  response.status(status).json(body);
}

@Catch()
export class ErrorReplies {
  /** `sendError` has the signature of `sendRefusal`. */
  constructor(log, sendError) {
    Object.assign(this, { log, sendError });
  }

  catch(error, host) {
    const refusal = asRefusal(error, this.log);
    const response = host.switchToHttp().getResponse();
    if (response.headersSent) response.destroy();
    else this.sendError(response, refusal);
  }
}
