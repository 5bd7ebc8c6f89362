import { createFakeBilling } from './createFakeBilling';
import {
  createFakeAppState,
  createFakeClock,
  createFakeHaptics,
  createFakeLinks,
  createFakeNetwork,
  createFakeNotifications,
} from './createFakeDeviceServices';
import { createFakeFiles } from './createFakeFiles';
import { createFakeVoiceServices } from './createFakeVoiceServices';
import { createMemoryStorage } from './createMemoryStorage';

/** Returns a complete `services` object of fakes, except for those in `overrides`. */
export function createFakeServices(overrides = {}) {
  const {
    storage = createMemoryStorage(),
    clock = createFakeClock(),
    network = createFakeNetwork(),
  } = overrides;
  return {
    storage,
    clock,
    network,
    appState: createFakeAppState(),
    haptics: createFakeHaptics(),
    links: createFakeLinks(),
    notifications: createFakeNotifications(),
    splashScreen: { hide() {} },
    appearance: { setThemePreference() {}, setBackgroundColor() {} },
    screenReader: { moveFocus() {} },
    device: { platform: 'ios', defaultUnit: 'lb', appVersion: '1.0.0' },
    ...createFakeVoiceServices({ network, clock }),
    billing: createFakeBilling({ network, clock, storage }),
    files: createFakeFiles(),
    cloud: null,
    ...overrides,
  };
}
