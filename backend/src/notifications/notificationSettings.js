import { Dependencies, Injectable } from '@nestjs/common';
import { NOTIFICATION_CHANNELS, NOTIFICATION_KINDS } from '@towfolk/domain/notifications';
import { sql } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';

// Only what is turned off is stored, so a new kind starts out on for everyone.
const muteKey = (kind, channel) => `${kind}:${channel}`;

export const wants = (user, kind, channel) =>
  !user.mutedNotifications.includes(muteKey(kind, channel));

const forEachKey = (object, valueOf) =>
  Object.fromEntries(Object.keys(object).map((key) => [key, valueOf(key)]));

@Injectable()
@Dependencies(Database, Accounts)
export class NotificationSettings {
  constructor(database, accounts) {
    Object.assign(this, { database, accounts });
  }

  /** `{ [kind]: { push, email } }` */
  of(user) {
    return forEachKey(NOTIFICATION_KINDS, (kind) =>
      forEachKey(NOTIFICATION_CHANNELS, (channel) => wants(user, kind, channel)),
    );
  }

  async change(userId, { kind, channel, enabled }) {
    const key = muteKey(kind, channel);
    const others = sql`array_remove(${users.mutedNotifications}, ${key})`;
    const mutedNotifications = enabled ? others : sql`array_append(${others}, ${key})`;
    const user = await this.database.transaction((tx) =>
      this.accounts.update(tx, userId, { mutedNotifications }),
    );
    return this.of(user);
  }
}
