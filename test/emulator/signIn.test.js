import { fetchAuthMails } from '../../dev/cloud/fetchAuthMails';
import { fetchSignInCode } from '../../dev/cloud/fetchSignInCode';
import { selectAccountNotice, selectAccountUser } from '../../store/account/accountSelectors';
import { createLogin, EMULATOR_SERVER, startBuyerDevice } from '../support/emulatorDevices';
import { startDevice, waitForStatus } from '../support/syncDevices';

let email;
let password;
let device;
let actions;

beforeEach(async () => {
  ({ email, password } = createLogin());
  device = await startDevice(EMULATOR_SERVER);
  actions = device.actions;
});

async function createSignedOutAccount() {
  await actions.createAccount(email, password);
  await actions.signOut();
}

async function signInWithMailedCode() {
  await actions.requestSignInCode(email);
  await actions.signInWithCode(email, await fetchSignInCode(email));
  await waitForStatus(device, (status) => status !== 'signedOut');
}

const expectErrorCode = (promise, code) => expect(promise).rejects.toMatchObject({ code });

test('the link in the verification e-mail verifies a new account', async () => {
  await actions.createAccount(email, password);
  const [mail] = await fetchAuthMails(email);
  await fetch(mail.oobLink);
  await actions.reloadUser();
  expect(device.select(selectAccountUser)).toMatchObject({ email, isEmailVerified: true });
});

test('a password from the reset link signs in', async () => {
  await createSignedOutAccount();
  await actions.sendPasswordReset(email);
  const mail = (await fetchAuthMails(email)).find((m) => m.requestType === 'PASSWORD_RESET');
  await fetch(`${mail.oobLink}&newPassword=second-password`);
  await actions.signInWithPassword(email, 'second-password');
  await waitForStatus(device, (status) => status !== 'signedOut');
  expect(device.select(selectAccountUser).email).toBe(email);
});

test('a password reset does not reveal that an address has no account', async () => {
  await expect(actions.sendPasswordReset(email)).resolves.toBeUndefined();
});

test('a wrong password and an unknown address give the same error', async () => {
  await expectErrorCode(actions.signInWithPassword(email, password), 'invalidCredentials');
  await createSignedOutAccount();
  await expectErrorCode(actions.signInWithPassword(email, 'wrong'), 'invalidCredentials');
});

test('an address cannot be registered twice', async () => {
  await createSignedOutAccount();
  await expectErrorCode(actions.createAccount(email, password), 'emailInUse');
});

test('an e-mailed code creates a verified account', async () => {
  await signInWithMailedCode();
  expect(device.select(selectAccountUser)).toMatchObject({ email, isEmailVerified: true });
});

test('a wrong code reports the remaining attempts', async () => {
  await actions.requestSignInCode(email);
  const wrongCode = (await fetchSignInCode(email)) === '000000' ? '000001' : '000000';
  await expect(actions.signInWithCode(email, wrongCode)).rejects.toMatchObject({
    code: 'wrongCode',
    details: { remainingAttemptCount: 4 },
  });
});

test('a code sign-in to an unverified account ends the session of its password', async () => {
  const passwordDevice = await startBuyerDevice({ email, password });
  // Firebase compares sign-in and revocation times in whole seconds.
  await new Promise((resolve) => setTimeout(resolve, 1100));
  await signInWithMailedCode();
  await passwordDevice.actions.syncNow();
  await waitForStatus(passwordDevice, (status) => status === 'signedOut');
  expect(device.select(selectAccountNotice)).toBe('passwordReplaced');
});
