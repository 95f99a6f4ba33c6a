import { useEffect, useRef } from 'react';

import { useAccessState } from '@/hooks/useAccessState';
import { openPaywall } from '@/services/navigation';
import { useEntitlementStore } from '@/state/AppContext';

/** Opens the paywall once when the app starts locked, and so also directly after onboarding. */
export function useLaunchPaywall(): void {
  const accessState = useAccessState();
  const isFirstCheckSettled = useEntitlementStore((state) => state.isFirstCheckSettled);
  const isDecidedRef = useRef(false);

  useEffect(() => {
    // A subscriber whose cache is too old usually gets confirmed by the first check.
    const canDecide = accessState === 'inactive' || isFirstCheckSettled;
    if (isDecidedRef.current || !canDecide) return;
    isDecidedRef.current = true;
    if (accessState !== 'entitled') openPaywall();
  }, [accessState, isFirstCheckSettled]);
}
