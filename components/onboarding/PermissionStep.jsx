import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/tokens';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useScreenReaderFocus } from '../ui/useScreenReaderFocus';
import { Waveform } from '../ui/Waveform';

const EXAMPLES = {
  lb: { phrase: '“Squat, two seventy-five for five”', result: 'Squat · 1 × 5 @ 275 lb' },
  kg: { phrase: '“Squat, one twenty for five”', result: 'Squat · 1 × 5 @ 120 kg' },
};

export function PermissionStep({ unit }) {
  const { phrase, result } = EXAMPLES[unit];
  const headingRef = useScreenReaderFocus();

  return (
    <View style={styles.step}>
      <View style={styles.group}>
        <Waveform />
        <Text variant="headline" weight="medium" color="muted" align="center">
          {phrase}
        </Text>
        <Card style={styles.result}>
          <Icon name="checkmark-circle" size={26} color="success" />
          <Text variant="headline" style={styles.resultText}>
            {result}
          </Text>
        </Card>
      </View>
      <View style={styles.group}>
        <Text ref={headingRef} accessible role="heading" variant="largeTitle">
          Say it. It’s logged.
        </Text>
        <Text color="muted">
          Repcall needs the microphone and speech recognition to hear your sets. It listens only
          when you tap the mic or turn on hands-free, and it never keeps audio.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  step: { gap: SPACING.xxl },
  group: { gap: SPACING.md },
  result: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  resultText: { flex: 1 },
});
