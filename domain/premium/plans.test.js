import { createPlanOffers, getProductId } from './plans';

function createOffers(pricesByPlan) {
  return createPlanOffers(
    Object.entries(pricesByPlan).map(([plan, price]) => ({
      productId: getProductId(plan),
      displayPrice: `${price} €`,
      price,
    })),
  );
}

test('lists the longest plan first, whatever order the store uses', () => {
  const offers = createOffers({ monthly: 5, weekly: 2, yearly: 30 });
  expect(offers.map(({ plan }) => plan)).toEqual(['yearly', 'monthly', 'weekly']);
});

test('omits a plan that the store does not sell', () => {
  expect(createOffers({ yearly: 30 })).toEqual([
    { plan: 'yearly', displayPrice: '30 €', savingPercent: null },
  ]);
});

test('rounds a saving down', () => {
  expect(createOffers({ monthly: 4.99, yearly: 29.99 })[0].savingPercent).toBe(49);
});

test('keeps an exact saving', () => {
  expect(createOffers({ monthly: 5, yearly: 48 })[0].savingPercent).toBe(20);
});

test('claims no saving for a plan that costs more than the monthly plan', () => {
  expect(createOffers({ monthly: 5, weekly: 2 })[1].savingPercent).toBeNull();
});

test('getProductId names an unknown plan', () => {
  expect(() => getProductId('daily')).toThrow('daily');
});
