import { use, useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ScrollView } from 'react-native-actions-sheet';

import { SPACING } from '../../constants/tokens';
import { SheetDismissContext } from './SheetFrame';
import { Text } from './Text';
import { useFocusedInputScroll } from './useFocusedInputScroll';
import { useScreenReaderFocus } from './useScreenReaderFocus';

/**
 * The layout of a component that is passed to `openSheet`: a title row, scrolling `children` and
 * a pinned `footer`. `onDismiss` runs when the user closes the sheet by swipe, backdrop or back
 * button, and not after `onClose`. With `isFullHeight`, `children` bring their own list.
 */
export function Sheet({ title, subtitle, action, footer, isFullHeight, onDismiss, children }) {
  const { height } = useWindowDimensions();
  useImperativeHandle(use(SheetDismissContext), () => onDismiss, [onDismiss]);
  const titleRef = useScreenReaderFocus(title);
  const scrollRef = useRef(null);
  useFocusedInputScroll(scrollRef);

  return (
    <View
      role="dialog"
      aria-label={title}
      style={[styles.sheet, isFullHeight && { height, paddingBottom: 0 }]}
    >
      {Boolean(title) && (
        <View style={styles.header}>
          <View style={styles.titles}>
            <Text ref={titleRef} accessible role="heading" variant="title" numberOfLines={2}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {action}
        </View>
      )}
      {isFullHeight ? (
        <View style={styles.fullHeightContent}>{children}</View>
      ) : (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
      )}
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { flexShrink: 1, gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  titles: { flex: 1 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
  fullHeightContent: { flex: 1, gap: SPACING.sm, paddingHorizontal: SPACING.gutter },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});
