import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import { fetchSignInCode } from '../../dev/cloud/fetchSignInCode';
import {
  adminAuth,
  adminFirestore,
  callFunction,
  canReadSets,
  collectOutcomes,
  createEmail,
  createProof,
  readEntitlement,
  requestCode,
  signInWithCode,
  signInWithPassword,
  signUp,
  signUpSubscriber,
  verifyEntitlement,
} from '../support/server/emulatorServer';

const MINUTE_MS = 60_000;
let email;

beforeEach(async () => {
  email = createEmail();
  await adminFirestore.recursiveDelete(adminFirestore.collection('signInCodes'));
  await adminFirestore.recursiveDelete(adminFirestore.collection('rateLimits'));
});

function redeemCode(code, options) {
  return callFunction('redeemSignInCode', { email, code }, options);
}

function createWrongCode(code) {
  return code === '000000' ? '000001' : '000000';
}

async function repeatCall(callCount, call) {
  for (let index = 0; index < callCount; index += 1) await call();
}

async function readDocuments(collection) {
  return (await adminFirestore.collection(collection).get()).docs;
}

/** Moves every stored expiry of `collection` back, as if `minutes` had passed. */
async function advanceTime(collection, minutes) {
  for (const document of await readDocuments(collection)) {
    const expiresAt = document.get('expiresAt').toMillis() - minutes * MINUTE_MS;
    await document.ref.update({ expiresAt: Timestamp.fromMillis(expiresAt) });
  }
}

describe('requesting a code', () => {
  test('the answer is the same whether or not an account exists', async () => {
    const account = await signUp();
    const knownAnswer = await callFunction('requestSignInCode', { email: account.email });
    const unknownAnswer = await callFunction('requestSignInCode', { email });
    expect([knownAnswer, unknownAnswer]).toEqual(Array(2).fill({ expiresInSeconds: 600 }));
  });

  test('creates no account', async () => {
    await requestCode(email);
    await expect(adminAuth.getUserByEmail(email)).rejects.toHaveProperty(
      'code',
      'auth/user-not-found',
    );
  });

  test('stores a hash, and neither the code nor the address', async () => {
    await requestCode(email);
    const [storedCode] = await readDocuments('signInCodes');

    expect(storedCode.id).toMatch(/^[0-9a-f]{64}$/);
    expect(storedCode.data()).toEqual({
      codeHash: expect.stringMatching(/^[0-9a-f]{64}$/),
      remainingAttemptCount: 5,
      expiresAt: expect.any(Timestamp),
    });
  });

  test.each([{}, { email: 'lifter' }, { email: 'a@repcall.test,b@repcall.test' }, { email: 1 }])(
    'refuses the input %j',
    async (input) => {
      await expect(callFunction('requestSignInCode', input)).rejects.toMatchObject({
        status: 'INVALID_ARGUMENT',
        reason: 'invalid-input',
        problems: expect.stringContaining('email'),
      });
    },
  );

  test('reports a mail that the server refused', async () => {
    await expect(requestCode('lifter@undeliverable.test')).rejects.toMatchObject({
      status: 'UNAVAILABLE',
      reason: 'mail-failed',
    });
  });
});

describe('rate limits', () => {
  test('the sixth code for an address in an hour is refused, with the time to wait', async () => {
    await repeatCall(5, () => requestCode(email));
    await advanceTime('rateLimits', 40);

    await expect(requestCode(email)).rejects.toMatchObject({
      status: 'RESOURCE_EXHAUSTED',
      reason: 'rate-limited',
      retryAfterSeconds: expect.closeTo(20 * 60, -3),
    });
  });

  test('the eleventh code for an address in a day is refused', async () => {
    await repeatCall(2, async () => {
      await repeatCall(5, () => requestCode(email));
      await advanceTime('rateLimits', 60);
    });
    await expect(requestCode(email)).rejects.toHaveProperty('reason', 'rate-limited');
  });

  test('a refused request leaves the last code valid', async () => {
    await repeatCall(5, () => requestCode(email));
    await expect(requestCode(email)).rejects.toHaveProperty('reason', 'rate-limited');
    expect(await redeemCode(await fetchSignInCode(email))).toHaveProperty('customToken');
  });

  test('concurrent requests cannot exceed the limit', async () => {
    await repeatCall(3, () => requestCode(email));
    const outcomes = await collectOutcomes([1, 2, 3].map(() => requestCode(email)));
    expect(outcomes).toEqual(['ok', 'ok', 'rate-limited']);
  });

  test('a caller gets 20 codes an hour, whatever it forwards as its address', async () => {
    const requestAsCaller = () =>
      callFunction(
        'requestSignInCode',
        { email: createEmail() },
        { callerAddress: `${randomUUID()}, 192.0.2.1` },
      );
    await repeatCall(20, requestAsCaller);
    await expect(requestAsCaller()).rejects.toHaveProperty('reason', 'rate-limited');
  });

  test('a caller gets 100 attempts an hour', async () => {
    const redeemAsCaller = () => redeemCode('000000', { callerAddress: '192.0.2.1' });
    await expect(redeemAsCaller()).rejects.toHaveProperty('reason', 'code-expired');
    const [counter] = await readDocuments('rateLimits');
    await counter.ref.update({ count: 99 });

    await expect(redeemAsCaller()).rejects.toHaveProperty('reason', 'code-expired');
    await expect(redeemAsCaller()).rejects.toHaveProperty('reason', 'rate-limited');
  });
});

