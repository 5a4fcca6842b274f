import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { auditEntries } from '../../database/schema/staff.js';
import { Realtime, STAFF } from '../../realtime/realtime.js';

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

  async record(tx, staffEmail, action, about) {
    await tx
      .insert(auditEntries)
      .values({ ...about, staffEmail, action, createdAt: this.clock.now() });
  }
}
