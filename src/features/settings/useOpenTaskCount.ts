import { useTaskStore } from '@/state/AppContext';

export function useOpenTaskCount(contextId: string): number {
  return useTaskStore(
    ({ openTasks }) => openTasks.filter((task) => task.contextId === contextId).length,
  );
}
