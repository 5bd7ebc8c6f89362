import { useEffect, useMemo, useRef, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '../../constants/tokens';
import { useStyles } from '../../context/ThemeContext';
import { useBottomInset } from '../navigation/useBottomInset';
import { BottomFade } from './BottomFade';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { ScreenScrollContext } from './useScreenScroll';

// The offset at which a large title starts to slide under the pinned header.
const TITLE_SCROLL_OFFSET = 24;
const SCROLL_THROTTLE_MS = 50;

function useScrollState(contentKey) {
  const [isScrolled, setIsScrolled] = useState(false);

  // A new key remounts the scroll view at the top, without a scroll event.
  useEffect(() => () => setIsScrolled(false), [contentKey]);

  return useMemo(
    () => ({
      isScrolled,
      onScroll: ({ nativeEvent }) =>
        setIsScrolled(nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET),
    }),
    [isScrolled],
  );
}

/** Returns the `contentContainerStyle` of a list in a Screen with `isScrollable={false}`. */
export function useListContentStyle() {
  return { paddingHorizontal: SPACING.lg, paddingBottom: useBottomInset() + SPACING.lg };
}

/**
 * `header` and `footer` stay pinned while `children` scroll. With `isScrollable={false}`,
 * `children` fill the remaining space without padding. A new `contentKey` starts at the top.
 */
export function Screen({
  header,
  footer,
  isScrollable = true,
  contentKey,
  scrollRef: outerScrollRef,
  scrollProps,
  contentStyle,
  children,
}) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const paddingBottom = SPACING.lg + (footer ? 0 : bottomInset);
  const innerScrollRef = useRef(null);
  const scrollRef = outerScrollRef ?? innerScrollRef;
  useFocusedInputScroll(scrollRef);
  const scrollState = useScrollState(contentKey);

  function handleScroll(event) {
    scrollState.onScroll(event);
    scrollProps?.onScroll?.(event);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, so it may also cover the space that the footer leaves for it.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      <View style={[styles.column, { paddingTop: insets.top }]}>
        <ScreenScrollContext value={scrollState}>
          {header && (
            <View style={[styles.header, scrollState.isScrolled && styles.divider]}>{header}</View>
          )}
          {isScrollable ? (
            <ScrollView
              key={contentKey}
              ref={scrollRef}
              keyboardShouldPersistTaps="handled"
              showsVerticalScrollIndicator={false}
              contentContainerStyle={[styles.content, { paddingBottom }, contentStyle]}
              scrollEventThrottle={SCROLL_THROTTLE_MS}
              {...scrollProps}
              onScroll={handleScroll}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.fill, contentStyle]}>{children}</View>
          )}
        </ScreenScrollContext>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset + SPACING.sm }]}>
            <BottomFade />
            {footer}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}

function createStyles({ colors }) {
  return {
    screen: { flex: 1, backgroundColor: colors.background },
    column: { flex: 1, width: '100%', maxWidth: SIZES.maxContentWidth, alignSelf: 'center' },
    fill: { flex: 1 },
    header: {
      paddingHorizontal: SPACING.lg,
      paddingBottom: SPACING.sm - 1,
      borderBottomWidth: 1,
      borderBottomColor: 'transparent',
    },
    divider: { borderBottomColor: colors.divider },
    content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
    footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs },
  };
}
