const MINUTE_MS = 60 * 1000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MINUTES = 10;
export const CODE_LIFETIME_MS = CODE_LIFETIME_MINUTES * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;

export const RATE_LIMITS = {
  hourlyCodesPerEmail: { maxCount: 5, windowMs: HOUR_MS },
  dailyCodesPerEmail: { maxCount: 10, windowMs: DAY_MS },
  hourlyCodesPerCaller: { maxCount: 20, windowMs: HOUR_MS },
  hourlyAttemptsPerCaller: { maxCount: 100, windowMs: HOUR_MS },
};

/** No store notifies the server of a refund, so a verification permits sync only for this long. */
export const VERIFICATION_LIFETIME_MS = 7 * DAY_MS;

/** The timeout of a request to a store or the mail server. */
export const REQUEST_TIMEOUT_MS = 10_000;
