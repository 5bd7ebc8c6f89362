import { useEffect } from 'react';
import { Keyboard, TextInput } from 'react-native';

import { SPACING } from '../../constants/tokens';

// Leaves room for the input's border and one line of its error.
const INPUT_CLEARANCE = SPACING.xxl;

function revealFocusedInput(scrollView) {
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !scrollView?.contains(input)) return;

  const inputBottom = input.getBoundingClientRect().bottom + INPUT_CLEARANCE;
  const hiddenHeight = inputBottom - scrollView.getBoundingClientRect().bottom;
  if (hiddenHeight > 0) scrollView.scrollTo({ y: scrollView.scrollTop + hiddenHeight });
}

/**
 * Keeps the focused input visible when the keyboard shortens the ScrollView in `scrollRef`.
 * Android does that itself, but iOS keeps the scroll offset.
 */
export function useFocusedInputScroll(scrollRef) {
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollRef.current),
    );
    return () => subscription.remove();
  }, [scrollRef]);
}
