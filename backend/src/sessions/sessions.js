import { Dependencies, Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { addHours, MINUTE_MS } from '@towfolk/domain/dates';
import { eq, sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Deadlines } from '../clock/deadlines.js';
import { SETTINGS } from '../config/parts.js';
import { Database } from '../database/database.js';
import { selectJsonRow } from '../database/jsonRows.js';
import { sessions, users } from '../database/schema/accounts.js';
import { Realtime } from '../realtime/realtime.js';

const APP_SESSION_HOURS = 180 * 24;
const STAFF_SESSION_HOURS = 12;
const MAX_RECENT_TOKENS = 10_000;

/** A session belongs to a person in the app or to a staff address, never to both. */
@Injectable()
@Dependencies(Database, JwtService, Realtime, SETTINGS, Deadlines)
export class Sessions {
  #endListeners = [];
  // The claims and user id of each person's token that was live within the last minute.
  #recentTokens = new LRUCache({ max: MAX_RECENT_TOKENS, ttl: MINUTE_MS });

  constructor(database, jwt, realtime, settings, deadlines) {
    Object.assign(this, { database, jwt, realtime, settings });
    this.findById = database.db
      .select({ id: sessions.id, staffEmail: sessions.staffEmail, user: selectJsonRow(users) })
      .from(sessions)
      .leftJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.id, sql.placeholder('id')))
      .prepare('session_by_id');
    deadlines.register('expired sessions', {
      table: sessions,
      dueAt: sessions.expiresAt,
      getCutoff: () => new Date(),
      settle: (tx, { id }) => this.#end(tx, eq(sessions.id, id)),
    });
  }

  startForUser(userId) {
    return this.#start({ userId }, APP_SESSION_HOURS);
  }

  startForStaff(staffEmail) {
    return this.#start({ staffEmail }, STAFF_SESSION_HOURS);
  }

  /** `{ id, user, staffEmail }` for a live token, otherwise undefined. */
  async authenticate(token) {
    if (typeof token !== 'string') return undefined;
    const claims =
      this.#recentTokens.get(token)?.claims ??
      (await this.jwt.verifyAsync(token).catch(() => null));
    if (!claims || claims.exp * 1000 <= Date.now()) return undefined;
    const [session] = await this.findById.execute({ id: claims.sub });
    const leftTheStaff =
      session?.staffEmail && !this.settings.STAFF_EMAILS.includes(session.staffEmail);
    // A sign-in can race the deletion of its account.
    if (leftTheStaff || session?.user?.deletedAt) return undefined;
    if (session?.user) this.#recentTokens.set(token, { claims, user: { id: session.user.id } });
    return session;
  }

  /**
   * As `authenticate`, but for a minute it answers `{ user: { id } }` from memory. It spares a query
   * where the account only selects a rate limit, and must never grant access.
   */
  identifyCaller(token) {
    return this.#recentTokens.get(token) ?? this.authenticate(token);
  }

  end(sessionId) {
    return this.database.transaction((tx) => this.#end(tx, eq(sessions.id, sessionId)));
  }

  endAllOf(tx, userId) {
    return this.#end(tx, eq(sessions.userId, userId));
  }

  /** Gives `pushToken` to one session alone. Returns the ids of the users whose sessions had it. */
  async movePushToken(tx, sessionId, pushToken) {
    const previousSessions = await tx
      .update(sessions)
      .set({ pushToken: null })
      .where(eq(sessions.pushToken, pushToken))
      .returning();
    await tx.update(sessions).set({ pushToken }).where(eq(sessions.id, sessionId));
    return previousSessions.map(({ userId }) => userId);
  }

  /** Call from a constructor. `listener(tx, session)` runs in the transaction that ends one. */
  onEnded(listener) {
    this.#endListeners.push(listener);
  }

  async #start(holder, hours) {
    const [{ id }] = await this.database.db
      .insert(sessions)
      .values({ ...holder, expiresAt: addHours(new Date(), hours) })
      .returning();
    return this.jwt.signAsync({}, { subject: id, expiresIn: `${hours}h` });
  }

  async #end(tx, condition) {
    const ended = await tx.delete(sessions).where(condition).returning();
    for (const session of ended) {
      this.realtime.closeSession(tx, session.id);
      for (const listener of this.#endListeners) await listener(tx, session);
    }
  }
}
