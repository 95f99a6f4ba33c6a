import { buildPlan, selectOffer } from '../storePlans';
import { buildOffer, buildProducts } from './storeFixtures';

const basePlan = buildOffer([29.99]);
const freeTrial = buildOffer([0, 29.99]);
const ineligibleFreeTrial = buildOffer([0, 29.99], { isEligible: false });
const discount = buildOffer([9.99, 29.99]);

describe('selectOffer', () => {
  it('prefers the free trial to the base plan', () => {
    expect(selectOffer(buildProducts([basePlan, freeTrial]), 'yearly')).toBe(freeTrial);
  });

  it('prefers the base plan to a paid introductory offer', () => {
    expect(selectOffer(buildProducts([discount, basePlan]), 'yearly')).toBe(basePlan);
  });

  it('throws when the store omits the product', () => {
    expect(() => selectOffer([], 'yearly')).toThrow('no product with productId app.onehop.yearly');
  });

  it('throws when the product has no offers', () => {
    expect(() => selectOffer(buildProducts([]), 'yearly')).toThrow('has no base plan');
  });
});

describe('buildPlan', () => {
  it.each([
    { trialEligible: true, description: 'an eligible free trial', offers: [basePlan, freeTrial] },
    { trialEligible: false, description: 'a used trial', offers: [basePlan, ineligibleFreeTrial] },
    {
      trialEligible: false,
      description: 'a paid introductory offer',
      offers: [basePlan, discount],
    },
    { trialEligible: false, description: 'the base plan alone', offers: [basePlan] },
  ])('sets trialEligible to $trialEligible for $description', ({ offers, trialEligible }) => {
    expect(buildPlan(buildProducts(offers), 'yearly').trialEligible).toBe(trialEligible);
  });

  it('takes the price from the last pricing phase', () => {
    const plan = buildPlan(buildProducts([freeTrial]), 'yearly');

    expect(plan).toMatchObject({ displayPrice: '€29.99', price: 29.99, currencyCode: 'EUR' });
  });
});
