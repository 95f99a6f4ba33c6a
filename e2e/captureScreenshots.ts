import { availableParallelism } from 'node:os';
import { parseArgs } from 'node:util';

import { Semaphore } from 'async-mutex';

import type { PhoneOptions } from './AppPage';
import { findLayoutProblems } from './findLayoutProblems';
import * as editorScenarios from './scenarios/editor';
import * as listScenarios from './scenarios/lists';
import * as nowScenarios from './scenarios/now';
import * as repairScenarios from './scenarios/repair';
import type { Scenario } from './scenarios/scenario';
import * as setupScenarios from './scenarios/setup';
import { startPreview } from './startPreview';

const SCENARIOS: Record<string, Scenario> = {
  ...nowScenarios,
  ...editorScenarios,
  ...repairScenarios,
  ...listScenarios,
  ...setupScenarios,
};
const DEFAULT_VARIANTS = [
  '390x844-light-en',
  '390x844-dark-en',
  '320x568-light-en',
  '320x568-dark-en',
];
const HIDE_DEV_TOOLS_CSS = '[data-testid^=dev-] { visibility: hidden }';

type Preview = Awaited<ReturnType<typeof startPreview>>;

/** Returns the layout problems and console errors that the scenario met. */
async function runScenario(
  preview: Preview,
  scenarioName: string,
  variant: string,
): Promise<string[]> {
  const [phone, colorScheme, language] = variant.split('-');
  const app = await preview.openApp({ phone, colorScheme, language } as PhoneOptions);
  const problems: string[] = [];
  try {
    await SCENARIOS[scenarioName](app, async (name) => {
      await app.page.screenshot({
        path: `screenshots/${variant}/${name}.png`,
        style: HIDE_DEV_TOOLS_CSS,
      });
      problems.push(
        ...(await findLayoutProblems(app.page)).map((problem) => `${name}: ${problem}`),
      );
    });
  } catch (error) {
    problems.push(String(error));
  }
  await app.closeApp();
  const consoleErrors = app.consoleErrors.filter(
    (message) => !message.includes('Simulated') && !message.includes('FakeBilling'),
  );
  return [...problems, ...consoleErrors].map((problem) => `${variant} ${scenarioName}: ${problem}`);
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      variant: { type: 'string', multiple: true, default: DEFAULT_VARIANTS },
      scenario: { type: 'string', multiple: true, default: Object.keys(SCENARIOS) },
    },
  });
  const preview = await startPreview();
  const semaphore = new Semaphore(availableParallelism());
  const results = await Promise.all(
    values.variant.flatMap((variant) =>
      values.scenario.map((name) =>
        semaphore.runExclusive(() => runScenario(preview, name, variant)),
      ),
    ),
  ).finally(preview.stopPreview);

  const problems = results.flat();
  console.log([...problems, `Wrote screenshots/ with ${problems.length} problems`].join('\n'));
  process.exitCode = problems.length > 0 ? 1 : 0;
}

void captureScreenshots();
