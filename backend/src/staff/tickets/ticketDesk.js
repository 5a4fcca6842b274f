import { Dependencies, Injectable } from '@nestjs/common';
import { Accounts } from '../../accounts/accounts.js';
import { SETTINGS } from '../../config/parts.js';
import { invalid } from '../../http/refusal.js';
import { findTopic } from '../../support/topics.js';
import { Tickets } from '../../support/tickets.js';
import { AuditLog } from '../audit/auditLog.js';
import { assertHasAccount } from '../records/people.js';

const about = ({ id, userId, bookingId }) => ({ ticketId: id, userId, bookingId });

@Injectable()
@Dependencies(Tickets, Accounts, AuditLog, SETTINGS)
export class TicketDesk {
  constructor(tickets, accounts, audit, settings) {
    Object.assign(this, { tickets, accounts, audit, settings });
  }

  /** With an `id`, a retry gives the same ticket, and adds what was typed since. */
  async reachOut(staffEmail, { id, userId, bookingId, subject, text }) {
    const { ticketId } = await this.audit.act(staffEmail, 'ticket_opened', async (tx) => {
      await assertHasAccount(tx, userId);
      await this.accounts.lock(tx, userId);
      const topic = await findTopic(tx, userId, { bookingId });
      const earlier = await this.tickets.findRepeat(tx, { id, userId });
      const ticket = earlier ?? (await this.tickets.open(tx, { id, userId, subject, ...topic }));
      await this.tickets.answer(tx, ticket.id, staffEmail, { id, text });
      return { ...about(ticket), note: earlier && 'Sent again' };
    });
    return { id: ticketId };
  }

  answer(staffEmail, id, reply) {
    return this.audit.act(staffEmail, 'ticket_answered', async (tx) =>
      about(await this.tickets.answer(tx, id, staffEmail, reply)),
    );
  }

  assign(staffEmail, id, { from, to }) {
    if (to && !this.settings.STAFF_EMAILS.includes(to)) {
      throw invalid({ to: 'That address isn’t on the staff.' });
    }
    return this.audit.act(staffEmail, 'ticket_assigned', async (tx) => ({
      ...about(await this.tickets.assign(tx, id, { from, to })),
      note: `To ${to ?? 'no one'}`,
    }));
  }

  close(staffEmail, id, closing) {
    return this.audit.act(staffEmail, 'ticket_closed', async (tx) =>
      about(await this.tickets.close(tx, id, staffEmail, closing)),
    );
  }

  reopen(staffEmail, id) {
    return this.audit.act(staffEmail, 'ticket_reopened', async (tx) => {
      const ticket = await this.tickets.reopen(tx, id);
      await assertHasAccount(tx, ticket.userId);
      return about(ticket);
    });
  }
}
