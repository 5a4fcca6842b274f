import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { MINUTE_MS } from '@towfolk/domain/dates';
import { tooMany } from '../http/refusal.js';

const getAccountKey = ({ session }) => session?.user?.id ?? session?.staffEmail;

export function createThrottlerOptions(settings) {
  const getLimit = (context) =>
    getAccountKey(context.switchToHttp().getRequest())
      ? settings.REQUESTS_PER_MINUTE
      : settings.GUEST_REQUESTS_PER_MINUTE;
  return [{ ttl: MINUTE_MS, limit: getLimit }];
}

/** Counts each route's calls per account, or per network address for guests. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  getTracker(request) {
    return getAccountKey(request) ?? super.getTracker(request);
  }

  throwThrottlingException(_context, { limit, timeToBlockExpire }) {
    throw tooMany(`That is more than ${limit} requests a minute. Wait a minute and try again.`, {
      retryAfterSeconds: timeToBlockExpire,
    });
  }
}
