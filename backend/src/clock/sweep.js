import { and, eq, lte, min, sql } from 'drizzle-orm';

const BATCH_SIZE = 200;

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
  async *readBatches(db, now) {
    const order = [this.dueAt, ...this.key];
    // As text, because a Date would drop a timestamp's microseconds.
    const asText = order.map((column) => sql`${column}::text`);
    let isAfterCursor;
    for (;;) {
      const batch = await db
        .select({ position: sql`array[${sql.join(asText, sql`, `)}]` })
        .from(this.table)
        .where(and(this.#isDue(now), isAfterCursor))
        .orderBy(...order)
        .limit(BATCH_SIZE);
      yield batch.map(({ position }) => position.slice(1));
      if (batch.length < BATCH_SIZE) return;
      isAfterCursor = sql`${toRowValue(order)} > ${toRowValue(batch.at(-1).position)}`;
    }
  }

  /** The row, if it is still due. */
  async findDue(db, keyValues, now, condition) {
    const hasKey = this.key.map((column, index) => eq(column, keyValues[index]));
    const [row] = await db
      .select()
      .from(this.table)
      .where(and(...hasKey, this.#isDue(now), condition));
    return row;
  }

  /**
   * The row, if it is still due and no other transaction has claimed it. The claim is an advisory
   * lock, which leaves the handler free to take row locks in the usual order.
   */
  claim(tx, keyValues, now) {
    const lockName = [this.name, ...keyValues].join(' ');
    const isClaimed = sql`pg_try_advisory_xact_lock(hashtextextended(${lockName}, 0))`;
    return this.findDue(tx, keyValues, now, isClaimed);
  }

  /** How long the oldest due row has been waiting; 0 if none is due. */
  async measureOverdueMs(db, now) {
    const [{ oldest }] = await db
      .select({ oldest: min(this.dueAt) })
      .from(this.table)
      .where(this.#isDue(now));
    return oldest ? this.getCutoff(now) - oldest : 0;
  }

  #isDue(now) {
    return and(this.where, this.getCondition?.(now), lte(this.dueAt, this.getCutoff(now)));
  }
}
