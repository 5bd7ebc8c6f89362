import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { AUTO_CONFIRM_DELAY_MS } from '../../constants/limits';
import { useActions, useAppState } from '../../context/StoreContext';
import { useStyles } from '../../context/ThemeContext';
import { selectVoiceField } from '../../store/voice/voiceSelectors';
import { Button } from '../ui/Button';
import { useCountdown } from '../workout/useCountdown';

function CountdownFill({ remainingMs }) {
  const styles = useStyles(createStyles);
  const progress = useSharedValue(1 - remainingMs / AUTO_CONFIRM_DELAY_MS);
  const animatedWidth = useAnimatedStyle(() => ({ width: `${progress.get() * 100}%` }));

  useEffect(() => {
    progress.set(withTiming(1, { duration: remainingMs, easing: Easing.linear }));
  }, [progress, remainingMs]);

  return <Animated.View style={[styles.fill, animatedWidth]} />;
}

function CountdownButton({ countdown, ...props }) {
  const seconds = Math.max(1, useCountdown(countdown.endsAt) / 1000);
  return (
    <Button
      {...props}
      label={`Confirm · ${seconds}`}
      accessibilityHint="Confirms by itself shortly"
    >
      <CountdownFill remainingMs={countdown.remainingMs} />
    </Button>
  );
}

/** Saves the preview. While auto-confirm runs, it counts down and fills up. */
export function ConfirmButton({ disabled }) {
  const { confirmPreview } = useActions();
  const countdown = useAppState(selectVoiceField, 'countdown');
  const isSaving = useAppState(selectVoiceField, 'isSaving');
  const props = { 'aria-label': 'Confirm', icon: 'checkmark', onPress: confirmPreview };

  if (countdown) return <CountdownButton key={countdown.endsAt} countdown={countdown} {...props} />;
  return <Button {...props} label="Confirm" isLoading={isSaving} disabled={disabled} />;
}

function createStyles({ colors }) {
  return {
    fill: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      left: 0,
      opacity: 0.2,
      backgroundColor: colors.text,
    },
  };
}
