import { Dependencies, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Database } from '../database/database.js';
import { sessions } from '../database/schema/accounts.js';
import { Sessions } from '../sessions/sessions.js';

/** A token belongs to the session that registered it, and leaves the account when that ends. */
@Injectable()
@Dependencies(Database, Accounts, Sessions)
export class PushTokens {
  constructor(database, accounts, liveSessions) {
    Object.assign(this, { database, accounts, liveSessions });
    liveSessions.onEnded((tx, { userId, pushToken }) => pushToken && this.#collect(tx, userId));
  }

  /** A phone has one person at a time, so its token is taken from whoever had it before. */
  register(userId, sessionId, pushToken) {
    return this.database.transaction(async (tx) => {
      const previousHolderIds = await this.liveSessions.movePushToken(tx, sessionId, pushToken);
      const holderIds = new Set([userId, ...previousHolderIds]);
      for (const holderId of [...holderIds].sort()) await this.#collect(tx, holderId);
    });
  }

  async #collect(tx, userId) {
    await this.accounts.lock(tx, userId);
    const pushTokens = sql`array(
      select push_token from ${sessions} where user_id = ${userId} and push_token is not null)`;
    await this.accounts.setPushTokens(tx, userId, pushTokens);
  }
}
