import { GoogleAuth, OAuth2Client } from 'google-auth-library';
import { startMockApi } from '../../test/support/server/startMockApi';
import { InvalidProofError } from '../entitlement/InvalidProofError';
import { verifyPlayStorePurchase } from './verifyPlayStorePurchase';

const DAY_MS = 86_400_000;
const TOMORROW = Date.now() + DAY_MS;
const YESTERDAY = Date.now() - DAY_MS;

// A fixed access token keeps the library from looking for credentials.
const authClient = new OAuth2Client({ credentials: { access_token: 'access-token' } });
const googleAuth = new GoogleAuth({ authClient, projectId: 'demo-repcall' });
let api;

beforeEach(async () => {
  api = await startMockApi();
});
afterEach(() => api.close());

function createLineItem(plan, expiresAt) {
  return { productId: `repcall_premium_${plan}`, expiryTime: new Date(expiresAt).toISOString() };
}

function setSubscription({ state = 'ACTIVE', ...fields } = {}) {
  api.setResponse(200, {
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    lineItems: [createLineItem('yearly', TOMORROW)],
    ...fields,
  });
}

function createErrorBody(reason) {
  return { error: { errors: [{ reason }] } };
}

function verifyToken(token = 'purchase-token') {
  const config = { packageName: 'test.repcall', googleAuth, apiOrigin: api.origin };
  return verifyPlayStorePurchase(token, config);
}

test('the request carries the access token and the encoded purchase token', async () => {
  setSubscription();
  await verifyToken('a/b?c');
  expect(api.requests).toEqual([
    {
      url: '/androidpublisher/v3/applications/test.repcall/purchases/subscriptionsv2/tokens/a%2Fb%3Fc',
      authorization: 'Bearer access-token',
    },
  ]);
});

test.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('%s grants access', async (state) => {
  setSubscription({ state });
  expect(await verifyToken()).toMatchObject({ plan: 'yearly', expiresAt: TOMORROW });
});

test.each(['PENDING', 'PENDING_PURCHASE_CANCELED', 'ON_HOLD', 'PAUSED', 'EXPIRED', 'NEW_STATE'])(
  '%s grants no access',
  async (state) => {
    setSubscription({ state });
    expect((await verifyToken()).expiresAt).toBeNull();
  },
);

test('a cancelled subscription grants no access after its expiry time', async () => {
  setSubscription({ state: 'CANCELED', lineItems: [createLineItem('weekly', YESTERDAY)] });
  expect((await verifyToken()).expiresAt).toBeNull();
});

test('an active subscription past its expiry time is a failed check, not a lapse', async () => {
  setSubscription({ lineItems: [createLineItem('weekly', YESTERDAY)] });
  await expect(verifyToken()).rejects.toMatchObject({ name: 'Error' });
});

test('a deferred plan change yields the plan that is running', async () => {
  const nextItem = { productId: 'repcall_premium_yearly' };
  setSubscription({ lineItems: [nextItem, createLineItem('weekly', TOMORROW)] });
  expect(await verifyToken()).toMatchObject({ plan: 'weekly', expiresAt: TOMORROW });
});

test('a new token links to the key of the token that it replaced', async () => {
  setSubscription();
  const oldPurchase = await verifyToken('old-token');
  setSubscription({ linkedPurchaseToken: 'old-token' });
  const newPurchase = await verifyToken('new-token');

  expect(newPurchase.linkedKey).toBe(oldPurchase.key);
  expect(newPurchase.key).not.toBe(oldPurchase.key);
});

test('an unknown product is invalid', async () => {
  setSubscription({ lineItems: [createLineItem('lifetime', TOMORROW)] });
  await expect(verifyToken()).rejects.toThrow(InvalidProofError);
});

test.each([
  [400, 'invalid'],
  [404, 'purchaseTokenNotFound'],
  [410, 'subscriptionNoLongerAvailable'],
])('HTTP %i (%s) is a definite answer', async (status, reason) => {
  api.setResponse(status, createErrorBody(reason));
  await expect(verifyToken()).rejects.toThrow(InvalidProofError);
});

test.each([
  [401, createErrorBody('permissionDenied')],
  [403, createErrorBody('accessNotConfigured')],
  [404, createErrorBody('applicationNotFound')],
  [404, '<html>'],
  [429, createErrorBody('rateLimitExceeded')],
  [503, createErrorBody('backendError')],
  [200, {}],
])('HTTP %i with body %j is a failed check', async (status, body) => {
  api.setResponse(status, body);
  await expect(verifyToken()).rejects.not.toBeInstanceOf(InvalidProofError);
});

test('a dropped connection is a failed check', async () => {
  api.dropConnections();
  await expect(verifyToken()).rejects.not.toBeInstanceOf(InvalidProofError);
});
