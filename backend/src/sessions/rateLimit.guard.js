import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { tooMany } from '../http/refusal.js';

export function createThrottlerOptions(settings) {
  const getLimit = (context) =>
    context.switchToHttp().getRequest().accountKey
      ? settings.REQUESTS_PER_MINUTE
      : settings.GUEST_REQUESTS_PER_MINUTE;
  return [{ ttl: MINUTE_MS, limit: getLimit }];
}

/** Counts each route's calls per account, or per network address for guests. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  getTracker(request) {
    return request.accountKey ?? super.getTracker(request);
  }

  // The base method hashes the key, which never leaves this process.
  generateKey(context, tracker) {
    return `${context.getClass().name} ${context.getHandler().name} ${tracker}`;
  }

  throwThrottlingException(_context, { limit, timeToBlockExpire }) {
    throw tooMany(`That is more than ${limit} requests a minute. Wait a minute and try again.`, {
      retryAfterSeconds: timeToBlockExpire,
    });
  }
}
