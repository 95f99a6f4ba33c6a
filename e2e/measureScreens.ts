import type { AppPage } from './AppPage';
import { startPreview } from './startPreview';

const RUN_COUNT = 3;
const DATA_SETS = ['Sample week', '1,000 tasks'];
/** The Event Timing API reports no shorter interaction, and rounds to 8 ms. */
const MIN_REPORTED_DURATION_MS = 16;

const STEPS: Record<string, (app: AppPage) => Promise<void>> = {
  Done: (app) => app.pressControl('Done'),
  'Next card': (app) => app.pressControl('Next card'),
  'Open Delay': (app) => app.pressControl('Delay'),
  Delay: (app) => app.pressControl('Tomorrow'),
  'Open the editor': (app) => app.pressControl('New task'),
  'Type a title': (app) => app.page.keyboard.type('Call Ana', { delay: 100 }),
  'Open the date sheet': (app) => app.pressControl('Deadline'),
  'Pick a date': (app) => app.pressControl('Tomorrow'),
  Save: (app) => app.pressControl('Save'),
  'Open the Bag': (app) => app.openTab('bag'),
  'Switch the segment': (app) => app.pressControl('Queued', 'tab'),
  Search: (app) => app.findControl('Search', 'textbox').pressSequentially('the', { delay: 150 }),
  'Open the Calendar': (app) => app.openTab('calendar'),
  'Next month': (app) => app.pressControl('Next month'),
  'Open the Repair Shop': (app) => app.openTab('repair'),
  'Open the fixes': (app) => app.pressControl('Other fixes'),
  'Open a fix': (app) => app.pressControl('New deadline'),
  'Apply a fix': (app) => app.pressControl('Put it back'),
};

/** Returns, for each step, the longest time from an input event to the next paint. */
async function measureSteps(app: AppPage): Promise<number[]> {
  while (!(await app.findControl('Done').isVisible())) await app.pressControl('Next card');
  await app.page.evaluate(`
    window.durations = [];
    new PerformanceObserver((list) => {
      durations.push(...list.getEntries().filter((e) => e.interactionId).map((e) => e.duration));
    }).observe({ type: 'event', durationThreshold: ${MIN_REPORTED_DURATION_MS} });
  `);
  const durations: number[] = [];
  for (const runStep of Object.values(STEPS)) {
    await runStep(app);
    await app.waitUntilSettled();
    const samples = await app.page.evaluate<number[]>('durations.splice(0)');
    durations.push(Math.max(MIN_REPORTED_DURATION_MS, ...samples));
  }
  return durations;
}

async function measureScreens(): Promise<void> {
  const preview = await startPreview();
  const table = Object.fromEntries(Object.keys(STEPS).map((name) => [name, {}]));
  try {
    for (const dataSet of DATA_SETS) {
      const runs: number[][] = [];
      while (runs.length < RUN_COUNT) {
        const app = await preview.openApp({ deviceScaleFactor: 1 });
        await app.runDevCommand(dataSet);
        runs.push(await measureSteps(app));
        await app.closeApp();
      }
      Object.values(table).forEach((row, stepIndex) => {
        const samples = runs.map((run) => run[stepIndex]).sort((first, second) => first - second);
        row[`${dataSet} (ms)`] = samples[Math.floor(RUN_COUNT / 2)];
      });
    }
  } finally {
    await preview.stopPreview();
  }
  console.table(table);
}

void measureScreens();
