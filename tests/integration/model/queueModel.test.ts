import fc from 'fast-check';
import { it, onTestFinished } from 'vitest';

import { expectInvariants } from './invariants';
import { startModelHost } from './modelHost';
import { startSimulation } from './simulation';
import { runStep, stepArbitrary } from './steps';

const RUN_COUNT = Number(process.env.MODEL_RUN_COUNT ?? 60);
const SEED = Number(process.env.MODEL_SEED ?? 1);
const MAX_STEP_COUNT = 30;
const TIMEOUT_MS = 60_000 + RUN_COUNT * 2000;

async function runSequence(hosts, steps) {
  const simulation = await startSimulation(hosts);
  try {
    for (const step of steps) await runStep(simulation, step);
    await simulation.runToCompletion();
    expectInvariants(simulation);
  } finally {
    await simulation.phone.close();
    for (const host of hosts) await host.eraseDevices();
  }
}

it(
  `keeps the queue invariants in ${RUN_COUNT} random sequences from seed ${SEED}`,
  { timeout: TIMEOUT_MS },
  async () => {
    const hosts = await Promise.all(['studio.local', 'laptop.local'].map(startModelHost));
    for (const host of hosts) onTestFinished(host.close);
    const sequenceArbitrary = fc.array(stepArbitrary, { maxLength: MAX_STEP_COUNT, size: 'max' });

    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, (steps) => runSequence(hosts, steps)),
      { numRuns: RUN_COUNT, seed: SEED, unbiased: true },
    );
  },
);
