import { Dependencies, Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { fetchPage } from '../../database/paging.js';
import { users } from '../../database/schema/accounts.js';
import { bookings } from '../../database/schema/bookings.js';
import { listings } from '../../database/schema/listings.js';
import { auditEntries } from '../../database/schema/staff.js';
import { matching } from '../filters.js';
import { StaffPresenter } from '../staff.presenter.js';

@Injectable()
@Dependencies(Database, StaffPresenter)
export class AuditReader {
  constructor(database, presenter) {
    Object.assign(this, { database, presenter });
  }

  // Names are joined in, never copied, so a deleted account's name leaves the log too.
  list({ cursor, limit, ...filters }) {
    const selection = this.database.db
      .select({ entry: auditEntries, user: users, listing: listings, booking: bookings })
      .from(auditEntries)
      .leftJoin(users, eq(users.id, auditEntries.userId))
      .leftJoin(listings, eq(listings.id, auditEntries.listingId))
      .leftJoin(bookings, eq(bookings.id, auditEntries.bookingId));
    return fetchPage(
      selection,
      { cursor, limit },
      {
        where: matching(auditEntries, filters),
        by: [auditEntries.id],
        keyOf: ({ entry }) => [entry.id],
        present: (row) => this.#present(row),
      },
    );
  }

  #present({ entry: { id, staffEmail, action, note, ticketId, createdAt }, ...subjects }) {
    return {
      id,
      staffEmail,
      action,
      note,
      ticketId,
      createdAt,
      ...this.presenter.subjects(subjects),
    };
  }
}
