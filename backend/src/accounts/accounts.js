import { createHash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { personalDetailsSchema } from '@towfolk/domain/accounts';
import { and, eq, isNull, sql } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { notFound } from '../http/refusal.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime } from '../realtime/realtime.js';

const NO_DETAILS = {
  email: null,
  name: '',
  phone: null,
  photoId: null,
  idStatus: 'none',
  idRejectReason: null,
  payoutAccountId: null,
  mutedNotifications: [],
  suspensionReason: null,
};

// An account deleted while suspended keeps this in place of its Google id, so that the person's
// next account starts out suspended too.
const suspensionMark = (googleSub) =>
  `suspended:${createHash('sha256').update(googleSub).digest('hex')}`;
const bearsMarkOf = (googleSub) => eq(users.googleSub, suspensionMark(googleSub));

@Injectable()
@Dependencies(Database, PhotoLibrary, Realtime, CLOCK)
export class Accounts {
  constructor(database, photos, realtime, clock) {
    Object.assign(this, { database, photos, realtime, clock });
  }

  async findOrCreate(claims) {
    const email = claims.email_verified ? claims.email : null;
    const name = personalDetailsSchema.shape.name.catch('').parse(claims.name);
    const suspendedAt = sql`(select ${users.suspendedAt} from ${users} where ${bearsMarkOf(claims.sub)})`;
    const [user] = await this.database.db
      .insert(users)
      .values({ googleSub: claims.sub, email, name, suspendedAt, createdAt: this.clock.now() })
      .onConflictDoUpdate({ target: users.googleSub, set: { email } })
      .returning();
    return user;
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
    this.realtime.changed(tx, [userId], ['me']);
    return user;
  }

  /** Leaves a nameless row for the money records to point at. */
  async anonymize(tx, { id, googleSub, suspendedAt }) {
    await tx.update(users).set({ googleSub: null }).where(bearsMarkOf(googleSub));
    await tx
      .update(users)
      .set({
        ...NO_DETAILS,
        googleSub: suspendedAt && suspensionMark(googleSub),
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
      return this.update(tx, userId, { ...changes, idStatus: needsNewId ? 'none' : user.idStatus });
    });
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
