import { Dependencies, Injectable } from '@nestjs/common';
import { sql } from 'drizzle-orm';
import { Database } from '../../database/database.js';
import { pendingFacts } from '../../database/schema/figures.js';
import { formatCsvDollars, formatCsvHeader, formatCsvRows } from '../../http/csv.js';
import { TAX_COLUMNS } from '../figures/figureColumns.js';
import { selectTaxSubtotals } from '../figures/subtotals.js';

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

const selectTotals = (monthStart) => sql`
  select rate, sum(taxable_cents) as taxable, sum(collected_cents) as collected,
    sum(refunded_cents) as refunded
  from (
    select ${TAX_COLUMNS} from monthly_taxes union all ${selectTaxSubtotals(pendingFacts)}
  ) subtotals
  where month_start = ${monthStart}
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
