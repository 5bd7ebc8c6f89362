import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ErrorBoundary } from '../components/ErrorBoundary';
import { ServicesContext } from '../context/ServicesContext';
import { StoreProvider } from '../context/StoreContext';
import { AppContent } from './AppContent';

export function App({ services }) {
  // A new key creates a new store, which reads the storage again.
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <GestureHandlerRootView style={styles.root}>
      <ServicesContext value={services}>
        <ErrorBoundary onError={services.splashScreen.hide}>
          <StoreProvider key={launchCount}>
            <AppContent onRelaunch={() => setLaunchCount(launchCount + 1)} />
          </StoreProvider>
        </ErrorBoundary>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
