import fc from 'fast-check';
import { expectConsistentLedger } from '../support/ledgerInvariants.js';
import { useAgents } from '../support/staff.js';
import { TEST_START, useTestApi } from '../support/testApi.js';
import { ACTIONS } from './actions/index.js';
import { playSequence } from './playSequence.js';
import { REPEATED_BILL_STEPS } from './scriptedSteps.js';
import { createWorld } from './world.js';

const QUICK_RUN_COUNT = 2;
const RUN_COUNT = Number(process.env.MODEL_RUNS ?? QUICK_RUN_COUNT);
const STEP_COUNT = 45;
const TIMEOUT_MS_PER_RUN = 120_000;

const api = useTestApi();
const { lead } = useAgents(api);

test(
  'random sequences of every party’s actions keep the invariants',
  async () => {
    const counts = {};
    const increment = (name) => (counts[name] = (counts[name] ?? 0) + 1);
    const unplayedScripts = [REPEATED_BILL_STEPS];

    await fc.assert(
      fc.asyncProperty(fc.gen(), async (generate) => {
        api.setClock(TEST_START);
        const pick = (options) => options[generate(fc.nat, options.length - 1)];
        const world = await createWorld({ api, staff: lead, pick });
        const scriptedSteps = unplayedScripts.shift() ?? [];
        await playSequence(world, { scriptedSteps, stepCount: STEP_COUNT, increment });
        await expectConsistentLedger(api);
      }),
      // Shrinking would replay the sequence hundreds of times. A failure lists its steps instead.
      { numRuns: RUN_COUNT, unbiased: true, endOnFailure: true, reporter: throwStepFailure },
    );

    if (RUN_COUNT > QUICK_RUN_COUNT) {
      const unplayed = ACTIONS.map(({ name }) => [`action: ${name}`, 0]);
      console.info(
        Object.fromEntries([...new Map([...unplayed, ...Object.entries(counts)])].sort()),
      );
    }
    // Weights that no longer lead to the late states would make the test pass for nothing.
    expect(Object.keys(counts)).toContain('status: completed');
  },
  RUN_COUNT * TIMEOUT_MS_PER_RUN,
);

/** Leaves out fast-check's counterexample, which is only the list of numbers that were drawn. */
function throwStepFailure({ failed, seed, numRuns, errorInstance }) {
  if (!failed) return;
  errorInstance.message = `Run ${numRuns} of TEST_SEED=${seed}\n${errorInstance.message}`;
  throw errorInstance;
}
