import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';
import { z } from 'zod';
import { deleteAccount } from './account/deleteAccount.js';
import { verifyEntitlement } from './entitlement/verifyEntitlement.js';
import { CODE_LENGTH } from './limits.js';
import { createRefusal } from './refusals.js';
import { redeemSignInCode } from './signIn/redeemSignInCode.js';
import { requestSignInCode } from './signIn/requestSignInCode.js';

const MAX_INSTANCE_COUNT = 10;
// An account may hold ten years of sets.
const DELETION_TIMEOUT_SECONDS = 540;

const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
const codeSchema = z.string().regex(/^\d+$/).length(CODE_LENGTH);
const proofSchema = z.object({
  store: z.enum(['appStore', 'playStore']),
  token: z.string().min(1).max(16_384),
});

/**
 * Builds the callable functions around the adapters that an entry point supplies.
 *
 * - `verifyPurchase(proof)` resolves with `{ key, linkedKey, plan, expiresAt }`, where `expiresAt`
 *   is null for a purchase that grants no access. It throws InvalidProofError when the proof is
 *   definitely not a purchase of this app; any other error is a failed check.
 * - `sendMail({ to, subject, text })` resolves once the mail server has accepted the message.
 * - `getHmacKey()` returns the key for codes and addresses. Secrets are readable only in a request.
 * - `secrets` lists, by function name, the Secret Manager parameters that each function may read.
 */
export function createFunctions({ verifyPurchase, sendMail, getHmacKey, secrets = {} }) {
  initializeApp();

  function createCallable(inputSchema, options, handleRequest) {
    return onCall({ maxInstances: MAX_INSTANCE_COUNT, ...options }, (request) =>
      handleRequest({
        input: parseInput(inputSchema, request.data ?? {}),
        idToken: request.auth?.token,
        callerAddress: getCallerAddress(request.rawRequest),
        services: { verifyPurchase, sendMail, getHmacKey },
      }),
    );
  }

  return {
    requestSignInCode: createCallable(
      z.object({ email: emailSchema }),
      { secrets: secrets.requestSignInCode ?? [] },
      requestSignInCode,
    ),
    redeemSignInCode: createCallable(
      z.object({ email: emailSchema, code: codeSchema }),
      { secrets: secrets.redeemSignInCode ?? [] },
      redeemSignInCode,
    ),
    verifyEntitlement: createCallable(
      z.object({ proof: proofSchema.nullish() }),
      { secrets: secrets.verifyEntitlement ?? [] },
      verifyEntitlement,
    ),
    deleteAccount: createCallable(
      z.object({}),
      { timeoutSeconds: DELETION_TIMEOUT_SECONDS },
      deleteAccount,
    ),
  };
}

function parseInput(schema, data) {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw createRefusal('invalid-input', { problems: z.prettifyError(result.error) });
  }
  return result.data;
}

// The caller can write any entry but the last, which Google's front end appends.
function getCallerAddress(httpRequest) {
  const forwardedAddresses = httpRequest.get('x-forwarded-for')?.split(',');
  return forwardedAddresses?.at(-1).trim() ?? 'unknown';
}
