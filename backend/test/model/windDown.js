import { isOpen } from './rules.js';

const MAX_STEP_COUNT = 80;

// The first of these that is allowed is played, until every account is deleted. Neither party has
// to cooperate for a trip to end.
const ACTION_NAMES = [
  'agent cancels',
  'agent confirms a handover',
  'agent records a handover',
  'agent decides',
  'agent decides the bill',
  'pay the balance',
  'reinstate',
  'delete the account',
  'wait three days',
];

/** Shows that no state is a dead end, by ending every trip, debt and account. */
export async function windDown(world, { getMoves, playMove }) {
  for (let index = 0; index < MAX_STEP_COUNT && world.people.length; index += 1) {
    const allowed = getMoves().filter(({ isAllowed }) => isAllowed);
    const [move] = ACTION_NAMES.flatMap((name) =>
      allowed.filter(({ action }) => action.name === name),
    );
    await playMove(move);
  }
  const unfinished = [...world.trips.filter(isOpen), ...world.people];
  expect(unfinished.map(({ label }) => label)).toEqual([]);
}
