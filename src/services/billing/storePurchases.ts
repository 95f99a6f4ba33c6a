import { PRODUCT_IDS, type PurchaseResult, type StoreEntitlement } from './billing';
import type { StoreBillingModule, StorePurchase } from '../../../modules/store-billing';

function filterPlanPurchases(
  purchases: StorePurchase[],
  state: StorePurchase['state'],
): StorePurchase[] {
  const productIds = Object.values(PRODUCT_IDS);
  return purchases.filter(
    (purchase) => purchase.state === state && productIds.includes(purchase.productId),
  );
}

/** A past `expiresAt` still counts: the store lists such a purchase only during its grace period. */
export function buildEntitlement(purchases: StorePurchase[]): StoreEntitlement {
  const [purchase] = filterPlanPurchases(purchases, 'purchased');
  if (!purchase) return { active: false, productId: null, expiresAt: null };
  return { active: true, productId: purchase.productId, expiresAt: purchase.expiresAt ?? null };
}

/** Returns null when `purchases` holds neither an active nor a pending subscription. */
export function findPurchaseResult(purchases: StorePurchase[]): PurchaseResult | null {
  if (filterPlanPurchases(purchases, 'purchased').length > 0) return 'purchased';
  if (filterPlanPurchases(purchases, 'pending').length > 0) return 'pending';
  return null;
}

/**
 * Play refunds a purchase that is not acknowledged within 3 days. Never rejects: the user has paid,
 * and the next entitlement check tries again.
 */
export async function acknowledgePurchases(
  nativeModule: StoreBillingModule,
  purchases: StorePurchase[],
): Promise<void> {
  const purchaseTokens = filterPlanPurchases(purchases, 'purchased')
    .filter(({ isAcknowledged }) => !isAcknowledged)
    .flatMap(({ purchaseToken }) => purchaseToken ?? []);
  await Promise.allSettled(
    purchaseTokens.map((purchaseToken) => nativeModule.acknowledgePurchase?.(purchaseToken)),
  );
}
