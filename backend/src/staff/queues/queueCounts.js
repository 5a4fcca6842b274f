import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_QUEUE_COUNT } from '@towfolk/domain/staff';
import { count, eq, isNull, min, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { isBillInReview } from '../../bills/billRows.js';
import { awaitsDecision } from '../../claims/claimRows.js';
import { Database } from '../../database/database.js';
import { bills } from '../../database/schema/bills.js';
import { claims } from '../../database/schema/claims.js';
import { paymentOperations } from '../../database/schema/payments.js';
import { reports } from '../../database/schema/safety.js';
import { tickets } from '../../database/schema/support.js';
import { idChecks } from '../../database/schema/verification.js';
import { isPendingCheck } from '../../verification/idChecks.js';

// Each condition has an index of its own, so finished work is never read.
const QUEUES = {
  ids: { since: idChecks.submittedAt, where: isPendingCheck },
  tickets: { since: tickets.since, where: eq(tickets.status, 'waiting') },
  disputes: { since: claims.createdAt, where: awaitsDecision },
  bills: { since: bills.escalatedAt, where: isBillInReview },
  reports: { since: reports.createdAt, where: isNull(reports.resolvedAt) },
  payments: {
    since: paymentOperations.createdAt,
    where: eq(paymentOperations.needsAttention, true),
  },
};

@Injectable()
@Dependencies(Database)
export class QueueCounts {
  constructor(database) {
    this.database = database;
  }

  /** `{ count, oldestAt }` for each queue, in one query. */
  async read() {
    const { db } = this.database;
    const counts = Object.entries(QUEUES).map(([name, { since, where }]) => {
      const head = db
        .select({ since })
        .from(since.table)
        .where(where)
        .orderBy(since)
        .limit(MAX_QUEUE_COUNT)
        .as('head');
      return db
        .select({ name: sql`${name}::text`, count: count(), oldestAt: min(head.since) })
        .from(head);
    });
    const rows = await unionAll(...counts);
    return Object.fromEntries(rows.map(({ name, ...queue }) => [name, queue]));
  }
}
