import { ListenerSet } from '@test/ListenerSet';

import type { Billing } from '../billing';
import { createStoreBilling } from '../storeBilling';
import { buildOffer, buildProducts, buildPurchase, createNativeModuleMock } from './storeFixtures';

const INACTIVE_ENTITLEMENT = { active: false, productId: null, expiresAt: null };

let nativeModule: ReturnType<typeof createNativeModuleMock>;
let billing: Billing;

beforeEach(() => {
  nativeModule = createNativeModuleMock();
  billing = createStoreBilling(nativeModule);
});

describe('getPlans', () => {
  it("returns the monthly and yearly plans with the store's prices", async () => {
    expect(await billing.getPlans()).toMatchObject([
      { id: 'monthly', displayPrice: '€3.99' },
      { id: 'yearly', displayPrice: '€29.99' },
    ]);
  });

  it('rejects when the store omits a plan', async () => {
    nativeModule.getProducts.mockResolvedValue(buildProducts().slice(0, 1));

    await expect(billing.getPlans()).rejects.toThrow('app.onehop.monthly');
  });
});

describe('getEntitlement', () => {
  it('is active with the expiry date of an App Store purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase({ expiresAt: 4_102_444_800_000 })]);

    expect(await billing.getEntitlement()).toEqual({
      active: true,
      productId: 'app.onehop.yearly',
      expiresAt: 4_102_444_800_000,
    });
  });

  it('is active with a null expiry date for a Play purchase', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.getEntitlement()).toMatchObject({ active: true, expiresAt: null });
  });

  it('is active during a grace period, when the expiry date has passed', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase({ expiresAt: 1000 })]);

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  it('is active for a cached purchase while the product fetch fails', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);
    nativeModule.getProducts.mockRejectedValue(new Error('Network error'));

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  it('is inactive when a reachable store has no purchases', async () => {
    expect(await billing.getEntitlement()).toEqual(INACTIVE_ENTITLEMENT);
  });

  it.each(['pending', 'unverified', 'upgraded'] as const)(
    'is inactive for a purchase in state %s',
    async (state) => {
      nativeModule.getPurchases.mockResolvedValue([buildPurchase({ state })]);

      expect(await billing.getEntitlement()).toEqual(INACTIVE_ENTITLEMENT);
    },
  );

  it('is inactive for a purchase of an unknown product', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase({ productId: 'app.onehop.other' })]);

    expect(await billing.getEntitlement()).toEqual(INACTIVE_ENTITLEMENT);
  });

  it('rejects when there are no purchases and the product fetch fails', async () => {
    nativeModule.getProducts.mockRejectedValue(new Error('Network error'));

    await expect(billing.getEntitlement()).rejects.toThrow('Network error');
  });

  it('rejects when there are no purchases and no products', async () => {
    nativeModule.getProducts.mockResolvedValue([]);

    await expect(billing.getEntitlement()).rejects.toThrow('no purchases and no products');
  });

  it('rejects when the purchase query fails', async () => {
    nativeModule.getPurchases.mockRejectedValue(new Error('Service disconnected'));

    await expect(billing.getEntitlement()).rejects.toThrow('Service disconnected');
  });
});

describe('buy', () => {
  it('returns purchased for a completed purchase', async () => {
    expect(await billing.buy('yearly')).toBe('purchased');
  });

  it("passes the free trial's offer token to the store", async () => {
    nativeModule.getProducts.mockResolvedValue(
      buildProducts([
        buildOffer([29.99], { offerToken: 'base' }),
        buildOffer([0, 29.99], { offerToken: 'trial' }),
      ]),
    );

    await billing.buy('yearly');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('app.onehop.yearly', 'trial');
  });

  it('passes a null offer token when the offer has none', async () => {
    await billing.buy('monthly');

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('app.onehop.monthly', null);
  });

  it.each(['cancelled', 'pending'] as const)('returns the status %s unchanged', async (status) => {
    nativeModule.purchaseProduct.mockResolvedValue({ status });

    expect(await billing.buy('yearly')).toBe(status);
  });

  it('returns pending when the flow completes with an unpaid purchase', async () => {
    const purchases = [buildPurchase({ state: 'pending' })];
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });

    expect(await billing.buy('yearly')).toBe('pending');
  });

  it('rejects when the flow completes with an unverified purchase', async () => {
    const purchases = [buildPurchase({ state: 'unverified' })];
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'completed', purchases });

    await expect(billing.buy('yearly')).rejects.toThrow('has no valid purchase');
  });

  it('returns purchased when a new query confirms an already owned product', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });
    nativeModule.getPurchases.mockResolvedValueOnce([]).mockResolvedValueOnce([buildPurchase()]);

    expect(await billing.buy('yearly')).toBe('purchased');
  });

  it('rejects when a new query does not confirm an already owned product', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({ status: 'alreadyOwned' });

    await expect(billing.buy('yearly')).rejects.toThrow('Status alreadyOwned');
  });

  it.each(['purchased', 'pending'] as const)(
    'starts no second subscription while the other plan is %s',
    async (state) => {
      nativeModule.getPurchases.mockResolvedValue([buildPurchase({ state })]);

      expect(await billing.buy('monthly')).toBe(state);
      expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
    },
  );

  it('rejects when the store refuses the purchase', async () => {
    nativeModule.purchaseProduct.mockRejectedValue(new Error('Billing unavailable'));

    await expect(billing.buy('yearly')).rejects.toThrow('Billing unavailable');
  });
});

