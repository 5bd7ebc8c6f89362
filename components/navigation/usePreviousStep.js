import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useBackButton } from '../ui/useBackButton';

/**
 * For a screen with several steps. While `hasPreviousStep`, Android's back button calls `onBack`,
 * and the iOS swipe back, which would close the whole screen, is off.
 */
export function usePreviousStep(hasPreviousStep, onBack) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();

  useBackButton(hasPreviousStep && isFocused, onBack);

  useEffect(() => {
    navigation.setOptions({ gestureEnabled: !hasPreviousStep });
  }, [navigation, hasPreviousStep]);
}
