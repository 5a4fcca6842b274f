import { Dependencies, Injectable } from '@nestjs/common';
import { and, eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { assertNotSuspended } from '../accounts/standing.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { idChecks } from '../database/schema/verification.js';
import { conflict, invalid, notFound } from '../http/refusal.js';
import { Notifier } from '../notifications/notifier.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime, STAFF } from '../realtime/realtime.js';

export const isPendingCheck = eq(idChecks.status, 'pending');

/** An ID's way from submission to decision. The person's row is the lock for both. */
@Injectable()
@Dependencies(Database, Accounts, PhotoLibrary, Notifier, Realtime, CLOCK)
export class IdChecks {
  constructor(database, accounts, photos, notifier, realtime, clock) {
    Object.assign(this, { database, accounts, photos, notifier, realtime, clock });
  }

  submit(userId, photoIds) {
    if (photoIds.frontPhotoId === photoIds.selfiePhotoId) {
      throw invalid({ selfiePhotoId: 'The selfie must be a different photo from the ID.' });
    }
    return this.database.transaction(async (tx) => {
      const user = await this.accounts.lock(tx, userId);
      assertNotSuspended(user);
      if (user.idStatus === 'pending' && (await this.#isRepeat(tx, userId, photoIds))) return user;
      assertMaySubmit(user);

      for (const [field, id] of Object.entries(photoIds)) {
        await this.photos.attach(tx, [id], { ownerId: userId, purpose: 'id', field });
      }
      await tx.insert(idChecks).values({ userId, ...photoIds, submittedAt: this.clock.now() });
      this.realtime.changed(tx, [STAFF], ['staff']);
      return this.accounts.update(tx, userId, { idStatus: 'pending', idRejectReason: null });
    });
  }

  /** `nameSeen` is the name that the agent compared with the ID. */
  async approve(tx, checkId, nameSeen) {
    const user = await this.#close(tx, checkId, { status: 'verified' });
    if (user.name !== nameSeen) {
      const message = `The name on this account just changed to “${user.name}”. Check it again.`;
      throw conflict('name_changed', message);
    }
    await this.#tell(tx, user, 'Your ID is verified', 'You can now book and list trailers.');
    return this.accounts.update(tx, user.id, { idStatus: 'verified' });
  }

  async reject(tx, checkId, reason) {
    const user = await this.#close(tx, checkId, { status: 'rejected', rejectReason: reason });
    await this.#tell(tx, user, 'We couldn’t verify your ID', reason);
    return this.accounts.update(tx, user.id, { idStatus: 'rejected', idRejectReason: reason });
  }

  /** For an account that is being deleted. */
  async forget(tx, userId) {
    await tx.delete(idChecks).where(eq(idChecks.userId, userId));
    this.realtime.changed(tx, [STAFF], ['staff']);
  }

  #tell(tx, { id: userId }, title, body) {
    return this.notifier.notify(tx, {
      userId,
      kind: 'verification',
      title,
      body,
      link: '/verification',
    });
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

function assertMaySubmit({ idStatus, name }) {
  if (idStatus === 'verified') throw conflict('already_verified', 'Your ID is already verified.');
  if (idStatus === 'pending') throw conflict('already_pending', 'We’re already checking your ID.');
  if (!name) throw conflict('name_missing', 'Add your name to your profile first.');
}
