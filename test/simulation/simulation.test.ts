import fc from 'fast-check';
import range from 'lodash/range';

import { setUpServer } from '@test/sync/support/setUpServer';

import { checkInvariants } from './invariants';
import { Simulation } from './Simulation';
import { type Scenario, scenarioArbitrary } from './steps';

const FIRST_SEED = Number(process.env.FIRST_SEED ?? 1);
const SEED_COUNT = Number(process.env.SEED_COUNT ?? 12);
/** Shrinking a failed scenario to its essential steps takes minutes. */
const SHRINKS = process.env.SHRINK === '1';
const SEED_TIMEOUT_MS = SHRINKS ? 20 * 60_000 : 2 * 60_000;

/** Runs only the seeds in a comma-separated list. */
const LISTED_SEEDS = process.env.SEEDS?.split(',').map(Number);

const { getDevApi } = setUpServer();

async function runScenario({ isNearLimit, steps }: Scenario) {
  const simulation = await Simulation.create(getDevApi());
  try {
    await simulation.addFirstRecords(isNearLimit);
    for (const step of steps) {
      await simulation.runStep(step);
    }
    await simulation.syncUntilStable();
    await checkInvariants(simulation);
  } catch (error) {
    (error as Error).message += `\n\n${simulation.history.join('\n')}`;
    throw error;
  } finally {
    await simulation.close();
  }
}

test.each(LISTED_SEEDS ?? range(FIRST_SEED, FIRST_SEED + SEED_COUNT))(
  'three devices converge and lose no edit with seed %i',
  seed =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      seed,
      numRuns: 1,
      unbiased: true,
      endOnFailure: !SHRINKS,
      includeErrorInReport: true,
    }),
  SEED_TIMEOUT_MS,
);
