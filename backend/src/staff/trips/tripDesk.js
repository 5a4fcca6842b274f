import { Dependencies, Injectable } from '@nestjs/common';
import { formatMoney } from '@towfolk/domain/format';
import { INSPECTION_NAMES } from '@towfolk/domain/inspections';
import { formatParty } from '@towfolk/domain/staff';
import { BookingTransitions } from '../../bookings/bookingTransitions.js';
import { Cancellations } from '../../bookings/cancellations.js';
import { ClaimDecisions } from '../../claims/claimDecisions.js';
import { ClaimReports } from '../../claims/claimReports.js';
import { SETTINGS } from '../../config/parts.js';
import { conflict } from '../../http/refusal.js';
import { InspectionConfirmations } from '../../inspections/inspectionConfirmations.js';
import { assertWithinAgentLimit } from '../agentLimit.js';
import { AuditLog } from '../audit/auditLog.js';

/** What an agent can do to a trip. The rules are those of the services that it calls. */
@Injectable()
@Dependencies(
  AuditLog,
  BookingTransitions,
  Cancellations,
  InspectionConfirmations,
  ClaimReports,
  ClaimDecisions,
  SETTINGS,
)
export class TripDesk {
  constructor(audit, transitions, cancellations, confirmations, claims, decisions, settings) {
    Object.assign(this, {
      audit,
      transitions,
      cancellations,
      confirmations,
      claims,
      decisions,
      settings,
    });
  }

  confirmHandover(staffEmail, bookingId, { kind, revision, reason }) {
    return this.audit.act(staffEmail, 'handover_confirmed', async (tx) => {
      await this.confirmations.confirmForSilentParty(tx, bookingId, { kind, revision, reason });
      return { bookingId, note: `${INSPECTION_NAMES[kind]}. ${reason}` };
    });
  }

  recordHandover(staffEmail, bookingId, { kind, reason }) {
    return this.audit.act(staffEmail, 'handover_recorded', async (tx) => {
      await this.confirmations.recordAsStaff(tx, bookingId, { kind, reason });
      return { bookingId, note: `${INSPECTION_NAMES[kind]}. ${reason}` };
    });
  }

  cancel(staffEmail, bookingId, { party, reason, refundCents }) {
    return this.audit.act(staffEmail, 'trip_cancelled', async (tx) => {
      const before = await this.transitions.lockBooking(tx, bookingId);
      const after = await this.cancellations.cancelAsStaff(tx, bookingId, { party, reason });
      const refund = after.refundCents - before.refundCents;
      if (refund !== refundCents) {
        throw conflict(
          'refund_changed',
          `The refund is now ${formatMoney(refund)}. Check it first.`,
        );
      }
      return {
        bookingId,
        note: `As the ${formatParty(party)}, refunding ${formatMoney(refund)}. ${reason}`,
      };
    });
  }

  refund(staffEmail, bookingId, { amountCents, refundedCents, reason }) {
    return this.audit.act(staffEmail, 'trip_refunded', async (tx) => {
      const { refundCents } = await this.transitions.lockBooking(tx, bookingId);
      if (refundCents !== refundedCents) {
        const message = `This trip already has ${formatMoney(refundCents)} in refunds. Check that more is due.`;
        throw conflict('refund_changed', message, { refundedCents: refundCents });
      }
      assertWithinAgentLimit(this.settings, staffEmail, refundCents + amountCents);
      await this.cancellations.refundAsStaff(tx, bookingId, { amountCents, reason });
      return { bookingId, note: `${formatMoney(amountCents)}. ${reason}` };
    });
  }

  openDispute(staffEmail, bookingId, { reason, cause }) {
    return this.audit.act(staffEmail, 'trip_disputed', async (tx) => {
      await this.claims.openAsStaff(tx, bookingId, { reason, cause });
      return { bookingId, note: reason };
    });
  }

  withdrawDispute(staffEmail, bookingId, { reason }) {
    return this.audit.act(staffEmail, 'dispute_withdrawn', async (tx) => {
      await this.claims.withdrawAsStaff(tx, bookingId, { reason });
      return { bookingId, note: reason };
    });
  }

  decide(staffEmail, bookingId, decision) {
    return this.audit.act(staffEmail, 'dispute_decided', async (tx) => {
      assertWithinAgentLimit(this.settings, staffEmail, decision.damageCents);
      await this.decisions.decide(tx, bookingId, decision);
      if (decision.refundCents) {
        const { refundCents } = await this.transitions.lockBooking(tx, bookingId);
        assertWithinAgentLimit(this.settings, staffEmail, refundCents);
      }
      const amounts = `${formatMoney(decision.damageCents)} to the host, ${formatMoney(decision.refundCents)} to the renter`;
      return { bookingId, note: `${amounts}. ${decision.reason}` };
    });
  }
}
