import { GRACE_PERIOD_MS, PLAN_LABELS } from '../../constants/premium';
import { toDay } from '../../utils/calendar';
import { formatShortDay } from '../../utils/formatDate';
import { isEntitlementActive } from './entitlement';

function describeStatus({ expiresAt, isExpiryEstimated, willRenew }, source, now) {
  const formatTime = (time) => formatShortDay(toDay(time), toDay(now));
  if (now >= expiresAt) {
    return `Couldn’t confirm your renewal. Go online by ${formatTime(expiresAt + GRACE_PERIOD_MS)} to keep Premium.`;
  }
  if (source === 'account') return 'Active through your account';
  if (isExpiryEstimated) return willRenew === false ? 'Active, won’t renew' : 'Active';
  if (willRenew === null) return `Active until ${formatTime(expiresAt)}`;
  return `${willRenew ? 'Renews' : 'Ends'} ${formatTime(expiresAt)}`;
}

/** Returns `{ source: 'store' | 'account', planName, status }`, or null on the free tier. */
export function describeSubscription({ storeEntitlement, accountEntitlement }, now) {
  const source = isEntitlementActive(storeEntitlement, now) ? 'store' : 'account';
  const entitlement = source === 'store' ? storeEntitlement : accountEntitlement;
  if (!isEntitlementActive(entitlement, now)) return null;
  return {
    source,
    planName: PLAN_LABELS[entitlement.plan].name,
    status: describeStatus(entitlement, source, now),
  };
}
