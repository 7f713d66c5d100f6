import fc from 'fast-check';

// One fixed seed, so that a failure repeats. Set TEST_SEED to explore others.
fc.configureGlobal({ seed: Number(process.env.TEST_SEED ?? 20270106), numRuns: 100 });
