import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { AppStores } from './appStores';
import type { AppDependencies } from './dependencies';
import type { DeviceState } from './deviceStore';
import type { EntitlementState } from './entitlementStore';
import type { LocalizationState } from './localizationStore';
import type { SettingsState } from './settingsStore';
import type { TaskState } from './tasks/taskStore';
import type { UiState } from './uiStore';

interface AppContextValue {
  dependencies: AppDependencies;
  stores: AppStores;
}

export const AppContext = createContext<AppContextValue | null>(null);

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('AppContext has no provider above this component');
  return value;
}

export function useDependencies(): AppDependencies {
  return useAppContext().dependencies;
}

export function useStores(): AppStores {
  return useAppContext().stores;
}

export function useTaskStore<Value>(selector: (state: TaskState) => Value): Value {
  return useStore(useStores().tasks, selector);
}

export function useSettingsStore<Value>(selector: (state: SettingsState) => Value): Value {
  return useStore(useStores().settings, selector);
}

export function useEntitlementStore<Value>(selector: (state: EntitlementState) => Value): Value {
  return useStore(useStores().entitlement, selector);
}

export function useDeviceStore<Value>(selector: (state: DeviceState) => Value): Value {
  return useStore(useStores().device, selector);
}

export function useLocalizationStore<Value>(selector: (state: LocalizationState) => Value): Value {
  return useStore(useStores().localization, selector);
}

export function useUiStore<Value>(selector: (state: UiState) => Value): Value {
  return useStore(useStores().ui, selector);
}
