import AsyncStorage from '@react-native-async-storage/async-storage';
import { setLogLevel } from 'firebase/firestore/lite';

import { createProductionCloud } from './createProductionCloud';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The SDK prints each failed request.
setLogLevel('silent');
// After a failed fetch, the Auth SDK leaves its 30 s timer running, which would keep Jest open.
jest.useFakeTimers();

const ENVIRONMENT = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'test-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-repcall',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'test-app',
};

beforeEach(() => {
  Object.assign(process.env, ENVIRONMENT);
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
});

afterEach(() => {
  for (const name of Object.keys(ENVIRONMENT)) delete process.env[name];
  jest.restoreAllMocks();
});

test.each(Object.keys(ENVIRONMENT))('there is no cloud without %s', (name) => {
  delete process.env[name];
  expect(createProductionCloud()).toBeNull();
});

describe('offline, with a session in AsyncStorage', () => {
  let cloud;

  beforeEach(async () => {
    const storedUser = {
      uid: 'user-1',
      email: 'lifter@example.com',
      emailVerified: true,
      isAnonymous: false,
      stsTokenManager: { refreshToken: 'a', accessToken: 'b', expirationTime: Date.now() + 1e7 },
    };
    await AsyncStorage.setItem('firebase:authUser:test-key:[DEFAULT]', JSON.stringify(storedUser));
    // Firebase initialises its default app only once.
    cloud ??= createProductionCloud();
  });

  test('the user is restored', async () => {
    const user = await new Promise((resolve) => cloud.subscribeToUser(resolve));
    expect(user).toEqual({ uid: 'user-1', email: 'lifter@example.com', isEmailVerified: true });
  });

  test.each([
    ['signInWithPassword', ['lifter@example.com', 'password']],
    ['verifyEntitlement', [null]],
    ['fetchPage', ['user-1', 'sets', null, 10]],
    ['putRecord', ['user-1', 'sets', { id: 'set-1' }]],
  ])('%s rejects as unreachable', async (methodName, args) => {
    await expect(cloud[methodName](...args)).rejects.toMatchObject({ code: 'unreachable' });
    expect(fetch).toHaveBeenCalled();
  });
});
