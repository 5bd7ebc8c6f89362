import { useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { useActions } from '../../context/StoreContext';
import { formatSet } from '../../domain/training/formatTraining';
import { Chip } from '../ui/Chip';
import { useAsyncAction } from '../ui/useAsyncAction';

// A write finishes sooner than the second tap of a double tap arrives.
const DOUBLE_TAP_INTERVAL_MS = 500;

export function SameAgainButton({ set, unit }) {
  const { repeatSet } = useActions();
  const { clock, haptics } = useServices();
  const savedAtRef = useRef(-Infinity);

  const [repeatOnce] = useAsyncAction(async () => {
    if (Math.abs(clock.now() - savedAtRef.current) < DOUBLE_TAP_INTERVAL_MS) return;
    await repeatSet(set);
    savedAtRef.current = clock.now();
    haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(`Saved ${formatSet(set, unit)}`);
  });

  return <Chip icon="repeat" label="Same again" onPress={repeatOnce} />;
}
