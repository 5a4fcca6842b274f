import { and, eq, lte, min, or, sql } from 'drizzle-orm';
import { withoutIndex } from '../database/withoutIndex.js';

const PAGE_SIZE = 200;

const toRowValue = (items) => sql`(${sql.join(items, sql`, `)})`;

/** The queries that find one kind of deadline's due rows. See `Deadlines.register`. */
export class Sweep {
  constructor(
    name,
    { table, key = [table.id], dueAt, where, getCondition, getCutoff = (now) => now },
  ) {
    if (!dueAt || !key.every(Boolean)) {
      throw new Error(`The sweep "${name}" needs the columns dueAt and key`);
    }
    Object.assign(this, { name, table, key, dueAt, where, getCondition, getCutoff });
  }

  /** Yields the due rows' keys, oldest first. The cursor moves past rows that failed to settle. */
  async *readPages(db, now) {
    const order = [this.dueAt, ...this.key];
    // As text, because a Date would drop a timestamp's microseconds.
    const asText = order.map((column) => sql`${column}::text`);
    let isAfterCursor;
    for (;;) {
      const page = await db
        .select({ position: sql`array[${sql.join(asText, sql`, `)}]` })
        .from(this.table)
        .where(and(this.#isDue(now), isAfterCursor))
        .orderBy(...order)
        .limit(PAGE_SIZE);
      yield page.map(({ position }) => position.slice(1));
      if (page.length < PAGE_SIZE) return;
      isAfterCursor = sql`${toRowValue(order)} > ${toRowValue(page.at(-1).position)}`;
    }
  }

  /** The row, if it is still due. */
  async findDue(db, keyValues, now) {
    const [row] = await this.#selectDue(db, this.#hasKey(keyValues), now);
    return row;
  }

  /**
   * The rows of `keys` that are still due and that no other transaction has claimed. A claim is an
   * advisory lock, which leaves the handler free to take row locks in the usual order.
   */
  claim(tx, keys, now) {
    const claims = keys.map((keyValues) => {
      const lockName = [this.name, ...keyValues].join(' ');
      const isClaimed = sql`pg_try_advisory_xact_lock(hashtextextended(${lockName}, 0))`;
      return and(this.#hasKey(keyValues), isClaimed);
    });
    return this.#selectDue(tx, or(...claims), now);
  }

  /** How long the oldest due row has been waiting; 0 if none is due. */
  async measureOverdueMs(db, now) {
    const [{ oldest }] = await db
      .select({ oldest: min(this.dueAt) })
      .from(this.table)
      .where(this.#isDue(now));
    return oldest ? this.getCutoff(now) - oldest : 0;
  }

  #selectDue(db, condition, now) {
    return db
      .select()
      .from(this.table)
      .where(and(condition, withoutIndex(this.#isDue(now))));
  }

  #hasKey(keyValues) {
    return and(...this.key.map((column, index) => eq(column, keyValues[index])));
  }

  #isDue(now) {
    return and(this.where, this.getCondition?.(now), lte(this.dueAt, this.getCutoff(now)));
  }
}
