import { generateKeyPairSync } from 'node:crypto';
import { jwtVerify } from 'jose';
import { createAppStoreSigner } from '../../test/support/server/createAppStoreSigner';
import { startMockApi } from '../../test/support/server/startMockApi';
import { InvalidProofError } from '../entitlement/InvalidProofError';
import { verifyAppStorePurchase } from './verifyAppStorePurchase';

const DAY_MS = 86_400_000;
const TOMORROW = Date.now() + DAY_MS;
const YESTERDAY = Date.now() - DAY_MS;
const TRANSACTION = {
  bundleId: 'test.repcall',
  environment: 'Production',
  originalTransactionId: '1000',
  productId: 'repcall_premium_monthly',
  expiresDate: TOMORROW,
};

const signer = createAppStoreSigner();
const apiKeys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
let api;

beforeEach(async () => {
  api = await startMockApi();
});
afterEach(() => api.close());

async function createSubscription({ status = 1, renewal = {}, ...transactionOverrides } = {}) {
  const transaction = { ...TRANSACTION, ...transactionOverrides };
  return {
    status,
    originalTransactionId: transaction.originalTransactionId,
    signedTransactionInfo: await signer.signPayload(transaction),
    signedRenewalInfo: await signer.signPayload(renewal),
  };
}

async function setSubscriptions(...subscriptions) {
  const lastTransactions = await Promise.all(subscriptions.map(createSubscription));
  api.setResponse(200, { data: [{ subscriptionGroupIdentifier: '1', lastTransactions }] });
}

async function verifyTransaction(overrides) {
  return verifyAppStorePurchase(await signer.signPayload({ ...TRANSACTION, ...overrides }), {
    bundleId: 'test.repcall',
    issuerId: 'issuer-id',
    keyId: 'key-id',
    privateKey: apiKeys.privateKey.export({ type: 'pkcs8', format: 'pem' }),
    rootFingerprint: signer.rootFingerprint,
    apiOrigins: { Production: `${api.origin}/production`, Sandbox: `${api.origin}/sandbox` },
  });
}

test('an active subscription grants access until it expires', async () => {
  await setSubscriptions({});
  expect(await verifyTransaction()).toEqual({
    key: 'appStore-Production-1000',
    linkedKey: null,
    plan: 'monthly',
    expiresAt: TOMORROW,
  });
});

test('the request carries a token signed with the In-App Purchase key', async () => {
  await setSubscriptions({});
  await verifyTransaction();

  const token = api.requests[0].authorization.replace('Bearer ', '');
  const { payload, protectedHeader } = await jwtVerify(token, apiKeys.publicKey);
  expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'key-id', typ: 'JWT' });
  expect(payload).toEqual({
    iss: 'issuer-id',
    aud: 'appstoreconnect-v1',
    bid: 'test.repcall',
    iat: expect.any(Number),
    exp: expect.any(Number),
  });
});

test.each([
  ['Production', '/production/inApps/v1/subscriptions/1000'],
  ['Sandbox', '/sandbox/inApps/v1/subscriptions/1000'],
])('a %s transaction is looked up in its own environment', async (environment, url) => {
  await setSubscriptions({ environment });
  await verifyTransaction({ environment });
  expect(api.requests).toMatchObject([{ url }]);
});

test("an old proof yields the store's current plan and expiry", async () => {
  await setSubscriptions({ productId: 'repcall_premium_yearly' });
  const purchase = await verifyTransaction({ expiresDate: YESTERDAY });
  expect(purchase).toMatchObject({ plan: 'yearly', expiresAt: TOMORROW });
});

test('an active subscription past its expiry date is a failed check, not a lapse', async () => {
  await setSubscriptions({ expiresDate: YESTERDAY });
  await expect(verifyTransaction()).rejects.toMatchObject({ name: 'Error' });
});

test('the grace period grants access until its own end', async () => {
  const renewal = { gracePeriodExpiresDate: TOMORROW };
  await setSubscriptions({ status: 4, expiresDate: YESTERDAY, renewal });
  expect((await verifyTransaction()).expiresAt).toBe(TOMORROW);
});

test.each([
  ['an expired', 2],
  ['a billing-retry', 3],
  ['a revoked', 5],
])('%s subscription grants no access', async (_, status) => {
  await setSubscriptions({ status });
  expect((await verifyTransaction()).expiresAt).toBeNull();
});

test("the customer's other subscription does not count for this purchase", async () => {
  await setSubscriptions({ originalTransactionId: '2000' }, { status: 2 });
  expect((await verifyTransaction()).expiresAt).toBeNull();
});

test.each([
  ['another app', { bundleId: 'test.other' }],
  ['a local StoreKit test', { environment: 'Xcode' }],
])('a transaction of %s is invalid without a request', async (_, overrides) => {
  await expect(verifyTransaction(overrides)).rejects.toThrow(InvalidProofError);
  expect(api.requests).toEqual([]);
});

test('an unknown product is invalid', async () => {
  await setSubscriptions({ productId: 'other' });
  await expect(verifyTransaction()).rejects.toThrow(InvalidProofError);
});

test.each([
  [400, 4000006],
  [404, 4040010],
  [404, 4040005],
  [404, 4040001],
])('HTTP %i with errorCode %i is a definite answer', async (status, errorCode) => {
  api.setResponse(status, { errorCode });
  await expect(verifyTransaction()).rejects.toThrow(InvalidProofError);
});

test.each([
  [401, 'Unauthenticated'],
  [404, { errorCode: 4040003 }],
  [404, { errorCode: 4040006 }],
  [429, { errorCode: 4290000 }],
  [500, { errorCode: 5000001 }],
  [200, '<html>'],
  [200, { data: [] }],
])('HTTP %i with body %j is a failed check', async (status, body) => {
  api.setResponse(status, body);
  await expect(verifyTransaction()).rejects.not.toBeInstanceOf(InvalidProofError);
});

test('a dropped connection is a failed check', async () => {
  api.dropConnections();
  await expect(verifyTransaction()).rejects.not.toBeInstanceOf(InvalidProofError);
});
