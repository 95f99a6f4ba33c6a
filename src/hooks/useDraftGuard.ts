import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef, useState } from 'react';

import { useUiStore } from '@/state/AppContext';

import { useCloseScreen } from './useCloseScreen';

export interface DraftGuard {
  /** True while the user is being asked whether to discard the draft. */
  isConfirming: boolean;
  /** Closes the screen without asking. */
  leaveScreen: () => void;
  cancelLeaving: () => void;
}

/** While `isDirty`, intercepts every way of closing the screen. Render it with `DiscardSheet`. */
export function useDraftGuard(isDirty: boolean): DraftGuard {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const registerDraft = useUiStore((state) => state.registerDraft);
  const [isConfirming, setIsConfirming] = useState(false);
  const isLeavingRef = useRef(false);

  useEffect(() => (isDirty ? registerDraft() : undefined), [isDirty, registerDraft]);

  usePreventRemove(isDirty, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setIsConfirming(true);
  });

  return {
    isConfirming,
    leaveScreen: () => {
      isLeavingRef.current = true;
      closeScreen();
    },
    cancelLeaving: () => setIsConfirming(false),
  };
}
