import { LANGUAGES, type Settings } from '@/domain/settings';
import { MINUTE_MS } from '@/domain/time';

import { setTimeZone } from '../timeZone';
import type { ModelApp } from './ModelApp';
import { selectItem, type StepValues } from './stepValues';

const TIME_ZONES = ['UTC', 'Europe/Berlin', 'America/Los_Angeles', 'Australia/Lord_Howe'];

/** The steps that act on the clock, the process, the settings and the contexts. */
export const SYSTEM_STEPS = {
  waitOneMinute: async (app) => {
    await app.setAppState('active');
    app.moveClock(MINUTE_MS);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);
  },
  enterBackground: (app) => app.setAppState('background'),
  moveClockInBackground: async (app, { duration }) => {
    await app.setAppState('background');
    app.moveClock(duration);
    await app.setAppState('active');
  },
  restartProcess: async (app, { duration }) => {
    app.stopProcess();
    app.moveClock(duration);
    await app.startProcess();
  },
  changeTimeZone: async (app, { targetIndex }) => {
    const timeZone = selectItem(TIME_ZONES, targetIndex)!;
    await app.setAppState('background');
    setTimeZone(timeZone);
    app.dependencies.device.locale.timeZone = timeZone;
    await app.setAppState('active');
  },
  changeSetting: async (app, { targetIndex }) => {
    const changes: Partial<Settings>[] = [
      { summaryEnabled: false },
      { summaryEnabled: true, summaryTime: '02:30' },
      { summaryEnabled: true, summaryTime: '10:00' },
      { currentContextId: null },
      ...app.getTaskState().contexts.map(({ id }) => ({ currentContextId: id })),
      ...LANGUAGES.map((language) => ({ language })),
    ];
    await app.stores.settings.getState().updateSettings(selectItem(changes, targetIndex)!);
  },
  addContext: async (app, { text }) => {
    await app.getTaskState().addContext(text);
  },
  renameContext: async (app, { targetIndex, text }) => {
    const context = selectItem(app.getTaskState().contexts, targetIndex);
    if (context) await app.getTaskState().updateContext({ ...context, name: text });
  },
  deleteContext: async (app, { targetIndex }) => {
    const context = selectItem(app.getTaskState().contexts, targetIndex);
    if (context) await app.getTaskState().deleteContext(context);
  },
} satisfies Record<string, (app: ModelApp, values: StepValues) => Promise<void>>;
