import { createStore, type StoreApi } from 'zustand/vanilla';

export const DOUBLE_TAP_INTERVAL_MS = 350;

/** Screen state that code outside of its screen reads or sets. None of it is persisted. */
export interface UiState {
  /** The task that Now stays on while it is available. Null means the top task. */
  selectedTaskId: string | null;
  /** The task on the card, while Now is the focused screen. */
  visibleTaskId: string | null;
  /** The number of open forms that have unsaved changes. */
  draftCount: number;
  selectTask: (taskId: string | null) => void;
  setVisibleTask: (taskId: string | null) => void;
  /** Returns the function that unregisters the draft. */
  registerDraft: () => () => void;
  /** Ignores `action` while another one runs, and for the double-tap interval after it ends. */
  runThrottled: (action: () => Promise<void>) => void;
}

export function createUiStore(): StoreApi<UiState> {
  let isThrottled = false;

  return createStore<UiState>((set) => ({
    selectedTaskId: null,
    visibleTaskId: null,
    draftCount: 0,
    selectTask: (selectedTaskId) => set({ selectedTaskId }),
    setVisibleTask: (visibleTaskId) => set({ visibleTaskId }),
    registerDraft: () => {
      set(({ draftCount }) => ({ draftCount: draftCount + 1 }));
      return () => set(({ draftCount }) => ({ draftCount: draftCount - 1 }));
    },
    runThrottled: (action) => {
      if (isThrottled) return;
      isThrottled = true;
      void action().finally(() => {
        setTimeout(() => {
          isThrottled = false;
        }, DOUBLE_TAP_INTERVAL_MS);
      });
    },
  }));
}