describe('redeeming a code', () => {
  test('a new address gets a verified account', async () => {
    const { uid, wasPasswordReplaced } = await signInWithCode(email);
    expect(await adminAuth.getUser(uid)).toMatchObject({ email, emailVerified: true });
    expect(wasPasswordReplaced).toBe(false);
  });

  test('case and surrounding spaces in the address do not matter', async () => {
    const code = await requestCode(` ${email.toUpperCase()} `);
    expect(await redeemCode(code)).toHaveProperty('customToken');
  });

  test('a code works once', async () => {
    const code = await requestCode(email);
    await redeemCode(code);
    await expect(redeemCode(code)).rejects.toHaveProperty('reason', 'code-expired');
  });

  test('only one of several concurrent redemptions succeeds', async () => {
    const code = await requestCode(email);
    const outcomes = await collectOutcomes([1, 2, 3].map(() => redeemCode(code)));
    expect(outcomes).toEqual(['code-expired', 'code-expired', 'ok']);
  });

  test('a code works after 9 minutes', async () => {
    const code = await requestCode(email);
    await advanceTime('signInCodes', 9);
    expect(await redeemCode(code)).toHaveProperty('customToken');
  });

  test('a code is refused after 10 minutes', async () => {
    const code = await requestCode(email);
    await advanceTime('signInCodes', 10);
    await expect(redeemCode(code)).rejects.toHaveProperty('reason', 'code-expired');
  });

  test('a new code replaces the earlier one', async () => {
    const earlierCode = await requestCode(email);
    await requestCode(email);
    await expect(redeemCode(earlierCode)).rejects.toHaveProperty('reason', 'wrong-code');
  });

  test("another address's code is refused", async () => {
    const code = await requestCode(createEmail());
    await expect(redeemCode(code)).rejects.toHaveProperty('reason', 'code-expired');
  });

  test('a wrong code reports the remaining attempts', async () => {
    await expect(redeemCode(createWrongCode(await requestCode(email)))).rejects.toMatchObject({
      status: 'PERMISSION_DENIED',
      reason: 'wrong-code',
      remainingAttemptCount: 4,
    });
  });

  test('the fifth attempt can succeed', async () => {
    const code = await requestCode(email);
    await repeatCall(4, () => collectOutcomes([redeemCode(createWrongCode(code))]));
    expect(await redeemCode(code)).toHaveProperty('customToken');
  });

  test('the right code is refused after five wrong ones', async () => {
    const code = await requestCode(email);
    await repeatCall(5, () => collectOutcomes([redeemCode(createWrongCode(code))]));
    await expect(redeemCode(code)).rejects.toHaveProperty('reason', 'code-expired');
  });

  test('concurrent attempts cannot exceed the limit', async () => {
    const wrongCode = createWrongCode(await requestCode(email));
    await repeatCall(3, () => collectOutcomes([redeemCode(wrongCode)]));
    const outcomes = await collectOutcomes([1, 2, 3].map(() => redeemCode(wrongCode)));
    expect(outcomes).toEqual(['code-expired', 'wrong-code', 'wrong-code']);
  });

  test.each(['12345', '1234567', '12345a', 123456])('refuses the code %j', async (code) => {
    await expect(redeemCode(code)).rejects.toHaveProperty('reason', 'invalid-input');
  });

  test('a disabled account gets no token', async () => {
    await adminAuth.createUser({ email, disabled: true });
    await expect(signInWithCode(email)).rejects.toHaveProperty('reason', 'account-disabled');
  });

  test('a verified account keeps its password and its sessions', async () => {
    const account = await signUpSubscriber();
    await adminAuth.updateUser(account.uid, { emailVerified: true });

    const session = await signInWithCode(account.email);

    expect(session).toMatchObject({ uid: account.uid, wasPasswordReplaced: false });
    expect(await signInWithPassword(account.email)).toHaveProperty('uid', account.uid);
    expect(await canReadSets(account)).toBe(true);
  });
});

describe('the first code sign-in to an unverified account', () => {
  let passwordSession;
  let codeSession;

  beforeAll(async () => {
    passwordSession = await signUpSubscriber();
    codeSession = await signInWithCode(passwordSession.email);
  });

  test('reaches the same account and reports the replaced password', () => {
    expect(codeSession).toMatchObject({ uid: passwordSession.uid, wasPasswordReplaced: true });
  });

  test('the old password no longer signs in', async () => {
    await expect(signInWithPassword(passwordSession.email)).rejects.toThrow('INVALID_PASSWORD');
  });

  test('the rules refuse the old session and accept the new one', async () => {
    expect(await canReadSets(passwordSession)).toBe(false);
    expect(await canReadSets(codeSession)).toBe(true);
  });

  test.each(['verifyEntitlement', 'deleteAccount'])('%s refuses the old session', async (name) => {
    await expect(callFunction(name, {}, passwordSession)).rejects.toMatchObject({
      status: 'UNAUTHENTICATED',
      reason: 'session-revoked',
    });
  });

  test('a later purchase preserves the revocation', async () => {
    const { validAfterSeconds } = await readEntitlement(codeSession);
    await verifyEntitlement(codeSession, createProof());

    expect(await readEntitlement(codeSession)).toMatchObject({ validAfterSeconds });
    expect(await canReadSets(passwordSession)).toBe(false);
  });

  test('the next code sign-in replaces nothing', async () => {
    const nextSession = await signInWithCode(passwordSession.email);
    expect(nextSession.wasPasswordReplaced).toBe(false);
  });
});
