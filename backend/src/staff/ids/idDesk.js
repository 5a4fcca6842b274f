import { Dependencies, Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { fetchPage, sortKey } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { idChecks, NO_PICKUP_DATE, QUEUE_DATE } from '../../database/schema/verification.js';
import { notFound } from '../../http/refusal.js';
import { PhotoLinks } from '../../photos/photoLinks.js';
import { IdChecks, isPendingCheck } from '../../verification/idChecks.js';
import { AuditLog } from '../audit/auditLog.js';
import { StaffPresenter } from '../staff.presenter.js';

const REJECTIONS_SHOWN = 3;

const selectChecks = (db) =>
  db
    .select({ check: idChecks, user: users })
    .from(idChecks)
    .innerJoin(users, eq(users.id, idChecks.userId));

@Injectable()
@Dependencies(Database, IdChecks, AuditLog, StaffPresenter, PhotoLinks)
export class IdDesk {
  constructor(database, checks, audit, presenter, photoLinks) {
    Object.assign(this, { database, checks, audit, presenter, photoLinks });
  }

  listWaiting(page) {
    return fetchPage(selectChecks(this.database.db), page, {
      where: isPendingCheck,
      by: [sortKey(QUEUE_DATE, 'PgDateString'), idChecks.submittedAt, idChecks.id],
      ascending: true,
      keyOf: ({ check }) => [check.startDate ?? NO_PICKUP_DATE, check.submittedAt, check.id],
      present: (row) => this.#present(row),
    });
  }

  async read(id) {
    const { db } = this.database;
    const row = await this.#find(db, id);
    const rejections = await db
      .select({ id: idChecks.id, submittedAt: idChecks.submittedAt, reason: idChecks.rejectReason })
      .from(idChecks)
      .where(and(eq(idChecks.userId, row.user.id), eq(idChecks.status, 'rejected')))
      .orderBy(desc(idChecks.submittedAt))
      .limit(REJECTIONS_SHOWN);
    return { ...this.#present(row), rejections };
  }

  /** The only way for staff to get an ID's photos, so that every look is on record. */
  viewPhotos(staffEmail, id) {
    return this.database.transaction(async (tx) => {
      const { check } = await this.#find(tx, id);
      await this.audit.record(tx, staffEmail, 'id_viewed', { userId: check.userId });
      return {
        front: this.photoLinks.signed(check.frontPhotoId),
        selfie: this.photoLinks.signed(check.selfiePhotoId),
      };
    });
  }

  approve(staffEmail, id, approval) {
    return this.audit.act(staffEmail, 'id_approved', async (tx) => {
      const user = await this.checks.approve(tx, id, approval);
      return { userId: user.id };
    });
  }

  reject(staffEmail, id, { reason }) {
    return this.audit.act(staffEmail, 'id_rejected', async (tx) => {
      const user = await this.checks.reject(tx, id, reason);
      return { userId: user.id, note: reason };
    });
  }

  async #find(db, id) {
    const [row] = await selectChecks(db).where(eq(idChecks.id, id));
    if (!row) throw notFound('ID');
    return row;
  }

  #present({ check, user }) {
    const { id, status, submittedAt, startDate: pickupDate, expiresOn, isAdult } = check;
    return {
      id,
      status,
      submittedAt,
      pickupDate,
      expiresOn,
      isAdult,
      person: this.presenter.person(user),
    };
  }
}
