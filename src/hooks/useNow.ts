import { useTaskStore } from '@/state/AppContext';

/** The shared clock of all screens. It advances each minute, on foreground and on each change. */
export function useNow(): number {
  return useTaskStore((state) => state.now);
}
