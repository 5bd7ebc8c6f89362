import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';

import { FONT_ASSETS } from '../components/ui/fonts';
import { useServices } from '../context/ServicesContext';
import { useAppState } from '../context/StoreContext';
import { ThemeProvider, useTheme } from '../context/ThemeContext';
import { RootNavigator } from './navigation/RootNavigator';
import { StorageFailureScreen } from './StorageFailureScreen';

/** Applies the theme to what the operating system draws. */
function NativeTheme({ preference }) {
  const { appearance } = useServices();
  const { colors, isDark } = useTheme();

  useEffect(() => {
    appearance.setThemePreference(preference);
  }, [appearance, preference]);

  useEffect(() => {
    appearance.setBackgroundColor(colors.background);
  }, [appearance, colors.background]);

  return <StatusBar style={isDark ? 'light' : 'dark'} />;
}

/** Keeps the splash screen up until the fonts, the settings and recent workouts have loaded. */
export function AppContent({ onRelaunch }) {
  const { splashScreen } = useServices();
  const storageStatus = useAppState((state) => state.storageStatus);
  const themePreference = useAppState((state) => state.settings.theme);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = storageStatus === 'loading' || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) splashScreen.hide();
  }, [isLoading, splashScreen]);

  if (isLoading) return null;
  return (
    <ThemeProvider preference={themePreference}>
      <NativeTheme preference={themePreference} />
      {storageStatus === 'ready' ? (
        <RootNavigator />
      ) : (
        <StorageFailureScreen storageStatus={storageStatus} onRetry={onRelaunch} />
      )}
    </ThemeProvider>
  );
}
