import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';

import {
  PRODUCT_IDS,
  TRIAL_DAY_COUNT,
  type Billing,
  type Plan,
  type PlanId,
  type PurchaseEvent,
  type PurchaseResult,
  type StoreEntitlement,
} from '@/services/billing/billing';
import type { Clock } from '@/services/clock';
import { ListenerSet } from '@test/ListenerSet';

export const BILLING_MODES = ['succeed', 'cancel', 'fail', 'pending', 'slow', 'offline'] as const;

interface FakeBillingState {
  mode: (typeof BILLING_MODES)[number];
  /** Renews indefinitely, until it is set to null. */
  subscription: { planId: PlanId; renewsAt: number } | null;
  /** A purchase that this phone learns of only through Restore. */
  restorablePlanId: PlanId | null;
  isTrialUsed: boolean;
}

export const INITIAL_BILLING_STATE: FakeBillingState = {
  mode: 'succeed',
  subscription: null,
  restorablePlanId: null,
  isTrialUsed: false,
};

const SLOW_RESPONSE_MS = 8000;
const PLAN_MONTH_COUNTS: Record<PlanId, number> = { monthly: 1, yearly: 12 };

export class FakeBilling implements Billing {
  state: FakeBillingState;
  readonly events: PurchaseEvent[] = [];
  readonly stateListeners = new ListenerSet();

  constructor(
    private readonly clock: Clock,
    state: Partial<FakeBillingState> = {},
  ) {
    this.state = { ...INITIAL_BILLING_STATE, ...state };
  }

  /** Changes the store's side and notifies the app, as an expiry or an approval does. */
  setState(changes: Partial<FakeBillingState>): void {
    this.state = { ...this.state, ...changes };
    this.stateListeners.emit();
  }

  startSubscription(planId: PlanId): void {
    const now = this.clock.getTime();
    const isTrial = planId === 'yearly' && !this.state.isTrialUsed;
    const renewalDate = isTrial
      ? addDays(now, TRIAL_DAY_COUNT)
      : addMonths(now, PLAN_MONTH_COUNTS[planId]);
    this.setState({
      subscription: { planId, renewsAt: renewalDate.getTime() },
      restorablePlanId: null,
      isTrialUsed: this.state.isTrialUsed || isTrial,
    });
  }

  async getPlans(): Promise<Plan[]> {
    await this.simulateNetwork();
    const trialEligible = !this.state.isTrialUsed;
    return [
      {
        id: 'monthly',
        displayPrice: '$3.99',
        price: 3.99,
        currencyCode: 'USD',
        trialEligible: false,
      },
      { id: 'yearly', displayPrice: '$29.99', price: 29.99, currencyCode: 'USD', trialEligible },
    ];
  }

  async buy(planId: PlanId): Promise<PurchaseResult> {
    await this.simulateNetwork();
    if (this.state.mode === 'fail') throw new Error(`FakeBilling refused to sell planId ${planId}`);
    if (this.state.mode === 'cancel') return 'cancelled';
    if (this.state.mode === 'pending') return 'pending';
    this.startSubscription(planId);
    return 'purchased';
  }

  restore(): Promise<StoreEntitlement> {
    if (this.state.restorablePlanId) this.startSubscription(this.state.restorablePlanId);
    return this.getEntitlement();
  }

  async getEntitlement(): Promise<StoreEntitlement> {
    await this.simulateNetwork();
    const { subscription } = this.state;
    if (!subscription) return { active: false, productId: null, expiresAt: null };

    let expiresAt = subscription.renewsAt;
    while (expiresAt <= this.clock.getTime()) {
      expiresAt = addMonths(expiresAt, PLAN_MONTH_COUNTS[subscription.planId]).getTime();
    }
    return { active: true, productId: PRODUCT_IDS[subscription.planId], expiresAt };
  }

  openSubscriptionManagement(): Promise<void> {
    return this.simulateNetwork();
  }

  logEvent(event: PurchaseEvent): void {
    this.events.push(event);
  }

  subscribeToEntitlementChanges(listener: () => void): () => void {
    return this.stateListeners.subscribe(listener);
  }

  private async simulateNetwork(): Promise<void> {
    if (this.state.mode === 'offline') throw new Error('FakeBilling mode is offline');
    if (this.state.mode === 'slow') {
      await new Promise((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }
}
