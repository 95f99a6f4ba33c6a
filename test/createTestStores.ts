import { createAppStores, loadAppStores, type AppStores } from '@/state/appStores';

import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from './createTestDependencies';

/** Creates and loads the stores, as a cold start does. */
export async function startStores(dependencies: TestDependencies): Promise<AppStores> {
  const stores = createAppStores(dependencies);
  await loadAppStores(stores);
  return stores;
}

/** The real stores on real SQLite, without screens. `actions` are those of the task store. */
export async function createTestStores(options?: TestOptions) {
  const dependencies = await createTestDependencies(options);
  const stores = await startStores(dependencies);
  return { ...dependencies, dependencies, stores, actions: stores.tasks.getState() };
}
