import { Dependencies, Injectable } from '@nestjs/common';
import { getSubmissionStatus, hasIdExpired } from '@towfolk/domain/verification';
import { and, eq, exists } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { assertNotSuspended } from '../accounts/standing.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { idChecks } from '../database/schema/verification.js';
import { conflict, invalid, notFound } from '../http/refusal.js';
import { Notifier } from '../notifications/notifier.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime, STAFF } from '../realtime/realtime.js';
import { buildCheckoutLink, WaitingCheckouts } from './waitingCheckouts.js';

export const isPendingCheck = eq(idChecks.status, 'pending');

const VERIFICATION_LINK = '/verification';

// A verified person stays verified while a newer ID is pending or rejected.
const buildStatusChange = (user, status) =>
  user.idStatus === 'verified' ? { idRenewalStatus: status } : { idStatus: status };

const describeNextStep = (checkout) =>
  checkout
    ? { body: `Continue booking “${checkout.title}”.`, link: buildCheckoutLink(checkout) }
    : { body: 'You can now book and list trailers.', link: VERIFICATION_LINK };

/** An ID's way from submission to decision. The person's row is the lock for both. */
@Injectable()
@Dependencies(Database, Accounts, WaitingCheckouts, PhotoLibrary, Notifier, Realtime, CLOCK)
export class IdChecks {
  constructor(database, accounts, checkouts, photos, notifier, realtime, clock) {
    Object.assign(this, { database, accounts, checkouts, photos, notifier, realtime, clock });
  }

  submit(userId, { checkout, ...photoIds }) {
    if (photoIds.frontPhotoId === photoIds.selfiePhotoId) {
      throw invalid({ selfiePhotoId: 'The selfie must be a different photo from the ID.' });
    }
    return this.database.transaction(async (tx) => {
      const user = await this.accounts.lock(tx, userId);
      assertNotSuspended(user);
      if (await this.#isRepeat(tx, userId, photoIds)) return user;
      assertMaySubmit(user);

      for (const [field, id] of Object.entries(photoIds)) {
        await this.photos.attach(tx, [id], { ownerId: userId, purpose: 'id', field });
      }
      const waitingCheckout = checkout ?? (await this.checkouts.find(tx, userId));
      await tx.insert(idChecks).values({ userId, ...photoIds, submittedAt: this.clock.now() });
      if (waitingCheckout) await this.#attachCheckout(tx, userId, waitingCheckout);
      this.realtime.changed(tx, [STAFF], ['staff']);
      return this.accounts.update(tx, userId, {
        ...buildStatusChange(user, 'pending'),
        idRejectReason: null,
      });
    });
  }

  findCheckout(userId) {
    return this.checkouts.find(this.database.db, userId);
  }

  /** Does nothing unless the person has a pending check. */
  replaceCheckout(userId, checkout) {
    return this.database.transaction(async (tx) => {
      if (await this.#attachCheckout(tx, userId, checkout)) {
        this.realtime.changed(tx, [STAFF], ['staff']);
      }
    });
  }

  /** `name` is the name that the agent compared with the ID. */
  async approve(tx, checkId, { name, expiresOn = null, isAdult = null }) {
    if (hasIdExpired({ idExpiresOn: expiresOn }, this.clock.now())) {
      throw invalid({ expiresOn: 'This date has passed. Correct it, or reject the ID.' });
    }
    const user = await this.#close(tx, checkId, { status: 'verified', expiresOn, isAdult });
    if (user.name !== name) {
      const message = `The name on this account just changed to “${user.name}”. Check it again.`;
      throw conflict('name_changed', message);
    }
    const checkout = await this.checkouts.find(tx, user.id);
    await this.#notify(tx, user, { title: 'Your ID is verified', ...describeNextStep(checkout) });
    return this.accounts.update(tx, user.id, {
      idStatus: 'verified',
      idRenewalStatus: 'none',
      idExpiresOn: expiresOn,
    });
  }

  async reject(tx, checkId, reason) {
    const user = await this.#close(tx, checkId, { status: 'rejected', rejectReason: reason });
    const title = 'We couldn’t verify your ID';
    await this.#notify(tx, user, { title, body: reason, link: VERIFICATION_LINK });
    return this.accounts.update(tx, user.id, {
      ...buildStatusChange(user, 'rejected'),
      idRejectReason: reason,
    });
  }

  /** For an account that is being deleted. */
  async forget(tx, userId) {
    await tx.delete(idChecks).where(eq(idChecks.userId, userId));
    this.realtime.changed(tx, [STAFF], ['staff']);
  }

  #notify(tx, user, notice) {
    return this.notifier.notify(tx, { userId: user.id, kind: 'verification', ...notice });
  }

  /** Returns whether it was stored. An unknown `listingId` is ignored, so it can't fail an ID. */
  async #attachCheckout(tx, userId, { listingId, startDate, endDate }) {
    const listingExists = exists(
      tx.select({ id: listings.id }).from(listings).where(eq(listings.id, listingId)),
    );
    const { rowCount } = await tx
      .update(idChecks)
      .set({ listingId, startDate, endDate })
      .where(and(eq(idChecks.userId, userId), isPendingCheck, listingExists));
    return rowCount > 0;
  }

  async #isRepeat(tx, userId, { frontPhotoId, selfiePhotoId }) {
    const [check] = await tx
      .select()
      .from(idChecks)
      .where(and(eq(idChecks.userId, userId), isPendingCheck));
    return check?.frontPhotoId === frontPhotoId && check.selfiePhotoId === selfiePhotoId;
  }

  async #close(tx, checkId, outcome) {
    const isThisCheck = eq(idChecks.id, checkId);
    const [check] = await tx.select().from(idChecks).where(isThisCheck);
    if (!check) throw notFound('ID');
    const user = await this.accounts.lock(tx, check.userId);
    const closed = await tx.update(idChecks).set(outcome).where(and(isThisCheck, isPendingCheck));
    if (!closed.rowCount) throw conflict('already_decided', 'This ID has already been decided.');
    return user;
  }
}

function assertMaySubmit(user) {
  if (getSubmissionStatus(user) === 'pending') {
    throw conflict('already_pending', 'We’re already checking your ID.');
  }
  if (user.idStatus === 'verified' && !user.idExpiresOn) {
    throw conflict('already_verified', 'Your ID is already verified.');
  }
  if (!user.name) throw conflict('name_missing', 'Add your name to your profile first.');
}
