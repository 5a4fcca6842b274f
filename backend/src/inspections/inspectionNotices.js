import { Dependencies, Injectable } from '@nestjs/common';
import { awaitedParties } from '@towfolk/domain/inspections';
import { partyId } from '@towfolk/domain/trips';
import { Notifier } from '../notifications/notifier.js';
import { Realtime, STAFF } from '../realtime/realtime.js';

@Injectable()
@Dependencies(Notifier, Realtime)
export class InspectionNotices {
  constructor(notifier, realtime) {
    Object.assign(this, { notifier, realtime });
  }

  /** A `combined` revision holds things that its author hasn't seen, so both people are asked. */
  revised(tx, booking, inspection, { by, combined }) {
    const parties = awaitedParties(inspection).filter((party) => combined || party !== by);
    const change = inspection.revision === 1 ? 'is ready' : 'has changed';
    const news = combined ? 'now holds what you both recorded' : change;
    return this.#askToConfirm(tx, booking, inspection, parties, news);
  }

  confirmed(tx, booking, inspection) {
    return this.#askToConfirm(tx, booking, inspection, awaitedParties(inspection), 'waits for you');
  }

  async #askToConfirm(tx, booking, { id, kind, revision }, parties, news) {
    this.realtime.changed(tx, [booking.renterId, booking.ownerId], ['inspections', 'hosting']);
    this.realtime.changed(tx, [STAFF], ['staff']);
    for (const party of parties) {
      await this.notifier.notify(tx, {
        userId: partyId(booking, party),
        kind: 'inspection',
        title: `Confirm the ${kind} inspection`,
        body: `The ${kind} inspection of “${booking.title}” ${news}. Look over the photos and confirm it.`,
        link: `/trips/${booking.id}/inspection/${kind}`,
        onceKey: `inspection:${id}:${revision}:${party}`,
      });
    }
  }
}
