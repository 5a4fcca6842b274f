import { Dependencies, Injectable } from '@nestjs/common';
import { CITY_RADIUS_MI } from '@towfolk/domain/cityAlerts';
import { formatPrice } from '@towfolk/domain/format';
import { findUnbookableReason } from '@towfolk/domain/listings';
import { boundsAround } from '@towfolk/domain/places';
import { and, between, eq, inArray, ne, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { users } from '../database/schema/accounts.js';
import { cityAlerts } from '../database/schema/cityAlerts.js';
import { listings } from '../database/schema/listings.js';
import { blocks } from '../database/schema/safety.js';
import { ListingEdits } from '../listings/listingEdits.js';
import { ListingStatus } from '../listings/listingStatus.js';
import { Notifier } from '../notifications/notifier.js';
import { JobQueue } from '../queue/jobQueue.js';
import { Realtime } from '../realtime/realtime.js';
import { toChord, toCube } from '../search/unitSphere.js';

const SEND_CITY_ALERTS = 'send-city-alerts';
export const ALERT_BATCH_SIZE = 100;

/** The alerts near a listing, except those of users who can't book it: its owner, or a blocked pair. */
function matchesListing({ ownerId, publicLat, publicLng }) {
  const { userId, lat, lng } = cityAlerts;
  const point = { lat: publicLat, lng: publicLng };
  const { south, west, north, east } = boundsAround(point, CITY_RADIUS_MI);
  const position = sql`cube(array[cosd(${lat}) * cosd(${lng}), cosd(${lat}) * sind(${lng}), sind(${lat})])`;
  return and(
    between(lat, south, north),
    between(lng, west, east),
    sql`${position} <-> ${toCube(point)}::cube <= ${toChord(CITY_RADIUS_MI)}`,
    ne(userId, ownerId),
    sql`not exists (select from ${blocks} where (blocker_id, blocked_id)
      in ((${userId}, ${ownerId}::uuid), (${ownerId}::uuid, ${userId})))`,
  );
}

const selectMatchingIds = (tx, listing) =>
  tx.select({ id: cityAlerts.id }).from(cityAlerts).where(matchesListing(listing));

const buildNotice = (listing, city, user) => ({
  user,
  kind: 'city_alert',
  title: `A trailer is listed near ${city}`,
  body: `${listing.title}: ${formatPrice(listing.dayPriceCents)}/day in ${listing.approxCity}.`,
  link: `/trailers/${listing.id}`,
});

@Injectable()
@Dependencies(Database, ListingStatus, ListingEdits, JobQueue, Notifier, Realtime)
export class CityAlertNotices {
  constructor(database, listingStatus, listingEdits, queue, notifier, realtime) {
    Object.assign(this, { queue, notifier, realtime });
    listingStatus.onPublished((tx, listing) => this.#queueIfMatched(tx, listing));
    // An edit can move a published listing to another city.
    listingEdits.onChanged((tx, listing) => this.#queueIfMatched(tx, listing));
    queue.handle(SEND_CITY_ALERTS, ({ listingId }) =>
      database.transaction((tx) => this.#sendBatch(tx, listingId)),
    );
  }

  async #queueIfMatched(tx, listing) {
    if (listing.status !== 'active') return;
    const [alert] = await selectMatchingIds(tx, listing).limit(1);
    if (alert) await this.queue.add(tx, SEND_CITY_ALERTS, { listingId: listing.id });
  }

  async #sendBatch(tx, listingId) {
    const [{ listing, owner }] = await tx
      .select({ listing: listings, owner: users })
      .from(listings)
      .innerJoin(users, eq(users.id, listings.ownerId))
      .where(eq(listings.id, listingId));
    if (findUnbookableReason(listing, owner)) return;

    const alerts = await tx
      .delete(cityAlerts)
      .where(inArray(cityAlerts.id, selectMatchingIds(tx, listing).limit(ALERT_BATCH_SIZE)))
      .returning();
    // One notice for a user with alerts in neighboring cities.
    const cityByUserId = new Map(alerts.map(({ userId, city }) => [userId, city]));
    const userIds = [...cityByUserId.keys()];
    if (userIds.length === 0) return;
    const recipients = await tx.select().from(users).where(inArray(users.id, userIds));
    await this.notifier.notifyUsers(
      tx,
      recipients.map((user) => buildNotice(listing, cityByUserId.get(user.id), user)),
    );
    this.realtime.changed(tx, userIds, ['cityAlerts', 'search']);
    await this.#queueIfMatched(tx, listing);
  }
}
