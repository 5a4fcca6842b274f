import { Dependencies, Injectable } from '@nestjs/common';
import { BLANK_FIGURES, listWeekStarts, MAX_CITY_LENGTH } from '@towfolk/domain/figures';
import { textField } from '@towfolk/domain/input';
import { z } from 'zod';
import { Database } from '../../database/database.js';
import { decodeCursor, toPage } from '../../database/paging.js';
import { formatCsvDollars, formatCsvHeader, formatCsvRows } from '../../http/csv.js';
import { selectCities, selectWeeks, selectWeeksByCity } from './figureQueries.js';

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

// The driver returns bigint and numeric values as strings.
const presentFigures = (row = BLANK_FIGURES) =>
  Object.fromEntries(
    Object.keys(BLANK_FIGURES).map((name) => [name, row[name] === null ? null : Number(row[name])]),
  );

@Injectable()
@Dependencies(Database)
export class Figures {
  constructor(database) {
    this.db = database.db;
  }

  async readWeeks(query) {
    const { rows } = await this.db.execute(selectWeeks(query));
    const getFigures = (weekStart) =>
      presentFigures(rows.find((row) => row.weekStart === weekStart));
    return {
      totals: getFigures(null),
      weeks: listWeekStarts(query).map((weekStart) => ({ weekStart, ...getFigures(weekStart) })),
    };
  }

  async listCities({ q, sortBy, cursor, limit, ...period }) {
    const after = cursor ? decodeCursor(cursor, cityCursorSchema) : undefined;
    const { rows } = await this.db.execute(
      selectCities(period, { q, sortBy, after, rowCount: limit + 1 }),
    );
    return toPage(rows, limit, {
      keyOf: (row) => [Number(row[sortBy]), row.city],
      present: (row) => ({ city: row.city, ...presentFigures(row) }),
    });
  }

  async buildCsv(query) {
    const { rows } = await this.db.execute(selectWeeksByCity(query));
    return formatCsvHeader(CSV_COLUMNS) + formatCsvRows(CSV_COLUMNS, rows);
  }
}
