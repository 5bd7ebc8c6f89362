export const MIN_PASSWORD_LENGTH = 8;
export const SIGN_IN_CODE_LENGTH = 6;

const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

export function normalizeEmail(email) {
  return email.trim().toLowerCase();
}

/** Keeps the digits of a typed or pasted code, such as "123 456". */
export function normalizeSignInCode(text) {
  return text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
}

const FIELD_VALIDATORS = {
  email: (email) => (EMAIL_PATTERN.test(normalizeEmail(email)) ? null : 'invalidEmail'),
  password: (password) => (password ? null : 'passwordMissing'),
  newPassword: (password) => (password.length >= MIN_PASSWORD_LENGTH ? null : 'weakPassword'),
  code: (code) => (code.length === SIGN_IN_CODE_LENGTH ? null : 'codeIncomplete'),
};

/** Maps each invalid field of `values` (email, password, newPassword, code) to an error code. */
export function validateCredentials(values) {
  const entries = Object.entries(values).map(([field, value]) => [
    field,
    FIELD_VALIDATORS[field](value),
  ]);
  return Object.fromEntries(entries.filter(([, errorCode]) => errorCode));
}
