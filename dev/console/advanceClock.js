import { Deadlines } from '@towfolk/backend/clock/deadlines.js';
import { Database } from '@towfolk/backend/database/database.js';
import { HOUR_MS } from '@towfolk/domain/dates';
import { waitForJobs } from '../api/waitForJobs.js';

export async function advanceClock({ app, clock, state }, hours) {
  clock.offsetMs += Math.round(hours * HOUR_MS);
  await state.set('clockOffsetMs', clock.offsetMs);
  await app.get(Deadlines).settleDue();
  await waitForJobs(app.get(Database).pool);
}
