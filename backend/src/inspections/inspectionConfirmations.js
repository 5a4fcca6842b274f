import { Dependencies, Injectable } from '@nestjs/common';
import {
  awaitedParties,
  findCurrentInspection,
  inspectionDueIn,
  isAgreed,
  wasConfirmedForOwner,
} from '@towfolk/domain/inspections';
import { findAutoConfirmation } from '@towfolk/domain/selfService';
import { buildCollectionFailure } from '@towfolk/domain/trips';
import { BookingTransitions } from '../bookings/bookingTransitions.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { conflict, forbidden } from '../http/refusal.js';
import {
  assertCurrentRevision,
  assertOpen,
  buildBlankInspection,
  lockInspectionAsParty,
  saveInspection,
  selectInspections,
} from './handoverRecord.js';
import { InspectionNotices } from './inspectionNotices.js';

/** The answers to a record: a party's or an agent's confirmation, or the owner's objection. */
@Injectable()
@Dependencies(Database, BookingTransitions, InspectionNotices, CLOCK)
export class InspectionConfirmations {
  constructor(database, transitions, notices, clock) {
    Object.assign(this, { database, transitions, notices, clock });
  }

  confirm(userId, inspectionId, revision) {
    return this.database.transaction(async (tx) => {
      const { booking, role, inspection } = await this.#lock(tx, inspectionId, userId);
      assertCurrentRevision(inspection, revision);
      return this.confirmAs(tx, booking, inspection, role);
    });
  }

  /** With the booking locked. Confirming twice changes nothing. */
  async confirmAs(tx, booking, inspection, role) {
    if (!awaitedParties(inspection).includes(role)) return inspection;
    assertOpen(booking, inspection);
    const columns = { [`${role}ConfirmedAt`]: this.clock.now() };
    const recorded = await this.transitions.recordHandover(tx, booking, inspection.kind, role);
    const confirmed = await saveInspection(tx, inspection, columns);
    await this.#applyConfirmation(tx, recorded, confirmed, { actor: role });
    return confirmed;
  }

  /** An agent confirms the `revision` that they were shown, for whoever hasn't. */
  async confirmForSilentParty(tx, bookingId, { kind, revision, reason }) {
    const booking = await this.transitions.lockBooking(tx, bookingId);
    const inspection = findCurrentInspection(await selectInspections(tx, bookingId), kind);
    if (!inspection) {
      const message = `No one has recorded the ${kind} inspection, so there is nothing to confirm.`;
      throw conflict('inspection_missing', message);
    }
    assertOpen(booking, inspection);
    assertCurrentRevision(inspection, revision);
    return this.#confirmAsStaff(tx, booking, inspection, reason);
  }

  /** An agent records a handover that neither party did. It has no photos and no checklist. */
  async recordAsStaff(tx, bookingId, { kind, reason }) {
    const booking = await this.transitions.lockBooking(tx, bookingId);
    const rows = await selectInspections(tx, bookingId);
    if (findCurrentInspection(rows, kind)) {
      throw conflict('inspection_exists', `The ${kind} has been recorded. Look it over first.`);
    }
    const blank = buildBlankInspection(rows, { bookingId, kind }, this.clock.now());
    assertOpen(booking, blank, { hasPickup: false });
    return this.#confirmAsStaff(tx, booking, { ...blank, revision: blank.revision + 1 }, reason);
  }

  /** Confirms for a self-service owner as of `at`, with the booking locked. Returns the booking. */
  async confirmBySilence(tx, booking, inspection, at) {
    const columns = { ownerConfirmedAt: at, autoConfirmed: true };
    const confirmed = await saveInspection(tx, inspection, columns);
    const step = { actor: 'system', cause: 'silence', at };
    return this.#applyConfirmation(tx, booking, confirmed, step);
  }

  /** Stores when the owner's silence next confirms a record, if it does. Returns the locked booking. */
  async scheduleAutoConfirmation(tx, booking, notBefore = this.clock.now()) {
    if (!booking.selfService && !booking.autoConfirmAt) return booking;
    const next = findAutoConfirmation(booking, await selectInspections(tx, booking.id));
    const autoConfirmAt = next ? new Date(Math.max(next.at, notBefore)) : null;
    return this.transitions.updateBooking(tx, booking, { autoConfirmAt });
  }

  /** The owner's "It isn't back". `isRepeat` is true if the record was already set aside. */
  async setReturnAside(tx, userId, inspectionId) {
    const { booking, role, inspection } = await this.#lock(tx, inspectionId, userId);
    if (role !== 'owner') {
      throw forbidden('wrong_party', 'Only the host can say that the trailer isn’t back.');
    }
    if (inspection.kind !== 'return') {
      throw conflict('inspection_not_return', 'Only a return inspection can be set aside.');
    }
    if (inspection.setAsideAt) return { booking, inspection, isRepeat: true };
    // A return that silence or an agent confirmed for the owner is frozen, yet not the owner's word.
    if (!wasConfirmedForOwner(inspection)) assertOpen(booking, inspection);
    else if (booking.status !== 'accepted') {
      await this.transitions.applyEvent(tx, booking, 'denyReturn', { actor: role });
    }
    const setAside = await saveInspection(tx, inspection, { setAsideAt: this.clock.now() });
    const reopened = await this.transitions.updateBooking(tx, booking, {
      returnRecordedAt: null,
      ...buildCollectionFailure(booking, setAside.setAsideAt),
    });
    await this.scheduleAutoConfirmation(tx, reopened);
    await this.notices.announceSetAside(tx, booking, setAside);
    return { booking: reopened, inspection: setAside, isRepeat: false };
  }

  #lock(tx, inspectionId, userId) {
    return lockInspectionAsParty(tx, this.transitions, inspectionId, userId);
  }

  async #confirmAsStaff(tx, booking, inspection, reason) {
    const parties = awaitedParties(inspection);
    const columns = {
      ...Object.fromEntries(parties.map((party) => [`${party}ConfirmedAt`, this.clock.now()])),
      staffConfirmedFor: parties,
      staffReason: reason,
    };
    const confirmed = await saveInspection(tx, inspection, columns);
    await this.#applyConfirmation(tx, booking, confirmed, { actor: 'staff', reason });
    return confirmed;
  }

  async #applyConfirmation(tx, booking, inspection, step) {
    const advanced = isAgreed(inspection) ? await this.#advanceTrip(tx, booking, step) : booking;
    const scheduled = await this.scheduleAutoConfirmation(tx, advanced, step.at);
    await this.notices.announceConfirmation(tx, scheduled, inspection);
    return scheduled;
  }

  /** A return that both confirmed before the pickup is applied right after the pickup. */
  async #advanceTrip(tx, lockedBooking, step) {
    let booking = lockedBooking;
    for (const inspection of await selectInspections(tx, booking.id)) {
      if (inspection.setAsideAt) continue;
      if (isAgreed(inspection) && inspection.kind === inspectionDueIn(booking.status)) {
        booking = await this.transitions.applyEvent(tx, booking, inspection.kind, step);
        if (inspection.kind === 'return' && wasConfirmedForOwner(inspection)) {
          booking = await this.transitions.updateBooking(tx, booking, {
            returnConfirmedForOwner: true,
          });
        }
      }
    }
    return booking;
  }
}
