import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { listings } from '../../database/schema/listings.js';
import { reports } from '../../database/schema/safety.js';
import { conflict, notFound } from '../../http/refusal.js';
import { Notifier } from '../../notifications/notifier.js';
import { AuditLog } from '../audit/auditLog.js';
import { matching } from '../filters.js';
import { StaffPresenter } from '../staff.presenter.js';

const reporters = alias(users, 'reporters');
const isOpen = isNull(reports.resolvedAt);

// What was done about someone else stays private.
const THANKS = {
  kind: 'support',
  title: 'We looked into your report',
  body: 'Thank you for telling us. Our team has reviewed it.',
  link: '/help/reporting-and-blocking',
};

const selectReports = (db) =>
  db
    .select({ report: reports, reporter: reporters, user: users, listing: listings })
    .from(reports)
    .innerJoin(reporters, eq(reporters.id, reports.reporterId))
    .innerJoin(users, eq(users.id, reports.subjectId))
    .leftJoin(listings, eq(listings.id, reports.listingId));

@Injectable()
@Dependencies(Database, AuditLog, Notifier, StaffPresenter, CLOCK)
export class ReportDesk {
  constructor(database, audit, notifier, presenter, clock) {
    Object.assign(this, { database, audit, notifier, presenter, clock });
  }

  /** Every report about a person or a listing, newest first; or else the queue, oldest first. */
  list({ subjectId, listingId, ...page }) {
    const ofSubject = matching(reports, { subjectId, listingId });
    return fetchPage(selectReports(this.database.db), page, {
      where: ofSubject ?? isOpen,
      by: [reports.createdAt, reports.id],
      ascending: !ofSubject,
      keyOf: ({ report }) => [report.createdAt, report.id],
      present: (row) => this.#present(row),
    });
  }

  async read(id) {
    return this.#present(await this.#find(this.database.db, id));
  }

  close(staffEmail, id, { reason }) {
    return this.audit.act(staffEmail, 'report_closed', async (tx) => {
      const { report } = await this.#find(tx, id);
      const closed = await tx
        .update(reports)
        .set({ resolvedAt: this.clock.now(), resolvedBy: staffEmail, resolution: reason })
        .where(and(eq(reports.id, id), isOpen));
      if (!closed.rowCount) throw conflict('already_decided', 'This report is already closed.');
      await this.notifier.notify(tx, { userId: report.reporterId, ...THANKS });
      return { userId: report.subjectId, listingId: report.listingId, note: reason };
    });
  }

  async #find(db, id) {
    const [row] = await selectReports(db).where(eq(reports.id, id));
    if (!row) throw notFound('report');
    return row;
  }

  #present({ report, reporter, ...subjects }) {
    const { id, reason, details, conversationId, createdAt, resolvedAt, resolvedBy, resolution } =
      report;
    return {
      ...{ id, reason, details, conversationId, createdAt, resolvedAt, resolvedBy, resolution },
      reporter: this.presenter.person(reporter),
      ...this.presenter.subjects(subjects),
    };
  }
}
