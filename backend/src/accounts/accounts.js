import { createHash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { personalDetailsSchema } from '@towfolk/domain/profiles';
import { and, eq, isNotNull, isNull } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { notFound } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime } from '../realtime/realtime.js';

const STANDING_SUBJECTS = ['me', 'hosting', 'listing'];

const NO_DETAILS = {
  email: null,
  name: '',
  phone: null,
  photoId: null,
  idStatus: 'none',
  idRejectReason: null,
  idExpiresOn: null,
  idRenewalStatus: 'none',
  towVehicle: null,
  pushTokens: [],
  payoutAccountId: null,
  mutedNotifications: [],
};

// A deleted account keeps this in place of its Google id, so that the person's next account inherits
// its suspension and blocks, also those that come after the deletion.
const hashGoogleSub = (googleSub) =>
  `deleted:${createHash('sha256').update(googleSub).digest('hex')}`;

// A renewal that is in the agents' queue will be checked against the new name.
const revokeVerification = ({ idRenewalStatus }) => ({
  idStatus: idRenewalStatus,
  idRenewalStatus: 'none',
  idExpiresOn: null,
});

@Injectable()
@Dependencies(Database, PhotoLibrary, Realtime, CLOCK)
export class Accounts {
  #recreationListeners = [];

  constructor(database, photos, realtime, clock) {
    Object.assign(this, { database, photos, realtime, clock });
  }

  /**
   * Call from a constructor. `listener(tx, { deletedId, userId })` runs in the transaction that
   * creates the next account of a person who deleted theirs.
   */
  onRecreated(listener) {
    this.#recreationListeners.push(listener);
  }

  findOrCreate(claims) {
    const email = claims.email_verified ? claims.email : null;
    const name = personalDetailsSchema.shape.name.catch('').parse(claims.name);
    return this.database.transaction(async (tx) => {
      const [user] = await tx
        .insert(users)
        .values({ googleSub: claims.sub, email, name, createdAt: this.clock.now() })
        .onConflictDoUpdate({ target: users.googleSub, set: { email } })
        .returning();
      return this.#inheritSanctions(tx, user);
    });
  }

  /** Doesn't hold up rows that only refer to this person. */
  async lock(tx, userId) {
    const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
    return user;
  }

  async update(tx, userId, changes) {
    const [user] = await tx
      .update(users)
      .set(changes)
      .where(and(eq(users.id, userId), isNull(users.deletedAt)))
      .returning();
    if (!user) throw notFound('account');
    this.realtime.changed(tx, [userId], 'idStatus' in changes ? STANDING_SUBJECTS : ['me']);
    return user;
  }

  /**
   * The id of the account that a sanction against `userId` applies to: its person's newest one. A
   * deleted account is locked, so that its successor isn't created before the sanction commits.
   */
  async findNewestId(tx, userId) {
    const [deleted] = await tx
      .select({ successorId: users.successorId })
      .from(users)
      .where(and(eq(users.id, userId), isNotNull(users.deletedAt)))
      .for('no key update');
    return deleted?.successorId ? this.findNewestId(tx, deleted.successorId) : userId;
  }

  /** Unlike `update`, it accepts a deleted account. */
  async setSuspension(tx, userId, { suspendedAt, suspensionReason }) {
    const [user] = await tx
      .update(users)
      .set({ suspendedAt, suspensionReason })
      .where(eq(users.id, userId))
      .returning();
    this.realtime.changed(tx, [userId], STANDING_SUBJECTS);
    return user;
  }

  /** `pushTokens` may be an SQL expression. Unlike `update`, it accepts a deleted account. */
  async setPushTokens(tx, userId, pushTokens) {
    await tx.update(users).set({ pushTokens }).where(eq(users.id, userId));
  }

  /** Leaves a nameless row for the money records to point at. */
  async anonymize(tx, { id, googleSub }) {
    await tx
      .update(users)
      .set({
        ...NO_DETAILS,
        googleSub: hashGoogleSub(googleSub),
        deletedAt: this.clock.now(),
      })
      .where(eq(users.id, id));
  }

  changeProfile(userId, changes) {
    return this.database.transaction(async (tx) => {
      const user = await this.lock(tx, userId);
      const { name = user.name, photoId = user.photoId } = changes;
      if (photoId !== user.photoId) await this.#replaceAvatar(tx, user, photoId);
      // The ID was checked against the old name.
      const needsNewId = name !== user.name && user.idStatus === 'verified';
      return this.update(tx, userId, { ...changes, ...(needsNewId && revokeVerification(user)) });
    });
  }

  async #inheritSanctions(tx, user) {
    const [deleted] = await tx
      .update(users)
      .set({ googleSub: null, successorId: user.id })
      .where(eq(users.googleSub, hashGoogleSub(user.googleSub)))
      .returning();
    if (!deleted) return user;
    await tx.update(users).set({ successorId: user.id }).where(eq(users.successorId, deleted.id));
    for (const listener of this.#recreationListeners) {
      await listener(tx, { deletedId: deleted.id, userId: user.id });
    }
    return this.setSuspension(tx, user.id, deleted);
  }

  async #replaceAvatar(tx, user, photoId) {
    if (photoId) {
      await this.photos.attach(tx, [photoId], {
        ownerId: user.id,
        purpose: 'avatar',
        field: 'photoId',
      });
    }
    if (user.photoId) await this.photos.erase(tx, [user.photoId]);
  }
}
