import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/services/toast';
import { useEntitlementStore } from '@/state/AppContext';

/** Restores purchases and reports the store's answer in a toast. */
export function useRestorePurchases(): { isRestoring: boolean; restorePurchases: () => void } {
  const { t } = useTranslation();
  const requestRestore = useEntitlementStore((state) => state.restorePurchases);
  const [isRestoring, setIsRestoring] = useState(false);

  return {
    isRestoring,
    restorePurchases: () => {
      setIsRestoring(true);
      void requestRestore().then((answer) => {
        setIsRestoring(false);
        showToast({
          kind: answer === 'active' ? 'success' : 'error',
          message: t(`paywall.restoreResults.${answer}`),
        });
      });
    },
  };
}
