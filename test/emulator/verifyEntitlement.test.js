import { randomUUID } from 'node:crypto';
import { STORE_DOWN_PROOF } from '../../dev/functions/sandboxProof';
import { verifyEntitlement as handleVerification } from '../../functions/entitlement/verifyEntitlement';
import {
  adminAuth,
  canReadSets,
  collectOutcomes,
  createProof,
  DAY_MS,
  readClaims,
  readEntitlement,
  signInWithPassword,
  signUp,
  signUpSubscriber,
  verifyEntitlement,
} from '../support/server/emulatorServer';

const TOMORROW = Date.now() + DAY_MS;
const YESTERDAY = Date.now() - DAY_MS;
const NEXT_YEAR = Date.now() + 365 * DAY_MS;
const FREE = { premium: false, plan: null, expiresAt: null };
const INVALID_PROOF = { store: 'playStore', token: 'unknown' };

/** The sandbox store answers from the proof, so replacing it changes the store's next answer. */
async function updateClaim(session, fields) {
  const [claim] = await readClaims(session);
  await claim.ref.update(fields);
}

/** Runs the handler in this process, with a store that the test controls. */
async function verifyWithStore(session, token, verifyPurchase) {
  return handleVerification({
    input: { proof: { store: 'playStore', token } },
    idToken: await adminAuth.verifyIdToken(session.idToken),
    services: { verifyPurchase },
  });
}

describe('granting', () => {
  test('an account without a purchase is free and cannot sync', async () => {
    const session = await signUp();
    expect(await verifyEntitlement(session, null)).toEqual(FREE);
    expect(await canReadSets(session)).toBe(false);
  });

  test('an active purchase makes the account premium and lets it sync', async () => {
    const session = await signUp();
    const proof = createProof({ plan: 'weekly', expiresAt: TOMORROW });

    const entitlement = await verifyEntitlement(session, proof);

    expect(entitlement).toEqual({ premium: true, plan: 'weekly', expiresAt: TOMORROW });
    expect(await canReadSets(session)).toBe(true);
  });

  test('a second device is premium without a proof', async () => {
    const { email } = await signUpSubscriber();
    expect(await verifyEntitlement(await signInWithPassword(email))).toHaveProperty(
      'premium',
      true,
    );
  });

  test('of two purchases, the one that expires later counts', async () => {
    const session = await signUpSubscriber(createProof({ plan: 'yearly', expiresAt: NEXT_YEAR }));
    const entitlement = await verifyEntitlement(session, createProof({ expiresAt: TOMORROW }));
    expect(entitlement).toEqual({ premium: true, plan: 'yearly', expiresAt: NEXT_YEAR });
  });

  test('the rules trust a verification for 7 days', async () => {
    const session = await signUpSubscriber(createProof({ expiresAt: NEXT_YEAR }));
    const [claim] = await readClaims(session);
    const { expiresAt } = await readEntitlement(session);
    expect(expiresAt.toMillis()).toBe(claim.get('verifiedAt') + 7 * DAY_MS);
  });

  test('a renewal is found without a new proof', async () => {
    const purchaseId = randomUUID();
    const session = await signUpSubscriber(createProof({ purchaseId, expiresAt: YESTERDAY }));
    await updateClaim(session, { proof: createProof({ purchaseId, expiresAt: TOMORROW }) });

    expect(await verifyEntitlement(session)).toMatchObject({ premium: true, expiresAt: TOMORROW });
  });
});

describe('revoking', () => {
  test('a lapse ends sync', async () => {
    const purchaseId = randomUUID();
    const session = await signUpSubscriber(createProof({ purchaseId }));
    await updateClaim(session, { proof: createProof({ purchaseId, expiresAt: YESTERDAY }) });

    expect(await verifyEntitlement(session)).toEqual(FREE);
    expect(await canReadSets(session)).toBe(false);
  });

  test('a purchase that the store no longer knows is revoked', async () => {
    const session = await signUpSubscriber();
    await updateClaim(session, { proof: INVALID_PROOF });
    expect(await verifyEntitlement(session)).toEqual(FREE);
  });

  test('a failed check leaves the entitlement as it was', async () => {
    const session = await signUpSubscriber(createProof({ expiresAt: NEXT_YEAR }));
    const entitlementBefore = await readEntitlement(session);
    await updateClaim(session, { proof: STORE_DOWN_PROOF });

    expect(await verifyEntitlement(session)).toHaveProperty('premium', true);
    expect(await readEntitlement(session)).toEqual(entitlementBefore);
  });

  test('a failed check after the renewal date is an error, not a lapse', async () => {
    const session = await signUpSubscriber();
    await updateClaim(session, { proof: STORE_DOWN_PROOF, expiresAt: YESTERDAY });
    await expect(verifyEntitlement(session)).rejects.toMatchObject({
      status: 'UNAVAILABLE',
      reason: 'store-unavailable',
    });
  });

  test('a failed check of a new proof claims nothing', async () => {
    const session = await signUp();
    const result = verifyEntitlement(session, STORE_DOWN_PROOF);
    await expect(result).rejects.toHaveProperty('reason', 'store-unavailable');
    expect(await readClaims(session)).toEqual([]);
  });

  test("an invalid proof does not revoke the account's own purchase", async () => {
    await expect(verifyEntitlement(await signUpSubscriber(), INVALID_PROOF)).rejects.toMatchObject({
      reason: 'invalid-proof',
      entitlement: { premium: true },
    });
  });
});

