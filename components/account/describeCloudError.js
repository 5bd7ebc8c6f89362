import { MIN_PASSWORD_LENGTH, SIGN_IN_CODE_LENGTH } from '../../domain/sync/credentials';
import { formatDuration } from '../../utils/formatDate';
import { formatCount } from '../../utils/formatNumber';

const MESSAGES = {
  invalidEmail: 'Enter an email address like name@example.com.',
  passwordMissing: 'Enter your password.',
  weakPassword: `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
  codeIncomplete: `Enter all ${SIGN_IN_CODE_LENGTH} digits.`,
  invalidInput: 'That wasn’t accepted. Check what you typed and try again.',
  invalidCredentials: 'That email and password don’t match. Try again, or get a code by email.',
  emailInUse: 'This address already has an account. Sign in instead.',
  accountDisabled: 'This account has been disabled.',
  rateLimited: 'Too many tries. Wait a few minutes and try again.',
  codeExpired: 'That code no longer works. Send a new one.',
  mailFailed: 'We couldn’t send the email. Check the address and try again.',
  signedOut: 'Your sign-in has expired. Sign in again to continue.',
  storeUnavailable: 'The store didn’t confirm your subscription. Try again in a few minutes.',
  unreachable: 'Accounts are unavailable right now. Try again later. Logging still works.',
  offline: 'You’re offline. Reconnect and try again.',
  writeFailed: 'Your phone is out of space. Free some up and try again.',
};

/** The lifter's explanation of a CloudError, or of a `{ code }` from validation. */
export function describeCloudError({ code, details = {} }, { isOnline = true } = {}) {
  if (code === 'unreachable' && !isOnline) return MESSAGES.offline;
  if (code === 'rateLimited' && details.retryAfterSeconds) {
    return `Too many tries. Try again in ${formatDuration(details.retryAfterSeconds * 1000)}.`;
  }
  if (code === 'wrongCode') {
    const count = details.remainingAttemptCount;
    const advice = count > 0 ? `${formatCount(count, 'try', 'tries')} left.` : 'Send a new one.';
    return `That code isn’t right. ${advice}`;
  }
  return MESSAGES[code] ?? 'Something went wrong. Try again.';
}
