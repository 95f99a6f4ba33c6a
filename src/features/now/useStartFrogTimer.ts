import { useTaskAction } from '@/hooks/useTaskAction';
import { useUiStore } from '@/state/AppContext';

export function useStartFrogTimer(taskId: string): () => void {
  const runTaskAction = useTaskAction();
  const selectTask = useUiStore((state) => state.selectTask);
  return () => {
    selectTask(taskId);
    runTaskAction((actions) => actions.startFrogTimer(taskId));
  };
}
