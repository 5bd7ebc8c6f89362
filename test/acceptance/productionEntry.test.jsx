// Launches index.js with its real adapters and libraries. Only the native modules are mocks.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { randomBytes } from 'node:crypto';
import { Appearance, NativeModules } from 'react-native';

import { App } from '../../app/App';
import { THEMES } from '../../constants/tokens';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { advanceTime, press } from '../support/renderApp';

const LAUNCH_DURATION_MS = 100;

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: require('../../app.json').expo },
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-system-ui', () => ({ setBackgroundColorAsync: jest.fn(async () => {}) }));
jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const {
    createFakeRecognitionModule,
  } = require('../../dev/fakes/speech/createFakeRecognitionModule');
  const network = require('../../dev/fakes/createFakeDeviceServices').createFakeNetwork();
  const nativeModules = {
    StoreBilling: { addListener: () => ({ remove() {} }), getPurchases: async () => [] },
    ExpoSpeechRecognition: createFakeRecognitionModule({ network, onChange() {} })
      .recognitionModule,
  };
  return {
    ...expo,
    isRunningInExpoGo: () => false,
    registerRootComponent: jest.fn(),
    requireNativeModule: (name) => nativeModules[name] ?? expo.requireNativeModule(name),
  };
});

async function launchProductionApp() {
  const [Root] = registerRootComponent.mock.lastCall;
  render(<Root />);
  await advanceTime(LAUNCH_DURATION_MS);
}

async function completeOnboarding() {
  await launchProductionApp();
  await press('Continue');
  await press('Continue');
}

function simulatePhoneRuntime() {
  // jest-expo has no mocks of these two Android modules.
  globalThis.expo.modules.ExpoNotificationChannelManager = {};
  globalThis.expo.modules.ExpoNotificationChannelGroupManager = {};

  // Hermes has no `crypto`, so record ids depend on the polyfill and its native module. Without
  // the hook, the polyfill assumes a remote debugger and falls back to Math.random.
  delete globalThis.crypto;
  globalThis.nativeCallSyncHook = () => {};
  NativeModules.RNGetRandomValues = {
    getRandomBase64: (byteCount) => randomBytes(byteCount).toString('base64'),
  };
}

beforeAll(() => {
  simulatePhoneRuntime();
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'test-key';
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-repcall';
  process.env.EXPO_PUBLIC_FIREBASE_APP_ID = 'test-app';
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  require('../../index');
});

beforeEach(() => AsyncStorage.clear());

test('the splash screen gives way to onboarding', async () => {
  await launchProductionApp();
  expect(screen.getByText('Welcome to Repcall')).toBeOnTheScreen();
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a saved set survives a relaunch', async () => {
  await completeOnboarding();
  await press('Add set');
  await press('Save set');

  screen.unmount();
  await launchProductionApp();
  expect(screen.getByRole('button', { name: /^Set 1, / })).toBeOnTheScreen();
});

test('a launch without an account sends no request', async () => {
  await completeOnboarding();
  expect(fetch).not.toHaveBeenCalled();
});

test('the theme setting reaches the operating system', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  await completeOnboarding();
  await press('Settings');
  await press(/^Theme/);
  fireEvent.press(screen.getByRole('radio', { name: 'Dark' }));
  await advanceTime(LAUNCH_DURATION_MS);

  expect(setColorScheme.mock.calls).toEqual([['unspecified'], ['dark']]);
  expect(SystemUI.setBackgroundColorAsync).toHaveBeenLastCalledWith(THEMES.dark.colors.background);
});

test('every member of a fake service exists in production', async () => {
  await launchProductionApp();
  const { services } = screen.UNSAFE_getByType(App).props;

  const missingMembers = Object.entries(createFakeServices()).flatMap(([serviceName, fake]) =>
    Object.keys(fake ?? {})
      .filter((member) => member !== 'controls' && services[serviceName]?.[member] === undefined)
      .map((member) => `${serviceName}.${member}`),
  );
  expect(missingMembers).toEqual([]);
});
