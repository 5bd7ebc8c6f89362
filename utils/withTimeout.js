import { CodedError } from './CodedError';

/** Settles like `promise`, or rejects with an error whose `code` is `timeout` after `timeoutMs`. */
export function withTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve, reject) => {
    timer = setTimeout(() => {
      reject(new CodedError('timeout', `No response within ${timeoutMs} ms.`));
    }, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}
