import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { CompactTitle } from './CompactTitle';

const MAX_LARGE_TITLE_LENGTH = 26;

/**
 * `actions` sit beside the title, or in the row of the back button when `onBack` is given.
 * A string `overline` is styled here; an element is rendered as it is. `compactTitle` shows
 * beside the back button once the large title in the Screen's content has scrolled away.
 */
export function ScreenHeader({ overline, title, subtitle, compactTitle, onBack, actions }) {
  const actionRow = actions && <View style={styles.actions}>{actions}</View>;
  const titleVariant = title?.length > MAX_LARGE_TITLE_LENGTH ? 'title' : 'largeTitle';

  return (
    <View style={[styles.header, Boolean(title) && styles.withTitle]}>
      {onBack && (
        <View style={styles.navigationRow}>
          <IconButton icon="chevron-back" label="Back" onPress={onBack} />
          {Boolean(compactTitle) && <CompactTitle title={compactTitle} />}
          {actionRow}
        </View>
      )}
      {Boolean(title) && (
        <View style={styles.titleRow}>
          <View style={styles.titles}>
            {typeof overline === 'string' ? <Text variant="overline">{overline}</Text> : overline}
            <Text role="heading" variant={titleVariant}>
              {title}
            </Text>
            {Boolean(subtitle) && (
              <Text variant="caption" color="muted">
                {subtitle}
              </Text>
            )}
          </View>
          {!onBack && actionRow}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACING.gutter, paddingTop: SPACING.md },
  withTitle: { paddingBottom: SPACING.xs },
  navigationRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
  titles: { flex: 1, gap: SPACING.xxs },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
