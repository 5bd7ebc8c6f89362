import { createEntitlement, findNextExpiryTime, isEntitlementActive } from './entitlement';

const DAY_MS = 86_400_000;
const NOW = Date.UTC(2027, 0, 15);

function createPurchase(overrides) {
  return {
    plan: 'monthly',
    state: 'active',
    expiresAt: NOW + 10 * DAY_MS,
    willRenew: true,
    proof: { store: 'appStore', token: 'jws' },
    ...overrides,
  };
}

describe('createEntitlement', () => {
  test('grants nothing without a purchase', () => {
    expect(createEntitlement([], NOW)).toMatchObject({ premium: false, paymentState: null });
  });

  test('takes the plan and expiry of an active purchase', () => {
    expect(createEntitlement([createPurchase()], NOW)).toMatchObject({
      premium: true,
      plan: 'monthly',
      expiresAt: NOW + 10 * DAY_MS,
      isExpiryEstimated: false,
      checkedAt: NOW,
    });
  });

  test('prefers the purchase that expires last', () => {
    const yearly = createPurchase({ plan: 'yearly', expiresAt: NOW + 300 * DAY_MS });
    expect(createEntitlement([createPurchase(), yearly], NOW).plan).toBe('yearly');
  });

  test.each([
    ['no expiry', null],
    ['an expiry in the past', NOW - DAY_MS],
  ])('estimates one day for an active purchase with %s', (description, expiresAt) => {
    expect(createEntitlement([createPurchase({ expiresAt })], NOW)).toMatchObject({
      premium: true,
      expiresAt: NOW + DAY_MS,
      isExpiryEstimated: true,
    });
  });

  test.each(['pending', 'suspended'])('grants nothing for a %s purchase', (state) => {
    expect(createEntitlement([createPurchase({ state })], NOW)).toMatchObject({
      premium: false,
      paymentState: state,
      proof: null,
    });
  });
});

describe('isEntitlementActive', () => {
  const entitlement = { premium: true, expiresAt: NOW };

  test.each([
    ['at the expiry', NOW, true],
    ['in the last millisecond of the grace period', NOW + 3 * DAY_MS - 1, true],
    ['at the end of the grace period', NOW + 3 * DAY_MS, false],
  ])('%s', (description, now, expected) => {
    expect(isEntitlementActive(entitlement, now)).toBe(expected);
  });

  test('gives no grace period after a check that found no subscription', () => {
    expect(isEntitlementActive({ premium: false, expiresAt: NOW }, NOW + 1)).toBe(false);
  });

  test('is false without an entitlement', () => {
    expect(isEntitlementActive(null, NOW)).toBe(false);
  });
});

describe('findNextExpiryTime', () => {
  const entitlements = [null, { premium: true, expiresAt: NOW }];

  test.each([
    ['the expiry before it', NOW - 1, NOW],
    ['the end of the grace period from the expiry on', NOW, NOW + 3 * DAY_MS],
    ['null after the grace period', NOW + 3 * DAY_MS, null],
  ])('returns %s', (description, now, expected) => {
    expect(findNextExpiryTime(entitlements, now)).toBe(expected);
  });
});
