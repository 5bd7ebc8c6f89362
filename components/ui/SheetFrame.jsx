import { createContext, useCallback, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import ActionSheet from 'react-native-actions-sheet';

import { RADII, SIZES, SPACING } from '../../constants/tokens';
import { useStyles, useTheme } from '../../context/ThemeContext';
import { useBackButton } from './useBackButton';

const SHEET_Z_INDEX = 1;

/** Holds a ref through which the content of a sheet registers its `onDismiss`. */
export const SheetDismissContext = createContext(null);

/** Slides one entry of the sheet stack in and out. Only the `isTopmost` entry takes input. */
export function SheetFrame({ sheet, isTopmost, hostActions }) {
  const { id, Component, props, isClosing } = sheet;
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const actionSheetRef = useRef(null);
  const onDismissRef = useRef(null);
  // A ref, because the library's swipe gesture keeps the callbacks of the first render.
  const isClosingRef = useRef(false);

  const closeSheet = useCallback(() => hostActions.startClosingSheet(id), [hostActions, id]);

  function dismissSheet() {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    closeSheet();
    onDismissRef.current?.();
  }

  // A tap outside an open keyboard means "done typing", and must not discard what was typed.
  function handleBackdropPress() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else dismissSheet();
  }

  useEffect(() => {
    // The library measures only a keyboard that opens after the sheet has.
    Keyboard.dismiss();
    actionSheetRef.current.show();
  }, []);

  useEffect(() => {
    if (!isClosing) return;
    isClosingRef.current = true;
    actionSheetRef.current.hide();
  }, [isClosing]);

  // The library's own back handler is added on every layout but removed only once.
  useBackButton(isTopmost, dismissSheet);

  return (
    <View
      aria-hidden={!isTopmost}
      collapsable={false}
      onAccessibilityEscape={dismissSheet}
      style={StyleSheet.absoluteFill}
    >
      <ActionSheet
        ref={actionSheetRef}
        isModal={false}
        zIndex={SHEET_Z_INDEX}
        gestureEnabled
        disableElevation
        closeOnPressBack={false}
        closeOnTouchBackdrop={false}
        onTouchBackdrop={handleBackdropPress}
        overlayColor={colors.backdrop}
        defaultOverlayOpacity={1}
        backdropProps={{ role: 'button', 'aria-label': 'Close sheet' }}
        containerStyle={styles.container}
        indicatorStyle={styles.handle}
        onBeforeClose={dismissSheet}
        onClose={() => hostActions.removeSheet(id)}
      >
        <SheetDismissContext value={onDismissRef}>
          <Component {...props} onClose={closeSheet} />
        </SheetDismissContext>
      </ActionSheet>
      {/* Absorbs the second tap of a double tap while the sheet slides out. */}
      {isClosing && <View style={styles.touchBlocker} collapsable={false} />}
    </View>
  );
}

function createStyles({ colors }) {
  return {
    container: {
      maxWidth: SIZES.maxContentWidth,
      borderTopLeftRadius: RADII.sheet,
      borderTopRightRadius: RADII.sheet,
      backgroundColor: colors.surface,
    },
    touchBlocker: { ...StyleSheet.absoluteFill, zIndex: SHEET_Z_INDEX + 1 },
    handle: {
      width: 36,
      height: 5,
      marginVertical: SPACING.sm,
      backgroundColor: colors.muted,
      opacity: 0.4,
    },
  };
}
