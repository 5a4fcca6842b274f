import { Injectable } from '@nestjs/common';
import { ThrottlerGuard } from '@nestjs/throttler';
import { tooMany } from '../http/refusal.js';

/** Counts each route's calls per account, or per network address for guests. */
@Injectable()
export class RateLimitGuard extends ThrottlerGuard {
  getTracker(request) {
    return request.session?.user?.id ?? request.session?.staffEmail ?? super.getTracker(request);
  }

  throwThrottlingException(_context, { limit }) {
    throw tooMany(`That is more than ${limit} requests a minute. Wait a minute and try again.`);
  }
}
