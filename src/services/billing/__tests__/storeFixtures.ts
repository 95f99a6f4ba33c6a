import type {
  PricingPhase,
  StoreBillingModule,
  StoreOffer,
  StoreProduct,
  StorePurchase,
} from '../../../../modules/store-billing';

function buildPricingPhase(price: number): PricingPhase {
  return { displayPrice: `€${price.toFixed(2)}`, price, currencyCode: 'EUR' };
}

export function buildOffer(prices: number[], overrides: Partial<StoreOffer> = {}): StoreOffer {
  return { pricingPhases: prices.map(buildPricingPhase), isEligible: true, ...overrides };
}

export function buildProducts(yearlyOffers = [buildOffer([29.99])]): StoreProduct[] {
  return [
    { productId: 'app.onehop.yearly', offers: yearlyOffers },
    { productId: 'app.onehop.monthly', offers: [buildOffer([3.99])] },
  ];
}

export function buildPurchase(overrides: Partial<StorePurchase> = {}): StorePurchase {
  return { productId: 'app.onehop.yearly', state: 'purchased', ...overrides };
}

/** A reachable store with both plans and no purchases, in which a purchase succeeds. */
export function createNativeModuleMock(): jest.Mocked<Required<StoreBillingModule>> {
  return {
    getProducts: jest.fn().mockResolvedValue(buildProducts()),
    getPurchases: jest.fn().mockResolvedValue([]),
    purchaseProduct: jest
      .fn()
      .mockResolvedValue({ status: 'completed', purchases: [buildPurchase()] }),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    logEvent: jest.fn(),
    addListener: jest.fn(),
  };
}
