import { PLANS } from '../../constants/premium';
import { PLANS_BY_PRODUCT_ID } from './products';

test('the server knows exactly the products that the app sells', () => {
  const appEntries = PLANS.map(({ plan, productId }) => [productId, plan]);
  expect(PLANS_BY_PRODUCT_ID).toEqual(new Map(appEntries));
});
