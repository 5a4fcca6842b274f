import fc from 'fast-check';

// A fixed seed keeps runs repeatable; TEST_SEED explores other inputs.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 2027) });
