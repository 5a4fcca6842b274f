import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK } from '../config/parts.js';
import { Database } from '../database/database.js';
import { taxRates } from '../database/schema/tax.js';

/** SQL for the tax rate of a `listings` row's state as JSON, or null. */
export const LISTING_TAX_RATE = `(
  select jsonb_build_object(
    'state', rate.state, 'name', rate.name,
    'ratePercent', rate.rate_percent, 'includesFees', rate.includes_fees)
  from tax_rates rate
  where rate.state = listings.state and rate.rate_percent > 0)`;

@Injectable()
@Dependencies(Database, CLOCK)
export class TaxRates {
  constructor(database, clock) {
    Object.assign(this, { db: database.db, clock });
  }

  listRates() {
    return this.db.select().from(taxRates).orderBy(taxRates.state);
  }

  /** Applies to new quotes only: a booking keeps the rate that it was requested at. */
  async saveRate(tx, state, rate) {
    const values = { ...rate, updatedAt: this.clock.now() };
    await tx
      .insert(taxRates)
      .values({ state, ...values })
      .onConflictDoUpdate({ target: taxRates.state, set: values });
  }
}
