import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SIZES, SPACING } from '../../../constants/tokens';
import { formatValue } from '../../../domain/dialogue/previewText';
import { Text } from '../../ui/Text';

const MAX_FONT_SIZE = 76;
const MAX_PHONE_WIDTH = 430;
// The mean width of a digit, a space and the multiplication sign in Inter Bold, in em.
const CHARACTER_WIDTH = 0.54;

/** An exercise and "5 × 225", as large as the screen allows. */
export function LargeSet({ name, reps, weight, unit, flaggedFields = [] }) {
  const { width, height } = useWindowDimensions();
  const [repsText, weightText] = [reps, weight].map(formatValue);
  const availableWidth = Math.min(width, MAX_PHONE_WIDTH) - 2 * SPACING.lg - SIZES.touchTarget;
  const textLength = `${repsText} × ${weightText}`.length;
  const fontSize = Math.floor(
    Math.min(MAX_FONT_SIZE, height / 10, availableWidth / (textLength * CHARACTER_WIDTH)),
  );
  const numberStyle = { fontSize, lineHeight: Math.round(fontSize * 1.15) };
  const getColor = (field, color) => (flaggedFields.includes(field) ? 'warning' : color);

  return (
    <View style={styles.set}>
      <Text
        variant={name.length > 18 ? 'title' : 'largeTitle'}
        color={getColor('exerciseId', 'accent')}
        align="center"
        numberOfLines={2}
      >
        {name}
      </Text>
      <Text variant="display" color={getColor('reps')} align="center" style={numberStyle}>
        {repsText}
        <Text variant="display" color="muted" weight="regular" style={numberStyle}>
          {' × '}
        </Text>
        <Text variant="display" color={getColor('weight')} style={numberStyle}>
          {weightText}
        </Text>
        <Text variant="heading" color="muted" maxFontSizeMultiplier={1}>{` ${unit}`}</Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ set: { alignSelf: 'stretch' } });
