import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { readSettings, writeSettings } from '@/data/settingsStorage';
import { DEFAULT_SETTINGS, type Settings } from '@/domain/settings';

import type { AppDependencies } from './dependencies';

export interface SettingsState {
  settings: Settings;
  /** Keeps the defaults when the stored settings cannot be read. */
  loadSettings: () => Promise<void>;
  /** Resolves to false, with the state unchanged, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => Promise<boolean>;
}

export function createSettingsStore({
  keyValueStorage,
  errorReporter,
}: AppDependencies): StoreApi<SettingsState> {
  const mutex = new Mutex();

  return createStore<SettingsState>((set, get) => ({
    settings: DEFAULT_SETTINGS,

    loadSettings: () =>
      readSettings(keyValueStorage).then(
        (settings) => set({ settings }),
        errorReporter.reportError,
      ),

    updateSettings: (changes) =>
      mutex.runExclusive(async () => {
        const settings = { ...get().settings, ...changes };
        try {
          await writeSettings(keyValueStorage, settings);
        } catch (error) {
          errorReporter.reportError(error);
          return false;
        }
        set({ settings });
        return true;
      }),
  }));
}
