// `columns` maps each heading to a function from a row to its cell.
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';

const OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n;]/,
  // A negative amount must not be escaped as a formula.
  cast: { object: ({ dollars }) => ({ value: dollars, escape_formulas: false }) },
};

export const formatCsvDollars = (cents) => ({ dollars: (cents / 100).toFixed(2) });

/** Starts with a byte order mark, without which Excel doesn't read the file as UTF-8. */
export const formatCsvHeader = (columns) =>
  stringify([Object.keys(columns)], { ...OPTIONS, bom: true });

export function formatCsvRows(columns, rows) {
  const records = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
  return stringify(records, OPTIONS);
}

export const createCsvDownload = (fileName, csv) =>
  new StreamableFile(Buffer.from(csv), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
