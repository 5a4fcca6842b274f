import { HOUR_MS } from '@towfolk/domain/dates';
import { settle } from '../api/settle.js';

export async function advanceClock({ app, clock, state }, hours) {
  clock.offsetMs += Math.round(hours * HOUR_MS);
  await state.set('clockOffsetMs', clock.offsetMs);
  await settle(app);
}
