import { getAccessState, type AccessState } from '@/domain/entitlement';
import { useEntitlementStore, useTaskStore } from '@/state/AppContext';

export function useAccessState(): AccessState {
  const entitlement = useEntitlementStore((state) => state.entitlement);
  return useTaskStore((state) => getAccessState(entitlement, state.now));
}

export function useIsLocked(): boolean {
  return useAccessState() !== 'entitled';
}
