import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useOverlay } from '../../context/OverlayContext';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns `closeScreen(screenCount = 1)`,
 * which closes it without asking, for use after a save.
 */
export function useDiscardGuard(hasChanges, message) {
  const navigation = useNavigation();
  const { showDialog } = useOverlay();
  const isClosingRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    const continueClosing = () => navigation.dispatch(data.action);
    if (isClosingRef.current) return continueClosing();

    showDialog({
      title: 'Discard your changes?',
      message,
      actions: [{ label: 'Discard', variant: 'danger', onPress: continueClosing }],
      cancelLabel: 'Keep editing',
    });
  });

  return function closeScreen(screenCount = 1) {
    isClosingRef.current = true;
    navigation.pop(screenCount);
  };
}
