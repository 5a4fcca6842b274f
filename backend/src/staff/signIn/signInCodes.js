import { createHmac, randomInt, randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { addHours, MINUTE_MS } from '@towfolk/domain/dates';
import {
  CODE_DIGITS,
  CODE_MINUTES,
  CODE_TRIES,
  CODES_PER_HOUR,
  LONG_CODE_DIGITS,
} from '@towfolk/domain/staff';
import { and, eq, gt, lt, lte, not, or, sql } from 'drizzle-orm';
import { Deadlines } from '../../clock/deadlines.js';
import { SETTINGS } from '../../config/parts.js';
import { Database } from '../../database/database.js';
import { signInCodes } from '../../database/schema/staff.js';
import { invalid } from '../../http/refusal.js';
import { Mailer } from '../../mail/mailer.js';
import { JobQueue } from '../../queue/jobQueue.js';
import { AuditLog } from '../audit/auditLog.js';

const MAIL_CODE = 'mail-sign-in-code';

const isFor = (email) => eq(signInCodes.email, email);
const isLive = () => gt(signInCodes.expiresAt, new Date());
const isLongCode = gt(signInCodes.codesInWindow, CODES_PER_HOUR);
const windowHasEnded = () => lte(signInCodes.windowEndsAt, new Date());

const generateCode = (length) => Array.from({ length }, () => randomInt(10)).join('');

/**
 * Every address takes the same steps and meets the same limits; only the job that mails the code
 * asks whether it is staff. Codes run on real time, not on the business clock.
 *
 * Anyone can use up an address's short codes and their tries. It then gets a long code, which no
 * guess locks and no request replaces before it expires, so its agent can always sign in.
 */
@Injectable()
@Dependencies(Database, JobQueue, Mailer, AuditLog, SETTINGS, Deadlines)
export class SignInCodes {
  constructor(database, queue, mailer, audit, settings, deadlines) {
    Object.assign(this, { database, queue, mailer, audit, settings });
    queue.handle(MAIL_CODE, (request) => this.#mailCode(request));
    deadlines.register('old sign-in codes', {
      table: signInCodes,
      key: [signInCodes.email],
      where: windowHasEnded(),
      dueAt: signInCodes.expiresAt,
      getCutoff: () => new Date(),
      settle: (tx, { email }) =>
        tx
          .delete(signInCodes)
          .where(and(eq(signInCodes.email, email), lte(signInCodes.expiresAt, new Date()))),
    });
  }

  request(email) {
    const requestId = randomUUID();
    const expiresAt = new Date(Date.now() + CODE_MINUTES * MINUTE_MS);
    const fresh = { requestId, expiresAt, codeHash: null, tries: 0 };
    return this.database.transaction(async (tx) => {
      await tx.delete(signInCodes).where(and(isFor(email), windowHasEnded()));
      const saved = await tx
        .insert(signInCodes)
        .values({ email, ...fresh, codesInWindow: 1, windowEndsAt: addHours(new Date(), 1) })
        .onConflictDoUpdate({
          target: signInCodes.email,
          set: { ...fresh, codesInWindow: sql`${signInCodes.codesInWindow} + 1` },
          setWhere: not(and(isLongCode, isLive())),
        });
      if (saved.rowCount) await this.queue.add(tx, MAIL_CODE, { email, requestId });
    });
  }

  /** Uses the code up, or refuses. */
  async redeem(email, code) {
    // The try is committed before the code is compared, so guesses sent at once all count.
    const [attempt] = await this.database.db
      .update(signInCodes)
      .set({ tries: sql`${signInCodes.tries} + 1` })
      .where(and(isFor(email), isLive(), or(isLongCode, lt(signInCodes.tries, CODE_TRIES))))
      .returning({ requestId: signInCodes.requestId, tries: signInCodes.tries, isLongCode });
    if (!attempt) throw spent('This code no longer works. Ask for a new one.');

    await this.database.transaction(async (tx) => {
      const used = await tx
        .delete(signInCodes)
        .where(and(isFor(email), eq(signInCodes.codeHash, this.#hash(attempt.requestId, code))));
      if (!used.rowCount) throw refuseWrongCode(attempt);
      await this.audit.record(tx, email, 'signed_in');
    });
  }

  // The code is made here so that the queue's table never holds it.
  async #mailCode({ email, requestId }) {
    if (!this.settings.STAFF_EMAILS.includes(email)) return;
    const { db } = this.database;
    const isCurrentRequest = and(isFor(email), eq(signInCodes.requestId, requestId), isLive());
    const needsLongCode = await db.$count(signInCodes, and(isCurrentRequest, isLongCode));
    const code = generateCode(needsLongCode ? LONG_CODE_DIGITS : CODE_DIGITS);
    const saved = await db
      .update(signInCodes)
      .set({ codeHash: this.#hash(requestId, code) })
      .where(isCurrentRequest);
    if (!saved.rowCount) return;
    await this.mailer.deliver({
      to: email,
      subject: `${code} is your Towfolk sign-in code`,
      paragraphs: [
        `Enter ${code} in the back office. It works once, within ${CODE_MINUTES} minutes.`,
      ],
      footnote: 'If you didn’t ask for this code, ignore it and share it with no one.',
    });
  }

  // Keyed, because a plain hash of so few digits could be reversed from a copy of the database.
  #hash(requestId, code) {
    return createHmac('sha256', this.settings.SESSION_SECRET)
      .update(`sign-in code ${requestId} ${code}`)
      .digest('hex');
  }
}

const spent = (message) => invalid({ code: message }, 'code_spent');

const refuseWrongCode = (attempt) =>
  attempt.isLongCode || attempt.tries < CODE_TRIES
    ? invalid({ code: 'That code isn’t right. Check the newest e-mail.' }, 'code_wrong')
    : spent(`That was ${CODE_TRIES} wrong tries. Ask for a new code.`);
