import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { SPACING } from '../../constants/tokens';

/** Scrolls sideways through the parent's horizontal padding, `parentPadding`, or else wraps. */
export function ChipRow({ isWrapping = false, parentPadding = SPACING.lg, children }) {
  if (isWrapping) return <View style={styles.wrapping}>{children}</View>;

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroll, { marginHorizontal: -parentPadding }]}
      contentContainerStyle={{ gap: SPACING.sm, paddingHorizontal: parentPadding }}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  scroll: { flexGrow: 0, flexShrink: 0 },
});