describe('one purchase, one account', () => {
  test('a second account is refused', async () => {
    const proof = createProof();
    await signUpSubscriber(proof);
    await expect(verifyEntitlement(await signUp(), proof)).rejects.toMatchObject({
      status: 'ALREADY_EXISTS',
      reason: 'purchase-owned-by-another-account',
      entitlement: FREE,
    });
  });

  test('only one of two concurrent claims succeeds', async () => {
    const proof = createProof();
    const sessions = [await signUp(), await signUp()];
    const outcomes = await collectOutcomes(sessions.map((user) => verifyEntitlement(user, proof)));
    expect(outcomes).toEqual(['ok', 'purchase-owned-by-another-account']);
  });

  test('a purchase whose owner was deleted in the console can be claimed', async () => {
    const proof = createProof();
    await adminAuth.deleteUser((await signUpSubscriber(proof)).uid);
    expect(await verifyEntitlement(await signUp(), proof)).toHaveProperty('premium', true);
  });
});

describe('a purchase that replaces another', () => {
  let oldToken;
  let newToken;
  let newExpiresAt;

  beforeEach(() => {
    [oldToken, newToken, newExpiresAt] = [randomUUID(), randomUUID(), TOMORROW];
  });

  function submitToken(session, submittedToken) {
    return verifyWithStore(session, submittedToken, async ({ token }) =>
      token === oldToken
        ? { key: oldToken, linkedKey: null, plan: 'yearly', expiresAt: NEXT_YEAR }
        : { key: newToken, linkedKey: oldToken, plan: 'weekly', expiresAt: newExpiresAt },
    );
  }

  test('ends the old one, even if the store still reports it as active', async () => {
    const session = await signUp();
    await submitToken(session, oldToken);
    await submitToken(session, newToken);
    expect(await submitToken(session, oldToken)).toHaveProperty('plan', 'weekly');
  });

  test('leaves the old one active while it is pending', async () => {
    const session = await signUp();
    await submitToken(session, oldToken);
    newExpiresAt = null;
    expect(await submitToken(session, newToken)).toHaveProperty('plan', 'yearly');
  });

  test.each([
    ['old', 'new'],
    ['new', 'old'],
  ])(
    'after one account claims the %s token, another cannot claim the %s',
    async (first, second) => {
      const tokens = { old: oldToken, new: newToken };
      await submitToken(await signUp(), tokens[first]);
      await expect(submitToken(await signUp(), tokens[second])).rejects.toHaveProperty(
        'details.reason',
        'purchase-owned-by-another-account',
      );
    },
  );
});

describe('refused callers', () => {
  test('a signed-out caller', async () => {
    await expect(verifyEntitlement({}, createProof())).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
      reason: 'signed-out',
    });
  });

  test('a disabled account', async () => {
    const session = await signUp();
    await adminAuth.updateUser(session.uid, { disabled: true });
    await expect(verifyEntitlement(session)).rejects.toHaveProperty('reason', 'account-disabled');
  });

  test("a deleted user's unexpired token", async () => {
    const session = await signUp();
    await adminAuth.deleteUser(session.uid);

    const result = verifyEntitlement(session, createProof());

    await expect(result).rejects.toHaveProperty('reason', 'account-deleted');
    expect(await readEntitlement(session)).toBeUndefined();
  });

  test('an account that is deleted while the store answers keeps nothing', async () => {
    const session = await signUp();

    const result = verifyWithStore(session, 'token', async () => {
      await adminAuth.deleteUser(session.uid);
      return { key: randomUUID(), linkedKey: null, plan: 'weekly', expiresAt: TOMORROW };
    });

    await expect(result).rejects.toHaveProperty('details.reason', 'account-deleted');
    expect(await readEntitlement(session)).toBeUndefined();
    expect(await readClaims(session)).toEqual([]);
  });

  test.each([{ store: 'other', token: 'token' }, { store: 'appStore', token: '' }, 'token'])(
    'the malformed proof %j',
    async (proof) => {
      const result = verifyEntitlement(await signUp(), proof);
      await expect(result).rejects.toHaveProperty('reason', 'invalid-input');
    },
  );
});
