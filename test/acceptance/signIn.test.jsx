import { screen } from '@testing-library/react-native';

import { CloudError } from '../../domain/sync/CloudError';
import { fillField, renderSignIn, submitLogin } from '../support/renderAccountApp';
import { advanceTime, press, renderApp, restartApp } from '../support/renderApp';
import { FIRST_LOGIN } from '../support/syncDevices';

const NEW_LOGIN = { email: 'new@example.com', password: 'new-password' };

async function requestCode(email) {
  await press('Email me a code instead');
  fillField('Email', email);
  await press('Send code');
}

async function enterCode(code) {
  fillField('6-digit code', code);
  await advanceTime(50);
}

test('a build without Firebase configuration says that sign-in is unavailable', async () => {
  await renderApp();
  await press('Settings');
  await press(/^Sign in/);
  expect(screen.getByText('Sign-in is unavailable')).toBeOnTheScreen();
});

describe('password', () => {
  test('signing in returns to Settings, which shows the account', async () => {
    await renderSignIn();
    await submitLogin(FIRST_LOGIN);
    expect(screen.getByText(FIRST_LOGIN.email)).toBeOnTheScreen();
  });

  test('the session survives a restart', async () => {
    const { services } = await renderSignIn();
    await submitLogin(FIRST_LOGIN);
    await restartApp(services);
    await press('Workout menu');
    await press('Settings');
    expect(screen.getByText(FIRST_LOGIN.email)).toBeOnTheScreen();
  });

  test('an invalid address is reported without a request', async () => {
    const { services } = await renderSignIn();
    const interceptor = jest.fn();
    services.cloud.controls.setInterceptor(interceptor);
    await submitLogin({ email: 'lifter', password: 'password' });
    expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
    expect(interceptor).not.toHaveBeenCalled();
  });

  test('a wrong password is explained, and the typed address stays', async () => {
    await renderSignIn();
    await submitLogin({ ...FIRST_LOGIN, password: 'wrong' });
    expect(screen.getByText(/don’t match/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(FIRST_LOGIN.email)).toBeOnTheScreen();
  });

  test('being offline is named as the cause', async () => {
    const { services } = await renderSignIn();
    services.network.controls.setOnline(false);
    await submitLogin(FIRST_LOGIN);
    expect(screen.getByText(/^You’re offline/)).toBeOnTheScreen();
  });

  test('a server that is down makes sign-in unavailable', async () => {
    const { services } = await renderSignIn();
    services.cloud.controls.setInterceptor(() => {
      throw new CloudError('unreachable', 'Connection refused');
    });
    await submitLogin(FIRST_LOGIN);
    expect(screen.getByText(/^Accounts are unavailable/)).toBeOnTheScreen();
  });

  test('a slow sign-in says so, and ignores a second tap', async () => {
    const { services } = await renderSignIn();
    const interceptor = jest.fn(() => new Promise(() => {}));
    services.cloud.controls.setInterceptor(interceptor);
    await submitLogin(FIRST_LOGIN);
    await press('Sign in');
    await advanceTime(5000);
    expect(screen.getByText(/^Still working/)).toBeOnTheScreen();
    expect(interceptor).toHaveBeenCalledTimes(1);
  });

  test('a sign-in that fails after the lifter has left is still reported', async () => {
    const { services } = await renderSignIn();
    services.cloud.controls.setInterceptor(
      () => new Promise((resolve) => setTimeout(resolve, 9000)),
    );
    await submitLogin({ ...FIRST_LOGIN, password: 'wrong' });
    await press('Back');
    await advanceTime(9000);
    expect(screen.getByText(/don’t match/)).toBeOnTheScreen();
  });

  test('a reset link is mailed to the typed address', async () => {
    const { server } = await renderSignIn();
    fillField('Email', FIRST_LOGIN.email);
    await press('Forgot password?');
    await press('Send reset link');
    expect(screen.getByText('Check your inbox')).toBeOnTheScreen();
    expect(server.accounts.mails).toEqual([{ type: 'passwordReset', email: FIRST_LOGIN.email }]);
  });
});

describe('new account', () => {
  test('gets a verification email', async () => {
    const { server } = await renderSignIn();
    await press('Create account');
    await submitLogin(NEW_LOGIN, 'Create account');
    expect(server.accounts.mails).toEqual([{ type: 'verification', email: NEW_LOGIN.email }]);
  });

  test.each([
    ['a short password', { ...NEW_LOGIN, password: 'short' }, /^Use at least 8/],
    ['an address in use', FIRST_LOGIN, /already has an account/],
  ])('is refused for %s', async (title, login, expectedMessage) => {
    await renderSignIn();
    await press('Create account');
    await submitLogin(login, 'Create account');
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('emailed code', () => {
  test('signs in at the sixth digit', async () => {
    const { server } = await renderSignIn();
    await requestCode(NEW_LOGIN.email);
    await enterCode(server.accounts.mails[0].code);
    expect(screen.getByText(NEW_LOGIN.email)).toBeOnTheScreen();
  });

  test('a wrong code shows the remaining tries', async () => {
    await renderSignIn();
    await requestCode(NEW_LOGIN.email);
    await enterCode('000000');
    expect(screen.getByText('That code isn’t right. 4 tries left.')).toBeOnTheScreen();
  });

  test('an expired code can be replaced', async () => {
    const { server } = await renderSignIn();
    await requestCode(NEW_LOGIN.email);
    jest.setSystemTime(Date.now() + 11 * 60 * 1000);
    await enterCode(server.accounts.mails[0].code);
    expect(screen.getByText(/no longer works/)).toBeOnTheScreen();

    await press('Send a new code');
    await enterCode(server.accounts.mails[1].code);
    expect(screen.getByText(NEW_LOGIN.email)).toBeOnTheScreen();
  });

  test('the lifter is told when an unverified password was replaced', async () => {
    const { server } = await renderSignIn();
    server.addLogin({ ...NEW_LOGIN, isEmailVerified: false });
    await requestCode(NEW_LOGIN.email);
    await enterCode(server.accounts.mails[0].code);
    expect(screen.getByText('Your old password was removed')).toBeOnTheScreen();
  });
});
