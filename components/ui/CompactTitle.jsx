import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATIONS } from '../../constants/tokens';
import { Text } from './Text';
import { useScreenScroll } from './useScreenScroll';

/**
 * Fills the free width of a pinned header row once the Screen's large title has scrolled away.
 * Screen readers skip it, because they still reach the large title.
 */
export function CompactTitle({ title }) {
  if (!useScreenScroll().isScrolled) return null;

  return (
    <Animated.View aria-hidden entering={FadeIn.duration(DURATIONS.fast)} style={styles.title}>
      <Text variant="headline" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {title}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
