import { Dependencies, Injectable } from '@nestjs/common';
import { addHours } from '@towfolk/domain/dates';
import { and, gt } from 'drizzle-orm';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { auditEntries } from '../../database/schema/staff.js';
import { Realtime, STAFF } from '../../realtime/realtime.js';
import { matching } from '../filters.js';

@Injectable()
@Dependencies(Database, Realtime, CLOCK)
export class AuditLog {
  constructor(database, realtime, clock) {
    Object.assign(this, { database, realtime, clock });
  }

  /**
   * Runs an agent's action and writes its entry in one transaction, so neither exists alone.
   * `work(tx)` returns what the entry is about: `{ userId?, listingId?, bookingId?, ticketId?, note? }`.
   */
  act(staffEmail, action, work) {
    return this.database.transaction(async (tx) => {
      const about = await work(tx);
      await this.record(tx, staffEmail, action, about);
      this.realtime.changed(tx, [STAFF], ['staff']);
      return about;
    });
  }

  /** An open page refetches its conversation, so an agent's reads are recorded once an hour. */
  async recordConversationRead(staffEmail, about) {
    const { db } = this.database;
    const action = 'conversation_read';
    const isRecentDuplicate = and(
      matching(auditEntries, { ...about, staffEmail, action }),
      gt(auditEntries.createdAt, addHours(this.clock.now(), -1)),
    );
    if (await db.$count(auditEntries, isRecentDuplicate)) return;
    await this.record(db, staffEmail, action, about);
  }

  async record(tx, staffEmail, action, about) {
    await tx
      .insert(auditEntries)
      .values({ ...about, staffEmail, action, createdAt: this.clock.now() });
  }
}
