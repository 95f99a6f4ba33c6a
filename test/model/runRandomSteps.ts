import * as fc from 'fast-check';

import type { SavedResult } from '@/state/tasks/actionResult';

import { ModelApp } from './ModelApp';
import { stepValuesArbitrary } from './stepValues';
import { SYSTEM_STEPS } from './systemSteps';
import { TASK_STEPS } from './taskSteps';

export const STEPS_PER_SEED = 250;

const STEPS = { ...TASK_STEPS, ...SYSTEM_STEPS };

type StepName = keyof typeof STEPS;

interface StepOutcome {
  app: ModelApp;
  stepName: StepName;
  /** Null unless the step saved a task. */
  savedResult: SavedResult | null;
}

const stepNameArbitrary = fc.oneof(
  { weight: 7, arbitrary: fc.constantFrom(...(Object.keys(STEPS) as StepName[])) },
  { weight: 2, arbitrary: fc.constant<StepName>('addTask') },
  {
    weight: 3,
    arbitrary: fc.constantFrom<StepName>('editTask', 'repairTask', 'moveClockInBackground'),
  },
);

/** Runs `STEPS_PER_SEED` random steps on a new app, and calls `verifyStep` after each. */
export async function runRandomSteps(
  seed: number,
  verifyStep: (outcome: StepOutcome) => Promise<void> | void,
): Promise<void> {
  jest.useFakeTimers();
  const app = await ModelApp.create();
  const steps = fc.sample(fc.tuple(stepNameArbitrary, stepValuesArbitrary), {
    seed,
    numRuns: STEPS_PER_SEED,
    unbiased: true,
  });

  for (const [stepIndex, [stepName, values]] of steps.entries()) {
    try {
      const result = await STEPS[stepName](app, values);
      await app.flushSync();
      const savedResult = result && result.status === 'saved' ? result : null;
      await verifyStep({ app, stepName, savedResult });
    } catch (cause) {
      throw new Error(`Step ${stepIndex} (${stepName}) of seed ${seed} failed`, { cause });
    }
  }
  app.stopProcess();
}
