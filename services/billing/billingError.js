import { CodedError } from '../../utils/CodedError';

const CODES_BY_STORE_CODE = {
  NETWORK_ERROR: 'unreachable',
  timeout: 'unreachable',
  BILLING_UNAVAILABLE: 'notAllowed',
  PRODUCT_UNAVAILABLE: 'productUnavailable',
};

/** `code` is `unreachable`, `notAllowed`, `productUnavailable`, `suspended` or `failed`. */
export class BillingError extends CodedError {}

export function toBillingError(error) {
  if (error instanceof BillingError) return error;
  const code = CODES_BY_STORE_CODE[error.code] ?? 'failed';
  return new BillingError(code, error.message, { cause: error });
}
