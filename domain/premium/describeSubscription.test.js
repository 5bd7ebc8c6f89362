import { toTimestamp } from '../../utils/calendar';
import { describeSubscription } from './describeSubscription';

const NOW = toTimestamp('2027-01-15 12:00');
const ENTITLEMENT = {
  premium: true,
  plan: 'monthly',
  expiresAt: toTimestamp('2027-02-10 12:00'),
  isExpiryEstimated: false,
  willRenew: true,
};

test.each([
  ['a renewing subscription', {}, 'Renews Feb 10'],
  ['a cancelled subscription', { willRenew: false }, 'Ends Feb 10'],
  ['an unknown renewal state', { willRenew: null }, 'Active until Feb 10'],
  ['an estimated expiry, without a date', { isExpiryEstimated: true }, 'Active'],
  [
    'the grace period',
    { expiresAt: toTimestamp('2027-01-14 12:00') },
    'Couldn’t confirm your renewal. Go online by Jan 17 to keep Premium.',
  ],
])('describes %s', (description, changes, expectedStatus) => {
  const storeEntitlement = { ...ENTITLEMENT, ...changes };
  expect(describeSubscription({ storeEntitlement }, NOW).status).toBe(expectedStatus);
});

test('falls back to the account', () => {
  expect(describeSubscription({ accountEntitlement: ENTITLEMENT }, NOW)).toEqual({
    source: 'account',
    planName: 'Monthly',
    status: 'Active through your account',
  });
});

test('returns null on the free tier', () => {
  expect(describeSubscription({ storeEntitlement: { premium: false } }, NOW)).toBeNull();
});
