import { createHash } from 'node:crypto';
import { z } from 'zod';
import { InvalidProofError } from '../entitlement/InvalidProofError.js';
import { fetchJson } from './fetchJson.js';
import { PLANS_BY_PRODUCT_ID } from './products.js';

const API_ORIGIN = 'https://androidpublisher.googleapis.com';

const RENEWING_STATES = ['SUBSCRIPTION_STATE_ACTIVE', 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD'];
// CANCELED means that auto-renewal is off; the paid period still runs.
const ACCESS_STATES = [...RENEWING_STATES, 'SUBSCRIPTION_STATE_CANCELED'];

// 410 is the answer for a token that expired more than 60 days ago.
const INVALID_TOKEN_STATUSES = [400, 404, 410];

const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  linkedPurchaseToken: z.string().optional(),
  lineItems: z.array(z.object({ productId: z.string(), expiryTime: z.string().optional() })),
});

/** Asks the Play Developer API about a purchase token. createFunctions describes the result. */
export async function verifyPlayStorePurchase(token, config) {
  const subscription = await fetchSubscription(token, config);

  // A deferred plan change lists both plans, and only the running one has an expiry time.
  const [item] = subscription.lineItems
    .filter(({ productId }) => PLANS_BY_PRODUCT_ID.has(productId))
    .map(({ productId, expiryTime }) => ({ productId, expiresAt: Date.parse(expiryTime) || 0 }))
    .sort((first, second) => second.expiresAt - first.expiresAt);
  if (!item) throw new InvalidProofError('No line item has a Premium productId.');

  const { subscriptionState, linkedPurchaseToken } = subscription;
  const hasAccess = ACCESS_STATES.includes(subscriptionState) && item.expiresAt > Date.now();
  if (!hasAccess && RENEWING_STATES.includes(subscriptionState)) {
    throw new Error(`Play reports ${subscriptionState} past expiryTime; a renewal may be due.`);
  }
  return {
    key: createPurchaseKey(token),
    linkedKey: linkedPurchaseToken ? createPurchaseKey(linkedPurchaseToken) : null,
    plan: PLANS_BY_PRODUCT_ID.get(item.productId),
    expiresAt: hasAccess ? item.expiresAt : null,
  };
}

async function fetchSubscription(token, { packageName, googleAuth, apiOrigin = API_ORIGIN }) {
  const purchasesUrl = `${apiOrigin}/androidpublisher/v3/applications/${packageName}/purchases`;
  const { status, body } = await fetchJson(
    `${purchasesUrl}/subscriptionsv2/tokens/${encodeURIComponent(token)}`,
    await googleAuth.getRequestHeaders(),
  );
  if (status === 200) return subscriptionSchema.parse(body);

  const reason = body?.error?.errors?.[0]?.reason;
  const message = `The Play Developer API answered HTTP ${status}, reason ${reason}.`;
  // A wrong packageName also gives 404, and says nothing about the purchase.
  const isAboutToken = Boolean(body?.error) && reason !== 'applicationNotFound';
  if (INVALID_TOKEN_STATUSES.includes(status) && isAboutToken) throw new InvalidProofError(message);
  throw new Error(message);
}

function createPurchaseKey(token) {
  return `playStore-${createHash('sha256').update(token).digest('hex')}`;
}
