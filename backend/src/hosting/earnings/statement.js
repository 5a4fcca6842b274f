import { Dependencies, Injectable } from '@nestjs/common';
import { SERVICE_KIND_NAMES } from '@towfolk/domain/maintenance';
import { PAYOUT_KINDS, PAYOUT_STATES } from '@towfolk/domain/payouts';
import { Database } from '../../database/database.js';
import { formatCsvDollars, formatCsvHeader, formatCsvRows } from '../../http/csv.js';
import { PayoutHistory } from './payoutHistory.js';
import { readServiceYear } from './serviceCosts.js';

const COLUMNS = {
  Date: ({ countsOn }) => countsOn,
  Trailer: ({ title }) => title,
  Renter: ({ renterName }) => renterName,
  Pickup: ({ startDate }) => startDate,
  Return: ({ endDate }) => endDate,
  For: ({ kind }) => PAYOUT_KINDS[kind],
  Status: ({ status }) => PAYOUT_STATES[status].label,
  'Amount (USD)': ({ status, amountCents }) =>
    formatCsvDollars(status === 'paid' ? amountCents : 0),
  Trip: ({ bookingId }) => bookingId,
  'Unpaid (USD)': ({ status, amountCents }) =>
    formatCsvDollars(status === 'paid' ? 0 : amountCents),
  'Service cost (USD)': () => formatCsvDollars(0),
};

// The same columns in the same order, for a service item's row.
const SERVICE_COLUMNS = {
  ...Object.fromEntries(Object.keys(COLUMNS).map((heading) => [heading, () => ''])),
  Date: ({ item }) => item.doneOn,
  Trailer: ({ title }) => title,
  For: ({ item }) => [SERVICE_KIND_NAMES[item.kind], item.description].filter(Boolean).join(': '),
  Status: () => 'Service',
  'Amount (USD)': () => formatCsvDollars(0),
  'Unpaid (USD)': () => formatCsvDollars(0),
  'Service cost (USD)': ({ item }) => formatCsvDollars(item.costCents ?? 0),
};

@Injectable()
@Dependencies(PayoutHistory, Database)
export class Statement {
  constructor(history, database) {
    Object.assign(this, { history, db: database.db });
  }

  async csvFor(ownerId, year) {
    const parts = [formatCsvHeader(COLUMNS)];
    await this.history.readYear(ownerId, year, (batch) =>
      parts.push(formatCsvRows(COLUMNS, batch)),
    );
    for await (const batch of readServiceYear(this.db, ownerId, year)) {
      parts.push(formatCsvRows(SERVICE_COLUMNS, batch));
    }
    return parts.join('');
  }
}
