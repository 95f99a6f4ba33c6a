import type { AppStateStatus } from 'react-native';

import { getTaskInput, type TaskInput } from '@/domain/taskInput';
import { emitAppState } from '@test/appState';
import type { TestDependencies, TestOptions } from '@test/createTestDependencies';
import { createTestStores, startStores } from '@test/createTestStores';

import { startAppLifecycle } from '../appLifecycle';
import type { AppStores } from '../appStores';
import { startNotificationSync } from '../syncNotifications';

/** Runs the requested sync, and the one that storing the reminder ids requests. Needs fake timers. */
export async function flushSync(): Promise<void> {
  await jest.advanceTimersByTimeAsync(1000);
}

export async function changeAppState(status: AppStateStatus): Promise<void> {
  emitAppState(status);
  await flushSync();
}

/** Starts the stores, the lifecycle and the notification sync. The summary is off by default. */
export async function startApp(options: TestOptions = {}) {
  const app = await createTestStores({
    ...options,
    settings: { summaryEnabled: false, ...options.settings },
  });

  async function editTask(taskId: string, changes: Partial<TaskInput>) {
    const task = await app.storage.loadTask(taskId);
    return app.actions.editTask(task, { ...getTaskInput(task), ...changes });
  }

  return {
    ...app,
    editTask,
    updateSettings: app.stores.settings.getState().updateSettings,
    stopApp: await startSubscribers(app.stores, app.dependencies),
  };
}

export type TestApp = Awaited<ReturnType<typeof startApp>>;

/** Ends the process of `app`, then makes a cold start with the same storage and notifier. */
export async function restartApp({ stopApp, dependencies }: TestApp): Promise<AppStores> {
  stopApp();
  const stores = await startStores(dependencies);
  await startSubscribers(stores, dependencies);
  return stores;
}

async function startSubscribers(stores: AppStores, dependencies: TestDependencies) {
  const stopLifecycle = startAppLifecycle(stores, dependencies);
  const stopSync = startNotificationSync(stores, dependencies);
  await flushSync();
  return () => {
    stopLifecycle();
    stopSync();
  };
}
