import { Dependencies, Injectable } from '@nestjs/common';
import { BookingReader } from '../bookings/bookingReader.js';
import { Database } from '../database/database.js';
import { selectInspections } from './handoverRecord.js';
import { InspectionsPresenter } from './inspections.presenter.js';

@Injectable()
@Dependencies(Database, BookingReader, InspectionsPresenter)
export class Inspections {
  constructor(database, reader, presenter) {
    Object.assign(this, { database, reader, presenter });
  }

  /** A booking's current `items`, pickup first, and its `setAside` returns. The caller checks access. */
  async listFor(db, bookingId) {
    const rows = await selectInspections(db, bookingId);
    const replies = rows.map((row) => this.presenter.inspection(row));
    return {
      items: replies.filter(({ setAsideAt }) => !setAsideAt),
      setAside: replies.filter(({ setAsideAt }) => setAsideAt),
    };
  }

  async listAsParty(bookingId, userId) {
    await this.reader.findAsParty(bookingId, userId);
    return this.listFor(this.database.db, bookingId);
  }
}
