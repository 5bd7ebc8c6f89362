/** A proof for which the sandbox store gives no answer. */
export const STORE_DOWN_PROOF = { store: 'playStore', token: 'sandbox:store-down' };

/**
 * Creates a proof that carries the sandbox store's answer. `purchaseId` identifies the purchase:
 * the same id with a later `expiresAt` is a renewal, and with a past one a lapse.
 */
export function createSandboxProof({ purchaseId, plan, expiresAt }) {
  return { store: 'playStore', token: `sandbox:${plan}:${expiresAt}:${purchaseId}` };
}

/** The inverse of createSandboxProof; null for any other proof. */
export function parseSandboxProof({ token }) {
  const match = /^sandbox:(weekly|monthly|yearly):(\d+):([\w-]+)$/.exec(token);
  return match && { plan: match[1], expiresAt: Number(match[2]), purchaseId: match[3] };
}
