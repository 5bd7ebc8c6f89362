// The production entry point. The polyfill comes first, because uuid needs it.
import 'react-native-get-random-values';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { openSettings, openURL } from 'expo-linking';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';

import { App } from './app/App';
import { createBilling } from './services/billing/createBilling';
import { createAppearance } from './services/createAppearance';
import { createAppState } from './services/createAppState';
import { createHaptics } from './services/createHaptics';
import { createNetwork } from './services/createNetwork';
import { createNotifications } from './services/createNotifications';
import { createScreenReader } from './services/createScreenReader';
import { createFiles } from './services/files/createFiles';
import { createProductionCloud } from './services/firebase/createProductionCloud';
import { getDevice } from './services/getDevice';
import { createVoiceServices } from './services/speech/createVoiceServices';

preventAutoHideAsync();

const clock = { now: Date.now };
const network = createNetwork();

const services = {
  storage: AsyncStorage,
  clock,
  network,
  appState: createAppState(),
  haptics: createHaptics(),
  links: { openSettings, openUrl: openURL },
  notifications: createNotifications(),
  splashScreen: { hide: hideSplashScreen },
  appearance: createAppearance(),
  screenReader: createScreenReader(),
  device: getDevice(),
  ...createVoiceServices({ network, clock }),
  billing: createBilling({ network, clock }),
  files: createFiles(),
  cloud: createProductionCloud(),
};

function ProductionRoot() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={services} />
    </SafeAreaProvider>
  );
}

registerRootComponent(ProductionRoot);
