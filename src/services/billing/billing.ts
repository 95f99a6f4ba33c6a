export type PlanId = 'monthly' | 'yearly';

/** The same in App Store Connect and the Play Console. */
export const PRODUCT_IDS: Record<PlanId, string> = {
  monthly: 'app.onehop.monthly',
  yearly: 'app.onehop.yearly',
};

export const TRIAL_DAY_COUNT = 14;

export interface Plan {
  id: PlanId;
  /** The recurring price, formatted by the store. */
  displayPrice: string;
  /** The recurring price in major units of `currencyCode`. */
  price: number;
  currencyCode: string;
  trialEligible: boolean;
}

export interface StoreEntitlement {
  active: boolean;
  productId: string | null;
  /** Always null on Android, where a purchase carries no expiry date. */
  expiresAt: number | null;
}

/** `pending` awaits approval or payment, and grants nothing yet. */
export type PurchaseResult = 'purchased' | 'cancelled' | 'pending';

export type PurchaseEvent = 'paywall_shown' | 'purchase_started' | 'purchase_completed' | 'restore';

/** Each promise rejects when the store is unreachable or refuses. */
export interface Billing {
  getPlans(): Promise<Plan[]>;
  buy(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<StoreEntitlement>;
  /** Resolves only with a definite answer. A rejection means that the entitlement is unknown. */
  getEntitlement(): Promise<StoreEntitlement>;
  openSubscriptionManagement(productId: string | null): Promise<void>;
  /** Records the event name alone, with no identifier. */
  logEvent(event: PurchaseEvent): void;
  /** Reports renewals, refunds and approved pending purchases. Returns the unsubscribe function. */
  subscribeToEntitlementChanges(listener: () => void): () => void;
}
