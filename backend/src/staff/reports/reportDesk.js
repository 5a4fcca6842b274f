import { Dependencies, Injectable } from '@nestjs/common';
import { eq, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { ReportEvidence } from '../../chat/reportEvidence.js';
import { Reports } from '../../chat/reports.js';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { listings } from '../../database/schema/listings.js';
import { reports } from '../../database/schema/safety.js';
import { notFound } from '../../http/refusal.js';
import { Notifier } from '../../notifications/notifier.js';
import { PhotoLinks } from '../../photos/photoLinks.js';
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
@Dependencies(Database, ReportEvidence, AuditLog, Notifier, StaffPresenter, PhotoLinks, Reports)
export class ReportDesk {
  constructor(database, evidence, audit, notifier, presenter, photoLinks, reportService) {
    Object.assign(this, {
      database,
      evidence,
      audit,
      notifier,
      presenter,
      photoLinks,
      reportService,
    });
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
    const row = await this.#find(this.database.db, id);
    const { snapshot } = row.report;
    return { ...this.#present(row), snapshot: snapshot && this.#presentSnapshot(snapshot) };
  }

  /** Fills in a page of a reported conversation with what deleted accounts had written. */
  async restoreMessages({ items, ...page }) {
    const messageIds = items.map(({ id }) => id);
    const rows = await this.evidence.findRetainedMessages(this.database.db, messageIds);
    const contentById = new Map(rows.map((row) => [row.id, this.#presentRetainedMessage(row)]));
    return { ...page, items: items.map((item) => ({ ...item, ...contentById.get(item.id) })) };
  }

  close(staffEmail, id, { reason }) {
    return this.audit.act(staffEmail, 'report_closed', async (tx) => {
      const { report } = await this.#find(tx, id);
      await this.reportService.resolveReport(tx, id, {
        resolvedBy: staffEmail,
        resolution: reason,
      });
      await this.notifier.notify(tx, { userId: report.reporterId, ...THANKS });
      return { userId: report.subjectId, listingId: report.listingId, note: reason };
    });
  }

  async #find(db, id) {
    const [row] = await selectReports(db).where(eq(reports.id, id));
    if (!row) throw notFound('report');
    return row;
  }

  #presentRetainedMessage({ text, photo }) {
    if (!photo) return { text };
    const { id, width, height } = photo;
    return { text, photoId: id, photo: { ...this.photoLinks.signed(id), width, height } };
  }

  #presentSnapshot({ name, photoId, listing }) {
    const presentPhoto = (id) => this.photoLinks.signed(id);
    return {
      name,
      photo: photoId && presentPhoto(photoId),
      listing: listing && { ...listing, photos: listing.photoIds.map(presentPhoto) },
    };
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
