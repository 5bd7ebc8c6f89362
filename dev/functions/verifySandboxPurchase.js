import { InvalidProofError } from '../../functions/entitlement/InvalidProofError.js';
import { parseSandboxProof, STORE_DOWN_PROOF } from './sandboxProof.js';

export async function verifySandboxPurchase(proof) {
  if (proof.token === STORE_DOWN_PROOF.token) throw new Error('The sandbox store is down.');

  const purchase = parseSandboxProof(proof);
  if (!purchase) throw new InvalidProofError('proof.token is not a sandbox token.');

  return {
    key: `sandbox-${purchase.purchaseId}`,
    linkedKey: null,
    plan: purchase.plan,
    expiresAt: purchase.expiresAt > Date.now() ? purchase.expiresAt : null,
  };
}
