import { Dependencies, Injectable } from '@nestjs/common';
import { SALE_EVENTS } from '@towfolk/domain/ledger';
import { sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { formatCsvDollars, formatCsvHeader, formatCsvRows } from '../../http/csv.js';

const COLUMNS = {
  State: ({ rate }) => rate.state,
  Tax: ({ rate }) => rate.name,
  'Rate (%)': ({ rate }) => rate.ratePercent,
  'Includes fees': ({ rate }) => (rate.includesFees ? 'Yes' : 'No'),
  'Taxable sales, net (USD)': ({ taxable }) => formatCsvDollars(taxable),
  'Tax collected (USD)': ({ collected }) => formatCsvDollars(collected),
  'Tax refunded (USD)': ({ refunded }) => formatCsvDollars(refunded),
  'Tax owed (USD)': ({ collected, refunded }) => formatCsvDollars(collected - refunded),
};

// A posting counts in the month of its listing's time zone. The wider UTC range is for the index.
const selectTotals = (firstDay) => sql`
  select rate,
    -coalesce(sum(amount_cents) filter (where account = 'owner_payable'
      or ((rate ->> 'includesFees')::boolean
        and account in ('service_fee_income', 'coverage_income'))), 0) as taxable,
    -coalesce(sum(amount_cents) filter (where account = 'tax_payable' and amount_cents < 0), 0) as collected,
    coalesce(sum(amount_cents) filter (where account = 'tax_payable' and amount_cents > 0), 0) as refunded
  from ledger_entries
  join bookings on bookings.id = booking_id
  cross join lateral (select price_terms -> 'taxRate' as rate) terms
  where event in ${SALE_EVENTS} and rate <> 'null'
    and posted_at >= ${firstDay}::date - interval '1 day'
    and posted_at < ${firstDay}::date + interval '1 month 1 day'
    and date_trunc('month', posted_at at time zone time_zone) = ${firstDay}::date
  group by rate
  order by rate ->> 'state', rate`;

@Injectable()
@Dependencies(Database)
export class TaxExport {
  constructor(database) {
    this.db = database.db;
  }

  async buildCsv(month) {
    const { rows } = await this.db.execute(selectTotals(`${month}-01`));
    return formatCsvHeader(COLUMNS) + formatCsvRows(COLUMNS, rows);
  }
}
