import { Dependencies, Injectable } from '@nestjs/common';
import { findBorderErrors } from '@towfolk/domain/places';
import { OPEN_STATUSES } from '@towfolk/domain/trips';
import { and, gt, isNotNull, isNull, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { listings } from '../database/schema/listings.js';
import { invalid } from '../http/refusal.js';
import { Gazetteer } from '../places/gazetteer.js';

const NO_AREA = { approxCity: null, state: null, timeZone: null, publicLat: null, publicLng: null };
const MIGRATION_BATCH_SIZE = 1000;

/** Derives a listing's public area from its private pickup point. */
@Injectable()
@Dependencies(Database, Gazetteer)
export class ListingAreas {
  constructor(database, gazetteer) {
    Object.assign(this, { database, gazetteer });
  }

  /** The area columns that change when `fields` are applied to `listing`. */
  deriveChanges(listing, fields) {
    if (fields.pickedCity && !this.gazetteer.hasCity(fields.pickedCity)) {
      throw invalid({ pickedCity: 'Choose a city from the suggestions, like “Austin, TX”.' });
    }
    const pickup = { ...listing, ...fields };
    if (['lat', 'lng', 'pickedCity'].every((name) => pickup[name] === listing[name])) return {};
    if (pickup.lat === null) return NO_AREA;
    const area = this.gazetteer.locate(pickup);
    if (!area) throw invalid({ lat: 'Choose a pickup spot in the United States.' });
    if (listing.status !== 'draft') this.assertStateKnown(pickup);
    const { zip: _zip, ...columns } = area;
    return columns;
  }

  /** The state sets the tax, so it isn't guessed for a pin beside a state line. */
  assertStateKnown(pickup) {
    const borderCities = this.gazetteer.listBorderCities(pickup);
    if (borderCities.length > 0) throw invalid(findBorderErrors(borderCities), 'state_ambiguous');
  }

  /**
   * Migrates the listings that version 1 named after their nearest ZIP code, which are those with
   * no `state`. It needs the place tables, so it can't be an SQL migration.
   */
  async onModuleInit() {
    let lastId;
    do {
      const afterId = lastId;
      lastId = await this.database.transaction((tx) => this.#migrateBatch(tx, afterId));
    } while (lastId);
  }

  /** Returns the batch's last id, or undefined if no row is left. */
  async #migrateBatch(tx, afterId) {
    const { id, lat, lng, state } = listings;
    const rows = await tx
      .select({ id, lat, lng })
      .from(listings)
      .where(and(isNull(state), isNotNull(lat), afterId && gt(id, afterId)))
      .orderBy(id)
      .limit(MIGRATION_BATCH_SIZE)
      .for('no key update');
    if (!rows.length) return undefined;
    const areas = rows.map((row) => ({ id: row.id, ...this.gazetteer.locate(row) }));
    // An open trip's copy of the name goes into its directions, so it is corrected too.
    await tx.execute(sql`
      with renamed as (
        update listings
        set approx_city = area."approxCity", state = area.state, time_zone = area."timeZone"
        from jsonb_to_recordset(${JSON.stringify(areas)})
          as area(id uuid, "approxCity" text, state text, "timeZone" text)
        where listings.id = area.id and area.state is not null
        returning listings.id, lat, lng, approx_city)
      update bookings set approx_city = renamed.approx_city
      from renamed
      where (bookings.listing_id, bookings.lat, bookings.lng) = (renamed.id, renamed.lat, renamed.lng)
        and bookings.status in ${OPEN_STATUSES}`);
    return rows.at(-1).id;
  }
}
