import { CodedError } from '../../utils/CodedError';

/**
 * The only error that a cloud service rejects with.
 *
 * `code` is one of: unreachable, permissionDenied, invalidInput, signedOut, invalidCredentials,
 * invalidEmail, emailInUse, weakPassword, accountDisabled, rateLimited, wrongCode, codeExpired,
 * mailFailed, storeUnavailable, invalidProof, purchaseOwnedByAnotherAccount, unknown.
 * `details` may hold remainingAttemptCount, retryAfterSeconds or entitlement.
 */
export class CloudError extends CodedError {
  constructor(code, message, details = {}) {
    super(code, message);
    this.name = 'CloudError';
    this.details = details;
  }
}
