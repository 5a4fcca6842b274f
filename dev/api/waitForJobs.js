import { setTimeout } from 'node:timers/promises';

const BUSY = `select 1 from pgboss.job
  where state = 'active' or (state < 'active' and start_after <= now()) limit 1`;

/** Resolves once no job is running or ready to run. Jobs that wait for a retry don't count. */
export async function waitForJobs(pool) {
  while ((await pool.query(BUSY)).rowCount) await setTimeout(20);
}
