import { parse } from 'csv-parse/sync';

/** A year's statement as rows keyed by column. */
export async function readStatement(owner, year) {
  const { text } = await owner
    .get('/payouts/statement', { year })
    .expect(200)
    .expect('Content-Type', /text\/csv/);
  return parse(text, { columns: true, bom: true });
}
