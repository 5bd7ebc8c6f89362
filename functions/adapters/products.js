// The same ids on both stores. They repeat constants/premium.js, which a deploy does not upload.
export const PLANS_BY_PRODUCT_ID = new Map([
  ['repcall_premium_weekly', 'weekly'],
  ['repcall_premium_monthly', 'monthly'],
  ['repcall_premium_yearly', 'yearly'],
]);
