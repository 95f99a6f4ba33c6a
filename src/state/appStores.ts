import type { StoreApi } from 'zustand/vanilla';

import type { AppDependencies } from './dependencies';
import { createDeviceStore, type DeviceState } from './deviceStore';
import { createEntitlementStore, type EntitlementState } from './entitlementStore';
import { createLocalizationStore, type LocalizationState } from './localizationStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { resolveContextId } from './tasks/taskData';
import { createTaskStore, type TaskState } from './tasks/taskStore';
import { createUiStore, type UiState } from './uiStore';

export interface AppStores {
  tasks: StoreApi<TaskState>;
  settings: StoreApi<SettingsState>;
  entitlement: StoreApi<EntitlementState>;
  device: StoreApi<DeviceState>;
  localization: StoreApi<LocalizationState>;
  ui: StoreApi<UiState>;
}

export function createAppStores(dependencies: AppDependencies): AppStores {
  const settings = createSettingsStore(dependencies);
  const entitlement = createEntitlementStore(dependencies);
  const device = createDeviceStore(dependencies);
  const ui = createUiStore();
  settings.subscribe((state, previous) => {
    if (state.settings.currentContextId !== previous.settings.currentContextId) {
      ui.getState().selectTask(null);
    }
  });
  return {
    tasks: createTaskStore(dependencies, entitlement),
    settings,
    entitlement,
    device,
    localization: createLocalizationStore(settings, device),
    ui,
  };
}

/** Reads local data only. Rejects when the database cannot be opened, and can be called again. */
export async function loadAppStores(stores: AppStores): Promise<void> {
  await Promise.all([
    stores.settings.getState().loadSettings(),
    stores.entitlement.getState().loadCachedEntitlement(),
    stores.tasks.getState().loadTasks(),
  ]);
}

export function getCurrentContextId(stores: AppStores): string | null {
  const { settings } = stores.settings.getState();
  return resolveContextId(settings.currentContextId, stores.tasks.getState().contexts);
}
