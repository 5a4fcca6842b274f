import { Dependencies, Injectable } from '@nestjs/common';
import { MAX_CITY_ALERTS } from '@towfolk/domain/cityAlerts';
import { and, eq } from 'drizzle-orm';
import { Accounts } from '../accounts/accounts.js';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { cityAlerts } from '../database/schema/cityAlerts.js';
import { conflict, invalid, notFound } from '../http/refusal.js';
import { Gazetteer } from '../places/gazetteer.js';
import { Realtime } from '../realtime/realtime.js';

export const eraseCityAlerts = (tx, userId) =>
  tx.delete(cityAlerts).where(eq(cityAlerts.userId, userId));

const selectAlerts = (db, userId) =>
  db
    .select({ id: cityAlerts.id, city: cityAlerts.city })
    .from(cityAlerts)
    .where(eq(cityAlerts.userId, userId))
    .orderBy(cityAlerts.city);

@Injectable()
@Dependencies(Database, Accounts, Gazetteer, Realtime, CLOCK)
export class CityAlerts {
  constructor(database, accounts, gazetteer, realtime, clock) {
    Object.assign(this, { database, accounts, gazetteer, realtime, clock });
  }

  async listAlerts(userId) {
    return { items: await selectAlerts(this.database.db, userId), nextCursor: null };
  }

  /** Adding a city again changes nothing. */
  addAlert(userId, cityText) {
    const place = this.gazetteer.findCity(cityText);
    if (!place) throw invalid({ city: 'Name a US city and its state, like Boise, ID.' });
    const { label: city, lat, lng } = place;
    return this.database.transaction(async (tx) => {
      if ((await this.accounts.lock(tx, userId)).deletedAt) throw notFound('account');
      await tx
        .insert(cityAlerts)
        .values({ userId, city, lat, lng, createdAt: this.clock.now() })
        .onConflictDoNothing();
      if ((await selectAlerts(tx, userId)).length > MAX_CITY_ALERTS) {
        const message = `You can have up to ${MAX_CITY_ALERTS} city alerts. Cancel one in Profile first.`;
        throw conflict('too_many_alerts', message);
      }
      this.realtime.changed(tx, [userId], ['cityAlerts']);
    });
  }

  removeAlert(userId, alertId) {
    return this.database.transaction(async (tx) => {
      await tx
        .delete(cityAlerts)
        .where(and(eq(cityAlerts.id, alertId), eq(cityAlerts.userId, userId)));
      this.realtime.changed(tx, [userId], ['cityAlerts']);
    });
  }
}
