import type { Task } from '@/domain/task';
import { startAppLifecycle } from '@/state/appLifecycle';
import type { AppStores } from '@/state/appStores';
import { startNotificationSync } from '@/state/syncNotifications';
import type { TaskState } from '@/state/tasks/taskStore';

import { emitAppState } from '../appState';
import { HOME, OFFICE } from '../builders';
import { createTestDependencies, type TestDependencies } from '../createTestDependencies';
import { startStores } from '../createTestStores';

/** Covers a notification sync, and the second one that storing the reminder ids requests. */
const SYNC_DURATION_MS = 1000;

/** The app without its screens: stores, SQL, lifecycle and notification sync. Needs fake timers. */
export class ModelApp {
  stores!: AppStores;
  isInBackground = false;
  /** The record that Undo would write back. */
  undoRecord: Task | null = null;
  private stopFunctions: (() => void)[] = [];

  private constructor(readonly dependencies: TestDependencies) {}

  static async create(): Promise<ModelApp> {
    const app = new ModelApp(await createTestDependencies({ contexts: [HOME, OFFICE] }));
    await app.startProcess();
    return app;
  }

  getTaskState(): TaskState {
    return this.stores.tasks.getState();
  }

  async startProcess(): Promise<void> {
    this.stores = await startStores(this.dependencies);
    this.isInBackground = false;
    this.undoRecord = null;
    this.stopFunctions = [
      startAppLifecycle(this.stores, this.dependencies),
      startNotificationSync(this.stores, this.dependencies),
    ];
    await this.flushSync();
  }

  stopProcess(): void {
    this.stopFunctions.forEach((stop) => stop());
  }

  async setAppState(status: 'active' | 'background'): Promise<void> {
    const isInBackground = status === 'background';
    if (isInBackground === this.isInBackground) return;
    this.isInBackground = isInBackground;
    emitAppState(status);
    await this.flushSync();
  }

  /** Moves the clock by `duration`, which may be negative, and fires the due notifications. */
  moveClock(duration: number): void {
    const { clock, notifier } = this.dependencies;
    clock.advanceBy(duration);
    notifier.advanceTo(clock.getTime());
  }

  async flushSync(): Promise<void> {
    await jest.advanceTimersByTimeAsync(SYNC_DURATION_MS);
  }

  /** Returns at most `limit` completed tasks and `limit` removed tasks, most recent first. */
  async loadClosedTasks(limit: number): Promise<Task[]> {
    const { storage } = this.dependencies;
    const query = { searchQuery: '', limit };
    return [
      ...(await storage.loadCompletedTasks(query)),
      ...(await storage.loadRemovedTasks(query)),
    ];
  }
}
