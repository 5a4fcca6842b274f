import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { listings } from '../database/schema/listings.js';
import { reports } from '../database/schema/safety.js';
import { conflict, notFound } from '../http/refusal.js';
import { Quotas } from '../quotas/quotas.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { Conversations } from './conversations.js';
import { ReportEvidence } from './reportEvidence.js';

const hasValues = (values) =>
  Object.entries(values).map(([name, value]) =>
    value === undefined ? isNull(reports[name]) : eq(reports[name], value),
  );

@Injectable()
@Dependencies(Database, Conversations, ReportEvidence, Realtime, Quotas, CLOCK)
export class Reports {
  constructor(database, conversations, evidence, realtime, quotas, clock) {
    Object.assign(this, { database, conversations, evidence, realtime, quotas, clock });
  }

  /** Sending a report again while it is open adds nothing to the agents' queue. */
  file(reporter, { personId, listingId, conversationId, reason, details }) {
    const reporterId = reporter.id;
    return this.database.transaction(async (tx) => {
      const subjectId = await this.#findSubjectId(tx, { personId, listingId });
      if (subjectId === reporterId) {
        throw conflict('own_account', 'You can’t report yourself or your own listing.');
      }
      if (conversationId) {
        // Agents get to read it, so it must be between these two.
        const { participantIds } = await this.conversations.find(tx, conversationId, reporterId);
        if (!participantIds.includes(subjectId)) throw notFound('conversation');
      }

      const values = { reporterId, subjectId, listingId, conversationId, reason, details };
      const [open] = await tx
        .select({ id: reports.id })
        .from(reports)
        .where(and(isNull(reports.resolvedAt), ...hasValues(values)));
      if (open) return open;
      await this.quotas.consume(tx, reporter, 'reports');
      const [filed] = await tx
        .insert(reports)
        .values({ ...values, createdAt: this.clock.now() })
        .returning({ id: reports.id });
      await this.evidence.takeSnapshot(tx, { ...filed, subjectId, listingId });
      this.realtime.changed(tx, [STAFF], ['staff']);
      return filed;
    });
  }

  async resolveReport(tx, id, { resolvedBy, resolution }) {
    const { rowCount } = await tx
      .update(reports)
      .set({ resolvedAt: this.clock.now(), resolvedBy, resolution })
      .where(and(eq(reports.id, id), isNull(reports.resolvedAt)));
    if (!rowCount) throw conflict('already_decided', 'This report is already closed.');
  }

  async #findSubjectId(tx, { personId, listingId }) {
    const [subject] = personId
      ? await tx.select({ id: users.id }).from(users).where(eq(users.id, personId))
      : await tx
          .select({ id: listings.ownerId })
          .from(listings)
          .where(and(eq(listings.id, listingId), ne(listings.status, 'draft')));
    if (!subject) throw notFound(personId ? 'person' : 'trailer');
    return subject.id;
  }
}
