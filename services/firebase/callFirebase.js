import { CloudError } from '../../domain/sync/CloudError';
import { withTimeout } from '../../utils/withTimeout';

const DEFAULT_TIMEOUT_MS = 30_000;

// Keyed by the code of Firebase or of withTimeout. Firestore's codes have no prefix.
const CODES_BY_FIREBASE_CODE = {
  timeout: 'unreachable',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'auth/invalid-credential': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/user-disabled': 'accountDisabled',
  'auth/too-many-requests': 'rateLimited',
  'auth/user-token-expired': 'signedOut',
  'auth/invalid-user-token': 'signedOut',
  // The SDK reports a failed fetch as `functions/internal` and, for Firestore, as `unknown`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  unknown: 'unreachable',
  unavailable: 'unreachable',
  'deadline-exceeded': 'unreachable',
  'permission-denied': 'permissionDenied',
  unauthenticated: 'permissionDenied',
  'invalid-argument': 'invalidInput',
};

// Keyed by the `details.reason` of an error thrown in functions/.
const CODES_BY_REASON = {
  'invalid-input': 'invalidInput',
  'rate-limited': 'rateLimited',
  'mail-failed': 'mailFailed',
  'wrong-code': 'wrongCode',
  'code-expired': 'codeExpired',
  'store-unavailable': 'storeUnavailable',
  'invalid-proof': 'invalidProof',
  'purchase-owned-by-another-account': 'purchaseOwnedByAnotherAccount',
  'account-disabled': 'accountDisabled',
  'account-deleted': 'signedOut',
  'session-revoked': 'signedOut',
  'signed-out': 'signedOut',
};

function toCloudError(error) {
  if (error instanceof CloudError) return error;
  const code = CODES_BY_REASON[error.details?.reason] ?? CODES_BY_FIREBASE_CODE[error.code];
  return new CloudError(code ?? 'unknown', error.message, error.details);
}

/**
 * Runs `sendRequest` with a timeout and rejects only with a CloudError. Without a network, the
 * SDK's own promises can stay pending for more than a minute.
 */
export async function callFirebase(sendRequest, timeoutMs = DEFAULT_TIMEOUT_MS) {
  try {
    return await withTimeout(sendRequest(), timeoutMs);
  } catch (error) {
    throw toCloudError(error);
  }
}
