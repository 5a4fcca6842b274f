import { Dependencies, Injectable } from '@nestjs/common';
import { addHours, HOUR_MS } from '@towfolk/domain/dates';
import { describeExceededQuota, getQuotaLimit, QUOTA_WINDOW_HOURS } from '@towfolk/domain/quotas';
import { and, eq, lte, sql } from 'drizzle-orm';
import { Deadlines } from '../clock/deadlines.js';
import { quotaWindows } from '../database/schema/quotas.js';
import { Refusal } from '../http/refusal.js';

const hasEnded = () => lte(quotaWindows.endsAt, new Date());

/** Counts each account's daily QUOTAS in the database, so that they hold across servers. */
@Injectable()
@Dependencies(Deadlines)
export class Quotas {
  constructor(deadlines) {
    deadlines.register('ended quota windows', {
      table: quotaWindows,
      key: [quotaWindows.userId, quotaWindows.name],
      dueAt: quotaWindows.endsAt,
      getCutoff: () => new Date(),
      settle: (tx, { userId, name }) =>
        tx
          .delete(quotaWindows)
          .where(and(eq(quotaWindows.userId, userId), eq(quotaWindows.name, name), hasEnded())),
    });
  }

  /** Counts one use by `user` (their row), or refuses it. A use that `tx` rolls back isn't counted. */
  async consume(tx, user, name) {
    const newWindow = { useCount: 1, endsAt: addHours(new Date(), QUOTA_WINDOW_HOURS) };
    const isOver = hasEnded();
    const [{ useCount, endsAt }] = await tx
      .insert(quotaWindows)
      .values({ userId: user.id, name, ...newWindow })
      .onConflictDoUpdate({
        target: [quotaWindows.userId, quotaWindows.name],
        set: {
          useCount: sql`case when ${isOver} then 1 else ${quotaWindows.useCount} + 1 end`,
          endsAt: sql`case when ${isOver} then excluded.ends_at else ${quotaWindows.endsAt} end`,
        },
      })
      .returning();
    if (useCount <= getQuotaLimit(name, user)) return;

    const remainingMs = endsAt - Date.now();
    const message = describeExceededQuota(name, user, remainingMs / HOUR_MS);
    throw new Refusal(429, 'quota_exceeded', message, {
      retryAfterSeconds: Math.ceil(remainingMs / 1000),
    });
  }
}
