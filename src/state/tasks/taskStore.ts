import { createStore, type StoreApi } from 'zustand/vanilla';

import { isEntitled } from '@/domain/entitlement';

import type { AppDependencies } from '../dependencies';
import type { EntitlementState } from '../entitlementStore';
import { createContextActions, type ContextActions } from './contextActions';
import { createSystemActions, type SystemActions } from './systemActions';
import type { TaskData } from './taskData';
import { createExclusiveRunner } from './taskWriter';
import { createUserActions, type UserActions } from './userActions';

export type TaskState = TaskData & UserActions & ContextActions & SystemActions;

export function createTaskStore(
  dependencies: AppDependencies,
  entitlementStore: StoreApi<EntitlementState>,
): StoreApi<TaskState> {
  const isEntitledAt = (now: number): boolean =>
    isEntitled(entitlementStore.getState().entitlement, now);

  return createStore<TaskState>((setData, getData) => {
    const runExclusive = createExclusiveRunner(dependencies.openDatabase, { getData, setData });
    return {
      now: dependencies.clock.getTime(),
      openTasks: [],
      contexts: [],
      historyVersion: 0,
      ...createUserActions(runExclusive, dependencies, isEntitledAt),
      ...createContextActions(runExclusive, dependencies),
      ...createSystemActions(runExclusive, dependencies),
    };
  });
}
