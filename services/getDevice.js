import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';

// Regions whose gyms stock plates in pounds.
const POUND_REGIONS = ['US', 'CA'];

export function getDevice() {
  return {
    platform: Platform.OS,
    defaultUnit: POUND_REGIONS.includes(getLocales()[0].regionCode) ? 'lb' : 'kg',
    appVersion: Constants.expoConfig.version,
  };
}
