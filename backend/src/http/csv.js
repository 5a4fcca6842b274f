// `columns` maps each heading to a function from a row to its cell.
import { Readable } from 'node:stream';
import { StreamableFile } from '@nestjs/common';
import { stringify } from 'csv-stringify/sync';

const OPTIONS = {
  escape_formulas: true,
  record_delimiter: 'windows',
  quoted_match: /[\r\n;]/,
  cast: { bigint: (cents) => (Number(cents) / 100).toFixed(2) },
};

/** A cell that is written as dollars. As a string, a negative amount would be escaped as a formula. */
export const formatCsvDollars = (cents) => BigInt(cents);

/** Starts with a byte order mark, without which Excel doesn't read the file as UTF-8. */
export const formatCsvHeader = (columns) =>
  stringify([Object.keys(columns)], { ...OPTIONS, bom: true });

export function formatCsvRows(columns, rows) {
  const records = rows.map((row) => Object.values(columns).map((getCell) => getCell(row)));
  return stringify(records, OPTIONS);
}

/** `csv` is a string, or an async iterable of its parts. If one fails, the download is aborted. */
export const createCsvDownload = (fileName, csv) =>
  new StreamableFile(Readable.from(csv, { objectMode: false }), {
    type: 'text/csv; charset=utf-8',
    disposition: `attachment; filename="${fileName}"`,
  });
