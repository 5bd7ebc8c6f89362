import { decodeJwt, importPKCS8, SignJWT } from 'jose';
import { InvalidProofError } from '../entitlement/InvalidProofError.js';
import { fetchJson } from './fetchJson.js';
import { PLANS_BY_PRODUCT_ID } from './products.js';
import { verifyAppleSignature } from './verifyAppleSignature.js';

// App Review buys in the sandbox with the production build, so both environments count.
const API_ORIGINS = {
  Production: 'https://api.storekit.apple.com',
  Sandbox: 'https://api.storekit-sandbox.apple.com',
};

const STATUS_ACTIVE = 1;
const STATUS_GRACE_PERIOD = 4;

// Invalid transaction id; account, original transaction id or transaction id not found.
const FINAL_ERROR_CODES = [4000006, 4040001, 4040005, 4040010];

/**
 * Asks the App Store Server API about a signed transaction. Only the signature shows that the
 * caller made the purchase, since an id can be guessed. createFunctions describes the result.
 */
export async function verifyAppStorePurchase(signedTransaction, config) {
  const transaction = await verifyAppleSignature(signedTransaction, config.rootFingerprint);
  if (transaction.bundleId !== config.bundleId) {
    throw new InvalidProofError(`The transaction belongs to bundleId ${transaction.bundleId}.`);
  }

  const { status, signedTransactionInfo, signedRenewalInfo } = await fetchSubscription(
    transaction,
    config,
  );
  // These came from Apple over TLS, so their signatures need no check.
  const { productId, expiresDate } = decodeJwt(signedTransactionInfo);
  if (!PLANS_BY_PRODUCT_ID.has(productId)) {
    throw new InvalidProofError(`productId ${productId} is not a Premium plan.`);
  }

  let expiresAt = null;
  if (status === STATUS_ACTIVE) expiresAt = expiresDate;
  if (status === STATUS_GRACE_PERIOD) {
    expiresAt = decodeJwt(signedRenewalInfo).gracePeriodExpiresDate ?? 0;
  }
  if (expiresAt !== null && expiresAt <= Date.now()) {
    throw new Error(`The App Store reports status ${status} past its end; a renewal may be due.`);
  }

  return {
    key: `appStore-${transaction.environment}-${transaction.originalTransactionId}`,
    linkedKey: null,
    plan: PLANS_BY_PRODUCT_ID.get(productId),
    expiresAt,
  };
}

async function fetchSubscription({ environment, originalTransactionId }, config) {
  const origin = (config.apiOrigins ?? API_ORIGINS)[environment];
  if (!origin) throw new InvalidProofError(`environment ${environment} has no server API.`);

  const { status, body } = await fetchJson(
    `${origin}/inApps/v1/subscriptions/${originalTransactionId}`,
    { authorization: `Bearer ${await createApiToken(config)}` },
  );
  if (status !== 200) {
    const message = `The App Store answered HTTP ${status}, errorCode ${body?.errorCode}.`;
    if (FINAL_ERROR_CODES.includes(body?.errorCode)) throw new InvalidProofError(message);
    throw new Error(message);
  }

  // The response lists every subscription that the customer has in this app.
  const subscription = body.data
    .flatMap((group) => group.lastTransactions)
    .find((candidate) => candidate.originalTransactionId === originalTransactionId);
  if (!subscription) throw new Error('The App Store did not list the originalTransactionId.');
  return subscription;
}

async function createApiToken({ bundleId, issuerId, keyId, privateKey }) {
  return new SignJWT({ bid: bundleId })
    .setProtectedHeader({ alg: 'ES256', kid: keyId, typ: 'JWT' })
    .setIssuer(issuerId)
    .setAudience('appstoreconnect-v1')
    .setIssuedAt()
    .setExpirationTime('5m')
    .sign(await importPKCS8(privateKey, 'ES256'));
}
