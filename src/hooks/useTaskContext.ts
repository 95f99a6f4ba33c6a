import type { TaskContext } from '@/domain/context';
import { useTaskStore } from '@/state/AppContext';

export function useTaskContext(contextId: string | null): TaskContext | undefined {
  return useTaskStore((state) => state.contexts.find(({ id }) => id === contextId));
}
