import { press, waitForText } from '../sceneSteps.mjs';

const EMAIL = 'lifter@example.com';
const OTHER_EMAIL = 'training.partner@example.com';
const PASSWORD = 'squat-rack';

/** Replaces the emulators with an in-memory cloud, whose server is `window.cloudServer`. */
async function connectFakeCloud(page, loginOptions = { isSubscriber: true }) {
  const logins = [
    { email: EMAIL, password: PASSWORD, ...loginOptions },
    { email: OTHER_EMAIL, password: PASSWORD, isSubscriber: true },
  ];
  await page.evaluate((accounts) => {
    const preview = window.repcallPreview;
    window.cloudServer = preview.createFakeCloudServer(preview.services);
    accounts.forEach(window.cloudServer.addLogin);
    return preview.replaceServices({ cloud: window.cloudServer.createClient(preview.services) });
  }, logins);
}

/** Lets `allowedCount` requests of `methodName` through. Later ones fail with `code`, or hang. */
function blockRequests(page, methodName, { code, allowedCount = 0 } = {}) {
  return page.evaluate(
    (rule) =>
      window.repcallPreview.services.cloud.controls.setInterceptor((name) => {
        if (name !== rule.methodName || rule.allowedCount-- > 0) return undefined;
        if (rule.code) throw Object.assign(new Error(`${name} failed`), { code: rule.code });
        return new Promise(() => {});
      }),
    { methodName, code, allowedCount },
  );
}

const goOffline = (page) =>
  page.evaluate(() => window.repcallPreview.services.network.controls.setOnline(false));

const fillField = (page, label, text) => page.getByLabel(label, { exact: true }).fill(text);

async function openSignIn(page, loginOptions) {
  await connectFakeCloud(page, loginOptions);
  await press(page, 'Settings');
  await press(page, /^Sign in/);
}

async function submitPassword(page, { email = EMAIL, password = PASSWORD } = {}) {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
  await press(page, 'Sign in');
}

async function requestCode(page, loginOptions) {
  await openSignIn(page, loginOptions);
  await press(page, 'Email me a code instead');
  await fillField(page, 'Email', EMAIL);
  await press(page, 'Send code');
}

