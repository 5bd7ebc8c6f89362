import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { IconBadge } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A round button with a caption, for either side of the microphone. */
export function DockButton({ icon, label, isActive = false, ...props }) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <IconBadge icon={icon} size={52} tone={isActive ? 'success' : 'neutral'} />
      <Text variant="footnote" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { width: 84, alignItems: 'center', gap: SPACING.xs } });
