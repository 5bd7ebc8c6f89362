import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { createAppStoreAdapter } from './createAppStoreAdapter';
import { createPlayStoreAdapter } from './createPlayStoreAdapter';
import { createStoreBilling } from './createStoreBilling';

export function createBilling({ network, clock }) {
  const nativeModule = requireNativeModule('StoreBilling');
  const adapter =
    Platform.OS === 'ios'
      ? createAppStoreAdapter(nativeModule)
      : createPlayStoreAdapter(nativeModule, Constants.expoConfig.android.package);

  function subscribe(listener) {
    const subscription = nativeModule.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  }

  return createStoreBilling({ adapter, subscribe, network, clock });
}
