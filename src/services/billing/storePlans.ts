import { PRODUCT_IDS, type Plan, type PlanId } from './billing';
import type { StoreOffer, StoreProduct } from '../../../modules/store-billing';

function hasFreeTrial(offer: StoreOffer): boolean {
  return offer.pricingPhases.some(({ price }) => price === 0);
}

function isBasePlan(offer: StoreOffer): boolean {
  return offer.pricingPhases.length === 1;
}

/** Returns the free trial, else the base plan. The paywall states the terms of no other offer. */
export function selectOffer(products: StoreProduct[], planId: PlanId): StoreOffer {
  const productId = PRODUCT_IDS[planId];
  const product = products.find((candidate) => candidate.productId === productId);
  if (!product) throw new Error(`The store has no product with productId ${productId}`);

  const eligibleOffers = product.offers.filter(({ isEligible }) => isEligible);
  const offer = eligibleOffers.find(hasFreeTrial) ?? eligibleOffers.find(isBasePlan);
  if (!offer) throw new Error(`Product ${productId} has no base plan`);
  return offer;
}

export function buildPlan(products: StoreProduct[], planId: PlanId): Plan {
  const offer = selectOffer(products, planId);
  const recurringPhase = offer.pricingPhases.at(-1);
  if (!recurringPhase) throw new Error(`The offer for planId ${planId} has no pricingPhases`);
  return { id: planId, ...recurringPhase, trialEligible: hasFreeTrial(offer) };
}
