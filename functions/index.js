import { defineSecret, defineString } from 'firebase-functions/params';
import { GoogleAuth } from 'google-auth-library';
import { sendSmtpMail } from './adapters/sendSmtpMail.js';
import { verifyAppStorePurchase } from './adapters/verifyAppStorePurchase.js';
import { verifyPlayStorePurchase } from './adapters/verifyPlayStorePurchase.js';
import { createFunctions } from './createFunctions.js';

// Parameters have values only during a request. docs/server.md describes each one.
const hmacKey = defineSecret('SIGN_IN_HMAC_KEY');
const smtpUrl = defineSecret('SMTP_URL');
const appStorePrivateKey = defineSecret('APP_STORE_PRIVATE_KEY');
const mailFrom = defineString('MAIL_FROM');
const appStoreBundleId = defineString('APP_STORE_BUNDLE_ID');
const appStoreIssuerId = defineString('APP_STORE_ISSUER_ID');
const appStoreKeyId = defineString('APP_STORE_KEY_ID');
const playPackageName = defineString('PLAY_PACKAGE_NAME');

const googleAuth = new GoogleAuth({ scopes: 'https://www.googleapis.com/auth/androidpublisher' });

function verifyPurchase({ store, token }) {
  if (store === 'playStore') {
    return verifyPlayStorePurchase(token, { packageName: playPackageName.value(), googleAuth });
  }
  return verifyAppStorePurchase(token, {
    bundleId: appStoreBundleId.value(),
    issuerId: appStoreIssuerId.value(),
    keyId: appStoreKeyId.value(),
    privateKey: appStorePrivateKey.value(),
  });
}

export const { requestSignInCode, redeemSignInCode, verifyEntitlement, deleteAccount } =
  createFunctions({
    verifyPurchase,
    sendMail: (mail) => sendSmtpMail(mail, { url: smtpUrl.value(), from: mailFrom.value() }),
    getHmacKey: () => hmacKey.value(),
    secrets: {
      requestSignInCode: [hmacKey, smtpUrl],
      redeemSignInCode: [hmacKey],
      verifyEntitlement: [appStorePrivateKey],
    },
  });
