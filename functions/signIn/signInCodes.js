import { Buffer } from 'node:buffer';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';
import { CODE_LENGTH, CODE_LIFETIME_MS, MAX_CODE_ATTEMPT_COUNT } from '../limits.js';
import { createRefusal } from '../refusals.js';

/** Stores a new code for `email` in place of any earlier one, and returns it. */
export async function issueCode(email, computeHash) {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await getCodeReference(email, computeHash).set({
    codeHash: computeHash(email, code),
    remainingAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    expiresAt: Timestamp.fromMillis(Date.now() + CODE_LIFETIME_MS),
  });
  return code;
}

/** Deletes the stored code if `code` matches it; otherwise counts the attempt and throws. */
export async function consumeCode(email, code, computeHash) {
  const reference = getCodeReference(email, computeHash);

  // The refusal is returned, because throwing would roll back the attempt count.
  const refusal = await getFirestore().runTransaction(async (transaction) => {
    const storedCode = (await transaction.get(reference)).data();
    if (!isRedeemable(storedCode)) return createRefusal('code-expired');

    if (timingSafeEqual(Buffer.from(storedCode.codeHash), Buffer.from(computeHash(email, code)))) {
      transaction.delete(reference);
      return null;
    }
    const remainingAttemptCount = storedCode.remainingAttemptCount - 1;
    transaction.update(reference, { remainingAttemptCount });
    return createRefusal('wrong-code', { remainingAttemptCount });
  });
  if (refusal) throw refusal;
}

function isRedeemable(storedCode) {
  return storedCode?.remainingAttemptCount > 0 && storedCode.expiresAt.toMillis() > Date.now();
}

function getCodeReference(email, computeHash) {
  return getFirestore().collection('signInCodes').doc(computeHash(email));
}
