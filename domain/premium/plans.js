import { PLANS } from '../../constants/premium';

export function findPlan(productId) {
  return PLANS.find((candidate) => candidate.productId === productId)?.plan ?? null;
}

export function getProductId(plan) {
  const definition = PLANS.find((candidate) => candidate.plan === plan);
  if (!definition) throw new Error(`plan must be weekly, monthly or yearly, but is ${plan}`);
  return definition.productId;
}

/** Rounds down, so that the paywall never overstates a saving. */
function calculateSavingPercent(yearlyCost, baselineYearlyCost) {
  // The tolerance keeps an exact percentage from rounding down after floating-point division.
  const percent = Math.floor(100 * (1 - yearlyCost / baselineYearlyCost) + 1e-9);
  return percent > 0 ? percent : null;
}

/**
 * Orders the store's products as the paywall lists them. `savingPercent` compares a plan with
 * twelve months of the monthly plan, and is null when it saves nothing.
 */
export function createPlanOffers(products) {
  const pricedPlans = PLANS.flatMap(({ plan, productId, periodsPerYear }) => {
    const product = products.find((candidate) => candidate.productId === productId);
    if (!product) return [];
    return { plan, displayPrice: product.displayPrice, yearlyCost: product.price * periodsPerYear };
  });
  const monthlyPlan = pricedPlans.find(({ plan }) => plan === 'monthly');
  return pricedPlans.map(({ plan, displayPrice, yearlyCost }) => ({
    plan,
    displayPrice,
    savingPercent: monthlyPlan ? calculateSavingPercent(yearlyCost, monthlyPlan.yearlyCost) : null,
  }));
}
