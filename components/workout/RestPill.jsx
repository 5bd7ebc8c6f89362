import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { SIZES } from '../../constants/tokens';
import { useOverlay } from '../../context/OverlayContext';
import { useServices } from '../../context/ServicesContext';
import { useAppState } from '../../context/StoreContext';
import { selectRestEndsAt } from '../../store/rest/restSelectors';
import { formatTimer } from '../../utils/formatDate';
import { Pill } from '../ui/Pill';
import { Touchable } from '../ui/Touchable';
import { RestSheet } from './RestSheet';
import { useCountdown } from './useCountdown';

const REST_OVER_DISPLAY_MS = 60_000;

function RestCountdown({ endsAt }) {
  const { openSheet } = useOverlay();
  const { haptics } = useServices();
  const remainingMs = useCountdown(endsAt);
  // True for one tick, so a rest that ended in the background is not signalled late.
  const hasJustEnded = remainingMs === 0;

  useEffect(() => {
    if (!hasJustEnded) return;
    haptics.playWarning();
    AccessibilityInfo.announceForAccessibility('Rest is over');
  }, [hasJustEnded, haptics]);

  if (remainingMs <= -REST_OVER_DISPLAY_MS) return null;
  if (remainingMs <= 0) return <Pill icon="checkmark" label="Rest over" tone="success" />;

  return (
    <Touchable
      accessibilityHint="Adjusts or skips the rest"
      onPress={() => openSheet(RestSheet)}
      style={styles.target}
    >
      <Pill
        icon="timer-outline"
        iconColor="accent"
        label={`Rest ${formatTimer(remainingMs)}`}
        tone="neutral"
      />
    </Touchable>
  );
}

export function RestPill() {
  const endsAt = useAppState(selectRestEndsAt);
  return endsAt === null ? null : <RestCountdown endsAt={endsAt} />;
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
