import { createHmac } from 'node:crypto';

/** Returns `computeHash(...parts)`: the HMAC-SHA-256 of the parts, in hexadecimal. */
export function createHasher(key) {
  return (...parts) => createHmac('sha256', key).update(JSON.stringify(parts)).digest('hex');
}
