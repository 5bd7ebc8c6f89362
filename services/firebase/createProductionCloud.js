import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createCloud, initializeClients } from './createCloud';

/** Returns null when the build has no Firebase configuration (see .env.example). */
export function createProductionCloud() {
  // Expo inlines a variable only where its full name is written out.
  const config = {
    apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
  };
  if (!Object.values(config).every(Boolean)) return null;

  const persistence = getReactNativePersistence(AsyncStorage);
  return createCloud(initializeClients(initializeApp(config), persistence));
}
