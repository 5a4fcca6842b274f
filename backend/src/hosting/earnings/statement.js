import { Dependencies, Injectable } from '@nestjs/common';
import { PAYOUT_KINDS, PAYOUT_STATES } from '@towfolk/domain/payouts';
import { formatCsvDollars, formatCsvHeader, formatCsvRows } from '../../http/csv.js';
import { PayoutHistory } from './payoutHistory.js';

const COLUMNS = {
  Date: ({ countsOn }) => countsOn,
  Trailer: ({ trip }) => trip.title,
  Renter: ({ trip }) => trip.renterName,
  Pickup: ({ trip }) => trip.startDate,
  Return: ({ trip }) => trip.endDate,
  For: ({ kind }) => PAYOUT_KINDS[kind],
  Status: ({ status }) => PAYOUT_STATES[status].label,
  'Amount (USD)': ({ status, amountCents }) =>
    formatCsvDollars(status === 'paid' ? amountCents : 0),
  Trip: ({ bookingId }) => bookingId,
  'Unpaid (USD)': ({ status, amountCents }) =>
    formatCsvDollars(status === 'paid' ? 0 : amountCents),
};

@Injectable()
@Dependencies(PayoutHistory)
export class Statement {
  constructor(history) {
    this.history = history;
  }

  async csvFor(ownerId, year) {
    const parts = [formatCsvHeader(COLUMNS)];
    await this.history.readYear(ownerId, year, (batch) =>
      parts.push(formatCsvRows(COLUMNS, batch)),
    );
    return parts.join('');
  }
}
