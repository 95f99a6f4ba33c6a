import {
  PRODUCT_IDS,
  type Billing,
  type PlanId,
  type PurchaseResult,
  type StoreEntitlement,
} from './billing';
import { buildPlan, selectOffer } from './storePlans';
import { acknowledgePurchases, buildEntitlement, findPurchaseResult } from './storePurchases';
import type {
  PurchaseOutcome,
  StoreBillingModule,
  StorePurchase,
} from '../../../modules/store-billing';

export function createStoreBilling(nativeModule: StoreBillingModule): Billing {
  const productIds = Object.values(PRODUCT_IDS);

  async function loadPurchases(): Promise<StorePurchase[]> {
    const purchases = await nativeModule.getPurchases();
    void acknowledgePurchases(nativeModule, purchases);
    return purchases;
  }

  async function getEntitlement(): Promise<StoreEntitlement> {
    const entitlement = buildEntitlement(await loadPurchases());
    if (entitlement.active) return entitlement;

    // An empty offline cache also has no purchases. A product fetch shows that the store answers.
    const products = await nativeModule.getProducts(productIds);
    if (products.length === 0) throw new Error('The store returned no purchases and no products');
    return entitlement;
  }

  async function restorePurchases(): Promise<StoreEntitlement> {
    try {
      await nativeModule.syncPurchases?.();
    } catch (syncError) {
      // Without the sync, only an active subscription is a definite answer.
      const entitlement = buildEntitlement(await loadPurchases());
      if (entitlement.active) return entitlement;
      throw syncError;
    }
    return getEntitlement();
  }

  async function resolveOutcome(outcome: PurchaseOutcome): Promise<PurchaseResult | null> {
    switch (outcome.status) {
      case 'completed':
        void acknowledgePurchases(nativeModule, outcome.purchases);
        return findPurchaseResult(outcome.purchases);
      case 'alreadyOwned':
        return findPurchaseResult(await loadPurchases());
      case 'cancelled':
      case 'pending':
        return outcome.status;
    }
  }

  async function buyPlan(planId: PlanId): Promise<PurchaseResult> {
    // The plans are separate products on Play, which would bill a subscriber for both.
    const existingResult = findPurchaseResult(await loadPurchases());
    if (existingResult) return existingResult;

    const productId = PRODUCT_IDS[planId];
    const offer = selectOffer(await nativeModule.getProducts([productId]), planId);
    const outcome = await nativeModule.purchaseProduct(productId, offer.offerToken ?? null);
    const result = await resolveOutcome(outcome);
    if (result) return result;
    throw new Error(`Status ${outcome.status} for productId ${productId} has no valid purchase`);
  }

  return {
    getPlans: async () => {
      const products = await nativeModule.getProducts(productIds);
      return [buildPlan(products, 'monthly'), buildPlan(products, 'yearly')];
    },
    buy: buyPlan,
    restore: restorePurchases,
    getEntitlement,
    openSubscriptionManagement: (productId) => nativeModule.openSubscriptionManagement(productId),
    logEvent: (event) => nativeModule.logEvent(event),
    subscribeToEntitlementChanges: (listener) => {
      const subscription = nativeModule.addListener('onPurchasesChanged', listener);
      return () => subscription.remove();
    },
  };
}
