import { createSelector } from 'reselect';

import { describeSubscription } from '../../domain/premium/describeSubscription';
import { isEntitlementActive } from '../../domain/premium/entitlement';
import { getFirstFreeDay } from '../../domain/premium/freeTier';
import { selectToday } from '../workouts/workoutSelectors';

/** True if the device's store or the signed-in account grants Premium. */
export function selectIsPremium({ premium, evaluatedAt }) {
  return (
    isEntitlementActive(premium.storeEntitlement, evaluatedAt) ||
    isEntitlementActive(premium.accountEntitlement, evaluatedAt)
  );
}

/** The oldest day whose workouts and voice logs may be shown, or null for a subscriber. */
export const selectFirstVisibleDay = createSelector(
  [selectIsPremium, selectToday],
  (isPremium, today) => (isPremium ? null : getFirstFreeDay(today)),
);

/** What the server needs to verify this device's subscription: `{ store, token }`, or null. */
export const selectPurchaseProof = (state) => state.premium.proof;

/** `pending` or `suspended` while the store holds a subscription that grants nothing, else null. */
export const selectPaymentState = (state) => state.premium.storeEntitlement?.paymentState ?? null;

export const selectSubscription = createSelector(
  [(state) => state.premium, (state) => state.evaluatedAt],
  describeSubscription,
);