describe('restore', () => {
  it('returns a purchase that the sync adds', async () => {
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);
    });

    expect(await billing.restore()).toMatchObject({ active: true });
  });

  it('is inactive when there is nothing to restore', async () => {
    expect(await billing.restore()).toEqual(INACTIVE_ENTITLEMENT);
  });

  it('queries the purchases on Android, which has no sync', async () => {
    nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);
    const playBilling = createStoreBilling({ ...nativeModule, syncPurchases: undefined });

    expect(await playBilling.restore()).toMatchObject({ active: true });
  });

  it('returns a cached purchase when the sync fails', async () => {
    nativeModule.syncPurchases.mockRejectedValue(new Error('Sign-in cancelled'));
    nativeModule.getPurchases.mockResolvedValue([buildPurchase()]);

    expect(await billing.restore()).toMatchObject({ active: true });
  });

  it('rejects when the sync fails and no purchase is cached', async () => {
    nativeModule.syncPurchases.mockRejectedValue(new Error('Sign-in cancelled'));

    await expect(billing.restore()).rejects.toThrow('Sign-in cancelled');
  });

  it('is the only call that prompts for sign-in', async () => {
    await Promise.all([billing.getPlans(), billing.getEntitlement(), billing.buy('yearly')]);

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('acknowledgement', () => {
  const newPurchase = buildPurchase({ isAcknowledged: false, purchaseToken: 'token' });

  it('follows a completed purchase', async () => {
    nativeModule.purchaseProduct.mockResolvedValue({
      status: 'completed',
      purchases: [newPurchase],
    });

    await billing.buy('yearly');

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token']]);
  });

  it('is retried by each entitlement check', async () => {
    nativeModule.getPurchases.mockResolvedValue([newPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValueOnce(new Error('Network error'));

    await billing.getEntitlement();
    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase.mock.calls).toEqual([['token'], ['token']]);
  });

  it('leaves the entitlement active when it fails', async () => {
    nativeModule.getPurchases.mockResolvedValue([newPurchase]);
    nativeModule.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

    expect(await billing.getEntitlement()).toMatchObject({ active: true });
  });

  it.each([
    ['an acknowledged purchase', buildPurchase({ ...newPurchase, isAcknowledged: true })],
    ['a pending purchase', buildPurchase({ ...newPurchase, state: 'pending' })],
    ['an App Store purchase', buildPurchase()],
  ])('skips %s', async (_description, purchase) => {
    nativeModule.getPurchases.mockResolvedValue([purchase]);

    await billing.getEntitlement();

    expect(nativeModule.acknowledgePurchase).not.toHaveBeenCalled();
  });
});

describe('openSubscriptionManagement', () => {
  it('passes the product id to the store', async () => {
    await billing.openSubscriptionManagement('app.onehop.yearly');

    expect(nativeModule.openSubscriptionManagement).toHaveBeenCalledWith('app.onehop.yearly');
  });
});

describe('logEvent', () => {
  it.each(['paywall_shown', 'purchase_started', 'purchase_completed', 'restore'] as const)(
    'passes the name %s and nothing else',
    (event) => {
      billing.logEvent(event);

      expect(nativeModule.logEvent.mock.calls).toEqual([[event]]);
    },
  );
});

describe('subscribeToEntitlementChanges', () => {
  let nativeListeners: ListenerSet;

  beforeEach(() => {
    nativeListeners = new ListenerSet();
    nativeModule.addListener.mockImplementation((_eventName, listener) => ({
      remove: nativeListeners.subscribe(listener),
    }));
  });

  it("calls the listener when the store's purchases change", () => {
    const listener = jest.fn();
    billing.subscribeToEntitlementChanges(listener);

    nativeListeners.emit();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('does not call an unsubscribed listener', () => {
    const listener = jest.fn();
    const unsubscribe = billing.subscribeToEntitlementChanges(listener);

    unsubscribe();
    nativeListeners.emit();

    expect(listener).not.toHaveBeenCalled();
  });
});
