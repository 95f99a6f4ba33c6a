import { createStore, type StoreApi } from 'zustand/vanilla';

import { readEntitlement, writeEntitlement } from '@/data/entitlementStorage';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement';
import {
  PRODUCT_IDS,
  type PlanId,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/services/billing/billing';

import type { AppDependencies } from './dependencies';

export type StoreAnswer = 'active' | 'inactive' | 'unknown';

export interface EntitlementState {
  entitlement: Entitlement;
  /** True once the store has answered, or failed to answer, since launch. */
  isFirstCheckSettled: boolean;
  loadCachedEntitlement: () => Promise<void>;
  checkEntitlement: () => Promise<StoreAnswer>;
  restorePurchases: () => Promise<StoreAnswer>;
  buyPlan: (planId: PlanId) => Promise<PurchaseResult | 'failed'>;
}

export function createEntitlementStore(dependencies: AppDependencies): StoreApi<EntitlementState> {
  const { billing, clock, keyValueStorage, errorReporter } = dependencies;
  let lastRequestNumber = 0;
  let lastSavedRequestNumber = 0;

  return createStore<EntitlementState>((set, get) => {
    /** Drops a slow answer that a later request, such as a purchase, has already superseded. */
    async function saveAnswer(answer: StoreEntitlement, requestNumber: number): Promise<void> {
      if (requestNumber < lastSavedRequestNumber) return;
      lastSavedRequestNumber = requestNumber;
      const entitlement = { ...answer, lastCheckedAt: clock.getTime() };
      // The state changes first, so that a failed cache write cannot lock out a subscriber.
      set({ entitlement });
      await writeEntitlement(keyValueStorage, entitlement).catch(errorReporter.reportError);
    }

    async function requestAnswer(request: () => Promise<StoreEntitlement>): Promise<StoreAnswer> {
      const requestNumber = ++lastRequestNumber;
      try {
        await saveAnswer(await request(), requestNumber);
        return get().entitlement.active ? 'active' : 'inactive';
      } catch {
        // An unreachable store is expected while offline, so it is not reported.
        return 'unknown';
      } finally {
        set({ isFirstCheckSettled: true });
      }
    }

    return {
      entitlement: NO_ENTITLEMENT,
      isFirstCheckSettled: false,

      loadCachedEntitlement: () =>
        readEntitlement(keyValueStorage).then(
          (entitlement) => set({ entitlement }),
          errorReporter.reportError,
        ),

      checkEntitlement: () => requestAnswer(() => billing.getEntitlement()),

      restorePurchases: () => {
        billing.logEvent('restore');
        return requestAnswer(() => billing.restore());
      },

      buyPlan: async (planId) => {
        billing.logEvent('purchase_started');
        try {
          const result = await billing.buy(planId);
          if (result !== 'purchased') return result;
        } catch (error) {
          errorReporter.reportError(error);
          return 'failed';
        }
        billing.logEvent('purchase_completed');
        // The purchase unlocks the app by itself. The check that follows adds `expiresAt`.
        const answer = { active: true, productId: PRODUCT_IDS[planId], expiresAt: null };
        await saveAnswer(answer, ++lastRequestNumber);
        void get().checkEntitlement();
        return 'purchased';
      },
    };
  });
}
