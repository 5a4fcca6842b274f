import { expireChanges } from './actions/changes.js';
import { confirmBySilence } from './actions/handovers.js';
import { ACTIONS } from './actions/index.js';
import { checkInvariants } from './invariants/index.js';
import { readLedgers } from './invariants/money.js';
import { isOverdue } from './rules.js';
import { windDown } from './windDown.js';

const PROBES_PER_STEP = 5;
const MAX_TARGET_DRAWS = 100;

const listMoves = (world) =>
  ACTIONS.flatMap((action) =>
    action.listTargets(world).map((target) => ({
      action,
      target,
      isAllowed: Boolean(action.isAllowed(target, world)),
    })),
  );

function formatMove({ action, target }) {
  const fields = Object.entries(target).map(
    ([name, value]) => `${name}=${value?.label ?? JSON.stringify(value)}`,
  );
  return [action.name, ...fields].join(' ');
}

/** An action by its weight, then one of its allowed targets. */
function pickMove(world, moves) {
  const allowed = moves.filter(({ isAllowed }) => isAllowed);
  const weighted = [...new Set(allowed.map(({ action }) => action))].flatMap((action) =>
    Array(action.getWeight?.(world) ?? action.weight).fill(action),
  );
  const action = world.pick(weighted);
  return world.pick(allowed.filter((move) => move.action === action));
}

/** Targets have random parts, so this draws them until an allowed one matches the step. */
function findScriptedMove(world, [name, isMatch = () => true]) {
  for (let index = 0; index < MAX_TARGET_DRAWS; index += 1) {
    const move = listMoves(world).find(
      ({ action, target, isAllowed }) =>
        isAllowed && action.name === name && isMatch(target, world),
    );
    if (move) return move;
  }
  throw new Error(`The scripted step "${name}" has no allowed target`);
}

function assertStatus(move, { status, body }, isExpected) {
  if (isExpected) return;
  const expectation = move.isAllowed ? 'succeed' : 'be refused';
  throw new Error(`${formatMove(move)} should ${expectation}: ${status} ${JSON.stringify(body)}`);
}

/** Sends moves that the model forbids. The invariants then show that they changed nothing. */
async function probeRefusals(world, moves, trip) {
  const forbidden = moves.filter(({ isAllowed }) => !isAllowed);
  const onTrip = forbidden.filter(({ target }) => target.trip === trip);
  for (let index = 0; index < PROBES_PER_STEP && forbidden.length; index += 1) {
    const move = world.pick(index > 0 && onTrip.length ? onTrip : forbidden);
    const reply = await move.action.send(move.target, world);
    assertStatus(move, reply, reply.clientError);
  }
}

/** Plays one allowed move and checks the outcome. Returns the moves that are next. */
async function playMove(world, move) {
  const { action, target } = move;
  const reply = await action.send(target, world);
  const expectedStatus = action.getFailureStatus?.(target, world);
  assertStatus(move, reply, expectedStatus ? reply.status === expectedStatus : reply.ok);
  await action.update(target, world, reply.body);
  // A withdrawn denial or dispute can make a confirmation by silence due at once.
  if (target.trip && confirmBySilence(target.trip, world.now, world.now))
    await world.api.advanceHours(0);
  // A change for a pickup at this very instant has expired already.
  if (target.trip?.change?.respondBy <= world.now) await world.api.advanceHours(0);
  expireChanges(world);
  await world.api.waitForJobs();
  await readLedgers(world);

  const moves = listMoves(world);
  await probeRefusals(world, moves, target.trip);
  await checkInvariants(world, { moves, changedTrip: target.trip ?? world.trips.at(-1) });
  return moves;
}

/**
 * Plays `scriptedSteps` and `stepCount` random moves, then ends every trip and account.
 * `increment(name)` counts what is reached.
 */
export async function playSequence(world, { scriptedSteps, stepCount, increment }) {
  const trace = [];
  const reached = new Set();
  let moves = listMoves(world);

  async function playAndTrace(move) {
    trace.push(`${world.now.toISOString()} ${formatMove(move)}`);
    moves = await playMove(world, move);
  }

  function countOnce(trip, name) {
    if (!reached.has(`${trip.id} ${name}`)) increment(name);
    reached.add(`${trip.id} ${name}`);
  }

  try {
    for (let index = 0; index < scriptedSteps.length + stepCount; index += 1) {
      const step = scriptedSteps[index];
      const move = step ? findScriptedMove(world, step) : pickMove(world, moves);
      await playAndTrace(move);
      increment(`action: ${move.action.name}`);
      for (const trip of world.trips) {
        countOnce(trip, `status: ${trip.status}`);
        if (trip.isInstant) countOnce(trip, 'instant booking');
        if (isOverdue(trip, world)) countOnce(trip, 'status: overdue');
      }
    }
    await windDown(world, { getMoves: () => moves, playMove: playAndTrace });
  } catch (error) {
    throw new Error(`${trace.join('\n')}\n\n${error.message}`, { cause: error });
  }
}
