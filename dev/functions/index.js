import { createFunctions } from '../../functions/createFunctions.js';
import { sendMailToOutbox } from './outbox.js';
import { verifySandboxPurchase } from './verifySandboxPurchase.js';

export { readOutbox } from './outbox.js';

export const { requestSignInCode, redeemSignInCode, verifyEntitlement, deleteAccount } =
  createFunctions({
    verifyPurchase: verifySandboxPurchase,
    sendMail: sendMailToOutbox,
    getHmacKey: () => 'emulator-hmac-key',
  });
