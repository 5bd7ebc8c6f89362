import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '../../constants/tokens';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** `tone` colours the icon, and `danger` also the title. `trailing` replaces the chevron. */
export function ListRow({
  icon,
  title,
  subtitle,
  value,
  trailing,
  tone = 'accent',
  hasChevron = true,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;

  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <IconBadge icon={icon} tone={tone} size={32} isSquare />}
      <View style={styles.titles}>
        <Text variant="label" color={tone === 'danger' ? 'danger' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {Boolean(value) && (
        <Text color="muted" weight="medium" align="right" style={styles.value}>
          {value}
        </Text>
      )}
      {trailing}
      {props.onPress && hasChevron && !trailing && (
        <Icon name="chevron-forward" size={18} color="muted" />
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  value: { maxWidth: '45%' },
});
