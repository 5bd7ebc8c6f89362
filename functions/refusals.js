import { HttpsError } from 'firebase-functions/https';

const REFUSALS = {
  'invalid-input': ['invalid-argument', 'The request data does not match the input schema.'],
  'rate-limited': ['resource-exhausted', 'The rate limit is reached; see retryAfterSeconds.'],
  'mail-failed': ['unavailable', 'The mail server did not accept the message.'],
  'wrong-code': ['permission-denied', 'The code does not match the one sent to this address.'],
  'code-expired': ['failed-precondition', 'This address has no valid code.'],
  'signed-out': ['unauthenticated', 'The request has no ID token.'],
  'session-revoked': ['unauthenticated', 'The ID token is revoked.'],
  'account-disabled': ['unauthenticated', 'The account is disabled.'],
  'account-deleted': ['unauthenticated', 'The account no longer exists.'],
  'invalid-proof': ['invalid-argument', 'The proof is not a purchase of this app.'],
  'purchase-owned-by-another-account': ['already-exists', 'Another account owns the purchase.'],
  'store-unavailable': ['unavailable', 'The store gave no definite answer.'],
};

/** Creates the error that a callable function throws. The app branches on `details.reason`. */
export function createRefusal(reason, details = {}) {
  const [code, message] = REFUSALS[reason];
  return new HttpsError(code, message, { reason, ...details });
}
