import { declaredParams } from 'firebase-functions/params';
import * as deployedFunctions from './index';

test('production deploys the four callable functions and nothing else', () => {
  expect(Object.keys(deployedFunctions).sort()).toEqual([
    'deleteAccount',
    'redeemSignInCode',
    'requestSignInCode',
    'verifyEntitlement',
  ]);
});

test('the key for codes, the SMTP address and the App Store key are secrets', () => {
  const secrets = declaredParams
    .map((param) => param.toSpec())
    .filter(({ type }) => type === 'secret');
  expect(secrets.map(({ name }) => name)).toEqual([
    'SIGN_IN_HMAC_KEY',
    'SMTP_URL',
    'APP_STORE_PRIVATE_KEY',
  ]);
});
