import { Dependencies, Injectable } from '@nestjs/common';
import { TrailerIncidents } from '../../bookings/trailerIncidents.js';
import { conflict } from '../../http/refusal.js';
import { Listings } from '../../listings/listings.js';
import { ListingStatus } from '../../listings/listingStatus.js';
import { Notifier } from '../../notifications/notifier.js';
import { AuditLog } from '../audit/auditLog.js';

/** A takedown ends open requests, and warns the renters of trips that are paid for. */
@Injectable()
@Dependencies(AuditLog, Listings, ListingStatus, TrailerIncidents, Notifier)
export class Takedowns {
  constructor(audit, listings, status, incidents, notifier) {
    Object.assign(this, { audit, listings, status, incidents, notifier });
  }

  takeDown(staffEmail, listingId, reason) {
    return this.audit.act(staffEmail, 'listing_taken_down', async (tx) => {
      const { ownerId, title, takedownReason } = await this.listings.lock(tx, listingId);
      if (takedownReason) throw conflict('already_decided', 'This listing is already taken down.');
      await this.status.takeDown(tx, listingId, reason);
      await this.incidents.announceTakedown(tx, listingId, reason);
      await this.#tell(tx, ownerId, {
        title: 'We took your listing down',
        body: `“${title}” is hidden until support restores it. Reason: ${reason}`,
      });
      return { listingId, userId: ownerId, note: reason };
    });
  }

  restore(staffEmail, listingId, reason) {
    return this.audit.act(staffEmail, 'listing_restored', async (tx) => {
      const { ownerId, title, takedownReason } = await this.listings.lock(tx, listingId);
      if (!takedownReason) throw conflict('already_decided', 'This listing isn’t taken down.');
      await this.status.restore(tx, listingId);
      await this.incidents.announceRestoration(tx, listingId);
      await this.#tell(tx, ownerId, {
        title: 'Your listing is restored',
        body: `Resume “${title}” whenever you’re ready. ${reason}`,
      });
      return { listingId, userId: ownerId, note: reason };
    });
  }

  #tell(tx, userId, notice) {
    return this.notifier.notify(tx, { userId, kind: 'account', link: '/host', ...notice });
  }
}
