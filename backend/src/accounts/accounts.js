import { Dependencies, Injectable } from '@nestjs/common';
import { personalDetailsSchema } from '@towfolk/domain/accounts';
import { eq } from 'drizzle-orm';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { PhotoLibrary } from '../photos/photoLibrary.js';
import { Realtime } from '../realtime/realtime.js';

@Injectable()
@Dependencies(Database, PhotoLibrary, Realtime, CLOCK)
export class Accounts {
  constructor(database, photos, realtime, clock) {
    Object.assign(this, { database, photos, realtime, clock });
  }

  async findOrCreate(claims) {
    const email = claims.email_verified ? claims.email : null;
    const name = personalDetailsSchema.shape.name.catch('').parse(claims.name);
    const [user] = await this.database.db
      .insert(users)
      .values({ googleSub: claims.sub, email, name, createdAt: this.clock.now() })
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
    const [user] = await tx.update(users).set(changes).where(eq(users.id, userId)).returning();
    this.realtime.changed(tx, [userId], ['me']);
    return user;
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
