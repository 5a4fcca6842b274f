import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq, inArray, not, notInArray } from 'drizzle-orm';
import { Blocks } from '../chat/blocks.js';
import { Conversations } from '../chat/conversations.js';
import { ReportEvidence } from '../chat/reportEvidence.js';
import { eraseCityAlerts } from '../cityAlerts/cityAlerts.js';
import { bookings } from '../database/schema/bookings.js';
import { photos } from '../database/schema/photos.js';
import { ListingRemoval } from '../hosting/listingRemoval.js';
import { Notifier } from '../notifications/notifier.js';
import { PaymentMethods } from '../payments/paymentMethods.js';
import { PayoutAccounts } from '../payouts/payoutAccounts.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { SavedTrailers } from '../saved/savedTrailers.js';
import { Tickets } from '../support/tickets.js';
import { IdChecks } from '../verification/idChecks.js';
import { eraseFromTrips } from './copiedDetails.js';

/** Removes a person from everything but their own row, money records and reports' evidence. */
@Injectable()
@Dependencies(
  ReportEvidence,
  ListingRemoval,
  Conversations,
  IdChecks,
  SavedTrailers,
  Notifier,
  PaymentMethods,
  PayoutAccounts,
  PhotoLibrary,
  Tickets,
  Blocks,
)
export class Erasure {
  constructor(
    reportEvidence,
    listingRemoval,
    conversations,
    idChecks,
    saved,
    notifier,
    paymentMethods,
    payoutAccounts,
    library,
    tickets,
    blocks,
  ) {
    Object.assign(this, {
      reportEvidence,
      listingRemoval,
      conversations,
      idChecks,
      saved,
      notifier,
      paymentMethods,
      payoutAccounts,
      library,
      tickets,
      blocks,
    });
  }

  async eraseTracesOf(tx, userId) {
    await this.reportEvidence.retainForDeletion(tx, userId);
    await this.listingRemoval.removeAllOf(tx, userId);
    await eraseFromTrips(tx, userId);
    await this.conversations.eraseAuthor(tx, userId);
    await this.tickets.eraseAllOf(tx, userId);
    for (const keeper of [this.idChecks, this.saved, this.notifier])
      await keeper.forget(tx, userId);
    await eraseCityAlerts(tx, userId);
    await this.paymentMethods.eraseAll(tx, userId);
    await this.payoutAccounts.eraseAccount(tx, userId);
    await this.blocks.eraseAllBy(tx, userId);
    await this.#erasePhotos(tx, userId);
  }

  #erasePhotos(tx, userId) {
    const tripCovers = tx
      .select({ id: bookings.coverPhotoId })
      .from(bookings)
      .where(eq(bookings.ownerId, userId));
    const isEvidence = and(
      inArray(photos.purpose, ['inspection', 'claim', 'report']),
      photos.inUse,
    );
    return this.library.eraseWhere(
      tx,
      and(eq(photos.ownerId, userId), not(isEvidence), notInArray(photos.id, tripCovers)),
    );
  }
}
