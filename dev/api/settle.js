import { Deadlines } from '@towfolk/backend/clock/deadlines.js';
import { Database } from '@towfolk/backend/database/database.js';
import { waitForJobs } from './waitForJobs.js';

/** Runs what is due by the clock, and waits for its effects. */
export async function settle(app) {
  await app.get(Deadlines).settleDue();
  await waitForJobs(app.get(Database).pool);
}
