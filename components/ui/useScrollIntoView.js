import { useEffect, useRef } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { SPACING } from '../../constants/tokens';

const MIN_VISIBLE_HEIGHT = 120;

/**
 * Returns `screenProps` for a Screen, and `scrollIntoView(layout)`, which reveals the bottom edge
 * of one of its children unless that is already visible. A new `contentKey` starts at the top.
 */
export function useScrollIntoView(contentKey) {
  const scrollRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    viewportRef.current.top = 0;
  }, [contentKey]);

  function scrollIntoView({ y, height }) {
    // Waits one frame, because the scroll view clamps the offset to its previous content size.
    requestAnimationFrame(() => {
      const viewport = viewportRef.current;
      const bottom = y + height + SPACING.lg;
      const isAbove = bottom < viewport.top + MIN_VISIBLE_HEIGHT;
      const isBelow = bottom > viewport.top + viewport.height;
      if (viewport.height === 0 || !(isAbove || isBelow)) return;
      const offset = Math.max(0, bottom - viewport.height);
      scrollRef.current?.scrollTo({ y: offset, animated: !isMotionReduced });
    });
  }

  const scrollProps = {
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
  };
  return { screenProps: { contentKey, scrollRef, scrollProps }, scrollIntoView };
}
