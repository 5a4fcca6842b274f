import { Dependencies, Injectable } from '@nestjs/common';
import { awaitedParties } from '@towfolk/domain/inspections';
import { AUTO_CONFIRM_HOURS } from '@towfolk/domain/selfService';
import { otherParty, partyId } from '@towfolk/domain/trips';
import { Notifier } from '../notifications/notifier.js';
import { Realtime, STAFF } from '../realtime/realtime.js';

const SUBJECTS = ['inspections', 'bookings', 'hosting'];

@Injectable()
@Dependencies(Notifier, Realtime)
export class InspectionNotices {
  constructor(notifier, realtime) {
    Object.assign(this, { notifier, realtime });
  }

  /** A `combined` revision holds things that its author hasn't seen, so both people are asked. */
  announceRevision(tx, booking, inspection, { by, combined }) {
    const parties = awaitedParties(inspection).filter((party) => combined || party !== by);
    const change = inspection.revisions.length === 1 ? 'is ready' : 'has changed';
    const news = combined ? 'now holds what you both recorded' : change;
    return this.#askToConfirm(tx, booking, inspection, parties, news);
  }

  announceConfirmation(tx, booking, inspection) {
    return this.#askToConfirm(tx, booking, inspection, awaitedParties(inspection), 'waits for you');
  }

  announceAddendum(tx, booking, inspection, by) {
    return this.#notifyParties(tx, booking, inspection, [otherParty(by)], {
      title: `The ${inspection.kind} inspection has an addendum`,
      body: `Notes or photos of “${booking.title}” came in after the inspection closed. They are kept with the trip.`,
      eventKey: `addendum-${inspection.revision}-${inspection.addenda.length}`,
    });
  }

  announceSetAside(tx, booking, inspection) {
    return this.#notifyParties(tx, booking, inspection, ['renter'], {
      title: 'The host says the trailer isn’t back',
      body: `The return inspection of “${booking.title}” is set aside, and support is looking into it. Tell the host where the trailer is.`,
      eventKey: 'set-aside',
    });
  }

  #askToConfirm(tx, booking, inspection, parties, news) {
    const { kind, revision } = inspection;
    const deadline =
      booking.selfService && parties.join() === 'owner'
        ? ` With self-service, it can count as confirmed after ${AUTO_CONFIRM_HOURS} hours without your answer.`
        : '';
    return this.#notifyParties(tx, booking, inspection, parties, {
      title: `Confirm the ${kind} inspection`,
      body: `The ${kind} inspection of “${booking.title}” ${news}. Look over the photos and confirm it.${deadline}`,
      eventKey: revision,
    });
  }

  async #notifyParties(tx, booking, { id, kind }, parties, { title, body, eventKey }) {
    this.realtime.changed(tx, [booking.renterId, booking.ownerId], SUBJECTS);
    this.realtime.changed(tx, [STAFF], ['staff']);
    for (const party of parties) {
      await this.notifier.notify(tx, {
        userId: partyId(booking, party),
        kind: 'inspection',
        title,
        body,
        link: `/trips/${booking.id}/inspection/${kind}`,
        onceKey: `inspection:${id}:${eventKey}:${party}`,
      });
    }
  }
}
