import { Dependencies, Injectable } from '@nestjs/common';
import { PAYOUT_KINDS, PAYOUT_STATES } from '@towfolk/domain/payouts';
import { stringify } from 'csv-stringify/sync';
import { PayoutHistory } from './payoutHistory.js';

const COLUMNS = {
  Date: ({ countsOn }) => countsOn,
  Trailer: ({ trip }) => trip.title,
  Renter: ({ trip }) => trip.renterName,
  Pickup: ({ trip }) => trip.startDate,
  Return: ({ trip }) => trip.endDate,
  For: ({ kind }) => PAYOUT_KINDS[kind],
  Status: ({ status }) => PAYOUT_STATES[status].label,
  'Amount (USD)': ({ amountCents }) => (amountCents / 100).toFixed(2),
  Trip: ({ bookingId }) => bookingId,
};

const CSV = { escape_formulas: true, record_delimiter: 'windows', quoted_match: /[\r\n;]/ };

const rowOf = (payout) => Object.values(COLUMNS).map((cell) => cell(payout));

@Injectable()
@Dependencies(PayoutHistory)
export class Statement {
  constructor(history) {
    this.history = history;
  }

  async csvFor(ownerId, year) {
    // Excel takes a file for UTF-8 only if it starts with a byte order mark.
    const parts = [stringify([Object.keys(COLUMNS)], { ...CSV, bom: true })];
    await this.history.readYear(ownerId, year, (batch) =>
      parts.push(stringify(batch.map(rowOf), CSV)),
    );
    return parts.join('');
  }
}
