import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { THEMES } from '../../constants/tokens';

const MIN_NOTCHED_HEIGHT = 800;
const NOTCHED_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const HOME_BUTTON_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Gives the app the safe area that an iPhone of this size has. */
export function PhoneFrame({ width, height, isRounded, children }) {
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= MIN_NOTCHED_HEIGHT ? NOTCHED_INSETS : HOME_BUTTON_INSETS;

  return (
    <View style={[styles.frame, { width, height }, isRounded && styles.rounded]}>
      <SafeAreaFrameContext value={frame}>
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      </SafeAreaFrameContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // A hidden overflow would still scroll when a sheet takes the focus while it slides in.
  frame: { overflow: 'clip', backgroundColor: THEMES.dark.colors.background },
  rounded: { borderRadius: 40 },
});
