import { logger } from 'firebase-functions/logger';
import { CODE_LIFETIME_MINUTES, CODE_LIFETIME_MS } from '../limits.js';
import { createRefusal } from '../refusals.js';
import { createHasher } from './createHasher.js';
import { consumeRateLimits } from './rateLimits.js';
import { issueCode } from './signInCodes.js';

/** Mails a code. It never looks the account up, so its answer cannot reveal whether one exists. */
export async function requestSignInCode({ input: { email }, callerAddress, services }) {
  const computeHash = createHasher(services.getHmacKey());
  await consumeRateLimits(
    { hourlyCodesPerEmail: email, dailyCodesPerEmail: email, hourlyCodesPerCaller: callerAddress },
    computeHash,
  );
  const code = await issueCode(email, computeHash);

  try {
    await services.sendMail(createCodeMail(email, code));
  } catch (error) {
    // An SMTP error message may quote the recipient, so only its codes are logged.
    logger.error('sendMail failed', { code: error.code, responseCode: error.responseCode });
    throw createRefusal('mail-failed');
  }
  return { expiresInSeconds: CODE_LIFETIME_MS / 1000 };
}

function createCodeMail(email, code) {
  return {
    to: email,
    subject: `${code} is your Repcall code`,
    text: [
      `Enter this code in Repcall to sign in: ${code}`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes.`,
      "If you didn't ask for it, you can ignore this email.",
    ].join('\n\n'),
  };
}