/** Signs in after `prepare(page)`, and ends on Settings once it shows `text`. */
async function showSettings(page, text, { loginOptions, prepare } = {}) {
  await openSignIn(page, loginOptions);
  await prepare?.(page);
  await submitPassword(page);
  await page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

async function showAccount(page, text, options) {
  await showSettings(page, text, options);
  await press(page, /^Account/);
}

async function switchAccount(page, options) {
  await showAccount(page, 'Backing up your log…', options);
  await press(page, 'Sign out');
  await press(page, 'Sign out');
  await press(page, 'Sign in');
  await submitPassword(page, { email: OTHER_EMAIL });
  await waitForText(page, 'Keep this phone’s workouts?');
}

const STALLED_UPLOAD = {
  prepare: (page) => blockRequests(page, 'putRecord', { allowedCount: 420 }),
};
const FAILED_UPLOAD = {
  prepare: (page) => blockRequests(page, 'putRecord', { code: 'unreachable' }),
};

/** Returns a scene that runs `steps` in order; a string step waits for that text. */
function defineScene(name, steps, options) {
  async function run(page) {
    for (const step of steps)
      await (typeof step === 'string' ? waitForText(page, step) : step(page));
  }
  return { name, run, ...options };
}

const pressStep = (name) => (page) => press(page, name);
const defineHistoryScene = (name, steps) => defineScene(name, steps, { history: 'month' });
const showSyncedAccount = (page) => showAccount(page, 'Up to date');

export const SCENES = [
  defineScene('sign-in', [openSignIn]),
  defineScene('sign-in-invalid', [openSignIn, pressStep('Sign in'), 'Enter your password.']),
  defineScene('sign-in-refused', [
    openSignIn,
    (page) => submitPassword(page, { password: 'wrong-password' }),
    'don’t match',
  ]),
  defineScene('sign-in-offline', [openSignIn, goOffline, submitPassword, 'You’re offline']),
  defineScene('sign-in-slow', [
    openSignIn,
    (page) => blockRequests(page, 'signInWithPassword'),
    submitPassword,
    'Still working',
  ]),
  defineScene('sign-in-create', [openSignIn, pressStep('Create account')]),
  defineScene('sign-in-request-code', [openSignIn, pressStep('Email me a code instead')]),
  defineScene('sign-in-enter-code', [
    requestCode,
    (page) => fillField(page, '6-digit code', '482'),
  ]),
  defineScene('sign-in-wrong-code', [
    requestCode,
    (page) => fillField(page, '6-digit code', '111111'),
    '4 tries left',
  ]),
  defineScene('sign-in-password-replaced', [
    (page) => requestCode(page, { isEmailVerified: false }),
    'Enter your code',
    async (page) =>
      fillField(page, '6-digit code', await page.evaluate('cloudServer.accounts.mails[0].code')),
    'password was removed',
  ]),
  defineScene('sign-in-reset', [openSignIn, pressStep('Forgot password?')]),
  defineScene('sign-in-reset-sent', [
    openSignIn,
    pressStep('Forgot password?'),
    (page) => fillField(page, 'Email', EMAIL),
    pressStep('Send reset link'),
    'Check your inbox',
  ]),
  defineScene('sign-in-unavailable', [
    (page) => page.evaluate(() => window.repcallPreview.replaceServices({ cloud: null })),
    pressStep('Settings'),
    pressStep(/^Sign in/),
  ]),

  defineHistoryScene('account-settings-synced', [(page) => showSettings(page, 'Up to date')]),
  defineHistoryScene('account-settings-progress', [
    (page) => showSettings(page, /^400 of/, STALLED_UPLOAD),
  ]),
  defineHistoryScene('account-settings-failed', [
    (page) => showSettings(page, 'Couldn’t sync', FAILED_UPLOAD),
  ]),
  defineHistoryScene('account-settings-free', [
    (page) => showSettings(page, 'Sync needs Premium', { loginOptions: {} }),
  ]),
  defineHistoryScene('account-synced', [showSyncedAccount]),
  defineHistoryScene('account-progress', [(page) => showAccount(page, /^400 of/, STALLED_UPLOAD)]),
  defineHistoryScene('account-failed', [
    (page) => showAccount(page, 'Couldn’t sync', FAILED_UPLOAD),
  ]),
  defineHistoryScene('account-offline', [showSyncedAccount, goOffline]),
  defineHistoryScene('account-free-unverified', [
    (page) => showAccount(page, 'Sync needs Premium', { loginOptions: { isEmailVerified: false } }),
  ]),
  defineHistoryScene('account-lapsed', [
    showSyncedAccount,
    (page) => page.evaluate("cloudServer.setPremiumExpiry('user-1', 0)"),
    pressStep('Sync now'),
    'Sync is paused',
  ]),
  defineScene('account-check-failed', [
    (page) =>
      showAccount(page, 'Couldn’t check', {
        prepare: () => blockRequests(page, 'verifyEntitlement', { code: 'unreachable' }),
      }),
  ]),
  defineScene('account-sign-out', [showSyncedAccount, pressStep('Sign out')]),
  defineScene('account-signed-out', [
    showSyncedAccount,
    pressStep('Sign out'),
    pressStep('Sign out'),
  ]),
  defineScene('account-delete', [showSyncedAccount, pressStep('Delete account')]),
  defineScene('account-delete-offline', [
    showSyncedAccount,
    pressStep('Delete account'),
    (page) => page.getByRole('switch', { name: 'Also wipe this device' }).click(),
    goOffline,
    pressStep('Delete and wipe device'),
    'You’re offline',
  ]),
  defineHistoryScene('account-merge-or-replace', [(page) => switchAccount(page, STALLED_UPLOAD)]),
  defineHistoryScene('account-replace', [
    (page) => switchAccount(page, STALLED_UPLOAD),
    pressStep(/^Replace/),
  ]),
];
