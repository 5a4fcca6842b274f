import { Dependencies, Injectable } from '@nestjs/common';
import { awaitedParties, isAgreed } from '@towfolk/domain/inspections';
import { and, eq, or } from 'drizzle-orm';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { bookings } from '../database/schema/bookings.js';
import { inspections } from '../database/schema/inspections.js';
import { conflict, notFound } from '../http/refusal.js';
import { assertOpen, findInspection } from './handoverRecord.js';
import { InspectionNotices } from './inspectionNotices.js';

@Injectable()
@Dependencies(Database, BookingTransitions, InspectionNotices, CLOCK)
export class InspectionConfirmations {
  constructor(database, transitions, notices, clock) {
    Object.assign(this, { database, transitions, notices, clock });
  }

  confirm(userId, inspectionId, revision) {
    return this.database.transaction(async (tx) => {
      const { bookingId, kind } = await this.#locateAsParty(tx, inspectionId, userId);
      const { booking, role } = await this.transitions.lockAsParty(tx, bookingId, userId);
      const inspection = await findInspection(tx, bookingId, kind);
      if (inspection.revision !== revision) {
        const message = 'This inspection changed after you saw it. Look it over and confirm again.';
        throw conflict('inspection_changed', message, { revision: inspection.revision });
      }
      return this.confirmAs(tx, booking, inspection, role);
    });
  }

  /** With the booking locked. Confirming twice changes nothing. */
  confirmAs(tx, booking, inspection, role) {
    return awaitedParties(inspection).includes(role)
      ? this.#record(tx, booking, inspection, { parties: [role], actor: role })
      : inspection;
  }

  /** An agent confirms for whoever hasn't, which moves the trip on. */
  async confirmForSilentParty(tx, bookingId, kind, reason) {
    const booking = await this.transitions.lock(tx, bookingId);
    const inspection = await findInspection(tx, bookingId, kind);
    if (!inspection) {
      const message = `No one has recorded the ${kind} inspection, so there is nothing to confirm.`;
      throw conflict('inspection_missing', message);
    }
    const parties = awaitedParties(inspection);
    return this.#record(tx, booking, inspection, { parties, actor: 'staff', reason });
  }

  async #record(tx, booking, inspection, { parties, actor, reason }) {
    assertOpen(booking, inspection.kind, inspection);
    const stamps = parties.map((party) => [`${party}ConfirmedAt`, this.clock.now()]);
    const [confirmed] = await tx
      .update(inspections)
      .set({ ...Object.fromEntries(stamps), staffConfirmedFor: actor === 'staff' ? parties : [] })
      .where(eq(inspections.id, inspection.id))
      .returning();
    if (isAgreed(confirmed)) {
      await this.transitions.apply(tx, booking, inspection.kind, { actor, reason });
    }
    await this.notices.confirmed(tx, booking, confirmed);
    return confirmed;
  }

  async #locateAsParty(tx, inspectionId, userId) {
    const isParty = or(eq(bookings.renterId, userId), eq(bookings.ownerId, userId));
    const [handover] = await tx
      .select({ bookingId: inspections.bookingId, kind: inspections.kind })
      .from(inspections)
      .innerJoin(bookings, eq(bookings.id, inspections.bookingId))
      .where(and(eq(inspections.id, inspectionId), isParty));
    if (!handover) throw notFound('inspection');
    return handover;
  }
}
