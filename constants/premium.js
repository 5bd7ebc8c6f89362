const DAY_MS = 24 * 60 * 60 * 1000;

/** In the order in which the paywall lists them. */
export const PLANS = [
  { plan: 'yearly', productId: 'repcall_premium_yearly', periodsPerYear: 1 },
  { plan: 'monthly', productId: 'repcall_premium_monthly', periodsPerYear: 12 },
  { plan: 'weekly', productId: 'repcall_premium_weekly', periodsPerYear: 52 },
];

export const PLAN_LABELS = {
  yearly: { name: 'Yearly', period: 'year' },
  monthly: { name: 'Monthly', period: 'month' },
  weekly: { name: 'Weekly', period: 'week' },
};

/** The free tier shows a workout until it is more than this many calendar days old. */
export const FREE_HISTORY_DAY_COUNT = 14;

/** How long a cached entitlement outlives its `expiresAt` while checks fail. */
export const GRACE_PERIOD_MS = 3 * DAY_MS;

/** The assumed remaining time of an active subscription for which the store gives no expiry. */
export const ESTIMATED_VALIDITY_MS = DAY_MS;
