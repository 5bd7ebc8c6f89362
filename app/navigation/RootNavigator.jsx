import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { AccountHost } from '../../components/account/AccountHost';
import { OverlayHost } from '../../components/ui/OverlayHost';
import { VoiceHost } from '../../components/voice/VoiceHost';
import { OverlayProvider } from '../../context/OverlayContext';
import { useActions, useAppState } from '../../context/StoreContext';
import { useTheme } from '../../context/ThemeContext';
import { AccountScreen } from '../account/AccountScreen';
import { LegalScreen } from '../account/LegalScreen';
import { PaywallScreen } from '../account/PaywallScreen';
import { SignInScreen } from '../account/SignInScreen';
import { ExerciseDetailScreen } from '../exercise/ExerciseDetailScreen';
import { ExerciseFormScreen } from '../exercise/ExerciseFormScreen';
import { ExercisesScreen } from '../exercise/ExercisesScreen';
import { OnboardingScreen } from '../onboarding/OnboardingScreen';
import { RoutineEditorScreen } from '../routine/RoutineEditorScreen';
import { RoutinesScreen } from '../routine/RoutinesScreen';
import { SettingsScreen } from '../settings/SettingsScreen';
import { ImportScreen } from '../transfer/ImportScreen';
import { HandsFreeScreen } from '../workout/HandsFreeScreen';
import { VoiceLogScreen } from '../workout/VoiceLogScreen';
import { WorkoutDetailScreen } from '../workout/WorkoutDetailScreen';
import { WorkoutSummaryScreen } from '../workout/WorkoutSummaryScreen';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

function createNavigationTheme({ isDark, colors }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
}

function RootStack() {
  const isOnboarded = useAppState((state) => state.settings.onboarded);
  // Only the platform's default transition follows this setting by itself.
  const modalAnimation = useReducedMotion() ? 'fade' : 'slide_from_bottom';

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboarded ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} options={{ animation: 'fade' }} />
          <Stack.Screen name="WorkoutDetail" component={WorkoutDetailScreen} />
          <Stack.Screen name="VoiceLog" component={VoiceLogScreen} />
          <Stack.Screen name="Exercises" component={ExercisesScreen} />
          {/* From iOS 26 a swipe anywhere goes back, which would compete with scrubbing the chart. */}
          <Stack.Screen
            name="ExerciseDetail"
            component={ExerciseDetailScreen}
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="ExerciseForm" component={ExerciseFormScreen} />
          <Stack.Screen name="Routines" component={RoutinesScreen} />
          <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Legal" component={LegalScreen} />
          {/* These are not native modals, which would cover the sheets and toasts at the root. */}
          <Stack.Group screenOptions={{ animation: modalAnimation }}>
            <Stack.Screen name="WorkoutSummary" component={WorkoutSummaryScreen} />
            <Stack.Screen name="HandsFree" component={HandsFreeScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}

export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { refreshTime } = useActions();

  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={refreshTime}
    >
      <OverlayProvider>
        <OverlayHost>
          <RootStack />
          <VoiceHost />
          <AccountHost />
        </OverlayHost>
      </OverlayProvider>
    </NavigationContainer>
  );
}
