import type { AppPage } from '../AppPage';

/** Starts on a fresh install, and calls `saveScreenshot` in each state that it reaches. */
export type Scenario = (
  app: AppPage,
  saveScreenshot: (name: string) => Promise<void>,
) => Promise<void>;
