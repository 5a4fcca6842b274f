import { Dependencies, Injectable } from '@nestjs/common';
import { combineSubtotals, listWeekStarts, MAX_CITY_LENGTH } from '@towfolk/domain/figures';
import { textField } from '@towfolk/domain/input';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { decodeCursor, toPage } from '../../database/paging.js';
import { formatCsvDollars, formatCsvHeader, formatCsvRows } from '../../http/csv.js';
import { selectCities, selectWeekByCity, selectWeeks } from './figureQueries.js';

const CSV_COLUMNS = {
  'Week of': (row) => row.weekStart,
  City: (row) => row.city,
  Bookings: (row) => row.bookingCount,
  'Rent (USD)': (row) => formatCsvDollars(row.rentCents),
  'Service fees (USD)': (row) => formatCsvDollars(row.serviceFeeCents),
  'Coverage income (USD)': (row) => formatCsvDollars(row.coverageCents),
  'Claims paid (USD)': (row) => formatCsvDollars(row.claimsCents),
  'Goodwill refunds (USD)': (row) => formatCsvDollars(row.goodwillCents),
  'Net revenue (USD)': (row) => formatCsvDollars(row.revenueCents),
  'Tax owed (USD)': (row) => formatCsvDollars(row.taxCents),
  'Requests accepted': (row) => row.acceptedCount,
  'Requests declined': (row) => row.declinedCount,
  'Requests expired': (row) => row.expiredCount,
  'Acceptance rate (%)': (row) => row.acceptancePercent,
  'Median reply time (minutes)': (row) => row.medianReplyMinutes,
  'Searches that found nothing': (row) => row.emptySearchCount,
};

const cityCursorSchema = z.tuple([z.int(), textField({ max: MAX_CITY_LENGTH })]);

@Injectable()
@Dependencies(Database)
export class Figures {
  constructor(database) {
    this.db = database.db;
  }

  async readWeeks(query) {
    const { rows } = await this.db.execute(selectWeeks(query));
    return {
      totals: combineSubtotals(rows),
      weeks: listWeekStarts(query).map((weekStart) => ({
        weekStart,
        ...combineSubtotals(rows.filter((row) => row.weekStart === weekStart)),
      })),
    };
  }

  async listCities({ q, sortBy, cursor, limit, ...period }) {
    const after = cursor ? decodeCursor(cursor, cityCursorSchema) : undefined;
    const queryPage = (options) =>
      this.db.execute(selectCities(period, { q, sortBy, after, rowCount: limit + 1, ...options }));
    const positive = await queryPage({ isPositiveOnly: true });
    const { rows } = positive.rowCount > limit ? positive : await queryPage();
    return toPage(rows, limit, {
      keyOf: (row) => [row[sortBy], row.city],
      present: (row) => ({ city: row.city, ...combineSubtotals([row]) }),
    });
  }

  /** Yields the CSV a week at a time, and holds no connection while the client reads one. */
  async *generateCsv({ city, ...period }) {
    yield formatCsvHeader(CSV_COLUMNS);
    for (const weekStart of listWeekStarts(period)) {
      const { rows } = await this.db.execute(selectWeekByCity(weekStart, city));
      yield formatCsvRows(
        CSV_COLUMNS,
        rows.map((row) => ({ weekStart, city: row.city, ...combineSubtotals([row]) })),
      );
    }
  }
}
